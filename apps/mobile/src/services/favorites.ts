/** The user's favorite station ids, and how a queued change applies to them. */
import type { FavoriteOperation } from './outbox/operations';

export const FAVORITES_KEY = 'favorites';

export function applyFavoriteChange(
  stationIds: string[],
  { stationId, isFavorite }: FavoriteOperation,
): string[] {
  const otherIds = stationIds.filter((id) => id !== stationId);
  return isFavorite ? [...otherIds, stationId] : otherIds;
}
