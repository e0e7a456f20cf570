/** Locking and writing trips. Every timeline entry is stored with its feed row and its mail job. */
import { ApiError } from '@planeside/domain/errors';
import type { TimelineEntry, Trip } from '@planeside/domain/trip';
import { isTripOpen } from '@planeside/domain/tripRules';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../core/database';
import type { JobQueue } from '../../core/jobQueue';
import { LoggableError } from '../../core/logger';
import { memoizeByOwner } from '../../core/memoize';
import { stations } from '../../models/stations';
import { trips, type tripChanges } from '../../models/trips';
import { getMailRecipient } from '../mail/tripMail';

/** Limits a query to the trips that the caller may see. `undefined` allows every trip. */
export type TripAccess = SQL | undefined;

/** The rows that `serializeTripRows` puts in parameter `$1`, with the columns of `trips`. */
const TRIP_ROWS_SQL = `json_to_recordset($1)
  as input (id uuid, user_id uuid, station_id text, is_open boolean, eta_utc timestamptz, document json)`;

/**
 * Escapes every character outside ASCII, which a `json` column preserves. One such character, like a
 * phone keyboard's apostrophe, makes Node several times slower at decoding and sending a page of trips.
 */
function serializeTripRows(batch: Trip[]): string {
  const rows = batch.map((trip) => ({
    id: trip.id,
    user_id: trip.userId,
    station_id: trip.stationId,
    is_open: isTripOpen(trip),
    eta_utc: trip.etaUtc,
    document: trip,
  }));
  return JSON.stringify(rows).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function getLatestChange({ id, timeline }: Trip): TimelineEntry {
  const change = timeline.at(-1);
  if (!change) throw new LoggableError(`trip ${id} has an empty timeline`);
  return change;
}

function toChangeRow(trip: Trip): typeof tripChanges.$inferInsert {
  const { timeline: _timeline, flightEvents: _flightEvents, ...fields } = trip;
  const change = getLatestChange(trip);
  return { tripId: trip.id, stationId: trip.stationId, kind: change.kind, snapshot: { ...fields, change } };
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
  await transaction.$client.query({
    name: 'update_trip',
    text: `
      update trips set is_open = input.is_open, eta_utc = input.eta_utc, document = input.document
      from ${TRIP_ROWS_SQL}
      where trips.id = $2`,
    values: [serializeTripRows([trip]), trip.id],
  });
}

/** Returns the members of `batch` that were inserted: the first with each id that was not yet taken. */
export async function insertTrips(transaction: Transaction, batch: readonly Trip[]): Promise<Trip[]> {
  const distinctTrips = batch.filter((trip) => batch.find(({ id }) => id === trip.id) === trip);
  // Inserting in id order keeps two batches that hold the same retried requests from deadlocking.
  const { rows } = await transaction.$client.query<{ id: string }>({
    name: 'insert_trips',
    text: `
      insert into trips (id, user_id, station_id, is_open, eta_utc, document)
      select * from ${TRIP_ROWS_SQL}
      order by id
      on conflict do nothing
      returning id`,
    values: [serializeTripRows(distinctTrips)],
  });
  const insertedIds = new Set(rows.map(({ id }) => id));
  return distinctTrips.filter(({ id }) => insertedIds.has(id));
}

/** Logs each trip's newest timeline entry for the back office's feed and queues its mail. */
export async function recordChanges(
  transaction: Transaction,
  jobs: JobQueue,
  changedTrips: Trip[],
): Promise<void> {
  const rows = changedTrips.map(toChangeRow);
  await transaction.$client.query({
    name: 'insert_trip_changes',
    text: `
      insert into trip_changes (trip_id, station_id, kind, snapshot)
      select * from json_to_recordset($1) as change ("tripId" uuid, "stationId" text, kind text, snapshot json)`,
    values: [JSON.stringify(rows)],
  });
  const mailJobs = rows.map(({ tripId, kind }) => ({ tripId, recipient: getMailRecipient(kind) }));
  await jobs.enqueue(transaction, 'trip-mail', ...mailJobs);
}

const getStationQuery = memoizeByOwner((transaction: Transaction) => {
  const { name, icao, timezone, isUS, contacts } = stations;
  return transaction
    .select({ name, icao, timezone, isUS, contacts })
    .from(stations)
    .where(eq(stations.id, sql.placeholder('stationId')))
    .prepare('select_trip_station');
});

/** Reads through `transaction`: waiting for the catalog here could exhaust the connection pool. */
export async function getTripStation(transaction: Transaction, { stationId }: Pick<Trip, 'stationId'>) {
  const [station] = await getStationQuery(transaction).execute({ stationId });
  if (!station) throw new LoggableError(`station ${stationId} does not exist`);
  return station;
}
