/** Deletes an account in one transaction, leaving its trips anonymized. */
import { anonymizeSnapshot, anonymizeTrip } from '@planeside/domain/tripAnonymization';
import { eq, inArray, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../core/database';
import { sessions, users } from '../models/accounts';
import { stations } from '../models/stations';
import { tripChanges, trips } from '../models/trips';
import type { ServerContext } from './context';
import { requireUser } from './profiles';
import { deleteCounters } from './rateLimiter';
import { endSessions } from './sessions';

const TRIP_BATCH_SIZE = 500;

async function lockTrips(transaction: Transaction, userId: string): Promise<string[]> {
  const rows = await transaction
    .select({ id: trips.id })
    .from(trips)
    .where(eq(trips.userId, userId))
    .orderBy(trips.id)
    .for('no key update');
  return rows.map((row) => row.id);
}

async function listServiceNames(transaction: Transaction): Promise<Set<string>> {
  const rows = await transaction
    .selectDistinct({ label: sql<string>`jsonb_array_elements(${stations.amenities}) ->> 'label'` })
    .from(stations);
  return new Set(rows.map((row) => row.label));
}

async function anonymizeTrips(
  transaction: Transaction,
  tripIds: string[],
  serviceNames: Set<string>,
): Promise<void> {
  const tripRows = await transaction
    .select({ trip: trips.document })
    .from(trips)
    .where(inArray(trips.id, tripIds));
  const documents = tripRows.map(({ trip }) => ({
    id: trip.id,
    document: anonymizeTrip(trip, serviceNames),
  }));
  await transaction.execute(sql`
    update trips set user_id = null, document = anonymized.document
    from json_to_recordset(${JSON.stringify(documents)}) as anonymized (id uuid, document json)
    where trips.id = anonymized.id`);

  const changeRows = await transaction
    .select({ sequence: tripChanges.sequence, snapshot: tripChanges.snapshot })
    .from(tripChanges)
    .where(inArray(tripChanges.tripId, tripIds))
    // The mail job locks these rows in the same order.
    .orderBy(tripChanges.sequence)
    .for('no key update');
  const snapshots = changeRows.map(({ sequence, snapshot }) => ({
    sequence,
    snapshot: anonymizeSnapshot(snapshot, serviceNames),
  }));
  await transaction.execute(sql`
    update trip_changes set snapshot = anonymized.snapshot
    from json_to_recordset(${JSON.stringify(snapshots)}) as anonymized (sequence bigint, snapshot json)
    where trip_changes.sequence = anonymized.sequence`);
}

export function deleteAccount({ database }: ServerContext, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // A station's answer locks its trip and then the user, so the same order here avoids a deadlock.
    await lockTrips(transaction, userId);
    const [row] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    const { email } = requireUser(row);

    // The user's lock waited for submissions in flight and blocks new ones, so this list is complete.
    const tripIds = await lockTrips(transaction, userId);
    const serviceNames = await listServiceNames(transaction);
    for (let start = 0; start < tripIds.length; start += TRIP_BATCH_SIZE) {
      await anonymizeTrips(transaction, tripIds.slice(start, start + TRIP_BATCH_SIZE), serviceNames);
    }

    await endSessions(transaction, eq(sessions.userId, userId));
    await deleteCounters(transaction, [userId, email]);
    // Favorites, inbox messages and codes cascade.
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
