import { HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { getTimeFromNow } from '../../support/fixtures';
import { TRANSPORTS } from '../../support/memoryClients';
import { advanceTime, createDelayedTransport, createScenario } from './scenario';

describe('editing a request whose outcome is unknown', () => {
  it.each([
    ['never arrived', TRANSPORTS.offline, 1],
    ['had arrived', TRANSPORTS.responseLost, 2],
  ])('leaves the server with the edit when the request %s', async (_case, transport, expectedVersion) => {
    const { app, server, reconnect } = await createScenario(transport);
    const tripId = await app.submitTrip();
    await app.editTrip(tripId, { pax: 9 });

    await reconnect();

    expect(server.trips.get(tripId)).toMatchObject({ pax: 9, version: expectedVersion });
  });

  it('keeps an edit made while the request is in flight', async () => {
    const { transport, release } = createDelayedTransport();
    const { app, server, network } = await createScenario(transport);
    const tripId = await app.submitTrip();
    await app.editTrip(tripId, { pax: 9 });

    network.transport = TRANSPORTS.online;
    release();
    await advanceTime();

    expect(server.trips.get(tripId).pax).toBe(9);
  });

  it("does not undo the station's change to another field", async () => {
    const { app, server, network, reconnect } = await createScenario(TRANSPORTS.responseLost);
    const tripId = await app.submitTrip({ services: ['Hangar'] });
    await advanceTime();
    network.transport = TRANSPORTS.offline;
    server.backOffice.answerTrip(tripId, { status: 'changed', changes: { services: [] } });
    await app.editTrip(tripId, { pax: 9 });

    await reconnect();

    expect(server.trips.get(tripId)).toMatchObject({ pax: 9, services: [] });
  });

  it('sends a refused request once it is corrected', async () => {
    const { app, server } = await createScenario();
    const tripId = await app.submitTrip({ etaUtc: getTimeFromNow(-MINUTE_MS) });
    await advanceTime();

    await app.editTrip(tripId, { etaUtc: getTimeFromNow(HOUR_MS) });
    await advanceTime();

    expect(server.trips.has(tripId)).toBe(true);
  });
});

describe('amending a sent trip', () => {
  it('applies two queued edits of one field in order', async () => {
    const { app, server, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect();
    await app.editTrip(tripId, { pax: 5, crew: 3 });
    await app.editTrip(tripId, { pax: 6 });

    await reconnect();

    expect(server.trips.get(tripId)).toMatchObject({ pax: 6, crew: 3, version: 3 });
  });

  it('lets a later ETA replace a queued one that has passed', async () => {
    const { app, server, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect();
    const laterEta = getTimeFromNow(5 * HOUR_MS);
    await app.editTrip(tripId, { etaUtc: getTimeFromNow(HOUR_MS), pax: 7 });
    await app.editTrip(tripId, { etaUtc: laterEta });
    await advanceTime(2 * HOUR_MS);

    await reconnect();

    expect(server.trips.get(tripId)).toMatchObject({ etaUtc: laterEta, pax: 7 });
  });

  it("merges with the station's change to another field", async () => {
    const { app, server, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect();
    server.backOffice.answerTrip(tripId, { status: 'changed', changes: { crew: 3 } });
    await app.editTrip(tripId, { pax: 9 });

    await reconnect();

    expect(app.getView(tripId)).toMatchObject({ trip: { crew: 3, pax: 9 }, delivery: null });
  });

  it('is not applied again when its response was lost and the station then changed the field', async () => {
    const { app, server, network, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect();
    network.transport = TRANSPORTS.responseLost;
    await app.editTrip(tripId, { pax: 9 });
    await advanceTime();
    server.backOffice.answerTrip(tripId, { status: 'changed', changes: { pax: 2 } });

    await reconnect();

    expect(app.getView(tripId)).toMatchObject({ trip: { pax: 2 }, delivery: null });
  });

  it('shows the real status when the trip was completed meanwhile', async () => {
    const { app, server, reconnect, submitThenDisconnect } = await createScenario();
    const tripId = await submitThenDisconnect({ etaUtc: getTimeFromNow(MINUTE_MS) });
    await app.editTrip(tripId, { pax: 9 });
    await advanceTime(2 * MINUTE_MS);
    server.backOffice.answerTrip(tripId, { status: 'completed' });

    await reconnect();

    expect(app.getView(tripId)).toMatchObject({
      trip: { status: 'completed' },
      delivery: { refusal: { code: 'trip_closed' } },
    });
  });
});

describe('a conflict on one field', () => {
  async function createConflict() {
    const scenario = await createScenario();
    const tripId = await scenario.submitThenDisconnect();
    scenario.server.backOffice.answerTrip(tripId, { status: 'changed', changes: { pax: 2 } });
    await scenario.app.editTrip(tripId, { pax: 9, crew: 3 });
    await scenario.reconnect();
    return { ...scenario, tripId };
  }

  it('shows both values and overwrites nothing', async () => {
    const { app, server, tripId } = await createConflict();

    expect(app.getView(tripId).delivery.conflicts).toEqual([{ field: 'pax', from: 2, to: 9 }]);
    expect(server.trips.get(tripId).pax).toBe(2);
  });

  it.each([
    ["the user's", [], 9],
    ["the station's", ['pax'], 2],
  ])('ends with %s value and the rest of the edit', async (_choice, acceptedFields, expectedPax) => {
    const { app, server, tripId } = await createConflict();

    await app.outbox.resolveConflict(tripId, acceptedFields);
    await advanceTime();

    expect(server.trips.get(tripId)).toMatchObject({ pax: expectedPax, crew: 3 });
  });
});

describe('a new fuel quantity', () => {
  async function editQuantityOffline() {
    const scenario = await createScenario();
    const tripId = await scenario.submitThenDisconnect({ fuelType: 'JetA', fuelQty: 1000, fuelUnit: 'USG' });
    await scenario.app.editTrip(tripId, { fuelQty: 1200 });
    return { ...scenario, tripId };
  }

  it("is not merged with the station's change of unit", async () => {
    const { app, server, reconnect, tripId } = await editQuantityOffline();
    server.backOffice.answerTrip(tripId, { status: 'changed', changes: { fuelUnit: 'L' } });

    await reconnect();

    expect(app.getView(tripId).delivery?.conflicts).toEqual([{ field: 'fuelUnit', from: 'L', to: 'USG' }]);
  });

  it('is listed without the unchanged type and unit', async () => {
    const { app, tripId } = await editQuantityOffline();
    expect(app.getView(tripId).delivery.changes).toEqual([{ field: 'fuelQty', from: 1000, to: 1200 }]);
  });
});
