/** What the next NOTAM pull is spent on. */
import { DAY_MS, MINUTE_MS } from '@planeside/domain/time';
import { beforeEach, expect, it } from 'vitest';
import { buildSubmission, getTimeFromNow } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { planPull } from '../../src/services/weather/notamPlan';
import { createNotamReader } from '../../src/services/weather/notamReader';
import { saveChanges, saveLoad } from '../../src/services/weather/notamStore';

const server = await setUpTestServer();
const { database } = server.context;
const user = await server.signUp();

beforeEach(() =>
  server.querySql('delete from notam_airports; delete from favorites; update trips set is_open = false'),
);

function planNextPull(previousKind = 'load') {
  return planPull(database, new Date(), 3 * MINUTE_MS, previousKind);
}

function loadAirport(icao, ageMs, records = []) {
  return saveLoad(database, icao, records, new Date(Date.now() - ageMs));
}

it('loads a favorite before other airports', async () => {
  await user.put('/favorites/syd');
  expect(await planNextPull()).toEqual({ kind: 'load', icao: 'YSSY' });
});

it("loads a trip's airport before a favorite", async () => {
  await user.put('/favorites/ams');
  await user.post('/prearrivals', buildSubmission());
  expect(await planNextPull()).toEqual({ kind: 'load', icao: 'KTEB' });
});

it("loads a waiting reader's airport before a trip's", async () => {
  await user.post('/prearrivals', buildSubmission());
  await createNotamReader(server.context)('YSSY');
  expect(await planNextPull()).toEqual({ kind: 'load', icao: 'YSSY' });
});

it.each([
  [20, 'load'],
  [24, 'changes'],
])('with an airport loaded %i minutes ago, plans: %s', async (minutes, kind) => {
  await loadAirport('EHAM', minutes * MINUTE_MS);
  expect((await planNextPull()).kind).toBe(kind);
});

it('gives a load its turn after a changes query that failed', async () => {
  await loadAirport('EHAM', 40 * MINUTE_MS);
  expect((await planNextPull('changes')).kind).toBe('load');
});

it('loads an airport again a day after a notice has passed its estimated end', async () => {
  const record = {
    id: '1',
    number: null,
    cancelledAt: null,
    validTo: getTimeFromNow(-1.5 * DAY_MS),
    isEndEstimated: true,
  };
  await Promise.all([
    loadAirport('EHAM', 0),
    loadAirport('KTEB', 0),
    loadAirport('YSSY', 2 * DAY_MS, [record]),
  ]);
  await saveChanges(database, new Date(0), [], new Date());
  expect(await planNextPull()).toEqual({ kind: 'load', icao: 'YSSY' });
});
