/** The offline queue for every write. A method resolves once its operation is on disk; sending follows. */
import type { RequestContent } from '@planeside/domain/prearrival';
import type { FieldChange, RequestField } from '@planeside/domain/requestChanges';
import { rebaseChanges } from './conflicts';
import { createDispatcher, updateQueue, type DispatcherContext } from './dispatcher';
import {
  addAmendment,
  addCancellation,
  listQueuedChanges,
  removeLastRefusal,
  type Operation,
  type QueuedRequest,
} from './operations';

export const INBOX_QUEUE_ID = 'inbox';

export function createOutbox(context: DispatcherContext) {
  const { queues, trips, getNow, generateId } = context;
  const { sendingIds, sendNow } = createDispatcher(context);

  async function enqueue(queueId: string, getNextQueue: (queue: Operation[]) => Operation[]): Promise<void> {
    await updateQueue(queues, queueId, getNextQueue);
    sendNow(queueId);
  }

  const isFiled = (tripId: string) => queues.get(tripId) !== undefined || trips.get(tripId) !== undefined;

  return {
    /** Each trip's queue is keyed by the trip's id. */
    queues: queues.state,
    sendingIds,
    sendNow,
    isFiled,

    /** Does nothing for an id that is already queued or sent. */
    submitTrip: (request: QueuedRequest) =>
      enqueue(request.id, (queue) =>
        queue.length > 0 || isFiled(request.id) ? queue : [{ kind: 'submit', request, queuedAt: getNow() }],
      ),

    amendTrip: (tripId: string, changes: FieldChange[]) =>
      enqueue(tripId, (queue) =>
        addAmendment(queue, { kind: 'amend', tripId, changeId: generateId(), changes }),
      ),

    /** Cancels a sent trip, or discards a request whose arrival is not confirmed. */
    cancelTrip: (tripId: string) => enqueue(tripId, (queue) => addCancellation(queue, tripId, getNow())),

    /** Drops the refused amendment or cancellation that the trip shows. */
    dismissRefusal: (tripId: string) => enqueue(tripId, removeLastRefusal),

    /** Sends a conflicting amendment again, without the fields for which the user accepts the server's value. */
    resolveConflict: (tripId: string, acceptedFields: RequestField[]) =>
      enqueue(tripId, (queue) => {
        const trip = trips.get(tripId);
        if (!trip || queue[0]?.refusal?.code !== 'version_conflict') return queue;
        const changes = rebaseChanges(trip, listQueuedChanges(queue)).filter(
          ({ field }) => !acceptedFields.includes(field),
        );
        const amendments: Operation[] =
          changes.length > 0 ? [{ kind: 'amend', tripId, changeId: generateId(), changes }] : [];
        return [...amendments, ...queue.filter((operation) => operation.kind !== 'amend')];
      }),

    setFavorite: (stationId: string, isFavorite: boolean) =>
      enqueue(`favorite:${stationId}`, () => [{ kind: 'favorite', stationId, isFavorite }]),

    /** Copies a request's contact details into the fields of the profile that are still empty. */
    completeProfile: ({ contactName, contactPhone, contactCompany }: RequestContent) =>
      enqueue('profile', () => [
        {
          kind: 'completeProfile',
          fullName: contactName ?? '',
          phone: contactPhone ?? '',
          company: contactCompany,
        },
      ]),

    markMessagesRead: (messageIds: string[]) =>
      enqueue(INBOX_QUEUE_ID, (queue) => [...queue, { kind: 'markRead', messageIds }]),
  };
}
