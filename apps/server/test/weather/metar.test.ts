/** METAR decoding, on reports written for these tests. */
import { getConfirmedCategory } from '@planeside/domain/weatherConditions';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeMetar } from '../../src/services/weather/metar';

const NEAR = new Date('2027-03-14T12:00Z');

function decodeBody(body) {
  return decodeMetar(`METAR EHRD 141155Z ${body}`, NEAR);
}

it('decodes a metric report', () => {
  expect(decodeBody('24014G24KT 210V270 8000 -SHRA FEW009 BKN018CB 07/M01 Q1009')).toMatchObject({
    observedAt: '2027-03-14T11:55:00.000Z',
    wind: { dirDeg: 240, speedKt: 14, gustKt: 24 },
    windVariation: { fromDeg: 210, toDeg: 270 },
    visibilityM: 8000,
    weather: [{ intensity: 'light', descriptor: 'SH', phenomena: ['RA'] }],
    clouds: [
      { cover: 'FEW', baseFt: 900 },
      { cover: 'BKN', baseFt: 1800, type: 'CB' },
    ],
    ceilingFt: 1800,
    tempC: 7,
    dewPointC: -1,
    altimeterHpa: 1009,
    flightCategory: 'MVFR',
    undecoded: [],
  });
});

it('decodes a US report and keeps its units', () => {
  expect(decodeBody('VRB03KT 1 1/2SM BR OVC007 12/11 A2992 RMK AO2 VIS 1/2V3')).toMatchObject({
    wind: { dirDeg: null, speedKt: 3 },
    visibilityM: expect.closeTo(2414, 0),
    visibilityUnit: 'SM',
    altimeterHpa: 1013.2,
    altimeterUnit: 'inHg',
    undecoded: [],
  });
});

describe('values that were not reported', () => {
  it.each([
    ['/////KT 9999 FEW030', { wind: null }],
    ['///18G30KT 9999 FEW030', { wind: { speedKt: 18, gustKt: 30, isDirectionMissing: true } }],
    ['09005KT //// FEW030', { visibilityM: null, flightCategory: null }],
    [
      '09005KT 9999 BKN///',
      { clouds: [{ cover: 'BKN', baseFt: null }], ceilingFt: null, flightCategory: null },
    ],
    [
      '09005KT 9999 VV///',
      { clouds: [{ cover: 'VV', baseFt: null }], ceilingFt: null, flightCategory: null },
    ],
    ['09005KT 9999 ///003///', { clouds: [{ cover: null, baseFt: 300 }], flightCategory: null }],
    ['09005KT 3000 VV///', { flightCategory: 'IFR', isCategoryPartial: true }],
    ['09005KT 10SM CLR 32/ A3001', { tempC: 32, dewPointC: null }],
    ['09005KT CAVOK M04/// Q////', { tempC: -4, dewPointC: null, altimeterHpa: null }],
  ])('%s', (body, expected) => {
    expect(decodeBody(body)).toMatchObject({ ...expected, undecoded: [] });
  });

  it.each(['9999', '9999 //////', '9999 FEW008 BKN///', '9999 FEW008 BKM009', '9999 FEW008 OVC09'])(
    'confirms no category for %s',
    (body) => expect(getConfirmedCategory(decodeBody(body))).toBeNull(),
  );

  it('reads NIL as no report', () => {
    expect(decodeBody('AUTO NIL=')).toMatchObject({ isNil: true, wind: null, flightCategory: null });
  });
});

