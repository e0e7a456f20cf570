import { describe, expect, it, vi } from 'vitest';
import { instantSchema } from '../src/instant';
import { deriveReference } from '../src/reference';
import { formatDayZulu, formatDuration, formatStationTime, formatTimestamp, MINUTE_MS } from '../src/time';

describe('formatting, on a device in New York', () => {
  it("prints a UTC time that falls in the device's clock-change gap", () => {
    expect(formatDayZulu('2027-03-14T02:30Z')).toBe('Sun 14 Mar, 02:30Z');
  });

  it.each([
    ['Europe/London', '02:30'],
    ['America/New_York', 'Sat 21:30'],
    ['Asia/Kathmandu', '08:15'],
    ['Mars/Olympus', null],
  ])('gives the station time in %s', (timeZone, expected) => {
    expect(formatStationTime('2027-03-14T02:30Z', timeZone)).toBe(expected);
  });

  it.each([
    ['2027-01-08T09:05Z', '09:05Z'],
    ['2027-01-07T09:05Z', '7 Jan, 09:05Z'],
    ['2026-01-08T09:05Z', '8 Jan 2026, 09:05Z'],
  ])('dates %s enough that it cannot pass for today', (instant, expected) => {
    expect(formatTimestamp(instant, '2027-01-08T12:00Z')).toBe(expected);
  });

  it.each([
    [18, '18 min'],
    [120, '2 h'],
    [438, '7 h 18 min'],
    [4560, '3 d 4 h'],
  ])('words %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
  });
});

it("keeps the station's day when the runtime formats its first hour as 24", () => {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValueOnce([
    { type: 'month', value: '1' },
    { type: 'day', value: '9' },
    { type: 'year', value: '2027' },
    { type: 'hour', value: '24' },
    { type: 'minute', value: '30' },
  ]);

  expect(formatStationTime('2027-01-08T23:30Z', 'Europe/Amsterdam')).toBe('Sat 00:30');
});

describe('instantSchema', () => {
  it.each(['2027-03-14T02:30Z', '2027-03-14T02:30:00.000Z', '2027-03-14T13:30:00+11:00'])(
    'normalises %s to UTC',
    (text) => {
      expect(instantSchema.parse(text)).toBe('2027-03-14T02:30:00.000Z');
    },
  );

  it.each([
    '2027-03-14T02:30',
    '2027-03-14',
    '2027-02-30T00:00Z',
    '0000-01-01T00:00Z',
    'tomorrow',
    1800000000,
  ])('refuses %j', (input) => {
    expect(instantSchema.safeParse(input).success).toBe(false);
  });
});

it('derives a fixed, readable reference from an id', () => {
  expect(deriveReference('00000000-0000-0000-0000-00000000041f')).toBe('0000-010Z');
});
