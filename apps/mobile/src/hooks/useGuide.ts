/** A station's local area guide, stored on the device only when the operator's settings allow it. */
import type { Guide } from '@planeside/domain/guide';
import { MINUTE_MS, SECOND_MS } from '@planeside/domain/time';
import { useEffect } from 'react';
import { mergeGuide } from '../services/nearbyPlaces';
import { useAccount } from './useAccount';
import { useResource, type ResourceState } from './useResource';

const PENDING_POLL_INTERVAL_MS = SECOND_MS;

function getLifetimeMs({ status, cacheMinutes }: Guide): number {
  if (status !== 'current') return 0;
  // Without a server cache each fetch is billed, so the guide is kept for as long as a screen shows it.
  return cacheMinutes === 0 ? Infinity : MINUTE_MS;
}

/** `failure` and `fetchedAt` describe the source as well as the request to the API. */
export function useGuide(stationId: string, enabled = true): ResourceState<Guide> {
  const { api, cache } = useAccount();
  const key = `guide:${stationId}`;
  const { data, failure, fetchedAt, refetch } = useResource<Guide>(
    {
      key,
      lifetimeMs: getLifetimeMs,
      fetch: async (cached) => mergeGuide(await api.fetchGuide(stationId), cached),
      shouldStore: (guide) => guide.cacheMinutes > 0,
    },
    {
      enabled,
      refetchInterval: cache.getData<Guide>(key)?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : undefined,
    },
  );

  const isStorageForbidden = data?.cacheMinutes === 0;
  useEffect(() => {
    if (!isStorageForbidden) return;
    return () => cache.queryClient.removeQueries({ queryKey: [key], type: 'inactive' });
  }, [cache, key, isStorageForbidden]);

  return {
    key,
    data,
    refetch,
    failure: failure ?? (data?.status === 'failed' ? 'failed' : null),
    fetchedAt: data?.asOf ? Date.parse(data.asOf) : fetchedAt,
  };
}
