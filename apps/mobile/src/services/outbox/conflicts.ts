/** Three-way comparison of a queued edit with the server's trip. */
import type { RequestChanges } from '@planeside/domain/prearrival';
import {
  areValuesEqual,
  diffRequest,
  getFieldValue,
  type FieldChange,
  type RequestField,
} from '@planeside/domain/requestChanges';
import type { Trip } from '@planeside/domain/trip';

/** Fields that have a meaning only together: a quantity must not be merged with someone else's unit. */
const FIELD_GROUPS: RequestField[][] = [
  ['fuelType', 'fuelQty', 'fuelUnit'],
  ['travel.hotelLoyaltyId', 'travel.hotelLoyaltyNumber'],
  ['travel.carLoyaltyId', 'travel.carLoyaltyNumber'],
];

/** Lists the fields that `edit` changes, and the rest of their groups with `from` equal to `to`. */
export function listAmendmentChanges(trip: Trip, edit: RequestChanges): FieldChange[] {
  const changes = diffRequest(trip, edit);
  const isChanged = (field: RequestField) => changes.some((change) => change.field === field);
  const unchangedEntries = FIELD_GROUPS.filter((group) => group.some(isChanged))
    .flat()
    .filter((field) => !isChanged(field))
    .map((field) => {
      const value = getFieldValue(trip, field) ?? null;
      return { field, from: value, to: value };
    });
  return [...changes, ...unchangedEntries];
}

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
