/** Trips as the user should see them: the server's copy with what still waits in the outbox. */
import type { ErrorBody } from '@planeside/domain/errors';
import {
  applyChanges,
  areValuesEqual,
  toRequestChanges,
  type FieldChange,
} from '@planeside/domain/requestChanges';
import { PAST_ETA_MESSAGE } from '@planeside/domain/requestRules';
import type { Trip } from '@planeside/domain/trip';
import { buildTrip } from '@planeside/domain/tripLifecycle';
import { i18n } from '../../locales/i18n';
import { findConflicts, rebaseChanges } from './conflicts';
import { listQueuedChanges, type Operation } from './operations';

/** What the station has not received yet. */
export interface Delivery {
  subject: 'request' | 'amendment' | 'cancellation';
  /** Set when the user has to act; otherwise the delivery is pending. */
  refusal: ErrorBody | undefined;
  /** The unsent edits, from the station's value to the user's. */
  changes: FieldChange[];
  conflicts: FieldChange[];
}

export interface TripView {
  /** Includes the unsent edits. */
  trip: Trip;
  delivery: Delivery | null;
}

/** The server's reasons. Its words for a past ETA are for someone who is typing, so they are replaced. */
export function describeRefusal({ message, fields }: ErrorBody): string {
  const reasons = fields ? Object.values(fields) : [message];
  return reasons
    .map((reason) => (reason === PAST_ETA_MESSAGE ? i18n.t('delivery.etaPassed') : reason))
    .join(' ');
}

function getDeliverySubject(queue: Operation[]): Delivery['subject'] {
  if (queue.some(({ kind }) => kind === 'cancel' || kind === 'withdraw')) return 'cancellation';
  return queue[0]?.kind === 'submit' ? 'request' : 'amendment';
}

function getBaseTrip(userId: string, serverTrip: Trip | undefined, head: Operation): Trip | undefined {
  const isUnconfirmed =
    head.kind === 'submit' || (head.kind === 'withdraw' && !serverTrip && !head.isAbsentFromServer);
  if (!isUnconfirmed) return serverTrip;
  return { ...buildTrip(head.request, userId, new Date(head.queuedAt)), timeline: [] };
}

function buildTripView(
  userId: string,
  serverTrip: Trip | undefined,
  queue: Operation[] = [],
): TripView | undefined {
  const [head] = queue;
  if (!head) return serverTrip && { trip: serverTrip, delivery: null };
  const baseTrip = getBaseTrip(userId, serverTrip, head);
  if (!baseTrip) return undefined;

  const subject = getDeliverySubject(queue);
  const changes = listQueuedChanges(queue);
  const refusal = (subject === 'cancellation' ? queue.at(-1) : head)?.refusal;
  const conflicts = refusal?.code === 'version_conflict' ? findConflicts(baseTrip, changes) : [];
  const unsentChanges = rebaseChanges(baseTrip, changes).filter(({ from, to }) => !areValuesEqual(from, to));
  return {
    trip: applyChanges(baseTrip, toRequestChanges(changes)),
    delivery: { subject, refusal, changes: unsentChanges, conflicts },
  };
}

// Trips and queues are immutable, so a view is rebuilt only when one of the two is replaced.
const viewCache = new WeakMap<object, { serverTrip: Trip | undefined; view: TripView | undefined }>();

export function getTripView(
  userId: string,
  serverTrip: Trip | undefined,
  queue: Operation[] | undefined,
): TripView | undefined {
  const source = queue ?? serverTrip;
  if (!source) return undefined;
  const cached = viewCache.get(source);
  if (cached && cached.serverTrip === serverTrip) return cached.view;

  const view = buildTripView(userId, serverTrip, queue);
  viewCache.set(source, { serverTrip, view });
  return view;
}

export function listTripViews(
  userId: string,
  serverTrips: ReadonlyMap<string, Trip>,
  queues: ReadonlyMap<string, Operation[]>,
  ids: Iterable<string> = new Set([...serverTrips.keys(), ...queues.keys()]),
): TripView[] {
  return [...ids].flatMap((id) => getTripView(userId, serverTrips.get(id), queues.get(id)) ?? []);
}
