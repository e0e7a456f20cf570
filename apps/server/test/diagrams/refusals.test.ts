/** Files and options that cannot be published. */
import { expect, test } from 'vitest';
import { createImage, createPdf, PDF_DRAWING } from '../../../../test/support/chartFiles';
import { buildTaxiway, createGeoJson, createPng, setUpDiagramServer } from './support';

const { server, publishFile, readStation } = await setUpDiagramServer();

function createFaaPdf(identifier) {
  return createPdf([`BT /F1 12 Tf 20 560 Td (AIRPORT DIAGRAM AL-1 (FAA) FIELD (${identifier})) Tj ET`]);
}

async function expectRefusal(content, options, message) {
  await publishFile(createPng('red'));
  const expected = await readStation();
  await expect(publishFile(content, options)).rejects.toMatchObject({
    name: 'OperatorError',
    message: expect.stringContaining(message),
  });
  expect(await readStation()).toEqual(expected);
}

test.each([
  ['an empty file', () => Buffer.alloc(0), 'not a chart'],
  ['a web page', () => Buffer.from('<html>Sign in</html>'), 'not a chart'],
  ['a GIF', () => createImage('gray').gif().toBuffer(), 'not a chart'],
  ['a PDF of two pages', () => createPdf([PDF_DRAWING, PDF_DRAWING]), 'has 2 pages'],
  ['a blank PDF', () => createPdf(['']), 'blank'],
  ['a truncated PDF', () => createPdf().subarray(0, -20), 'incomplete'],
  ['a damaged PDF', () => Buffer.from('%PDF-1.4\ngarbage\n%%EOF'), 'cannot be read'],
  ["another airport's FAA chart", () => createFaaPdf('DAL'), 'chart of DAL, not of KTEB'],
  ['a truncated PNG', async () => (await createPng()).subarray(0, 200), 'cannot be read'],
  ['an icon', () => createImage('gray', 32, 32).png().toBuffer(), 'at least 100 px'],
  [
    'an image over 100 megapixels',
    () => createImage('gray', 10_001, 10_000).jpeg({ optimizeCoding: false }).toBuffer(),
    '100 megapixels',
  ],
  ['malformed JSON', () => Buffer.from('{"type":'), 'not valid GeoJSON'],
  ['JSON that is not GeoJSON', () => Buffer.from('{"name":"x"}'), 'not a GeoJSON FeatureCollection'],
  ['GeoJSON without aeroway tags', () => createGeoJson([buildTaxiway({ aeroway: null })]), 'no taxiways'],
  [
    "another airport's GeoJSON",
    () => createGeoJson([buildTaxiway({}, -74.17)]),
    'nothing near the runways of KTEB',
  ],
])('%s is refused, and the current chart stays', async (_name, createFile, message) => {
  await expectRefusal(createFile(), {}, message);
});

test.each([
  [{ from: '01/02/2027' }, '--from "01/02/2027" is not a date'],
  [{ from: '2027-02-30' }, 'is not a date'],
  [{ from: '2027-02-18', until: '2027-01-21' }, '--until must be later'],
  [{ credit: 'x'.repeat(201) }, '--credit must be one line'],
  [{ pin: ['teb:42,61'] }, 'from 0 to 1'],
  [{ pin: ['teb'] }, 'must be STATION:X,Y'],
  [{ pin: ['ams:0.5,0.5'] }, 'the stations at KTEB are: teb'],
  [{ pin: ['teb:0,0', 'teb:1,1'] }, 'same station twice'],
])('the options %j are refused, and the current chart stays', async (options, message) => {
  await expectRefusal(createPng(), options, message);
});

test('a pin is refused with GeoJSON', async () => {
  await expectRefusal(createGeoJson(), { pin: ['teb:0.5,0.5'] }, '--pin does not apply');
});

test('GeoJSON is refused for an airport without runways', async () => {
  await server.querySql(`update stations set runways = '[]'`);
  await expectRefusal(createGeoJson(), {}, 'has no runways');
});

test("the airport's own FAA chart is accepted", async () => {
  await publishFile(createFaaPdf('TEB'));
  expect((await readStation()).diagrams).toHaveLength(1);
});
