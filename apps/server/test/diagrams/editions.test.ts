/** Which editions a station lists as charts are published, corrected and superseded. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { expect, test } from 'vitest';
import { getTimeFromNow } from '../../../../test/support/fixtures';
import { createPng, setUpDiagramServer } from './support';

const { server, user, addStation, publishFile, readStation, readCurrentEdition, countImages } =
  await setUpDiagramServer();

async function listCredits() {
  return (await readStation()).diagrams.map((edition) => edition.credit);
}

async function readCachedDiagramUrl() {
  return (await user.get('/network')).body.items[0].diagramUrl;
}

test('a running server picks up a new chart', async () => {
  expect((await readStation()).diagramUrl).toBeNull();
  await publishFile(createPng());
  await expect.poll(readCachedDiagramUrl).toMatch(/\.webp$/);
});

test('a coming edition is listed after the current one', async () => {
  await publishFile(createPng('blue'), { credit: 'coming', from: getTimeFromNow(DAY_MS) });
  await publishFile(createPng('red'), { credit: 'current' });
  expect(await listCredits()).toEqual(['current', 'coming']);
});

test('the catalog turns over by itself when a coming edition begins', async () => {
  await publishFile(createPng('red'));
  await publishFile(createPng('blue'), { from: getTimeFromNow(HOUR_MS) });
  // A new instance has no notification in flight that could reload its catalog.
  const { catalog } = (await server.startInstance()).context;
  const { diagramUrl, diagrams } = (await catalog.getEntry('teb')).station;
  expect(diagramUrl).toBe(diagrams[0].day.url);

  server.clock.offsetMs = HOUR_MS;
  expect((await catalog.getEntry('teb')).station).toMatchObject({
    diagramUrl: diagrams[1].day.url,
    diagrams: [diagrams[1]],
  });
});

test('an expired chart stays current', async () => {
  await publishFile(createPng(), { from: '2022-01-27', until: '2022-02-24' });
  const { diagramUrl, diagrams } = await readStation();
  expect(diagrams).toMatchObject([{ effectiveUntil: '2022-02-24T00:00:00.000Z', day: { url: diagramUrl } }]);
});

test('a superseded edition is deleted with its images', async () => {
  await publishFile(createPng('red'), { from: '2022-01-27' });
  await publishFile(createPng('blue'), { from: '2022-02-24' });
  expect(await countImages()).toBe(3);
});

test('another file with the same start replaces the edition', async () => {
  const from = getTimeFromNow(DAY_MS);
  await publishFile(createPng('red'), { from, credit: 'wrong' });
  await publishFile(createPng('blue'), { from, credit: 'corrected' });
  expect(await listCredits()).toEqual(['corrected']);
});

test.each([
  ['current', undefined, '2022-01-27'],
  ['coming', '2172-01-21', '2127-01-21'],
])('the same file corrects the start of a %s edition', async (_name, wrongStart, correctStart) => {
  await publishFile(createPng(), { from: wrongStart });
  await publishFile(createPng(), { from: correctStart });
  expect((await readStation()).diagrams).toMatchObject([{ effectiveFrom: `${correctStart}T00:00:00.000Z` }]);
});

test('an unchanged chart published for the next cycle leaves the current edition', async () => {
  await publishFile(createPng(), { credit: 'current' });
  await publishFile(createPng(), { credit: 'coming', from: getTimeFromNow(DAY_MS) });
  expect(await listCredits()).toEqual(['current', 'coming']);
});

test('an older chart cannot replace the one in force', async () => {
  await publishFile(createPng('red'), { from: '2022-02-24', credit: 'newer' });
  await expect(publishFile(createPng('blue'), { from: '2022-01-27' })).rejects.toThrow(
    'later edition in force',
  );
  expect(await listCredits()).toEqual(['newer']);
});

test('simultaneous publications of one edition leave one copy', async () => {
  await Promise.all(
    ['red', 'green', 'blue'].map((color) => publishFile(createPng(color), { from: '2022-01-27' })),
  );
  expect(await countImages()).toBe(3);
});

test('stations at one airport share the chart, each with its own pin', async () => {
  await addStation({ id: 'teb-east' });
  await publishFile(createPng(), { pin: ['teb:0.2,0.4', 'teb-east: .75, 1'] });
  const edition = await readCurrentEdition();
  expect(edition.pin).toEqual({ x: 0.2, y: 0.4 });
  expect(await readCurrentEdition('teb-east')).toEqual({ ...edition, pin: { x: 0.75, y: 1 } });
});

test("a station whose ICAO code changes does not keep the old airport's chart", async () => {
  await publishFile(createPng());
  await server.querySql(`update stations set icao = 'KMMU'`);
  expect(await readStation()).toMatchObject({ diagramUrl: null, diagrams: [] });
});

test.each([
  ['2022-01-27', '2022-01-27T00:00:00.000Z'],
  ['27 JAN 2022', '2022-01-27T00:00:00.000Z'],
  ['7 January 2022 09:01 UTC', '2022-01-07T09:01:00.000Z'],
  ['2022-01-27 09:01', '2022-01-27T09:01:00.000Z'],
  ['2022-01-27T04:01-05:00', '2022-01-27T09:01:00.000Z'],
])('--from %s means %s', async (from, expected) => {
  await publishFile(createPng(), { from });
  expect((await readCurrentEdition()).effectiveFrom).toBe(expected);
});
