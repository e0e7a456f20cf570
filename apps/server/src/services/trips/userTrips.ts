/** What a user can do with a stored trip: read, amend and cancel it. */
import { randomUUID } from 'node:crypto';
import type { Amendment } from '@planeside/domain/prearrival';
import type { Trip } from '@planeside/domain/trip';
import { applyCommand, type TripCommand } from '@planeside/domain/tripLifecycle';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../core/database';
import { trips } from '../../models/trips';
import type { ServerContext } from '../context';
import { getUserProfile } from '../profiles';
import { getTrip, lockTrip, recordChanges, saveTrip } from './storage';

export function getOwnTrip({ database }: ServerContext, userId: string, tripId: string): Promise<Trip> {
  return getTrip(database, tripId, eq(trips.userId, userId));
}

function runCommand(
  context: ServerContext,
  userId: string,
  tripId: string,
  command: TripCommand,
): Promise<Trip> {
  return runTransaction(context.database, async (transaction) => {
    const trip = await lockTrip(transaction, tripId, eq(trips.userId, userId));
    const updatedTrip = applyCommand(trip, command, context.getNow());
    if (updatedTrip === trip) return trip;
    await saveTrip(transaction, updatedTrip);
    await recordChanges(transaction, context.jobs, [updatedTrip]);
    return updatedTrip;
  });
}

export async function amendTrip(
  context: ServerContext,
  userId: string,
  tripId: string,
  { changeId, version, ...changes }: Amendment,
): Promise<Trip> {
  const { loyaltyPrograms } = await getUserProfile(context.database, userId);
  return runCommand(context, userId, tripId, {
    id: changeId,
    action: 'amended',
    version,
    changes,
    loyaltyPrograms,
  });
}

export function cancelTrip(context: ServerContext, userId: string, tripId: string): Promise<Trip> {
  return runCommand(context, userId, tripId, { id: randomUUID(), action: 'cancelled' });
}
