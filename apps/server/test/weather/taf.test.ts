/** TAF decoding and the forecast at a time, on reports written for these tests. */
import { HOUR_MS } from '@planeside/domain/time';
import { getForecastAt, listCategorySpans, listRemainingPeriods } from '@planeside/domain/weatherForecast';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeTaf } from '../../src/services/weather/taf';

const NEAR = new Date('2027-03-14T06:00Z');

function decodeBody(body) {
  return decodeTaf(`TAF EHRD 140500Z 1406/1512 ${body}`, NEAR);
}

function getTime(hour) {
  return new Date(Date.UTC(2027, 2, 14, hour)).toISOString();
}

describe('heading', () => {
  it.each([
    ['TAF EHRD 140500Z NIL=', { isNil: true, periods: [] }],
    ['TAF COR EHRD 140520Z 1406/1512 20010KT CAVOK', { isCorrected: true, periods: [{ kind: 'BASE' }] }],
    ['TAF AMD EHRD 140700Z 1406/1512 CNL', { isAmended: true, isCancelled: true, periods: [] }],
    ['TAF AMD KNUW 1407/1507 20010KT 9999 SKC', { issuedAt: null, validFrom: getTime(7) }],
    ['TAF EHRD 140500Z 14/1512 CAVOK', { validFrom: null, periods: [], undecoded: ['14/1512', 'CAVOK'] }],
  ])('%s', (raw, expected) => {
    expect(decodeTaf(raw, NEAR)).toMatchObject(expected);
  });

  it('dates a forecast from the 31st that is read on the 1st and ends at hour 24', () => {
    const raw =
      'TAF YSSY 311700Z 3118/0124 18010KT CAVOK TEMPO 3120/3124 4000 RA FM010300 20015KT 9999 FEW030';
    expect(decodeTaf(raw, new Date('2027-01-01T01:00Z'))).toMatchObject({
      validFrom: '2026-12-31T18:00:00.000Z',
      validTo: '2027-01-02T00:00:00.000Z',
      periods: [{}, { to: '2027-01-01T00:00:00.000Z' }, { from: '2027-01-01T03:00:00.000Z' }],
    });
  });
});