describe('less common groups', () => {
  it.each([
    ['E12008KT', { wind: { dirDeg: 120, speedKt: 8 } }],
    ['270105G130KT', { wind: { speedKt: 105, gustKt: 130 } }],
    ['18006G12MPS', { wind: { speedKt: 12, gustKt: 23 }, windUnit: 'm/s' }],
    ['18037KMH', { wind: { speedKt: 20 } }],
    ['35KM', { visibilityM: 35_000 }],
    ['0000', { visibilityM: 0, flightCategory: 'LIFR' }],
    ['3/16SM', { visibilityM: expect.closeTo(302, 0) }],
    ['M1/4SM', { visibilityBound: 'below' }],
    ['7000 1200NE', { visibilityM: 7000, minimumVisibility: { distanceM: 1200, direction: 'NE' } }],
    ['R24/0350V0800', { runwayVisualRanges: [{ runway: '24', min: 350, max: 800, unit: 'm' }] }],
    ['OVC000', { ceilingFt: 0, flightCategory: 'LIFR' }],
    ['RETSRA', { weather: [], recentWeather: [{ descriptor: 'TS', phenomena: ['RA'] }] }],
    ['Q1012 A2995', { altimeterHpa: 1012 }],
    [
      '31007KT6000-DZ SCT010BKN020 11/09Q1004',
      { wind: { speedKt: 7 }, visibilityM: 6000, ceilingFt: 2000, tempC: 11, altimeterHpa: 1004 },
    ],
    ['10SM CLR RMK AO2 T10561072', { tempC: -5.6 }],
  ])('%s', (body, expected) => {
    expect(decodeBody(body)).toMatchObject({ ...expected, undecoded: [] });
  });
});

it.each(['2407KT', '39010KT', 'A1875', '85/10', '1/0SM', 'SM', 'XYZZY'])(
  'lists %s as undecoded and decodes the rest',
  (group) => {
    expect(decodeBody(`${group} 200V280 9999 BKN025`)).toMatchObject({
      undecoded: [group],
      visibilityM: 9999,
      ceilingFt: 2500,
    });
  },
);

it('keeps a trend apart from the observation', () => {
  expect(decodeBody('20010KT 9999 SCT040 15/10 Q1011 TEMPO TL1330 2000 TSRA BKN008CB')).toMatchObject({
    flightCategory: 'VFR',
    trends: [
      { kind: 'TEMPO', times: [{ kind: 'TL', clock: '13:30' }], visibilityM: 2000, flightCategory: 'IFR' },
    ],
  });
});

it.each([
  ['6SM BKN031', 'VFR'],
  ['CAVOK', 'VFR'],
  ['6SM BKN030', 'MVFR'],
  ['5SM CLR', 'MVFR'],
  ['3SM OVC010', 'MVFR'],
  ['2 3/4SM CLR', 'IFR'],
  ['1SM VV005', 'IFR'],
  ['3/4SM CLR', 'LIFR'],
  ['6SM SCT001 BKN004', 'LIFR'],
])('classifies %s as %s', (body, category) => {
  expect(getConfirmedCategory(decodeBody(body))).toBe(category);
});

it.each([
  ['312355Z', '2027-02-01T00:10Z', '2027-01-31T23:55:00.000Z'],
  ['312355Z', '2027-01-01T00:10Z', '2026-12-31T23:55:00.000Z'],
  ['010000Z', '2027-02-28T23:58Z', '2027-03-01T00:00:00.000Z'],
  ['329999Z', '2027-02-28T23:58Z', null],
])('dates %s read at %s', (timeGroup, near, observedAt) => {
  expect(decodeMetar(`KTEB ${timeGroup} 10SM CLR`, new Date(near)).observedAt).toBe(observedAt);
});

it('returns finite numbers for any damaged report', () => {
  const report = 'METAR KTEB 141151Z 24014G24KT 1 1/2SM R06/2400FT -RA VV004 07/05 A2992 BECMG FM1300 4000';
  fc.assert(
    fc.property(
      fc.nat(report.length),
      fc.nat(4),
      fc.string({ maxLength: 3 }),
      (index, removedCount, inserted) => {
        const metar = decodeMetar(
          report.slice(0, index) + inserted + report.slice(index + removedCount),
          NEAR,
        );
        expect(JSON.parse(JSON.stringify(metar))).toEqual(metar);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});
