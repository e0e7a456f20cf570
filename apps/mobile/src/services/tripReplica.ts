/** The device's copy of the user's trips as the server last reported them. */
import type { TripApi } from '@planeside/domain/api';
import { hasErrorCode } from '@planeside/domain/errors';
import type { Trip } from '@planeside/domain/trip';
import { isTripUpcoming } from '@planeside/domain/tripRules';
import type { RecordStore } from './recordStore';

export type TripReplica = RecordStore<Trip>;

const MAX_STORED_PAST_TRIPS = 100;

/** Responses can arrive out of order, so an older copy never replaces a newer one. */
export function mergeTrips(replica: TripReplica, trips: Trip[]): Promise<void> {
  const tripById = new Map(trips.map((trip) => [trip.id, trip]));
  return replica.update([...tripById.keys()], (stored, tripId) => {
    const received = tripById.get(tripId);
    return stored && received && stored.updatedAt >= received.updatedAt ? stored : received;
  });
}

/** Fetches one trip into the replica, and removes it there if the server does not have it. */
export async function refreshTrip(replica: TripReplica, api: TripApi, tripId: string): Promise<void> {
  try {
    await mergeTrips(replica, [await api.fetchTrip(tripId)]);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await replica.update([tripId], () => undefined);
  }
}

/** Also refreshes the stored trips that have left Upcoming since `lastSyncedAt`. */
export async function refreshUpcomingTrips(
  replica: TripReplica,
  api: TripApi,
  lastSyncedAt: number,
): Promise<void> {
  const storedTrips = [...replica.state.getState().values()];
  const unlistedIds = new Set(
    storedTrips.filter((trip) => isTripUpcoming(trip, lastSyncedAt)).map((trip) => trip.id),
  );

  let cursor: string | undefined;
  do {
    const page = await api.listTrips({ scope: 'upcoming', cursor });
    await mergeTrips(replica, page.items);
    for (const trip of page.items) unlistedIds.delete(trip.id);
    cursor = page.nextCursor;
  } while (cursor);

  // These may have been cancelled or completed elsewhere, and would otherwise keep their old status.
  for (const tripId of unlistedIds) await refreshTrip(replica, api, tripId);
}

/** Keeps the launch fast. Older trips are fetched again when the user scrolls to them. */
export function pruneOldTrips(
  replica: TripReplica,
  now: number,
  isInUse: (tripId: string) => boolean,
): Promise<void> {
  const oldTripIds = [...replica.state.getState().values()]
    .filter((trip) => !isTripUpcoming(trip, now))
    .sort((left, right) => Date.parse(right.etaUtc) - Date.parse(left.etaUtc))
    .slice(MAX_STORED_PAST_TRIPS)
    .map((trip) => trip.id);
  return replica.update(oldTripIds, (trip, tripId) => (isInUse(tripId) ? trip : undefined));
}
