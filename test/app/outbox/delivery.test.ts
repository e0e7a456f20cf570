import { ApiError, ConnectionError } from '@planeside/domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { describe, expect, it, vi } from 'vitest';
import { describeRefusal } from '../../../apps/mobile/src/services/outbox/tripViews';
import { getTimeFromNow } from '../../support/fixtures';
import { TRANSPORTS } from '../../support/memoryClients';
import { buildQueuedRequest } from './outboxDevice';
import { advanceTime, createDelayedTransport, createScenario } from './scenario';

describe('a new request', () => {
  it('is on disk before it is sent', async () => {
    const { app, network, database } = await createScenario();
    let rowsAtSend;
    network.transport = async (deliver) => {
      rowsAtSend = await database.getAllAsync('select key from outbox');
      return deliver();
    };

    const tripId = await app.submitTrip();
    await advanceTime();

    expect(rowsAtSend).toEqual([{ key: tripId }]);
  });

  it('is neither shown nor sent when the disk is full', async () => {
    const { app, server, database } = await createScenario();
    database.runAsync = () => Promise.reject(new Error('database or disk is full'));

    await expect(app.submitTrip()).rejects.toThrow('disk is full');

    expect([app.listViews().length, server.trips.size]).toEqual([0, 0]);
  });

  it('is sent once when it is filed twice', async () => {
    const transport = vi.fn(TRANSPORTS.online);
    const { app } = await createScenario(transport);
    const request = buildQueuedRequest();

    await Promise.all([app.outbox.submitTrip(request), app.outbox.submitTrip(request)]);
    await advanceTime(MINUTE_MS);

    expect(transport).toHaveBeenCalledOnce();
  });

  it('becomes Submitted when its response was lost and the retry comes after the ETA', async () => {
    const { app, network, reconnect } = await createScenario(TRANSPORTS.responseLost);
    const tripId = await app.submitTrip({ etaUtc: getTimeFromNow(HOUR_MS) });
    network.transport = TRANSPORTS.offline;
    await advanceTime(2 * HOUR_MS);

    await reconnect();

    expect(app.getView(tripId)).toMatchObject({ trip: { status: 'submitted', version: 1 }, delivery: null });
  });

  it('becomes Submitted when its loyalty program was deleted while it waited', async () => {
    const { app } = await createScenario();
    const travel = { rooms: 1, hotelNights: 1, hotelLoyaltyId: 'deleted', hotelLoyaltyNumber: 'H123' };

    const tripId = await app.submitTrip({ travel });
    await advanceTime();

    expect(app.getView(tripId)).toMatchObject({
      trip: { version: 1, travel: { hotelLoyaltyNumber: 'H123' } },
      delivery: null,
    });
  });

  it('arrives once when the app is killed mid-send', async () => {
    const { app, server, network, startProcess } = await createScenario(createDelayedTransport().transport);
    const tripId = await app.submitTrip();
    app.kill();

    network.transport = TRANSPORTS.online;
    const restartedApp = await startProcess();
    await advanceTime();

    expect([...server.trips.keys()]).toEqual([tripId]);
    expect(restartedApp.getView(tripId).delivery).toBeNull();
  });

  it('arrives when it is queued while another is being sent', async () => {
    const { transport, release } = createDelayedTransport();
    const { app, server } = await createScenario(transport);

    const tripIds = [await app.submitTrip(), await app.submitTrip()];
    release();
    await advanceTime();

    expect([...server.trips.keys()]).toEqual(tripIds);
    expect(app.outbox.queues.getState().size).toBe(0);
  });

  it('needs attention, with its ETA unchanged, when the ETA passed before it arrived', async () => {
    const { app, reconnect } = await createScenario(TRANSPORTS.offline);
    const etaUtc = getTimeFromNow(HOUR_MS);
    const tripId = await app.submitTrip({ etaUtc });
    await advanceTime(2 * HOUR_MS);

    await reconnect();

    const { trip, delivery } = app.getView(tripId);
    expect([trip.etaUtc, describeRefusal(delivery.refusal)]).toEqual([
      etaUtc,
      'The ETA passed before it could be sent.',
    ]);
  });

  it('is kept and not retried after a refusal, also across a restart', async () => {
    const transport = vi.fn(TRANSPORTS.online);
    const { app, startProcess } = await createScenario(transport);
    const tripId = await app.submitTrip({ stationId: 'retired' });
    await advanceTime();
    app.kill();

    const restartedApp = await startProcess();
    await advanceTime(DAY_MS);

    expect(restartedApp.getView(tripId).delivery.refusal.fields).toHaveProperty('stationId');
    expect(transport).toHaveBeenCalledOnce();
  });
});

