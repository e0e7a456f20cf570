/** A test server with an airport to publish diagrams for, and builders for its files. */
import sharp from 'sharp';
import { beforeEach } from 'vitest';
import { createImage } from '../../../../test/support/chartFiles';
import { buildStation } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { stations } from '../../src/models/stations';
import { publishDiagram } from '../../src/services/diagrams/publishing';

export const RUNWAY = {
  end1: '01',
  lat1: 40.8387,
  lng1: -74.0604,
  end2: '19',
  lat2: 40.8579,
  lng2: -74.059,
  lengthFt: 7000,
  widthFt: 150,
  surface: 'Asphalt',
};

export function createPng(color = 'gray') {
  return createImage(color).png().toBuffer();
}

export function buildTaxiway(tags = { ref: 'A' }, lng = -74.062) {
  return {
    type: 'Feature',
    properties: { aeroway: 'taxiway', ...tags },
    geometry: { type: 'LineString', coordinates: [40.84, 40.855].map((lat) => [lng, lat]) },
  };
}

export function createGeoJson(features = [buildTaxiway()], members = {}) {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features, ...members }));
}

/** Each test starts with no editions and one station, `teb`, which has one runway. */
export async function setUpDiagramServer() {
  const server = await setUpTestServer({ network: [] });
  const { database, events } = server.context;
  const user = await server.signUp();

  async function addStation(overrides = {}) {
    const station = buildStation({ lng: -74.066, runways: [RUNWAY], ...overrides });
    await database.insert(stations).values({ ...station, updatedAt: new Date() });
  }

  /** Reloads the catalog first, so that the test need not wait for a notification. */
  async function readStation(stationId = 'teb') {
    events.emit('catalog_changed', '');
    return (await user.get(`/stations/${stationId}`)).body;
  }

  function fetchImage({ url }, token = user.token) {
    return fetch(server.url + new URL(url).pathname, { headers: { authorization: `Bearer ${token}` } });
  }

  async function downloadImage(image) {
    return Buffer.from(await (await fetchImage(image)).arrayBuffer());
  }

  /** Returns `[red, green, blue]` at `x` and `y`, which are fractions of the image's size. */
  async function readPixel(image, { x, y }) {
    const { data, info } = await sharp(await downloadImage(image))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    return [...data.subarray(offset, offset + info.channels)];
  }

  beforeEach(async () => {
    await server.querySql('delete from diagram_editions');
    await server.querySql('delete from stations');
    await addStation();
  });

  return {
    server,
    database,
    user,
    addStation,
    readStation,
    fetchImage,
    downloadImage,
    readPixel,
    publishFile: async (content, options = {}) => publishDiagram(database, 'KTEB', await content, options),
    readCurrentEdition: async (stationId = 'teb') => (await readStation(stationId)).diagrams[0],
    countImages: async () => (await server.querySql('select sha256 from diagram_images')).length,
  };
}
