/** What remains of a trip after its user's account is deleted. Fields are kept by allow-list. */
import type { TripSnapshot } from './backOffice';
import { applyChanges, REQUEST_FIELDS, toRequestChanges, type RequestField } from './requestChanges';
import { NO_LOYALTY_DETAILS, type TimelineEntry, type Trip } from './trip';

/** Has the form of a tail number, so that a back office can still parse the trip. */
const REDACTED_TAIL_NUMBER = 'REDACTED';

const RETAINED_FIELDS: RequestField[] = [
  'aircraftType',
  'etaUtc',
  'originIcao',
  'crew',
  'pax',
  'fuelType',
  'fuelQty',
  'fuelUnit',
  'etdUtc',
  'nextIcao',
  'travel.hotelNights',
  'travel.rooms',
];

function anonymizeRequest<Request extends Trip | TripSnapshot>(
  request: Request,
  serviceNames: ReadonlySet<string>,
): Request {
  const clearedFields = REQUEST_FIELDS.filter((field) => !RETAINED_FIELDS.includes(field));
  const cleared = applyChanges(
    request,
    toRequestChanges(clearedFields.map((field) => ({ field, to: null }))),
  );
  return {
    ...cleared,
    userId: null,
    tailNumber: REDACTED_TAIL_NUMBER,
    services: request.services.filter((service) => serviceNames.has(service)),
    travel: { ...cleared.travel, ...NO_LOYALTY_DETAILS },
  };
}

function anonymizeTimelineEntry(entry: TimelineEntry): TimelineEntry {
  return {
    ...entry,
    message: null,
    changes: entry.changes.filter(({ field }) => RETAINED_FIELDS.includes(field)),
  };
}

/** A requested service that is not among the operator's `serviceNames` is free text, and is dropped. */
export function anonymizeTrip(trip: Trip, serviceNames: ReadonlySet<string>): Trip {
  return {
    ...anonymizeRequest(trip, serviceNames),
    timeline: trip.timeline.map(anonymizeTimelineEntry),
    flightEvents: trip.flightEvents.map((event) => ({ ...event, note: null })),
  };
}

export function anonymizeSnapshot(snapshot: TripSnapshot, serviceNames: ReadonlySet<string>): TripSnapshot {
  return { ...anonymizeRequest(snapshot, serviceNames), change: anonymizeTimelineEntry(snapshot.change) };
}
