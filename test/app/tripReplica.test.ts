import { expect, it } from 'vitest';
import { mergeTrips, refreshUpcomingTrips } from '../../apps/mobile/src/services/tripReplica';
import { createScenario } from './outbox/scenario';

it('keeps the newer copy of a trip when an older response arrives later', async () => {
  const { app, server, submitThenDisconnect } = await createScenario();
  const tripId = await submitThenDisconnect();
  const olderCopy = server.trips.get(tripId);
  server.backOffice.answerTrip(tripId, { status: 'confirmed' });

  await mergeTrips(app.trips, [server.trips.get(tripId)]);
  await mergeTrips(app.trips, [olderCopy]);

  expect(app.trips.get(tripId).status).toBe('confirmed');
});

it('fetches a stored trip that the upcoming list no longer holds', async () => {
  const { app, submitThenDisconnect } = await createScenario();
  const tripId = await submitThenDisconnect();
  const cancelledTrip = {
    ...app.trips.get(tripId),
    status: 'cancelled',
    updatedAt: '2999-01-01T00:00:00.000Z',
  };
  const api = { listTrips: async () => ({ items: [] }), fetchTrip: async () => cancelledTrip };

  await refreshUpcomingTrips(app.trips, api, Date.now());

  expect(app.trips.get(tripId).status).toBe('cancelled');
});
