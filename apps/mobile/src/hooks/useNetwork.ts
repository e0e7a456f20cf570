/** The whole network of stations, kept on the device and refreshed by ETag. */
import type { NetworkSnapshot } from '@planeside/domain/api';
import type { StationDetail } from '@planeside/domain/station';
import { MINUTE_MS } from '@planeside/domain/time';
import { useAccount } from './useAccount';
import { useResource, type FetchOptions, type ResourceState } from './useResource';

const NETWORK_LIFETIME_MS = MINUTE_MS;
const NO_STATIONS: StationDetail[] = [];
const indexByStations = new WeakMap<StationDetail[], ReadonlyMap<string, StationDetail>>();

function indexStations(stations: StationDetail[]): ReadonlyMap<string, StationDetail> {
  const index = indexByStations.get(stations) ?? new Map(stations.map((station) => [station.id, station]));
  indexByStations.set(stations, index);
  return index;
}

/** `data` lists the stations in name order. */
export function useNetwork(options?: FetchOptions) {
  const { api } = useAccount();
  const network = useResource<NetworkSnapshot>(
    {
      key: 'network',
      lifetimeMs: NETWORK_LIFETIME_MS,
      async fetch(cached) {
        const snapshot = (await api.fetchNetwork(cached?.etag ?? null)) ?? cached;
        if (!snapshot) throw new Error('GET /network answered 304 to a request without an ETag');
        return snapshot;
      },
    },
    options,
  );
  const stations = network.data?.stations;
  return { ...network, data: stations, stationById: indexStations(stations ?? NO_STATIONS) };
}

/** A station that the network no longer lists, such as a retired one, is fetched by itself. */
export function useStation(stationId: string): ResourceState<StationDetail> {
  const { api } = useAccount();
  const network = useNetwork();
  const listedStation = network.stationById.get(stationId);
  const isUnlisted = network.data !== undefined && !listedStation;
  const unlistedStation = useResource(
    {
      key: `station:${stationId}`,
      lifetimeMs: NETWORK_LIFETIME_MS,
      fetch: () => api.fetchStation(stationId),
    },
    { enabled: isUnlisted },
  );
  return isUnlisted ? unlistedStation : { ...network, data: listedStation };
}
