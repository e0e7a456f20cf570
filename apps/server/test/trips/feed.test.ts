import { beforeEach, expect, it } from 'vitest';
import { requireSuccess } from '../../../../dev/httpClient';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { beginTransaction, postAnswer, submitTrip } from '../../../../test/support/tripSteps';

const server = await setUpTestServer();
const user = await server.signUp();
const backOffice = await server.createBackOffice();

/** Adds `$2` more feed rows for the trip `$1`. */
const COPY_CHANGE_SQL = `
  insert into trip_changes (trip_id, station_id, kind, snapshot, is_mail_pending)
  select trip_id, station_id, kind, snapshot, false from trip_changes, generate_series(1, $2) where trip_id = $1`;

async function readFeedToEnd(startCursor, client = backOffice) {
  const page = await requireSuccess(client.get(`/backoffice/prearrivals?cursor=${startCursor}`));
  if (page.items.length === 0) return page;
  const rest = await readFeedToEnd(page.nextCursor, client);
  return { items: [...page.items, ...rest.items], nextCursor: rest.nextCursor };
}

const listIds = (items) => items.map((item) => item.id);

let cursor = '';
beforeEach(async () => {
  cursor = (await readFeedToEnd(cursor)).nextCursor;
});

it("lists a request, its amendment and its cancellation as each stood, without the station's answers", async () => {
  const trip = await submitTrip(user);
  await postAnswer(backOffice, trip);
  await user.patch(`/prearrivals/${trip.id}`, { changeId: 'a', version: 1, pax: 9 });
  await user.post(`/prearrivals/${trip.id}/cancel`);

  expect((await readFeedToEnd(cursor)).items).toMatchObject([
    { version: 1, pax: 4, change: { kind: 'submitted' } },
    { version: 2, pax: 9, change: { kind: 'amended' } },
    { version: 2, status: 'cancelled', change: { kind: 'cancelled' } },
  ]);
});

it('returns the same cursor while nothing happens', async () => {
  expect(await readFeedToEnd(cursor)).toEqual({ items: [], nextCursor: cursor });
});

it('returns the same items for a repeated cursor', async () => {
  const trip = await submitTrip(user);
  await readFeedToEnd(cursor);
  expect(listIds((await readFeedToEnd(cursor)).items)).toEqual([trip.id]);
});

it('delivers a change that commits after a later one was read', async () => {
  const slowTrip = await submitTrip(user);
  const slowTransaction = await beginTransaction(server);
  await slowTransaction.query(COPY_CHANGE_SQL, [slowTrip.id, 1]);
  const fastTrip = await submitTrip(user);
  const pageBeforeCommit = await readFeedToEnd(cursor);

  await slowTransaction.query('commit');

  expect(listIds(pageBeforeCommit.items)).toEqual([slowTrip.id, fastTrip.id]);
  expect(listIds((await readFeedToEnd(pageBeforeCommit.nextCursor)).items)).toEqual([slowTrip.id]);
});

it('gives readers that poll during concurrent writes every request once, in one order', async () => {
  const tripCount = 40;
  async function collectIds() {
    const ids = [];
    let page = { nextCursor: cursor };
    while (ids.length < tripCount) {
      page = await readFeedToEnd(page.nextCursor);
      ids.push(...listIds(page.items));
    }
    return ids;
  }

  const [firstReaderIds, secondReaderIds, ...trips] = await Promise.all([
    collectIds(),
    collectIds(),
    ...Array.from({ length: tripCount }, () => submitTrip(user)),
  ]);

  expect(secondReaderIds).toEqual(firstReaderIds);
  expect(firstReaderIds.sort()).toEqual(listIds(trips).sort());
});

it("shows a limited key its own stations' requests only", async () => {
  await submitTrip(user, { stationId: 'teb' });
  const trip = await submitTrip(user, { stationId: 'ams' });
  const { items } = await readFeedToEnd(cursor, await server.createBackOffice(['ams', 'syd']));
  expect(listIds(items)).toEqual([trip.id]);
});

it('pages through a backlog', async () => {
  await server.querySql(COPY_CHANGE_SQL, [(await submitTrip(user)).id, 449]);
  expect((await readFeedToEnd(cursor)).items).toHaveLength(450);
});

it("finds a limited key's request behind a long unread backlog of other stations", async () => {
  await server.querySql(COPY_CHANGE_SQL, [(await submitTrip(user)).id, 5100]);
  const trip = await submitTrip(user, { stationId: 'ams' });
  const { items } = await readFeedToEnd(cursor, await server.createBackOffice(['ams']));
  expect(listIds(items)).toEqual([trip.id]);
});

it.each(['abc', '-1', '999999999'])('refuses the cursor %s, which it never issued', async (unknownCursor) => {
  const { status, body } = await backOffice.get(`/backoffice/prearrivals?cursor=${unknownCursor}`);
  expect([status, Object.keys(body.fields)]).toEqual([422, ['cursor']]);
});
