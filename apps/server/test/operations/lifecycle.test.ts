import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { createTemporaryDatabase } from '../../../../dev/postgres';
import { buildSubmission } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import {
  beginTransaction,
  connectSocket,
  submitTrip,
  waitForBlockedQuery,
  waitForTripMail,
} from '../../../../test/support/tripSteps';
import { startServer } from '../../src/server';

const server = await setUpTestServer();
const user = await server.signUp();

/** Starts a cancellation at `url` that waits for a row lock until `transaction` ends. */
async function startBlockedCancellation(url) {
  const trip = await submitTrip(user);
  await waitForTripMail(server, trip);
  const transaction = await beginTransaction(server);
  await transaction.query('select from trips where id = $1 for update', [trip.id]);
  const response = createHttpClient(url, user.token).post(`/prearrivals/${trip.id}/cancel`);
  await waitForBlockedQuery(server);
  return { trip, transaction, response };
}

it('three instances start together on an empty database', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(() => emptyDatabase.drop());
  const settings = { ...server.context.settings, DATABASE_URL: emptyDatabase.url, LOG_LEVEL: 'silent' };

  const instances = await Promise.all([1, 2, 3].map(() => startServer(settings)));
  onTestFinished(() => Promise.all(instances.map((instance) => instance.stop())));

  const responses = await Promise.all(instances.map(({ url }) => createHttpClient(url).get('/health')));
  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});

describe('stopping', () => {
  it('answers the request in progress and does not wait for its keep-alive connection', async () => {
    const instance = await server.startInstance();
    const { transaction, response } = await startBlockedCancellation(instance.url);

    const stopping = instance.stop();
    await transaction.query('commit');
    await stopping;

    expect((await response).body.status).toBe('cancelled');
  });

  it('closes sockets in the way that makes clients reconnect', async () => {
    const instance = await server.startInstance();
    const { socket } = await connectSocket(instance.url, user.token);
    const [[reason]] = await Promise.all([once(socket, 'disconnect'), instance.stop()]);
    expect(reason).toBe('transport close');
  });
});

describe('a database outage', () => {
  async function runDuringOutage(sendRequest) {
    await server.temporaryDatabase.setConnectionsAllowed(false);
    await server.temporaryDatabase.terminateConnections();
    try {
      await expect.poll(() => server.context.database.$client.idleCount).toBe(0);
      return await sendRequest();
    } finally {
      await server.temporaryDatabase.setConnectionsAllowed(true);
    }
  }

  it.each([
    ['the health check', () => server.anonymous.get('/health')],
    ['a signed-in request', () => user.post('/prearrivals', buildSubmission())],
  ])('gives 503 for %s', async (_name, sendRequest) => {
    expect(await runDuringOutage(sendRequest)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });

  it('refuses a socket as unavailable, not as unauthorized', async () => {
    await expect(runDuringOutage(() => connectSocket(server.url, user.token))).rejects.toThrow('unavailable');
  });

  it('is followed by normal service without a restart', async () => {
    const submission = buildSubmission();
    await runDuringOutage(() => user.post('/prearrivals', submission));
    expect(await waitForTripMail(server, await submitTrip(user, submission))).toHaveLength(1);
  });

  it('in the middle of a transaction gives 503 and changes nothing', async () => {
    const { trip, response } = await startBlockedCancellation(server.url);

    await server.querySql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);

    expect((await response).status).toBe(503);
    expect((await user.get(`/prearrivals/${trip.id}`)).body).toEqual(trip);
  });
});
