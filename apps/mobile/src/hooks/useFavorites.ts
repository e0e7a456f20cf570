/** The user's favorite stations, including changes that have not reached the server yet. */
import { SECOND_MS } from '@planeside/domain/time';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { applyFavoriteChange, FAVORITES_KEY } from '../services/favorites';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useResource } from './useResource';

export function useFavorites() {
  const { api, outbox } = useAccount();
  const runAction = useAction();
  const { data: savedIds, ...fetchState } = useResource<string[]>({
    key: FAVORITES_KEY,
    lifetimeMs: 30 * SECOND_MS,
    fetch: async () => (await api.listFavorites()).map((favorite) => favorite.stationId),
  });
  const queuedChanges = useStore(
    outbox.queues,
    useShallow((queues) => [...queues.values()].flat().filter((operation) => operation.kind === 'favorite')),
  );

  const favoriteIds: ReadonlySet<string> = useMemo(
    () => new Set(queuedChanges.reduce(applyFavoriteChange, savedIds ?? [])),
    [savedIds, queuedChanges],
  );
  const setFavorite = useCallback(
    (stationId: string, isFavorite: boolean) =>
      runAction('set favorite', () => outbox.setFavorite(stationId, isFavorite)),
    [outbox, runAction],
  );
  return { ...fetchState, isLoaded: savedIds !== undefined, favoriteIds, setFavorite };
}
