/** One account's query client, with the last answer to each query kept in SQLite for offline use. */
import { QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';
import type { RecordTable } from './localDatabase';

export interface CachedResource<Data> {
  key: string;
  /** After this long the data is fetched again. It is never deleted for its age. */
  lifetimeMs: number | ((data: Data) => number);
  /** Receives the cached data, for a conditional or incremental request. */
  fetch(cached: Data | undefined): Promise<Data>;
  /** Return `false` for data that must not be written to the device. */
  shouldStore?(data: Data): boolean;
}

interface CacheOptions {
  table: RecordTable;
  /** Aborted when the account closes; nothing is stored afterwards. */
  signal: AbortSignal;
  onError: (operation: string, error: unknown) => void;
}

/** The fetch time is a record of its own, so that unchanged data is not written again. */
function getTimeKey(key: string): string {
  return `fetched-at:${key}`;
}

export async function loadResponseCache({ table, signal, onError }: CacheOptions) {
  // Rows stay JSON text until a screen asks for them, which keeps parsing out of the launch.
  const storedJson = new Map((await table.readAll()).map(({ key, json }) => [key, json]));
  // After a failed write the stored data is older than the data in memory, and must not get its fetch time.
  const unsavedKeys = new Set<string>();
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => onError('fetch', error) }),
    defaultOptions: {
      // The system's network flag can be wrong, so it never pauses a request.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  function readStored<Value>(key: string): Value | undefined {
    const json = storedJson.get(key);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  function getData<Data>(key: string): Data | undefined {
    return queryClient.getQueryData<Data>([key]) ?? readStored<Data>(key);
  }

  function getFetchTime(key: string): number {
    return (
      queryClient.getQueryState([key])?.dataUpdatedAt ??
      readStored<{ time: number }>(getTimeKey(key))?.time ??
      0
    );
  }

  async function storeRecords(key: string, records: Record<string, object>): Promise<void> {
    if (signal.aborted) return;
    unsavedKeys.add(key);
    await table.write(records);
    unsavedKeys.delete(key);
  }

  /** Options for `useQuery`, `fetchQuery` and `prefetchQuery`. */
  function getQueryOptions<Data extends object>(resource: CachedResource<Data>) {
    const { key, lifetimeMs } = resource;
    return queryOptions<Data>({
      queryKey: [key],
      initialData: () => readStored<Data>(key),
      initialDataUpdatedAt: () => getFetchTime(key),
      staleTime({ state: { data } }) {
        if (typeof lifetimeMs === 'number') return lifetimeMs;
        return data ? lifetimeMs(data) : 0;
      },
      async queryFn(queryContext) {
        const cached = getData<Data>(key);
        const data = await resource.fetch(cached);
        // Reading `signal` before the response would make the library cancel the query on unmount.
        const isSuperseded = queryContext.signal.aborted;
        if (isSuperseded) return data;

        const isStored = data === cached && !unsavedKeys.has(key);
        const records = { [getTimeKey(key)]: { time: Date.now() }, ...(!isStored && { [key]: data }) };
        const write =
          resource.shouldStore?.(data) === false ? table.remove([key]) : storeRecords(key, records);
        // A full disk must not hide data that was just fetched.
        write.catch((error: unknown) => onError('store response', error));
        return data;
      },
    });
  }

  /** Changes cached data after a write, keeping its fetch time. Does nothing when there is no data yet. */
  async function updateData<Data extends object>(
    key: string,
    getNextData: (data: Data) => Data,
  ): Promise<void> {
    // A request that started before the write would bring the old data back, so it is restarted.
    const wasFetching = queryClient.isFetching({ queryKey: [key] }) > 0;
    await queryClient.cancelQueries({ queryKey: [key] });
    const current = getData<Data>(key);
    const data = current && getNextData(current);
    if (data) queryClient.setQueryData([key], data, { updatedAt: getFetchTime(key) });
    if (wasFetching) void queryClient.invalidateQueries({ queryKey: [key] });
    if (data) await storeRecords(key, { [key]: data });
  }

  return { queryClient, getQueryOptions, getData, updateData };
}
