/** When runway diagrams are drawn, and what a redraw keeps. */
import { DAY_MS } from '@planeside/domain/time';
import { expect, test, vi } from 'vitest';
import { publishSampleDiagrams } from '../../../../dev/sampleDiagrams';
import { getTimeFromNow } from '../../../../test/support/fixtures';
import { redrawRunwayDiagrams } from '../../src/services/diagrams/runwayDiagrams';
import { createGeoJson, createPng, RUNWAY, setUpDiagramServer } from './support';

const {
  server,
  database,
  user,
  addStation,
  publishFile,
  readStation,
  readCurrentEdition,
  readPixel,
  countImages,
} = await setUpDiagramServer();

async function replaceRunways(runways) {
  await server.querySql('update stations set runways = $1', [JSON.stringify(runways)]);
  await redrawRunwayDiagrams(database);
}

async function changeIcao(icao) {
  await server.querySql('update stations set icao = $1', [icao]);
  await redrawRunwayDiagrams(database);
}

async function listKinds() {
  return (await readStation()).diagrams.map((edition) => edition.kind);
}

test('a running server picks up a drawn diagram', async () => {
  expect(await listKinds()).toEqual([]);
  await redrawRunwayDiagrams(database);
  await expect
    .poll(async () => (await user.get('/stations/teb')).body.diagrams)
    .toMatchObject([{ kind: 'runway', icao: 'KTEB' }]);
});

test('progress counts only the airports that have runways', async () => {
  await addStation({ id: 'mmu', icao: 'KMMU', runways: [] });
  const onProgress = vi.fn();
  await redrawRunwayDiagrams(database, { onProgress });
  expect(onProgress.mock.calls).toEqual([[1, 1]]);
});

test('a change that is not drawn causes no redraw', async () => {
  await redrawRunwayDiagrams(database);
  await server.querySql(`update stations set name = 'Teterboro West', hours = 'On request'`);
  expect(await redrawRunwayDiagrams(database)).toBe(0);
});

test('changed runways replace the diagram and its images', async () => {
  await redrawRunwayDiagrams(database);
  const { diagramUrl } = await readStation();
  await replaceRunways([{ ...RUNWAY, lengthFt: 7100 }]);
  expect((await readCurrentEdition()).day.url).not.toBe(diagramUrl);
  expect(await countImages()).toBe(3);
});

test('removing the runways removes the diagram', async () => {
  await redrawRunwayDiagrams(database);
  await replaceRunways([]);
  expect(await countImages()).toBe(0);
});

test("a new ICAO code replaces the old airport's diagram", async () => {
  await redrawRunwayDiagrams(database);
  await changeIcao('KMMU');
  expect(await server.querySql('select icao from diagram_editions')).toEqual([{ icao: 'KMMU' }]);
});

test("each station's pin is on its own amber marker", async () => {
  await addStation({ id: 'teb-east', lng: -74.054 });
  await redrawRunwayDiagrams(database);
  const west = await readCurrentEdition();
  const east = await readCurrentEdition('teb-east');
  expect(west.pin.x).toBeLessThan(east.pin.x);
  expect(await readPixel(west.day, west.pin)).toEqual([245, 158, 11]);
  expect(await readPixel(west.day, east.pin)).toEqual([245, 158, 11]);
});

test('a chart that has begun outranks a diagram drawn later', async () => {
  await publishFile(createPng(), { from: '2022-01-27' });
  await redrawRunwayDiagrams(database);
  expect(await listKinds()).toEqual(['chart']);
});

test('a coming chart leaves the runway diagram current', async () => {
  await redrawRunwayDiagrams(database);
  await publishFile(createPng(), { from: getTimeFromNow(DAY_MS) });
  expect(await listKinds()).toEqual(['runway', 'chart']);
});

test('a ground layout with an earlier date replaces the plain diagram', async () => {
  await redrawRunwayDiagrams(database);
  await publishFile(createGeoJson(), { from: '2022-01-27', credit: 'Survey' });
  expect((await readStation()).diagrams).toMatchObject([{ kind: 'runway', credit: 'Survey' }]);
});

test('a redraw keeps the ground layout with its date and credit', async () => {
  await publishFile(createGeoJson(), { from: '2022-01-27', credit: 'Survey' });
  const { day, effectiveFrom, credit } = await readCurrentEdition();
  await replaceRunways([]);
  expect((await readCurrentEdition()).day).not.toEqual(day);
  await replaceRunways([RUNWAY]);
  expect(await readCurrentEdition()).toMatchObject({ day, effectiveFrom, credit });
});

test('a ground layout survives an import with a mistyped ICAO code', async () => {
  await publishFile(createGeoJson());
  const expected = await readCurrentEdition();
  await changeIcao('KTBE');
  await changeIcao('KTEB');
  expect(await readCurrentEdition()).toEqual(expected);
});

test('the sample layouts are published once', async () => {
  await publishSampleDiagrams(database);
  const { id } = await readCurrentEdition();
  await publishSampleDiagrams(database);
  expect(await readCurrentEdition()).toMatchObject({ id, credit: expect.stringContaining('Sample') });
});
