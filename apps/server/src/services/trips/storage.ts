/** Locking and writing trips. Every timeline entry is stored with its feed row and its mail job. */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import { ApiError } from '@planeside/domain/errors';
import type { Trip } from '@planeside/domain/trip';
import { isTripOpen } from '@planeside/domain/tripRules';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../core/database';
import type { JobQueue } from '../../core/jobQueue';
import { LoggableError } from '../../core/logger';
import { stations } from '../../models/stations';
import { tripChanges, trips } from '../../models/trips';
import { getMailRecipient } from '../mail/tripMail';

/** Limits a query to the trips that the caller may see. `undefined` allows every trip. */
export type TripAccess = SQL | undefined;

export function toTripRow(trip: Trip): typeof trips.$inferInsert {
  const { id, userId, stationId } = trip;
  return { id, userId, stationId, isOpen: isTripOpen(trip), etaUtc: new Date(trip.etaUtc), document: trip };
}

/** The row for the trip's newest timeline entry. */
export function toChangeRow({
  timeline,
  flightEvents: _flightEvents,
  ...trip
}: Trip): typeof tripChanges.$inferInsert {
  const change = timeline.at(-1);
  if (!change) throw new LoggableError(`trip ${trip.id} has an empty timeline`);
  return { tripId: trip.id, stationId: trip.stationId, kind: change.kind, snapshot: { ...trip, change } };
}

function selectTrip(queryable: Queryable, tripId: string, access: TripAccess) {
  return queryable
    .select({ trip: trips.document })
    .from(trips)
    .where(and(eq(trips.id, tripId), access));
}

function requireTrip(trip: Trip | undefined): Trip {
  if (!trip) throw new ApiError('not_found', 'There is no such trip.');
  return trip;
}

export async function findTrip(
  queryable: Queryable,
  tripId: string,
  access: TripAccess,
): Promise<Trip | undefined> {
  const [row] = await selectTrip(queryable, tripId, access);
  return row?.trip;
}

export async function getTrip(queryable: Queryable, tripId: string, access: TripAccess): Promise<Trip> {
  return requireTrip(await findTrip(queryable, tripId, access));
}

/** Serialises writers of one trip, so a cancellation that races a confirmation has one winner. */
export async function lockTrip(transaction: Transaction, tripId: string, access: TripAccess): Promise<Trip> {
  const [row] = await selectTrip(transaction, tripId, access).for('no key update');
  return requireTrip(row?.trip);
}

export async function saveTrip(transaction: Transaction, trip: Trip): Promise<void> {
  const { id, ...columns } = toTripRow(trip);
  await transaction.update(trips).set(columns).where(eq(trips.id, id));
}

/** Logs the trip's newest timeline entry for the back office's feed and queues its mail. */
export async function recordChange(
  transaction: Transaction,
  jobs: JobQueue,
  trip: Trip,
): Promise<TripSnapshot> {
  const row = toChangeRow(trip);
  await transaction.insert(tripChanges).values(row);
  await jobs.enqueue(transaction, 'trip-mail', { tripId: trip.id, recipient: getMailRecipient(row.kind) });
  return row.snapshot;
}

/** Reads through `transaction`: waiting for the catalog here could exhaust the connection pool. */
export async function getTripStation(transaction: Transaction, { stationId }: Pick<Trip, 'stationId'>) {
  const { name, icao, timezone, isUS, contacts } = stations;
  const [station] = await transaction
    .select({ name, icao, timezone, isUS, contacts })
    .from(stations)
    .where(eq(stations.id, stationId));
  if (!station) throw new LoggableError(`station ${stationId} does not exist`);
  return station;
}
