/** One device and the in-memory server, on fake timers. */
import { afterEach, beforeEach, vi } from 'vitest';
import { createEmail, TEST_PASSWORD } from '../../support/fixtures';
import { createMemoryApi, TRANSPORTS } from '../../support/memoryClients';
import { createMemoryServer } from '../../support/memoryServer';
import { openSqlJsDatabase } from '../../support/sqlJsDatabase';
import { startOutboxProcess } from './outboxDevice';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

/** Lets pending work finish, and timers fire for `durationMs`. */
export const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** A transport whose requests reach the server at once, and whose responses wait for `release`. */
export function createDelayedTransport() {
  const releases = [];
  async function transport(deliver) {
    const response = deliver();
    await new Promise((resolve) => releases.push(resolve));
    return response;
  }
  return { transport, release: () => releases.forEach((release) => release()) };
}

export async function createScenario(transport = TRANSPORTS.online) {
  const server = createMemoryServer();
  const database = await openSqlJsDatabase();
  const network = { transport };

  function createUser() {
    const credentials = { email: createEmail(), password: TEST_PASSWORD };
    server.handleRequest(undefined, 'signUp', [credentials]);
    return credentials;
  }
  const defaultUser = createUser();

  function startProcess(credentials = defaultUser) {
    const { token, user } = server.handleRequest(undefined, 'signIn', [credentials]);
    return startOutboxProcess({
      database,
      userId: user.id,
      api: createMemoryApi(server, network, { token }),
    });
  }
  const app = await startProcess();

  async function reconnect() {
    network.transport = TRANSPORTS.online;
    await advanceTime();
    app.outbox.sendNow();
    await advanceTime();
  }

  /** Files a trip online, then disconnects. */
  async function submitThenDisconnect(overrides) {
    const tripId = await app.submitTrip(overrides);
    await advanceTime();
    network.transport = TRANSPORTS.offline;
    return tripId;
  }

  return { server, database, network, app, createUser, startProcess, reconnect, submitThenDisconnect };
}
