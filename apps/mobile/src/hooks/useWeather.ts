/** A station's weather, kept on the device and fetched again when its first part expires. */
import type { PlanesideApi } from '@planeside/domain/api';
import type { WeatherReport } from '@planeside/domain/weather';
import { getRefreshDelayMs } from '@planeside/domain/weatherRules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Account } from '../services/account';
import type { CachedResource } from '../services/responseCache';
import { getServerNow, useConnectionStore } from '../stores/connection';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';
import { useTripViews } from './useTrips';

/** Bounds the requests of a dispatcher with trips to many stations. The earliest trips come first. */
const MAX_PREFETCH_STATION_COUNT = 10;

interface StoredWeather {
  report: WeatherReport;
  refreshDelayMs: number;
}

function createWeatherResource(api: PlanesideApi, stationId: string): CachedResource<StoredWeather> {
  return {
    key: `weather:${stationId}`,
    lifetimeMs: (stored) => stored.refreshDelayMs,
    async fetch() {
      const report = await api.fetchWeather(stationId);
      return { report, refreshDelayMs: getRefreshDelayMs(report, getServerNow()) };
    },
  };
}

function fetchWeatherIfExpired({ api, cache }: Account, stationId: string): void {
  // prefetchQuery never rejects; a failure becomes the query's error.
  void cache.queryClient.prefetchQuery(cache.getQueryOptions(createWeatherResource(api, stationId)));
}

/** Stays current while its screen has the focus. */
export function useWeather(stationId: string): ResourceState<WeatherReport> {
  const account = useAccount();
  const isFocused = useIsFocused();
  const state = useResource(createWeatherResource(account.api, stationId));
  const now = useNow(state.data && state.fetchedAt + state.data.refreshDelayMs);

  // `now` changes when the report expires, and each minute, which also retries a failed request.
  useEffect(() => {
    if (isFocused) fetchWeatherIfExpired(account, stationId);
  }, [account, stationId, isFocused, now]);

  return { ...state, data: state.data?.report };
}

/** Keeps the weather of upcoming trips' stations on the device, for use in flight. */
export function useWeatherPrefetch(): void {
  const account = useAccount();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  // The list is rebuilt each minute and on return to the foreground, which repeats the effect.
  const { upcoming } = useTripViews();

  useEffect(() => {
    if (!isOnline) return;
    const stationIds = [...new Set(upcoming.map(({ trip }) => trip.stationId))];
    for (const stationId of stationIds.slice(0, MAX_PREFETCH_STATION_COUNT)) {
      fetchWeatherIfExpired(account, stationId);
    }
  }, [account, upcoming, isOnline]);
}
