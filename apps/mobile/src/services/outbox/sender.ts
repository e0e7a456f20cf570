/** Sends one operation. Every request is idempotent, so repeating it after a crash or a timeout is safe. */
import type { PlanesideApi } from '@planeside/domain/api';
import { ApiError, hasErrorCode } from '@planeside/domain/errors';
import { applyChanges, toRequestChanges } from '@planeside/domain/requestChanges';
import type { Trip } from '@planeside/domain/trip';
import { i18n } from '../../locales/i18n';
import { mergeTrips, type TripReplica } from '../tripReplica';
import { findConflicts, listAmendmentChanges } from './conflicts';
import {
  combineChanges,
  type AmendOperation,
  type CompleteProfileOperation,
  type FavoriteOperation,
  type Operation,
  type SubmitOperation,
  type WithdrawOperation,
} from './operations';

export interface SenderContext {
  api: PlanesideApi;
  trips: TripReplica;
  getNow: () => number;
  generateId: () => string;
  /** Updates cached data before the operation leaves the outbox, so the screen never flips back. */
  onAccepted: (operation: Operation) => Promise<void>;
}

/** How long a request that timed out on the device could still be on its way to the server. */
export const LATE_ARRIVAL_WINDOW_MS = 5 * 60_000;

async function storeTrip({ trips }: SenderContext, response: Promise<Trip>): Promise<Trip> {
  const trip = await response;
  await mergeTrips(trips, [trip]);
  return trip;
}

/** Undoes every change in the timeline, which gives the request as the server first received it. */
function getFirstVersion(trip: Trip): Trip {
  const changes = combineChanges(trip.timeline.flatMap((entry) => entry.changes));
  return applyChanges(trip, toRequestChanges(changes.map(({ field, from }) => ({ field, to: from }))));
}

async function sendSubmission(context: SenderContext, { request }: SubmitOperation): Promise<Operation[]> {
  const trip = await storeTrip(context, context.api.submitTrip(request));
  // A difference means that an attempt from before the user's edit got there first.
  const changes = listAmendmentChanges(getFirstVersion(trip), request);
  return changes.length > 0
    ? [{ kind: 'amend', tripId: trip.id, changeId: context.generateId(), changes }]
    : [];
}

async function sendAmendment(
  context: SenderContext,
  { tripId, changeId, changes }: AmendOperation,
): Promise<void> {
  const { api, trips } = context;
  let trip = trips.get(tripId) ?? (await storeTrip(context, api.fetchTrip(tripId)));

  while (!trip.timeline.some((entry) => entry.id === changeId)) {
    if (findConflicts(trip, changes).length > 0)
      throw new ApiError('version_conflict', i18n.t('delivery.conflict'));
    try {
      await storeTrip(
        context,
        api.amendTrip(tripId, { changeId, version: trip.version, ...toRequestChanges(changes) }),
      );
      return;
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict', 'trip_closed')) throw error;
      trip = await storeTrip(context, api.fetchTrip(tripId));
      if (hasErrorCode(error, 'trip_closed')) throw error;
    }
  }
}

async function sendCancellation(context: SenderContext, tripId: string): Promise<void> {
  try {
    await storeTrip(context, context.api.cancelTrip(tripId));
  } catch (error) {
    // The refusal is shown beside the trip as it really stands.
    if (hasErrorCode(error, 'cancellation_too_late', 'trip_closed'))
      await storeTrip(context, context.api.fetchTrip(tripId));
    throw error;
  }
}

async function sendWithdrawal(context: SenderContext, operation: WithdrawOperation): Promise<Operation[]> {
  const couldStillArrive = context.getNow() < operation.queuedAt + LATE_ARRIVAL_WINDOW_MS;
  try {
    await sendCancellation(context, operation.request.id);
    return [];
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    return couldStillArrive ? [{ ...operation, isAbsentFromServer: true }] : [];
  }
}

async function sendFavorite({ api, onAccepted }: SenderContext, operation: FavoriteOperation): Promise<void> {
  try {
    await (operation.isFavorite
      ? api.addFavorite(operation.stationId)
      : api.removeFavorite(operation.stationId));
    await onAccepted(operation);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await onAccepted({ ...operation, isFavorite: false });
  }
}

async function sendProfileDetails(
  context: SenderContext,
  operation: CompleteProfileOperation,
): Promise<Operation[]> {
  const { version, fullName, phone, company } = await context.api.fetchProfile();
  try {
    await context.api.saveProfile({
      version,
      fullName: fullName || operation.fullName,
      phone: phone || operation.phone,
      company: company ?? operation.company,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    return [operation];
  }
  await context.onAccepted(operation);
  return [];
}

/** Returns the operations that take the place of `operation` in its queue. */
export async function sendOperation(context: SenderContext, operation: Operation): Promise<Operation[]> {
  switch (operation.kind) {
    case 'submit':
      return sendSubmission(context, operation);
    case 'withdraw':
      return sendWithdrawal(context, operation);
    case 'completeProfile':
      return sendProfileDetails(context, operation);
    case 'amend':
      await sendAmendment(context, operation);
      return [];
    case 'cancel':
      await sendCancellation(context, operation.tripId);
      return [];
    case 'favorite':
      await sendFavorite(context, operation);
      return [];
    case 'markRead':
      await context.api.markNotificationsRead(operation.messageIds);
      await context.onAccepted(operation);
      return [];
  }
}
