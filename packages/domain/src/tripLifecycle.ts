/** Pure functions that create a trip and move it through its life. Callers store the result. */
import { ApiError, createValidationError, type FieldErrors } from './errors';
import type { RequestChanges, Submission, TravelRequest } from './prearrival';
import type { LoyaltyProgram, Profile } from './profile';
import { deriveReference } from './reference';
import { applyChanges, diffRequest, toRequestContent } from './requestChanges';
import { findRequestErrors, isCarRequested, isHotelRequested } from './requestRules';
import { NO_LOYALTY_DETAILS, type FlightEvent, type Trip, type TripTravel } from './trip';
import { anonymizeTrip } from './tripAnonymization';
import { assertTripOpen, getNextStatus, isTripOpen, type TripAction } from './tripRules';

/** The parts of the profile that a request copies. */
export type Requester = Pick<Profile, 'id' | 'fullName' | 'phone' | 'company' | 'loyaltyPrograms'>;

// A trip is stored and sent whole, so its history is bounded. Closing a trip is always possible.
export const MAX_TIMELINE_ENTRIES = 200;
export const MAX_FLIGHT_EVENTS = 200;

function assertNoErrors(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}

/** Applies `changes` to `previous`, keeping loyalty details only for a hotel or car that is asked for. */
function resolveTravel(
  previous: TripTravel,
  changes: Partial<TravelRequest>,
  programs: readonly LoyaltyProgram[],
): TripTravel {
  const travel = { ...previous, ...changes };
  const isRequested = { hotel: isHotelRequested(travel), car: isCarRequested(travel) };

  for (const kind of ['hotel', 'car'] as const) {
    const programId = isRequested[kind] ? travel[`${kind}LoyaltyId`] : null;
    if (programId !== previous[`${kind}LoyaltyId`]) {
      const program = programs.find((candidate) => candidate.id === programId && candidate.kind === kind);
      const givenNumber = changes[`${kind}LoyaltyNumber`];
      // With its number given, a request that was queued offline outlives the deletion of its program.
      if (programId !== null && !program && givenNumber === undefined) {
        assertNoErrors({ [`travel.${kind}LoyaltyId`]: `This ${kind} program is not in your profile.` });
      }
      travel[`${kind}LoyaltyId`] = program?.id ?? null;
      travel[`${kind}LoyaltyProgram`] = program?.programName ?? null;
      travel[`${kind}Preference`] = program?.preference ?? null;
      travel[`${kind}LoyaltyNumber`] =
        givenNumber === undefined ? (program?.memberNumber ?? null) : givenNumber;
    }
    if (!isRequested[kind]) {
      travel[`${kind}LoyaltyId`] = null;
      travel[`${kind}LoyaltyNumber`] = null;
    }
  }
  return travel;
}

function clearUnusedFuel(trip: Trip): Trip {
  return trip.fuelType === 'none' ? { ...trip, fuelQty: null, fuelUnit: null } : trip;
}

/** Builds the trip that `submission` describes, with no rule checked and nothing copied from the profile. */
export function buildTrip(submission: Submission & { id: string }, userId: string, now: Date): Trip {
  const content = toRequestContent(submission);
  const time = now.toISOString();
  return {
    id: submission.id,
    userId,
    reference: deriveReference(submission.id),
    version: 1,
    status: 'submitted',
    stationId: submission.stationId,
    ...content,
    travel: { ...content.travel, ...NO_LOYALTY_DETAILS },
    createdAt: time,
    updatedAt: time,
    timeline: [{ id: submission.id, kind: 'submitted', time, message: null, changes: [] }],
    flightEvents: [],
  };
}

/** Checks `submission` and completes it from the requester's profile. Throws `ApiError` on refusal. */
export function createTrip(submission: Submission & { id: string }, requester: Requester, now: Date): Trip {
  const trip = buildTrip(submission, requester.id, now);
  assertNoErrors(findRequestErrors(trip, { now }));
  const travelWithoutPrograms = { ...trip.travel, hotelLoyaltyId: null, carLoyaltyId: null };
  return clearUnusedFuel({
    ...trip,
    contactName: trip.contactName ?? (requester.fullName || null),
    contactPhone: trip.contactPhone ?? (requester.phone || null),
    contactCompany: submission.contactCompany === undefined ? requester.company : submission.contactCompany,
    travel: resolveTravel(travelWithoutPrograms, submission.travel ?? {}, requester.loyaltyPrograms),
  });
}

