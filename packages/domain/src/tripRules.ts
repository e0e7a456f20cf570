/** The status transitions of a trip. */
import { ApiError } from './errors';
import { HOUR_MS, toEpochMs, type Instant } from './time';
import type { TimelineKind, Trip, TripStatus } from './trip';

const CANCELLATION_CUTOFF_MS = HOUR_MS;
export const UPCOMING_GRACE_MS = 12 * HOUR_MS;

type TripState = Pick<Trip, 'status' | 'etaUtc'>;
export type TripAction = Exclude<TimelineKind, 'submitted'>;

/** Cancelled and completed trips are read-only. */
export function isTripOpen(trip: Pick<Trip, 'status'>): boolean {
  return trip.status !== 'cancelled' && trip.status !== 'completed';
}

export function assertTripOpen(trip: Pick<Trip, 'status'>): void {
  if (!isTripOpen(trip)) {
    throw new ApiError('trip_closed', `This trip is ${trip.status} and can no longer be changed.`);
  }
}

export function isTripUpcoming(trip: TripState, now: Instant): boolean {
  return isTripOpen(trip) && toEpochMs(now) <= toEpochMs(trip.etaUtc) + UPCOMING_GRACE_MS;
}

/** The first instant, in epoch milliseconds, at which the trip can no longer be cancelled. */
export function getCancellationDeadline(trip: Pick<Trip, 'etaUtc'>): number {
  return toEpochMs(trip.etaUtc) - CANCELLATION_CUTOFF_MS;
}

export function canCancelTrip(trip: TripState, now: Instant): boolean {
  return isTripOpen(trip) && toEpochMs(now) < getCancellationDeadline(trip);
}

function hasArrived(trip: Pick<Trip, 'etaUtc' | 'flightEvents'>, now: Instant): boolean {
  const landingTimes = trip.flightEvents
    .filter((event) => event.kind === 'landed')
    .map((event) => event.time);
  return [trip.etaUtc, ...landingTimes].some((time) => toEpochMs(time) <= toEpochMs(now));
}

/** Returns the status that `action` leads to, or throws the `ApiError` that refuses it. */
export function getNextStatus(
  trip: TripState & Pick<Trip, 'flightEvents'>,
  action: TripAction,
  now: Instant,
): TripStatus {
  assertTripOpen(trip);
  if (action === 'cancelled' && !canCancelTrip(trip, now)) {
    throw new ApiError(
      'cancellation_too_late',
      'A trip can be cancelled until one hour before its ETA, so this trip still stands. Contact the station.',
    );
  }
  if (action === 'completed' && !hasArrived(trip, now)) {
    throw new ApiError('not_arrived', 'A trip can be completed only after its ETA or a recorded landing.');
  }
  return action === 'amended' ? 'submitted' : action;
}
