/** Reading CSV files as people save them, and the problems reported for wrong ones. */
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readNetwork } from '../../src/services/network/readNetwork';
import {
  appendRow,
  CLEAN_FILES,
  editEveryFile,
  editFile,
  parseRows,
  readStations,
  writeNetwork,
} from './networkFiles';

function toEuropeanCsv(text) {
  const rows = parseRows(text).map((row) => row.map((cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2')));
  return Papa.unparse(rows, { delimiter: ';' });
}

describe('clean files', () => {
  it('gives a station its values and lists', async () => {
    const [teterboro] = await readStations();

    expect(teterboro).toMatchObject({
      id: 'teb',
      lng: -74.0665,
      address: 'West Ramp, Teterboro',
      isUS: true,
      notes: null,
      contacts: [
        { role: 'service', phone: '+12015550142', extension: '212', phoneDisplay: '+1 201 555 0142' },
        { role: 'sales', phone: '+12015550177', extension: null, afterHoursPhone: null },
      ],
      openingPeriods: [{ day: 'Mon', opens: '00:00', closes: '00:00' }],
      amenities: [
        { label: 'Ground power', requestable: true },
        { label: 'Hangar', requestable: false },
      ],
      frequencies: [{ name: 'Tower', mhz: 119.5 }],
      runways: [{ end1: '06', end2: '24', lengthFt: 6013 }],
      recommendations: [{ description: 'Steaks; a "late" kitchen' }],
    });
  });

  it('reads NA as Namibia', async () => {
    const [station] = await readStations({
      ...editFile('stations.csv', ',US,', ',NA,'),
      ...editFile('contacts.csv', '(201)', '+1 201'),
    });

    expect(station).toMatchObject({ country: 'NA', isUS: false });
  });

  it('lets isUS override the country', async () => {
    const text = CLEAN_FILES['stations.csv'].replace('notes', 'isUS').replace('Slots required', 'TRUE');
    const [, zurich] = await readStations({ 'stations.csv': text });

    expect(zurich.isUS).toBe(true);
  });

  it('expands day ranges in week order and omits closed days', async () => {
    const [teterboro] = await readStations({
      'hours.csv': 'stationId,day,opens,closes\nteb,Sat,24h,\nteb,Sun,Closed,\nteb,Mon-Tue,6:00,22:00',
    });

    expect(teterboro.openingPeriods.map((period) => period.day)).toEqual(['Mon', 'Tue', 'Sat']);
  });

  it('lists the files and columns that it does not recognize', async () => {
    const directory = await writeNetwork({
      'frequency.csv': '',
      ...editFile('stations.csv', 'notes', 'remarks'),
    });

    expect((await readNetwork(directory)).ignoredInputs).toEqual([
      'frequency.csv',
      'stations.csv, column "remarks"',
    ]);
  });
});

describe('files as people save them', () => {
  it.each([
    ['semicolons and decimal commas', editEveryFile(toEuropeanCsv)],
    ['tabs', editEveryFile((text) => Papa.unparse(parseRows(text), { delimiter: '\t' }))],
    ['a byte-order mark', editEveryFile((text) => `\ufeff${text}`)],
    ['mixed line endings', editEveryFile((text) => text.replace('\n', '\r\n'))],
    ['a title with commas', editEveryFile((text) => `Network, by name, 2027\n\n${toEuropeanCsv(text)}`)],
    ['empty rows', editEveryFile((text) => text.replaceAll('\n', '\n\n,,,\n'))],
    ['an extra column', editEveryFile((text) => text.replace(/^/gm, 'owner,'))],
    ['trailing separators', editEveryFile((text) => text.replace(/\n.*/g, '$&,'))],
    ['a repeated header', appendRow('frequencies.csv', 'stationId,name,mhz')],
    ['a repeated row', appendRow('amenities.csv', 'teb,Aircraft,Hangar,no')],
    ['spaced headers', editFile('contacts.csv', /^.*/, ' Station ID,ROLE,Phone,E-mail,after_hours_phone')],
    ['spelled-out coordinates', editFile('stations.csv', 'lat,lng', 'Latitude,Longitude')],
    ['lower-case codes', editFile('stations.csv', 'KTEB,TEB,Teterboro,US', 'kteb,teb,Teterboro,us')],
    ['a station id in another case', editFile('frequencies.csv', 'teb', 'TEB')],
    ['a category in another case', editFile('amenities.csv', 'Aircraft,Hangar', 'aircraft,Hangar')],
    ['dropped leading zeros', editFile('contacts.csv', '007,service,044', '7,service,44')],
    ['full-width digits', editFile('frequencies.csv', '119.500', '１１９．５')],
    ['decomposed accents', editEveryFile((text) => text.normalize('NFD'))],
    ['a capitalized file name', { 'hours.csv': null, 'Hours.CSV': CLEAN_FILES['hours.csv'] }],
  ])('reads %s like clean files', async (_name, overrides) => {
    expect(await readStations(overrides)).toEqual(await readStations());
  });
});

describe('wrong files', () => {
  it.each(
    [
      [
        editFile('stations.csv', 'Europe/Zurich', 'Europe/Kloten'),
        'stations.csv, row 3, column timezone: Found "Europe/Kloten"',
      ],
      [editFile('stations.csv', ',CH,', ',ZZ,'), 'row 3, column country: Found "ZZ"'],
      [editFile('stations.csv', '007', 'TEB'), 'row 3, column id: The id "TEB" is repeated: row 2'],
      [editFile('stations.csv', 'icao', 'code'), 'row 1, column icao: This required column is missing'],
      [editFile('stations.csv', 'notes', 'Name'), 'row 1, column name: The header has this column more'],
      [
        editFile('stations.csv', '"West Ramp, Teterboro"', 'West Ramp, Teterboro'),
        'row 2: The row has 13 cells',
      ],
      [editFile('stations.csv', 'East Apron', '"East Apron'), 'row 3: A quoted cell is not closed'],
      [editFile('stations.csv', 'Slots required', '#REF!'), 'row 3, column notes: Found "#REF!"'],
      [editFile('stations.csv', 'ü', '\ufffd'), 'A character was lost'],
      [editFile('stations.csv', /\n.*/s, ''), 'stations.csv: There are 0 stations'],
      [editFile('contacts.csv', /\nteb,sales.*/, ''), '"teb" (stations row 2) has no sales contact'],
      [appendRow('contacts.csv', 'teb,sales,2015550100,a@fbo.example'), 'row 6, column role: Row 3 already'],
      [editFile('amenities.csv', 'Hangar', 'x'.repeat(81)), 'Use at most 80 characters'],
      [editFile('frequencies.csv', 'teb', 'jfk'), 'row 2, column stationId: Unknown station "jfk"'],
      [editFile('frequencies.csv', '119.500', '119,500'), 'frequencies.csv, row 2: The row has 4 cells'],
      [editFile('runways.csv', '-74.0703', '74.0703'), /column lng1: .* km from the station/],
      [{ 'contacts.csv': null }, 'contacts.csv: This required file is missing'],
      [{ 'hours.csv': '' }, 'hours.csv: There is no header row'],
      [{ 'hours.tsv': CLEAN_FILES['hours.csv'] }, 'hours.tsv: hours.csv also holds hours'],
      [{ 'hours.csv': Buffer.alloc(26 * 1024 * 1024) }, 'hours.csv: The file is over the limit of 25 MB'],
      [{ 'hours.csv': 'x\n'.repeat(1_048_577) }, 'over the limit of 1048576 rows'],
    ].map(([overrides, message]) => [message, overrides]),
  )('reports %s', async (message, overrides) => {
    await expect(readStations(overrides)).rejects.toThrow(message);
  });

  it.each(['latin1', 'utf16le'])('says how to save a %s file, and reports nothing else', async (encoding) => {
    await expect(
      readStations({ 'stations.csv': Buffer.from(CLEAN_FILES['stations.csv'], encoding) }),
    ).rejects.toMatchObject({
      problems: [{ source: 'stations.csv', message: expect.stringContaining('"CSV UTF-8"') }],
    });
  });

  it('reports every problem of every file once', async () => {
    const overrides = {
      ...editFile('stations.csv', '47.4475,8.5725', '147,east'),
      ...editFile('contacts.csv', '044 555 01 77', '555'),
      ...editFile('frequencies.csv', '125.725', '113.2'),
    };

    await expect(readStations(overrides)).rejects.toMatchObject({
      problems: [
        { source: 'stations.csv', rowNumber: 3, column: 'lat' },
        { source: 'stations.csv', rowNumber: 3, column: 'lng' },
        { source: 'contacts.csv', rowNumber: 5, column: 'phone' },
        { source: 'frequencies.csv', rowNumber: 3, column: 'mhz' },
      ],
    });
  });

  it('counts title and empty rows in row numbers', async () => {
    await expect(
      readStations({ 'frequencies.csv': 'Radio\n\nstationId,name,mhz\n\nteb,Tower,99' }),
    ).rejects.toThrow('row 5, column mhz');
  });
});
