/** Staleness and refresh times of weather. */
import { expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../src/time';
import { getRefreshDelayMs, isMetarStale } from '../src/weatherRules';

const NOW = '2027-03-14T12:00:00.000Z';

function buildReport(asOf, status = {}) {
  return {
    asOf: { metar: NOW, taf: NOW, notams: NOW, forecast: NOW, ...asOf },
    status: { metar: 'current', taf: 'current', notams: 'current', forecast: 'current', ...status },
  };
}

it.each([
  ['2027-03-14T10:00Z', false],
  ['2027-03-14T09:59Z', true],
  [null, true],
])('a METAR observed at %s is stale at noon: %s', (observedAt, isStale) => {
  expect(isMetarStale({ observedAt }, NOW)).toBe(isStale);
});

it("subtracts a part's time in the server's cache from its lifetime on the device", () => {
  expect(getRefreshDelayMs(buildReport({ metar: '2027-03-14T11:52Z' }), NOW)).toBe(2 * MINUTE_MS);
});

it.each([
  ['pending', 5 * SECOND_MS],
  ['failed', MINUTE_MS],
  ['unset', 10 * MINUTE_MS],
])('refreshes a report with %s NOTAMs after %i ms', (notams, delayMs) => {
  expect(getRefreshDelayMs(buildReport({ notams: null }, { notams }), NOW)).toBe(delayMs);
});
