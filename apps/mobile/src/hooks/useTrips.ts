/** The user's trips: the device's copy with the outbox applied, and the queries that keep it current. */
import { SECOND_MS } from '@planeside/domain/time';
import { isTripUpcoming } from '@planeside/domain/tripRules';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getTripView, listTripViews, type TripView } from '../services/outbox/tripViews';
import { mergeTrips, refreshTrip, refreshUpcomingTrips } from '../services/tripReplica';
import { getServerNow } from '../stores/connection';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { classifyFailure, useResource, type FetchOptions } from './useResource';

export const UPCOMING_TRIPS_KEY = 'upcoming-trips';
const TRIPS_LIFETIME_MS = 3 * SECOND_MS;

/** Keeps upcoming trips current. `data` is defined once they have been fetched at least once. */
export function useUpcomingTripsSync(options?: FetchOptions) {
  const { api, trips } = useAccount();
  async function fetch(lastSync: { syncedAt: number } | undefined) {
    await refreshUpcomingTrips(trips, api, lastSync?.syncedAt ?? getServerNow());
    return { syncedAt: getServerNow() };
  }
  return useResource({ key: UPCOMING_TRIPS_KEY, lifetimeMs: TRIPS_LIFETIME_MS, fetch }, options);
}

/** Loads past trips into the device's copy, a page at a time. */
export function usePastTripsSync({ enabled }: { enabled: boolean }) {
  const { api, trips } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['past-trips'],
    enabled,
    staleTime: TRIPS_LIFETIME_MS,
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam }) {
      const { items, nextCursor } = await api.listTrips({ scope: 'past', cursor: pageParam });
      await mergeTrips(trips, items);
      return { nextCursor };
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }
  const isComplete = query.isSuccess && !query.hasNextPage;
  return {
    failure: classifyFailure(query.error),
    refetch: query.refetch,
    isComplete,
    isFetching: query.isFetching,
    loadMore,
  };
}

/** Upcoming trips, earliest first, and past trips, latest first. A trip with something unsent is upcoming. */
export function useTripViews(): { upcoming: TripView[]; past: TripView[] } {
  const { userId, trips, outbox } = useAccount();
  const serverTrips = useStore(trips.state);
  const queues = useStore(outbox.queues);
  const now = useNow();
  return useMemo(() => {
    const views = listTripViews(userId, serverTrips, queues);
    views.sort((left, right) => Date.parse(left.trip.etaUtc) - Date.parse(right.trip.etaUtc));
    const isUpcoming = (view: TripView) => view.delivery !== null || isTripUpcoming(view.trip, now);
    return { upcoming: views.filter(isUpcoming), past: views.filter((view) => !isUpcoming(view)).reverse() };
  }, [userId, serverTrips, queues, now]);
}

/** The trips with a request, amendment or cancellation that the station has not received. */
export function useUnsentTrips(): TripView[] {
  const { userId, trips, outbox } = useAccount();
  const serverTrips = useStore(trips.state);
  const queues = useStore(outbox.queues);
  return useMemo(
    () => listTripViews(userId, serverTrips, queues, queues.keys()),
    [userId, serverTrips, queues],
  );
}

export function useTripView(tripId: string): TripView | undefined {
  const { userId, trips, outbox } = useAccount();
  const serverTrip = useStore(trips.state, (serverTrips) => serverTrips.get(tripId));
  const queue = useStore(outbox.queues, (queues) => queues.get(tripId));
  return getTripView(userId, serverTrip, queue);
}

/** Fetches one trip, which may be too old for the device's copy to hold. */
export function useTripSync(tripId: string, { enabled }: { enabled: boolean }) {
  const { api, trips } = useAccount();
  const { error, refetch, isSuccess } = useQuery({
    queryKey: ['trip', tripId],
    enabled,
    staleTime: TRIPS_LIFETIME_MS,
    queryFn: () => refreshTrip(trips, api, tripId).then(() => null),
  });
  return { failure: classifyFailure(error), refetch, hasSynced: isSuccess };
}
