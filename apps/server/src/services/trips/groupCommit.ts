/** Stores concurrent new trips in one transaction. Each caller is answered only after the commit. */
import type { Trip } from '@planeside/domain/trip';
import { createBatcher } from '../../core/batching';
import { runTransaction } from '../../core/database';
import { isDatabaseUnavailable } from '../../core/databaseErrors';
import type { ServerContext } from '../context';
import { insertTrips, recordChanges } from './storage';

/** The returned function resolves to whether the trip was stored: `false` means that its id is taken. */
export function createTripWriter({ database, jobs }: ServerContext): (trip: Trip) => Promise<boolean> {
  function storeTrips(batch: readonly Trip[]): Promise<boolean[]> {
    return runTransaction(database, async (transaction) => {
      const insertedTrips = await insertTrips(transaction, batch);
      await recordChanges(transaction, jobs, insertedTrips);
      return batch.map((trip) => insertedTrips.includes(trip));
    });
  }

  /** Halves a failed batch until the trip at fault is alone, so that it does not fail the others. */
  async function storeIsolatingFailures(batch: readonly Trip[]): Promise<(boolean | Error)[]> {
    try {
      return await storeTrips(batch);
    } catch (error) {
      if (batch.length === 1 || isDatabaseUnavailable(error)) return batch.map(() => error as Error);
      const middleIndex = Math.floor(batch.length / 2);
      return [
        ...(await storeIsolatingFailures(batch.slice(0, middleIndex))),
        ...(await storeIsolatingFailures(batch.slice(middleIndex))),
      ];
    }
  }

  return createBatcher(storeIsolatingFailures);
}
