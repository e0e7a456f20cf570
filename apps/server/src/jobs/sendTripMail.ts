/**
 * Mails a trip's unsent changes to one recipient, oldest first, so a cancellation never overtakes its
 * request. The station and the user have separate jobs, so neither mailbox can hold up the other.
 */
import { TIMELINE_KINDS } from '@planeside/domain/trip';
import { UPCOMING_GRACE_MS } from '@planeside/domain/tripRules';
import { and, eq, sql } from 'drizzle-orm';
import { acquireLock, runTransaction, type Transaction } from '../core/database';
import type { TripMailJob } from '../core/jobQueue';
import { memoizeByOwner } from '../core/memoize';
import { users } from '../models/accounts';
import { tripChanges, trips } from '../models/trips';
import type { ServerContext } from '../services/context';
import { MailRefusedError, type Mailer } from '../services/mail/mailer';
import { composeTripMail, getMailRecipient } from '../services/mail/tripMail';
import { getTripStation } from '../services/trips/storage';

const REFUSAL_RETRY_SECONDS = { temporary: 30, permanent: 600 };

type PendingChange = Awaited<ReturnType<typeof listPendingChanges>>[number];

const getPendingChangesQuery = memoizeByOwner((transaction: Transaction) =>
  transaction
    .select({
      sequence: tripChanges.sequence,
      snapshot: tripChanges.snapshot,
      currentEta: trips.etaUtc,
      user: { email: users.email, emailVerified: users.emailVerified },
    })
    .from(tripChanges)
    .innerJoin(trips, eq(trips.id, tripChanges.tripId))
    .leftJoin(users, eq(users.id, trips.userId))
    .where(
      and(
        eq(tripChanges.tripId, sql.placeholder('tripId')),
        eq(tripChanges.isMailPending, true),
        sql`${tripChanges.kind} = any(${sql.placeholder('kinds')})`,
      ),
    )
    .orderBy(tripChanges.sequence)
    .prepare('select_pending_trip_changes'),
);

function listPendingChanges(transaction: Transaction, { tripId, recipient }: TripMailJob) {
  const kinds = TIMELINE_KINDS.filter((kind) => getMailRecipient(kind) === recipient);
  return getPendingChangesQuery(transaction).execute({ tripId, kinds });
}

async function sendChange(
  transaction: Transaction,
  mailer: Mailer,
  { sequence, snapshot, user }: PendingChange,
): Promise<void> {
  const station = await getTripStation(transaction, snapshot);
  const stationEmail = station.contacts.find((contact) => contact.role === 'service')?.email;
  const { to, replyTo } =
    getMailRecipient(snapshot.change.kind) === 'user'
      ? { to: user?.emailVerified ? user.email : undefined, replyTo: stationEmail }
      : { to: stationEmail, replyTo: user?.email };
  if (!to) return;
  await mailer.send({ id: `${snapshot.id}.${sequence}`, to, replyTo, ...composeTripMail(snapshot, station) });
}

/**
 * Returns `null` when the mail is to be dropped. A user still has the answer in the inbox, but a
 * station's mail outlasts a permanent refusal, since the operator can correct the address.
 */
function getRetryDelaySeconds(
  { isPermanent }: MailRefusedError,
  { recipient }: TripMailJob,
  eta: Date,
  now: Date,
): number | null {
  if (now.getTime() > eta.getTime() + UPCOMING_GRACE_MS) return null;
  if (!isPermanent) return REFUSAL_RETRY_SECONDS.temporary;
  return recipient === 'station' ? REFUSAL_RETRY_SECONDS.permanent : null;
}

export function sendTripMail(
  { database, jobs, logger, getNow }: ServerContext,
  mailer: Mailer,
  job: TripMailJob,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await acquireLock(transaction, `trip-mail:${job.tripId}:${job.recipient}`);
    for (const change of await listPendingChanges(transaction, job)) {
      try {
        await sendChange(transaction, mailer, change);
      } catch (err) {
        if (!(err instanceof MailRefusedError)) throw err;
        const retryDelaySeconds = getRetryDelaySeconds(err, job, change.currentEta, getNow());
        logger.error(
          { err, ...job, stationId: change.snapshot.stationId, retryDelaySeconds },
          'trip mail refused',
        );
        if (retryDelaySeconds !== null)
          return jobs.enqueueDelayed(transaction, 'trip-mail', job, retryDelaySeconds);
      }
      // Outside `transaction`, so that its rollback or lost connection does not cause a second copy.
      await database
        .update(tripChanges)
        .set({ isMailPending: false })
        .where(eq(tripChanges.sequence, change.sequence));
    }
  });
}
