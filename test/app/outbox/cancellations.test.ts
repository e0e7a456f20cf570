import { HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { getTimeFromNow } from '../../support/fixtures';
import { TRANSPORTS } from '../../support/memoryClients';
import { advanceTime, createScenario } from './scenario';

const STILL_STANDS = {
  trip: { status: 'submitted' },
  delivery: { subject: 'cancellation', refusal: { code: 'cancellation_too_late' } },
};

describe('discarding a request whose outcome is unknown', () => {
  async function submitAndDiscard(transport, overrides) {
    const scenario = await createScenario(transport);
    const tripId = await scenario.app.submitTrip(overrides);
    await scenario.app.outbox.cancelTrip(tripId);
    await scenario.reconnect();
    return { ...scenario, tripId };
  }

  it('leaves no trip anywhere when it never arrived', async () => {
    const { app, server } = await submitAndDiscard(TRANSPORTS.offline);
    expect([app.listViews().length, server.trips.size]).toEqual([0, 0]);
  });

  it('cancels it when it had arrived', async () => {
    const { server, tripId } = await submitAndDiscard(TRANSPORTS.responseLost);
    expect(server.trips.get(tripId).status).toBe('cancelled');
  });

  it('cancels it when it arrives after the discard', async () => {
    const delayedRequests = [];
    const { server, tripId } = await submitAndDiscard((deliver) => {
      delayedRequests.push(deliver);
      return TRANSPORTS.offline();
    });

    delayedRequests[0]();
    await advanceTime(6 * MINUTE_MS);

    expect(server.trips.get(tripId).status).toBe('cancelled');
  });

  it('says that the trip stands when it is too late to cancel', async () => {
    const { app, tripId } = await submitAndDiscard(TRANSPORTS.responseLost, {
      etaUtc: getTimeFromNow(30 * MINUTE_MS),
    });
    expect(app.getView(tripId)).toMatchObject(STILL_STANDS);
  });
});

describe('cancelling a sent trip offline', () => {
  it('is pending, not cancelled, until the server has it', async () => {
    const { app, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect();

    await app.outbox.cancelTrip(tripId);

    expect(app.getView(tripId)).toMatchObject({
      trip: { status: 'submitted' },
      delivery: { subject: 'cancellation' },
    });
  });

  it('says that the trip stands when the cancellation arrives in the last hour', async () => {
    const { app, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect({ etaUtc: getTimeFromNow(2 * HOUR_MS) });
    await app.outbox.cancelTrip(tripId);
    await advanceTime(90 * MINUTE_MS);

    await reconnect();

    expect(app.getView(tripId)).toMatchObject(STILL_STANDS);
  });

  it('keeps a conflicting edit when its own refusal is dismissed', async () => {
    const { app, server, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect({ etaUtc: getTimeFromNow(2 * HOUR_MS) });
    server.backOffice.answerTrip(tripId, { status: 'changed', changes: { pax: 2 } });
    await app.editTrip(tripId, { pax: 9 });
    await app.outbox.cancelTrip(tripId);
    await advanceTime(90 * MINUTE_MS);
    await reconnect();

    await app.outbox.dismissRefusal(tripId);

    expect(app.getView(tripId).delivery?.conflicts).toEqual([{ field: 'pax', from: 2, to: 9 }]);
  });

  it('is not held up by a conflicting edit before it', async () => {
    const { app, server, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect();
    server.backOffice.answerTrip(tripId, { status: 'changed', changes: { pax: 2 } });
    await app.editTrip(tripId, { pax: 9 });
    await app.outbox.cancelTrip(tripId);

    await reconnect();

    expect(app.getView(tripId)).toMatchObject({ trip: { status: 'cancelled' }, delivery: null });
  });
});
