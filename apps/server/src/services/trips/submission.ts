/** Takes a new pre-arrival request exactly once. */
import { randomUUID } from 'node:crypto';
import { ApiError, createValidationError, parseInput } from '@planeside/domain/errors';
import { submissionSchema } from '@planeside/domain/prearrival';
import type { Trip } from '@planeside/domain/trip';
import { createTrip, type Requester } from '@planeside/domain/tripLifecycle';
import { eq, sql } from 'drizzle-orm';
import { createBatchedLookup } from '../../core/batching';
import type { Database } from '../../core/database';
import { users } from '../../models/accounts';
import { trips } from '../../models/trips';
import type { ServerContext } from '../context';
import { createDeletedAccountError } from '../profiles';
import { createTripWriter } from './groupCommit';
import { findTrip } from './storage';

const submissionIdSchema = submissionSchema.pick({ id: true });

function createRequesterFinder(database: Database): (userId: string) => Promise<Requester | undefined> {
  const { id, fullName, phone, company, loyaltyPrograms } = users;
  const selectRequesters = database
    .select({ id, fullName, phone, company, loyaltyPrograms })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('userIds')})`)
    .prepare('select_requesters');
  return createBatchedLookup(
    (userIds) => selectRequesters.execute({ userIds }),
    (row) => row.id,
  );
}

export function createTripSubmitter(context: ServerContext) {
  const findRequester = createRequesterFinder(context.database);
  const writeTrip = createTripWriter(context);

  async function storeNewTrip(userId: string, body: unknown): Promise<Trip> {
    const submission = parseInput(submissionSchema, body);
    const station = (await context.catalog.getSnapshot()).entryById.get(submission.stationId)?.station;
    if (!station || station.retired) {
      throw createValidationError({ stationId: 'This station does not take requests.' });
    }
    const requester = await findRequester(userId);
    if (!requester) throw createDeletedAccountError();

    const trip = createTrip(
      { ...submission, id: submission.id ?? randomUUID() },
      requester,
      context.getNow(),
    );
    if (!(await writeTrip(trip))) throw new ApiError('id_taken', 'This id is already in use.');
    return trip;
  }

  /**
   * A request whose id this user has already stored is answered with the stored trip, whatever else
   * `body` holds: its ETA may have passed, or its station been retired, since the first attempt.
   */
  return async function submitTrip(userId: string, body: unknown): Promise<{ trip: Trip; isNew: boolean }> {
    try {
      return { trip: await storeNewTrip(userId, body), isNew: true };
    } catch (error) {
      const tripId = error instanceof ApiError && submissionIdSchema.safeParse(body).data?.id;
      const storedTrip = tripId && (await findTrip(context.database, tripId, eq(trips.userId, userId)));
      if (!storedTrip) throw error;
      return { trip: storedTrip, isNew: false };
    }
  };
}
