/** Searches the network on the device. */
import type { StationDetail } from '@planeside/domain/station';
import { createStationSearch, type StationFilter } from '@planeside/domain/stationSearch';
import { useMemo } from 'react';
import { useNetwork } from './useNetwork';

// The list, the map and the station chooser share one index for each version of the network.
const searchByStations = new WeakMap<StationDetail[], (filter: StationFilter) => StationDetail[]>();

function searchStations(stations: StationDetail[], filter: StationFilter): StationDetail[] {
  const search = searchByStations.get(stations) ?? createStationSearch(stations);
  searchByStations.set(stations, search);
  return search(filter);
}

export function useStationSearch({ query, country }: StationFilter): StationDetail[] {
  const { data: stations } = useNetwork();
  return useMemo(
    () => (stations ? searchStations(stations, { query, country }) : []),
    [stations, query, country],
  );
}