describe('periods', () => {
  it('reads each kind of change', () => {
    const { periods } = decodeBody(
      'CAVOK BECMG 1407/1409 BKN020 TEMPO 1410/1412 RA PROB30 1413/1414 TS PROB40 TEMPO 1415/1416 SN INTER 1417/1418 DZ FM141930 CAVOK',
    );
    expect(periods.map(({ kind, probabilityPercent }) => `${kind}${probabilityPercent ?? ''}`)).toEqual(
      'BASE BECMG TEMPO PROB30 TEMPO40 INTER FM'.split(' '),
    );
  });

  it('inherits the elements that a BECMG does not state', () => {
    expect(decodeBody('20010KT 4000 RA BKN008 BECMG 1410/1412 30020KT').periods[1]).toMatchObject({
      wind: { dirDeg: 300 },
      visibilityM: 4000,
      ceilingFt: 800,
      statedElements: ['wind'],
    });
  });

  it('inherits nothing into an FM period', () => {
    expect(decodeBody('20010KT 2SM RA BKN008 FM141200 30010KT P6SM SKC').periods[1]).toMatchObject({
      weather: [],
      ceilingFt: null,
    });
  });

  it('ends the weather at NSW', () => {
    expect(decodeBody('20010KT 4000 RA BKN020 BECMG 1410/1412 9999 NSW').periods[1].weather).toEqual([]);
  });

  it('ends CAVOK when the visibility falls', () => {
    expect(decodeBody('20002KT CAVOK BECMG 1410/1412 0800 FG').periods[1]).toMatchObject({
      clearSky: 'NSC',
      flightCategory: 'LIFR',
    });
  });

  it.each([
    ['a military wind remark', 'QNH3001INS WND 09025KT AFT 1420'],
    ['a time in free text', 'LAST NO AMDS AFT 1409 NEXT 1503'],
    ['a lone FM', 'FM'],
    ['remarks', 'RMK TEMPO 1410/1412 0100 FG'],
    ["another airport's forecast", 'TAF EHAM 140500Z 1406/1512 09030KT 0100 FG OVC001'],
    ['a misspelled change', 'TEMP0 1410/1412 0100 FG OVC001'],
    ['a change outside the validity', 'BECMG 1402/1404 0100 FG OVC001'],
  ])('keeps %s out of the conditions', (_name, ending) => {
    expect(decodeBody(`20010KT 9999 FEW040 BECMG 1407/1408 SCT030 ${ending}`).periods).toMatchObject([
      { kind: 'BASE' },
      { wind: { dirDeg: 200 }, visibilityM: 9999, weather: [], ceilingFt: null },
    ]);
  });

  it('lists a change with an unreadable time as undecoded', () => {
    expect(decodeBody('20010KT CAVOK TEMPO 1410/14 TSRA').undecoded).toEqual(['TEMPO', '1410/14', 'TSRA']);
  });

  it('reads wind shear', () => {
    expect(decodeBody('20010KT P6SM SKC WS020/24045KT').periods[0].windShear).toMatchObject({
      heightFt: 2000,
      wind: { dirDeg: 240, speedKt: 45 },
    });
  });

  it('reads the highest and lowest temperature', () => {
    expect(decodeBody('20010KT CAVOK TX09/1414Z TNM02/1406Z').temperatures).toEqual([
      { kind: 'max', tempC: 9, time: getTime(14) },
      { kind: 'min', tempC: -2, time: getTime(6) },
    ]);
  });

  it('never ends a period before its start, whatever the order of the groups', () => {
    const groups =
      '20010KT CAVOK BECMG 1410/1412 BKN008 TEMPO 1508/1420 PROB30 1500/1503 FM141800 FM130000 FM'.split(' ');
    fc.assert(
      fc.property(fc.shuffledSubarray(groups), (body) =>
        decodeBody(body.join(' ')).periods.every(({ from, to }) => from <= to),
      ),
      { seed: 8, numRuns: 500 },
    );
  });
});

describe('the forecast at a time', () => {
  const improving = decodeBody('20010KT 6000 -RA BKN015 BECMG 1410/1412 CAVOK');

  it('has no cloud once a change to CAVOK has ended', () => {
    expect(getForecastAt(improving, getTime(12))).toMatchObject({
      prevailing: { clouds: [], ceilingFt: null, weather: [] },
      changes: [],
      flightCategory: 'VFR',
    });
  });

  it('does not count an improvement that is still in progress', () => {
    expect(getForecastAt(improving, getTime(11))).toMatchObject({
      flightCategory: 'MVFR',
      changes: [{ kind: 'BECMG' }],
    });
  });

  it('lists a period until the change after it is complete', () => {
    expect([11, 12].map((hour) => listRemainingPeriods(improving, getTime(hour)).length)).toEqual([2, 1]);
  });

  it('counts a deterioration from its start', () => {
    const taf = decodeBody('20010KT CAVOK BECMG 1410/1412 OVC006');
    expect(getForecastAt(taf, getTime(10)).flightCategory).toBe('IFR');
  });

  it('applies a temporary period to the conditions that prevail at that time', () => {
    const taf = decodeBody('20010KT 9999 OVC004 FM141200 20010KT 9999 FEW040 INTER 1406/1418 6000 SHRA');
    expect(getForecastAt(taf, getTime(13))).toMatchObject({
      flightCategory: 'VFR',
      temporaryCategory: 'MVFR',
    });
  });

  it.each([5, 36])('is null at hour %i, outside the validity', (hour) => {
    expect(getForecastAt(improving, getTime(hour))).toBeNull();
  });

  it('gives category spans from now to the end of the validity', () => {
    const spans = listCategorySpans(improving, getTime(8));
    expect(spans.map((span) => [span.flightCategory, (span.toMs - span.fromMs) / HOUR_MS])).toEqual([
      ['MVFR', 4],
      ['VFR', 24],
    ]);
  });
});