export interface TripCommand {
  /** The idempotency key, which becomes the id of the timeline entry. */
  id: string;
  action: TripAction;
  /** The version that the sender saw. A cancellation applies to any version. */
  version?: number;
  changes?: RequestChanges;
  message?: string | null;
  loyaltyPrograms?: readonly LoyaltyProgram[];
}

export function isStationAnswer(kind: TripAction | 'submitted'): boolean {
  return kind === 'confirmed' || kind === 'changed' || kind === 'completed';
}

/** `updatedAt` rises strictly, so a device can always tell the newer of two copies of a trip. */
function getNextUpdateTime(trip: Trip, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(trip.updatedAt) + 1)).toISOString();
}

/** A station can still answer a deleted user's trip, but its text may name the user and is not kept. */
function preserveAnonymity(trip: Trip, updatedTrip: Trip): Trip {
  return trip.userId === null ? anonymizeTrip(updatedTrip, new Set(trip.services)) : updatedTrip;
}

function isRepeatedCommand(trip: Trip, { id, action }: TripCommand): boolean {
  if (action === 'cancelled') return trip.status === 'cancelled';
  // Users and stations choose their keys independently, so each side has its own key space.
  return trip.timeline.some(
    (entry) =>
      entry.id === id && (action === 'amended' ? entry.kind === action : isStationAnswer(entry.kind)),
  );
}

/**
 * Returns the trip after `command`, with one more timeline entry, or `trip` itself when the command is
 * a repeat or an amendment that changes nothing. Throws `ApiError` on refusal.
 */
export function applyCommand(trip: Trip, command: TripCommand, now: Date): Trip {
  if (isRepeatedCommand(trip, command)) return trip;
  const { id, action, version, changes = {}, message = null, loyaltyPrograms = [] } = command;

  const status = getNextStatus(trip, action, now);
  if (version !== undefined && version !== trip.version) {
    throw new ApiError('version_conflict', 'This request has changed since you last saw it.');
  }

  const changedTrip = clearUnusedFuel({
    ...applyChanges(trip, changes),
    travel: resolveTravel(trip.travel, changes.travel ?? {}, loyaltyPrograms),
  });
  assertNoErrors(findRequestErrors(changedTrip, { now, previousEtaUtc: trip.etaUtc }));

  const fieldChanges = diffRequest(trip, changedTrip);
  if (action === 'amended' && fieldChanges.length === 0) return trip;
  if (isTripOpen({ status }) && trip.timeline.length >= MAX_TIMELINE_ENTRIES) {
    throw new ApiError(
      'validation_failed',
      `A trip takes at most ${MAX_TIMELINE_ENTRIES} changes and answers. File a new request.`,
    );
  }

  const time = getNextUpdateTime(trip, now);
  return preserveAnonymity(trip, {
    ...changedTrip,
    status,
    version: fieldChanges.length > 0 ? trip.version + 1 : trip.version,
    updatedAt: time,
    timeline: [...trip.timeline, { id, kind: action, time, message, changes: fieldChanges }],
  });
}

/** Returns the trip with `event` in time order, or `trip` itself when the event's id is known. */
export function addFlightEvent(trip: Trip, event: Omit<FlightEvent, 'preArrivalId'>, now: Date): Trip {
  if (trip.flightEvents.some(({ id }) => id === event.id)) return trip;
  assertTripOpen(trip);
  if (trip.flightEvents.length >= MAX_FLIGHT_EVENTS) {
    throw new ApiError('validation_failed', `A trip takes at most ${MAX_FLIGHT_EVENTS} flight events.`);
  }
  const flightEvents = [...trip.flightEvents, { ...event, preArrivalId: trip.id }];
  flightEvents.sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
  return preserveAnonymity(trip, { ...trip, flightEvents, updatedAt: getNextUpdateTime(trip, now) });
}
