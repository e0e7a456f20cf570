import { expect, it } from 'vitest';
import { getOpeningStatus } from '../src/openingHours';
import { WEEKDAYS } from '../src/time';

function buildSchedule(opens, closes, days = WEEKDAYS) {
  return { timezone: 'Europe/Amsterdam', openingPeriods: days.map((day) => ({ day, opens, closes })) };
}

const DAILY = buildSchedule('06:00', '23:00');
const FRIDAY_NIGHT = buildSchedule('20:00', '04:00', ['Fri']);
const ALWAYS = buildSchedule('00:00', '00:00');
const WORKING_WEEK = buildSchedule('00:00', '00:00', WEEKDAYS.slice(0, 5));

it.each([
  ['during the day', DAILY, '2027-01-08T14:42Z', true, '2027-01-08T22:00Z'],
  ['at opening time', DAILY, '2027-01-08T05:00Z', true, '2027-01-08T22:00Z'],
  ['at closing time', DAILY, '2027-01-08T22:00Z', false, '2027-01-09T05:00Z'],
  ['after midnight in an overnight period', FRIDAY_NIGHT, '2027-01-09T01:00Z', true, '2027-01-09T03:00Z'],
  ['almost a week before the next period', FRIDAY_NIGHT, '2027-01-09T03:00Z', false, '2027-01-15T19:00Z'],
  ['across days that join up', WORKING_WEEK, '2027-01-05T12:00Z', true, '2027-01-08T23:00Z'],
  ['the night the clocks go forward', DAILY, '2027-03-27T23:00Z', false, '2027-03-28T04:00Z'],
  ['the night the clocks go back', DAILY, '2027-10-30T22:00Z', false, '2027-10-31T05:00Z'],
  [
    "at a time that the device's own zone skips",
    buildSchedule('02:30', '09:00'),
    '2027-03-14T00:00Z',
    false,
    '2027-03-14T01:30Z',
  ],
])('gives the status and its next change %s', (_case, schedule, instant, isOpen, changesAt) => {
  expect(getOpeningStatus(schedule, instant)).toEqual({ isOpen, changesAt: Date.parse(changesAt) });
});

it.each(['2027-01-08T12:00Z', '2027-03-28T00:30Z', '2027-10-31T00:30Z'])(
  'never closes a 24-hour station, at %s',
  (instant) => {
    expect(getOpeningStatus(ALWAYS, instant)).toEqual({ isOpen: true, changesAt: null });
  },
);

it("uses the station's weekday, not UTC's", () => {
  const sydneySaturday = { ...buildSchedule('06:00', '12:00', ['Sat']), timezone: 'Australia/Sydney' };
  expect(getOpeningStatus(sydneySaturday, '2027-01-08T20:00Z').isOpen).toBe(true);
});

it('claims nothing without opening periods', () => {
  expect(getOpeningStatus({ ...DAILY, openingPeriods: [] }, '2027-01-08T12:00Z')).toBeNull();
});

it('claims nothing for a zone that the device does not know', () => {
  expect(getOpeningStatus({ ...DAILY, timezone: 'Mars/Olympus' }, '2027-01-08T12:00Z')).toBeNull();
});
