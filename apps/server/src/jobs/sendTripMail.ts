/** Mails a trip's unsent changes, oldest first, so a cancellation never overtakes its request. */
import { isStationAnswer } from '@planeside/domain/tripLifecycle';
import { and, eq } from 'drizzle-orm';
import { acquireLock, runTransaction, type Database, type Transaction } from '../core/database';
import { users } from '../models/accounts';
import { tripChanges, trips } from '../models/trips';
import type { Mailer } from '../services/mail/mailer';
import { composeTripMail } from '../services/mail/tripMail';
import { getTripStation } from '../services/trips/storage';

/** Returns whether another change of the trip is still to be mailed. */
async function sendOldestMail(transaction: Transaction, mailer: Mailer, tripId: string): Promise<boolean> {
  await acquireLock(transaction, `trip-mail:${tripId}`);
  const [change, nextChange] = await transaction
    .select({
      sequence: tripChanges.sequence,
      snapshot: tripChanges.snapshot,
      user: { email: users.email, emailVerified: users.emailVerified },
    })
    .from(tripChanges)
    .innerJoin(trips, eq(trips.id, tripChanges.tripId))
    .leftJoin(users, eq(users.id, trips.userId))
    .where(and(eq(tripChanges.tripId, tripId), eq(tripChanges.isMailPending, true)))
    .orderBy(tripChanges.sequence)
    .limit(2);
  if (!change) return false;

  const { sequence, snapshot, user } = change;
  const station = await getTripStation(transaction, snapshot);
  const stationEmail = station.contacts.find((contact) => contact.role === 'service')?.email;
  const { to, replyTo } = isStationAnswer(snapshot.change.kind)
    ? { to: user?.emailVerified ? user.email : undefined, replyTo: stationEmail }
    : { to: stationEmail, replyTo: user?.email };
  if (to)
    await mailer.send({ id: `${tripId}.${sequence}`, to, replyTo, ...composeTripMail(snapshot, station) });

  await transaction
    .update(tripChanges)
    .set({ isMailPending: false })
    .where(eq(tripChanges.sequence, sequence));
  return nextChange !== undefined;
}

export async function sendTripMail(database: Database, mailer: Mailer, tripId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await runTransaction(database, (transaction) => sendOldestMail(transaction, mailer, tripId));
  }
}
