/** Finds the station's change that My Trips and Trip Detail highlight. */
import type { Trip } from '@planeside/domain/trip';

/** The last timeline entry of `trip`, if it is a change by the station. */
export function findLatestStationChange(trip: Trip) {
  const lastEntry = trip.timeline.at(-1);
  return lastEntry?.kind === 'changed' ? lastEntry : undefined;
}
