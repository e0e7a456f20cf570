/** Takes a new pre-arrival request exactly once. */
import { randomUUID } from 'node:crypto';
import { ApiError, createValidationError, parseInput } from '@planeside/domain/errors';
import { submissionSchema } from '@planeside/domain/prearrival';
import type { Trip } from '@planeside/domain/trip';
import { createTrip } from '@planeside/domain/tripLifecycle';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../core/database';
import { trips } from '../../models/trips';
import type { ServerContext } from '../context';
import { getUserProfile } from '../profiles';
import { findTrip, recordChange, toTripRow } from './storage';

const submissionIdSchema = submissionSchema.pick({ id: true });

async function storeNewTrip(context: ServerContext, userId: string, body: unknown): Promise<Trip> {
  const { id = randomUUID(), ...submission } = parseInput(submissionSchema, body);
  const station = (await context.catalog.getSnapshot()).entryById.get(submission.stationId)?.station;
  if (!station || station.retired) {
    throw createValidationError({ stationId: 'This station does not take requests.' });
  }
  const trip = createTrip(
    { ...submission, id },
    await getUserProfile(context.database, userId),
    context.getNow(),
  );

  await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction.insert(trips).values(toTripRow(trip)).onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('id_taken', 'This id is already in use.');
    await recordChange(transaction, context.jobs, trip);
  });
  return trip;
}

/**
 * A request whose id this user has already stored is answered with the stored trip, whatever else
 * `body` holds: its ETA may have passed, or its station been retired, since the first attempt.
 */
export async function submitTrip(
  context: ServerContext,
  userId: string,
  body: unknown,
): Promise<{ trip: Trip; isNew: boolean }> {
  try {
    return { trip: await storeNewTrip(context, userId, body), isNew: true };
  } catch (error) {
    const tripId = error instanceof ApiError && submissionIdSchema.safeParse(body).data?.id;
    const storedTrip = tripId && (await findTrip(context.database, tripId, eq(trips.userId, userId)));
    if (!storedTrip) throw error;
    return { trip: storedTrip, isNew: false };
  }
}
