/** The real outbox on real SQL, as a process that tests can kill and start again. */
import { randomUUID } from 'node:crypto';
import { toRequestContent } from '@planeside/domain/requestChanges';
import { migrateLocalDatabase, openRecordTable } from '../../../apps/mobile/src/services/localDatabase';
import { listAmendmentChanges } from '../../../apps/mobile/src/services/outbox/conflicts';
import { createOutbox } from '../../../apps/mobile/src/services/outbox/outbox';
import { getTripView, listTripViews } from '../../../apps/mobile/src/services/outbox/tripViews';
import { loadRecordStore } from '../../../apps/mobile/src/services/recordStore';
import { buildSubmission } from '../../support/fixtures';

export function buildQueuedRequest(overrides) {
  const submission = buildSubmission({
    contactName: 'Test Captain',
    contactPhone: '+1 201 555 0100',
    ...overrides,
  });
  return { ...toRequestContent(submission), id: submission.id, stationId: submission.stationId };
}

export async function startOutboxProcess({ database, api, userId, getNow = () => Date.now() }) {
  await migrateLocalDatabase(database);
  const controller = new AbortController();
  const { signal } = controller;
  const trips = await loadRecordStore(openRecordTable(database, 'trips', userId), signal);
  const queues = await loadRecordStore(openRecordTable(database, 'outbox', userId));
  const errors = [];
  const acceptedOperations = [];
  const outbox = createOutbox({
    api,
    trips,
    queues,
    signal,
    getNow,
    generateId: randomUUID,
    onAccepted: async (operation) => acceptedOperations.push(operation),
    onError: (_operation, error) => errors.push(error),
  });
  outbox.sendNow();

  const getView = (tripId) => getTripView(userId, trips.get(tripId), queues.get(tripId));
  return {
    outbox,
    trips,
    errors,
    getView,
    listViews: () => listTripViews(userId, trips.state.getState(), queues.state.getState()),
    kill: () => controller.abort(),

    /** Returns the new trip's id. */
    async submitTrip(overrides) {
      const request = buildQueuedRequest(overrides);
      await outbox.submitTrip(request);
      return request.id;
    },

    /** Edits the trip as it is shown, the way the form does. */
    editTrip: (tripId, changes) =>
      outbox.amendTrip(tripId, listAmendmentChanges(getView(tripId).trip, changes)),
  };
}
