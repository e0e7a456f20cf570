/** The scale and labels of a runway diagram, and what is read from GeoJSON. */
import { getDistanceM } from '@planeside/domain/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildStation } from '../../../../test/support/fixtures';
import { getRunwayEnds } from '../../src/services/diagrams/airports';
import { createSegmentBox, doBoxesOverlap } from '../../src/services/diagrams/drawing/geometry';
import { DAY_PALETTE } from '../../src/services/diagrams/drawing/palette';
import { createRunwayDrawing } from '../../src/services/diagrams/drawing/runwayDrawing';
import { parseGroundLayout } from '../../src/services/diagrams/geoJson';
import { buildTaxiway, createGeoJson, RUNWAY } from './support';

const AIRPORT = { icao: 'KTEB', stations: [buildStation()], runways: [RUNWAY] };

const runwayArbitrary = fc
  .record({
    north: fc.nat(30),
    east: fc.nat(30),
    heading: fc.integer({ min: 1, max: 18 }),
    length: fc.integer({ min: 8, max: 35 }),
  })
  .map(({ north, east, heading, length }) => ({
    ...RUNWAY,
    end1: `${heading}L`,
    end2: `${heading + 18}R`,
    lat1: 40.835 + north / 1000,
    lng1: -74.075 + east / 1000,
    lat2: 40.835 + (north + length * Math.cos((heading * Math.PI) / 18)) / 1000,
    lng2: -74.075 + (east + length * Math.sin((heading * Math.PI) / 18)) / 1000,
  }));

function drawAirport(overrides, groundLayout = null) {
  return createRunwayDrawing({ ...AIRPORT, ...overrides }, groundLayout, null);
}

function checkDrawings(assertDrawing) {
  const runwayLists = fc.array(runwayArbitrary, { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(runwayLists, (runways) => assertDrawing(drawAirport({ runways }))),
    { seed: 4, numRuns: 100 },
  );
}

function listLabelTexts({ labels }, kind) {
  return labels.filter((label) => label.kind === kind).map((label) => label.text.content);
}

test('diagonal boxes overlap when they cross, and not when they are parallel', () => {
  const diagonal = createSegmentBox({ x: 0, y: 0 }, { x: 100, y: 100 }, 4);
  expect(doBoxesOverlap(diagonal, createSegmentBox({ x: 0, y: 60 }, { x: 60, y: 0 }, 4))).toBe(true);
  expect(doBoxesOverlap(diagonal, createSegmentBox({ x: 10, y: 0 }, { x: 110, y: 100 }, 4))).toBe(false);
});

test('every runway end has its designator', () => {
  checkDrawings((drawing) => {
    expect(listLabelTexts(drawing, 'designator')).toEqual(
      drawing.runways.flatMap(({ runway }) => [runway.end1, runway.end2]),
    );
  });
});

test('no label overlaps a runway or another label', () => {
  checkDrawings(({ labels, runways }) => {
    for (const label of labels) {
      expect(
        [...labels, ...runways].filter((other) => other !== label && doBoxesOverlap(label.box, other.box)),
      ).toEqual([]);
    }
  });
});

test('runway lengths are to scale', () => {
  checkDrawings(({ runways, sheet }) => {
    for (const { runway, box } of runways) {
      expect(box.width / sheet.unitsPerMeter / getDistanceM(...getRunwayEnds(runway))).toBeCloseTo(1, 2);
    }
  });
});

test('north is up and east is right, also across the antimeridian', () => {
  const runway = { ...RUNWAY, lat1: -16.69, lng1: 179.995, lat2: -16.68, lng2: -179.995 };
  expect(drawAirport({ runways: [runway] }).runways[0].box.angle).toBeCloseTo(-Math.PI / 4, 1);
});

test('a runway whose ends coincide gives valid SVG', () => {
  const { toSvg } = drawAirport({ runways: [{ ...RUNWAY, lat2: RUNWAY.lat1, lng2: RUNWAY.lng1 }] });
  expect(toSvg(DAY_PALETTE, { width: 100, height: 100 })).not.toMatch(/NaN|Infinity/);
});

test('a station far from the runways gets no pin', () => {
  expect(drawAirport({ stations: [buildStation({ lat: 41.5 })] }).pins).toEqual([]);
});

test("a station's name is drawn as outlines, never as markup", () => {
  const drawing = drawAirport({
    stations: [buildStation({ name: '<image> & Co' }), buildStation({ id: 'east', lng: -74.05 })],
  });
  expect(listLabelTexts(drawing, 'station')).toEqual(['<image> & Co', 'Teterboro']);
  expect(drawing.toSvg(DAY_PALETTE, { width: 100, height: 100 })).not.toMatch(/<image|<text/);
});

test.each([
  [{ ref: 'A4' }, 'A4'],
  [{ ref: 'Tw B1' }, 'B1'],
  [{ ref: 'Echo' }, 'E'],
  [{ name: 'Taxiway Kilo' }, 'K'],
])('a taxiway tagged %j is labeled %s', (tags, expected) => {
  const { groundLayout } = parseGroundLayout(createGeoJson([buildTaxiway(tags)]), AIRPORT);
  expect(new Set(listLabelTexts(drawAirport({}, groundLayout), 'taxiway'))).toEqual(new Set([expected]));
});

test.each([
  [{ aeroway: 'apron' }, 'apron'],
  [{ aeroway: 'hangar' }, 'building'],
  [{ building: 'yes' }, 'building'],
])('a polygon tagged %j is read as %s', (properties, kind) => {
  const ring = [...buildTaxiway().geometry.coordinates, [-74.065, 40.85]];
  const feature = { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates: [[ring]] } };
  expect(parseGroundLayout(createGeoJson([feature]), AIRPORT).groundLayout.areas).toEqual([
    { kind, rings: [ring] },
  ]);
});

test('features off the airport are left out', () => {
  const content = createGeoJson([buildTaxiway({ ref: 'A' }), buildTaxiway({ ref: 'Z' }, -74.17)]);
  expect(parseGroundLayout(content, AIRPORT).groundLayout.lines).toMatchObject([{ designator: 'A' }]);
});

test.each([
  [{ attribution: 'Airport survey' }, 'Airport survey'],
  [{ copyright: 'Data from www.openstreetmap.org' }, '© OpenStreetMap contributors'],
])('a file with %j is credited to %s', (members, expected) => {
  expect(parseGroundLayout(createGeoJson([buildTaxiway()], members), AIRPORT).credit).toBe(expected);
});
