/** Reads server data through the offline cache. */
import { ConnectionError } from '@planeside/domain/errors';
import { useQuery } from '@tanstack/react-query';
import type { CachedResource } from '../services/responseCache';
import { useConnectionStore } from '../stores/connection';
import { useAccount } from './useAccount';

export interface FetchState {
  /** Why the last attempt gave no answer. Any data shown is then from an earlier one. */
  failure: 'offline' | 'failed' | null;
  refetch: () => Promise<unknown>;
}

export interface ResourceState<Data> extends FetchState {
  key: string;
  /** Available on the first render when the device has a copy, however old. */
  data: Data | undefined;
  /** When `data` was fetched, in epoch milliseconds by the server's clock. */
  fetchedAt: number;
}

export interface FetchOptions {
  enabled?: boolean;
  refetchInterval?: number;
  refetchOnMount?: 'always';
}

export function classifyFailure(error: Error | null): FetchState['failure'] {
  if (!error) return null;
  return error instanceof ConnectionError ? 'offline' : 'failed';
}

export function useResource<Data extends object>(
  resource: CachedResource<Data>,
  options: FetchOptions = {},
): ResourceState<Data> {
  const { cache } = useAccount();
  const clockOffsetMs = useConnectionStore((connection) => connection.clockOffsetMs);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...cache.getQueryOptions(resource),
    ...options,
  });
  return {
    key: resource.key,
    data,
    fetchedAt: dataUpdatedAt + clockOffsetMs,
    failure: classifyFailure(error),
    refetch,
  };
}
