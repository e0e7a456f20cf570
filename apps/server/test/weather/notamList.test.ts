/** From the source's notices to the list that a pilot reads. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { searchNotams } from '@planeside/domain/weatherRules';
import { describe, expect, it } from 'vitest';
import { getTimeFromNow } from '../../../../test/support/fixtures';
import { listNotams } from '../../src/services/weather/notamList';
import { featureSchema } from '../../src/sources/faaNotamRecord';
import { buildNotice } from './support';

const AN_HOUR_AGO = getTimeFromNow(-HOUR_MS);

function listNotices(...notices) {
  const records = notices.map(({ translation, ...fields }) =>
    featureSchema.parse({
      properties: {
        coreNOTAMData: { notam: buildNotice(fields), notamTranslation: [{ formattedText: translation }] },
      },
    }),
  );
  return listNotams(records, new Date());
}

function listNumbers(...notices) {
  return listNotices(...notices).map((notam) => notam.number);
}

describe('validity', () => {
  it('reads PERM as permanent', () => {
    expect(listNotices({ effectiveEnd: 'PERM' })).toMatchObject([{ validTo: null, isPermanent: true }]);
  });

  it.each([
    { estimated: 'true' },
    { estimated: true },
    { translation: 'B) 2701010000 C) 2701080900 EST\nE) TWY Q CLSD' },
  ])('lists a notice past its estimated end: %o', (marker) => {
    expect(listNotices({ effectiveEnd: AN_HOUR_AGO, ...marker })).toMatchObject([
      { validTo: AN_HOUR_AGO, isEndEstimated: true },
    ]);
  });

  it('drops a notice past its firm end', () => {
    expect(listNotices({ effectiveEnd: AN_HOUR_AGO })).toEqual([]);
  });

  it('keeps a notice whose end is unreadable', () => {
    expect(listNotices({ effectiveEnd: 'UFN' })).toMatchObject([{ validTo: null, isPermanent: false }]);
  });

  it.each([
    [{ schedule: 'DAILY 2200-0500' }, 'DAILY 2200-0500'],
    [{ translation: 'B) 2701012200 C) 2702010500\nD) DAILY 2200-0500\nE) TWY Q CLSD' }, 'DAILY 2200-0500'],
    [{ schedule: 'SAT SUN', text: 'TWY Q CLSD SAT SUN 1300-2100' }, 'SAT SUN 1300-2100'],
    [{ text: 'TWY Q CLSD DLY SS-SR 2701010000-2702010000' }, 'DLY SS-SR'],
    [{}, null],
  ])('finds the schedule of %o', (fields, schedule) => {
    expect(listNotices(fields)).toMatchObject([{ schedule }]);
  });
});

describe('withdrawn and repeated notices', () => {
  it('drops a cancellation and its target', () => {
    expect(
      listNumbers({}, { number: 'A0101/27', type: 'C', text: 'A0101/27 NOTAMC A0100/27\nE) CANCELED' }),
    ).toEqual([]);
  });

  it('drops a replaced notice', () => {
    const replacement = {
      number: 'A0101/27',
      text: 'TWY Q AND P CLSD',
      translation: 'A0101/27 NOTAMR A0100/27\nA) KTEB',
    };
    expect(listNumbers(replacement, {})).toEqual(['A0101/27']);
  });

  it.each([
    [-HOUR_MS, 0],
    [HOUR_MS, 1],
  ])('with a cancellation date %i ms from now, lists %i', (offsetMs, count) => {
    expect(listNotices({ cancelationDate: getTimeFromNow(offsetMs) })).toHaveLength(count);
  });

  it('lists the domestic form of a notice that is published twice', () => {
    const international = { text: 'TEB TWY Q\nCLSD', schedule: 'DAILY 0300-0900' };
    expect(listNumbers(international, { number: '01/044', text: 'TWY Q CLSD DLY 0300-0900' })).toEqual([
      '01/044',
    ]);
  });

  it.each([{ effectiveStart: AN_HOUR_AGO }, { schedule: 'MON 0100-0200' }])(
    'keeps equal texts that differ in %o',
    (difference) => {
      expect(listNotices({}, { number: 'A0101/27', ...difference })).toHaveLength(2);
    },
  );
});

it.each([
  ['RWY 06/24 CLSD', 'runway'],
  ['TEB RWY 01/19 CLSD EXC TAX', 'runway'],
  ['RWY 16L/34R NOT AVBL DUE WIP', 'runway'],
  ['RWY 09/27 AND 18C/36C CLOSED.', 'runway'],
  ['RWY 07/25 W 900FT CLSD', 'runway'],
  ['SNOW CLEARING. RUNWAY 14 CLOSED', 'runway'],
  ['AD AP CLSD EXC MEDEVAC', 'airport'],
  ['AERODROME CLOSED', 'airport'],
  ['TWY K BTN TWY L AND\nRWY 06/24 CLSD', null],
  ['ILS RWY 19 NOT AVBL', null],
  ['RWY 24 EDGE LGT NOT AVBL', null],
  ['AD AP FUEL NOT AVBL', null],
])('classifies %j as closure: %s', (text, closure) => {
  expect(listNotices({ text })).toMatchObject([{ closure }]);
});

it('orders airport closures, runway closures and the rest, each with upcoming ones last', () => {
  expect(
    listNumbers(
      { number: '5', text: 'TWY A CLSD' },
      { number: '4', text: 'TWY B CLSD', effectiveStart: AN_HOUR_AGO },
      { number: '3', text: 'RWY 01 CLSD', effectiveStart: getTimeFromNow(DAY_MS) },
      { number: '2', text: 'RWY 06 CLSD' },
      { number: '1', text: 'AD CLSD' },
    ),
  ).toEqual(['1', '2', '3', '4', '5']);
});

it('decodes XML entities in the text', () => {
  expect(listNotices({ text: 'VOR &apos;TEB&apos; U/S' })[0].text).toBe("VOR 'TEB' U/S");
});

it.each([
  ['runway closed', ['1']],
  [' clsd ', ['1', '2']],
  ['papi (', []],
])('searches for %j', (query, numbers) => {
  const notams = listNotices(
    { number: '1', text: 'RWY 06 CLSD' },
    { number: '2', text: 'TWY A CLOSED' },
    { number: '3', text: 'RWY 06 PAPI U/S' },
  );
  expect(searchNotams(notams, query).map((notam) => notam.number)).toEqual(numbers);
});
