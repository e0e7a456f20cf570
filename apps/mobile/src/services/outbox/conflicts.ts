/** Three-way comparison of a queued edit with the server's trip. */
import { areValuesEqual, getFieldValue, type FieldChange } from '@planeside/domain/requestChanges';
import type { Trip } from '@planeside/domain/trip';

/** Returns `changes` with each `from` set to the value that `trip` has now. */
export function rebaseChanges(trip: Trip, changes: FieldChange[]): FieldChange[] {
  return changes.map((change) => ({ ...change, from: getFieldValue(trip, change.field) ?? null }));
}

/** Lists the fields that someone else set to a different value: `from` is theirs and `to` is the user's. */
export function findConflicts(trip: Trip, changes: FieldChange[]): FieldChange[] {
  const conflicts = changes.filter(({ field, from, to }) => {
    const serverValue = getFieldValue(trip, field) ?? null;
    return !areValuesEqual(serverValue, from) && !areValuesEqual(serverValue, to);
  });
  return rebaseChanges(trip, conflicts);
}
