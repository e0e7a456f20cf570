import { randomUUID } from 'node:crypto';
import { buildTrip } from '@planeside/domain/tripLifecycle';
import { describe, expect, it } from 'vitest';
import { buildSubmission } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { beginTransaction, waitForBlockedQuery, waitForTripMail } from '../../../../test/support/tripSteps';
import { createSessionFinder } from '../../src/services/sessions';
import { createTripWriter } from '../../src/services/trips/groupCommit';

const server = await setUpTestServer();
const [user, otherUser] = [await server.signUp(), await server.signUp()];
const writeTrip = createTripWriter(server.context);

const buildUserTrip = (userId, overrides = {}) => buildTrip(buildSubmission(overrides), userId, new Date());

describe('trips written in one event-loop turn', () => {
  it('share one transaction', async () => {
    const trips = [buildUserTrip(user.id), buildUserTrip(otherUser.id)];
    await Promise.all(trips.map(writeTrip));
    const query = 'select distinct xmin::text from trips where id = any($1)';
    expect(await server.querySql(query, [trips.map((trip) => trip.id)])).toHaveLength(1);
  });

  it('are stored and mailed although one of them is rejected', async () => {
    const trips = [user.id, randomUUID(), otherUser.id].map((userId) => buildUserTrip(userId));
    const outcomes = await Promise.allSettled(trips.map(writeTrip));
    expect(outcomes).toMatchObject([{ value: true }, { status: 'rejected' }, { value: true }]);
    expect(await waitForTripMail(server, trips[2])).toHaveLength(1);
  });

  it('give a shared id to the first of two users', async () => {
    const id = randomUUID();
    const trips = [buildUserTrip(user.id, { id }), buildUserTrip(otherUser.id, { id })];
    expect(await Promise.all(trips.map(writeTrip))).toEqual([true, false]);
    expect((await user.get(`/prearrivals/${id}`)).body).toEqual(trips[0]);
  });
});

it('a batch that waits for a lock does not hold up the next batch', async () => {
  const transaction = await beginTransaction(server);
  await transaction.query('select from users where id = $1 for update', [user.id]);
  const blockedWrite = writeTrip(buildUserTrip(user.id));
  await waitForBlockedQuery(server);

  expect(await writeTrip(buildUserTrip(otherUser.id))).toBe(true);

  await transaction.query('commit');
  await blockedWrite;
});

it('sessions looked up in one event-loop turn each resolve to their own user', async () => {
  const tokens = [otherUser.token, 'pss_unknown', user.token, otherUser.token];
  const sessions = await Promise.all(tokens.map(createSessionFinder(server.context)));
  expect(sessions.map((session) => session?.userId)).toEqual([
    otherUser.id,
    undefined,
    user.id,
    otherUser.id,
  ]);
});
