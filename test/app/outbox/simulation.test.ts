/** Random submits, edits, faults and restarts. `OUTBOX_RUN_COUNT` sets the number of runs. */
import { setImmediate as flushPendingWork } from 'node:timers/promises';
import { ApiError, ConnectionError } from '@planeside/domain/errors';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LATE_ARRIVAL_WINDOW_MS } from '../../../apps/mobile/src/services/outbox/sender';
import { createEmail, TEST_PASSWORD } from '../../support/fixtures';
import { createMemoryApi, TRANSPORTS } from '../../support/memoryClients';
import { createMemoryServer } from '../../support/memoryServer';
import { openSqlJsDatabase } from '../../support/sqlJsDatabase';
import { startOutboxProcess } from './outboxDevice';

const RUN_COUNT = Number(process.env.OUTBOX_RUN_COUNT ?? 400);

async function createSimulation() {
  const server = createMemoryServer();
  const disk = await openSqlJsDatabase();
  const users = [0, 1].map(() => {
    const credentials = { email: createEmail(), password: TEST_PASSWORD };
    const { id } = server.handleRequest(undefined, 'signUp', [credentials]).user;
    /** `intents` is what the user has been told is saved. */
    return { id, credentials, intents: [] };
  });
  const requestsInFlight = [];
  const abandonedRequests = [];
  const network = {
    transport: (deliver) => new Promise((resolve) => requestsInFlight.push({ deliver, resolve })),
  };
  let user = users[0];
  let app;
  let diskAccess;
  let clockOffsetMs = 0;

  async function restartApp() {
    app?.kill();
    abandonedRequests.push(...requestsInFlight.splice(0));
    // A process that has used up its writes has crashed: its next write never happens or returns.
    const access = (diskAccess = { remainingWrites: Infinity });
    const runAsync = (...args) => (access.remainingWrites-- > 0 ? disk.runAsync(...args) : Promise.race([]));
    const { token } = server.handleRequest(undefined, 'signIn', [user.credentials]);
    app = await startOutboxProcess({
      database: { ...disk, runAsync },
      api: createMemoryApi(server, network, { token }),
      userId: user.id,
      getNow: () => Date.now() + clockOffsetMs,
    });
  }

  const removeAt = (list, index) => list.splice(index % list.length, 1)[0];
  function findOpenIntent(index) {
    const openIntents = user.intents.filter((intent) => !intent.isCancelled);
    return openIntents[index % openIntents.length];
  }
  function settleRequest(index, transport) {
    const request = removeAt(requestsInFlight, index);
    request?.resolve(transport(request.deliver));
    return request;
  }

  const steps = {
    async submit() {
      const content = { pax: 4, crew: 2 };
      user.intents.push({ id: await app.submitTrip(content), content, editCount: 0, isCancelled: false });
    },
    async edit(index, value) {
      const intent = findOpenIntent(index);
      if (!intent) return;
      const changes = value % 2 === 0 ? { pax: value } : { crew: value };
      await app.editTrip(intent.id, changes);
      Object.assign(intent.content, changes);
      intent.editCount += 1;
    },
    async cancel(index) {
      const intent = findOpenIntent(index);
      if (!intent) return;
      await app.outbox.cancelTrip(intent.id);
      intent.isCancelled = true;
    },
    changeAtStation(index, value) {
      const trip = server.trips.get(findOpenIntent(index)?.id);
      if (trip)
        server.backOffice.answerTrip(trip.id, { status: 'changed', changes: { notes: `Stand ${value}` } });
    },
    deliver: (index) => settleRequest(index, TRANSPORTS.online),
    loseRequest: (index) => settleRequest(index, TRANSPORTS.offline),
    loseResponse: (index) => settleRequest(index, TRANSPORTS.responseLost),
    failWith503: (index) => settleRequest(index, () => Promise.reject(new ApiError('unavailable', 'Busy.'))),
    timeOut(index) {
      const request = settleRequest(index, TRANSPORTS.offline);
      if (request) abandonedRequests.push(request);
    },
    deliverLate: (index) =>
      Promise.allSettled([TRANSPORTS.online(() => removeAt(abandonedRequests, index)?.deliver())]),
    async crashWhileStoringResponse(index, value) {
      diskAccess.remainingWrites = value % 2;
      settleRequest(index, TRANSPORTS.online);
      await flushPendingWork();
      await restartApp();
    },
    sendNow: () => app.outbox.sendNow(),
    expireSession: () => server.endAllSessions(),
    restart: restartApp,
    switchUser(index) {
      user = users[index % users.length];
      return restartApp();
    },
  };

  async function drainOutboxes() {
    abandonedRequests.push(...requestsInFlight.splice(0));
    while (abandonedRequests.length > 0) await steps.deliverLate(0);
    clockOffsetMs = 2 * LATE_ARRIVAL_WINDOW_MS;
    network.transport = TRANSPORTS.online;
    for (const index of users.keys()) {
      await steps.switchUser(index);
      await flushPendingWork();
    }
    app.kill();
  }

  await restartApp();
  const listDefects = () =>
    app.errors.filter((error) => !(error instanceof ApiError || error instanceof ConnectionError));
  return { server, disk, users, steps, drainOutboxes, listDefects };
}

const STEP_WEIGHTS = {
  submit: 3,
  edit: 5,
  cancel: 1,
  changeAtStation: 1,
  deliver: 6,
  loseRequest: 1,
  loseResponse: 3,
  failWith503: 1,
  timeOut: 2,
  deliverLate: 2,
  crashWhileStoringResponse: 2,
  sendNow: 4,
  expireSession: 1,
  restart: 1,
  switchUser: 1,
};
const stepName = fc.oneof(
  ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
);
const script = fc.array(fc.tuple(stepName, fc.nat(7), fc.integer({ min: 1, max: 6 })), {
  maxLength: 80,
  size: 'max',
});

it(
  `loses, duplicates and misattributes nothing in ${RUN_COUNT} random runs`,
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(script, async (scriptSteps) => {
      const { server, disk, users, steps, drainOutboxes, listDefects } = await createSimulation();
      for (const [name, index, value] of scriptSteps) {
        await steps[name](index, value);
        await flushPendingWork();
        expect(listDefects()).toEqual([]);
      }
      await drainOutboxes();

      const unexplainedIds = new Set(server.trips.keys());
      for (const user of users) {
        for (const { id, content, editCount, isCancelled } of user.intents) {
          const trip = server.trips.get(id);
          unexplainedIds.delete(id);
          if (isCancelled && !trip) continue;
          expect(trip).toMatchObject({ userId: user.id, ...(!isCancelled && content) });
          expect(trip.status === 'cancelled').toBe(isCancelled);
          expect(trip.timeline.filter((entry) => entry.kind === 'amended').length).toBeLessThanOrEqual(
            editCount,
          );
        }
      }
      expect([...unexplainedIds]).toEqual([]);
      expect(await disk.getAllAsync('select * from outbox')).toEqual([]);
      disk.close();
    });
    await fc.assert(property, { seed: 20270108, numRuns: RUN_COUNT });
  },
);