describe('retries', () => {
  it.each([
    ['timeouts', new ConnectionError('timeout')],
    ['429', new ApiError('rate_limited', 'Slow down.')],
    ['500', new ApiError('internal_error', 'Failed.')],
    ['503', new ApiError('unavailable', 'Busy.')],
  ])('deliver after six hours of %s, with no signal that the network is back', async (_name, error) => {
    const { app, server, network } = await createScenario(() => Promise.reject(error));
    const tripId = await app.submitTrip();
    await advanceTime(6 * HOUR_MS);

    network.transport = TRANSPORTS.online;
    await advanceTime(MINUTE_MS);

    expect(server.trips.has(tripId)).toBe(true);
  });

  it('back off to about one a minute', async () => {
    const transport = vi.fn(TRANSPORTS.offline);
    const { app } = await createScenario(transport);
    await app.submitTrip();
    await advanceTime(HOUR_MS);

    expect(transport.mock.calls.length).toBeGreaterThan(60);
    expect(transport.mock.calls.length).toBeLessThan(90);
  });

  it('wait for Retry-After, even on "Send now"', async () => {
    const refusal = new ApiError('rate_limited', 'Slow down.', { retryAfterSeconds: 600 });
    const { app, server, reconnect } = await createScenario(() => Promise.reject(refusal));
    await app.submitTrip();

    await reconnect();
    await advanceTime(599_000);
    expect(server.trips.size).toBe(0);

    await advanceTime(1000);
    expect(server.trips.size).toBe(1);
  });

  it('are not delayed when the device clock is set back', async () => {
    const { app, server, reconnect } = await createScenario(TRANSPORTS.offline);
    await app.submitTrip();
    await advanceTime();
    vi.setSystemTime(Date.now() - HOUR_MS);

    await reconnect();

    expect(server.trips.size).toBe(1);
  });

  it('of stuck trips block no other trip', async () => {
    const failTeterboro = (deliver, { args }) =>
      TRANSPORTS[args[0].stationId === 'teb' ? 'offline' : 'online'](deliver);
    const { app, server } = await createScenario(failTeterboro);
    await Promise.all(Array.from({ length: 10 }, () => app.submitTrip()));

    const tripId = await app.submitTrip({ stationId: 'ams' });
    await advanceTime();

    expect([...server.trips.keys()]).toEqual([tripId]);
  });
});

describe('after a 401 with three requests queued', () => {
  async function createExpiredScenario() {
    const scenario = await createScenario();
    scenario.server.endAllSessions();
    const tripIds = await Promise.all([1, 2, 3].map((pax) => scenario.app.submitTrip({ pax })));
    await advanceTime();
    scenario.app.kill();
    return { ...scenario, tripIds };
  }

  it('all go once when the same user signs in', async () => {
    const { server, startProcess, tripIds } = await createExpiredScenario();
    await startProcess();
    await advanceTime();

    expect([...server.trips.keys()]).toEqual(tripIds);
  });

  it('another user neither sees nor sends them', async () => {
    const { server, startProcess, createUser } = await createExpiredScenario();
    const otherApp = await startProcess(createUser());
    await advanceTime(HOUR_MS);

    expect([otherApp.listViews().length, server.trips.size]).toEqual([0, 0]);
  });
});
