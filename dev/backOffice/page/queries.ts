/** The page's reads and writes, all through the stand-in's relay. */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import type { ErrorBody } from '@planeside/domain/errors';
import type { Page } from '@planeside/domain/page';
import type { StationDetail } from '@planeside/domain/station';
import type { Trip } from '@planeside/domain/trip';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createHttpClient, requireSuccess } from '../../httpClient';
import type { CaughtMail } from '../../mailCatcher';

export type TripStation = Pick<StationDetail, 'id' | 'name' | 'icao' | 'timezone' | 'isUS' | 'amenities'>;

interface Feed {
  cursor: string;
  /** Each trip's latest snapshot, in the order in which the trips were filed. */
  snapshotById: Record<string, TripSnapshot>;
}

const POLLING_INTERVAL_MS = 1000;
const client = createHttpClient('api');

async function readFeedToEnd(feed: Feed = { cursor: '', snapshotById: {} }): Promise<Feed> {
  const page = await requireSuccess(
    client.get<Required<Page<TripSnapshot>>>(`/prearrivals?cursor=${feed.cursor}`),
  );
  if (page.items.length === 0) return feed;
  const newSnapshots = Object.fromEntries(page.items.map((snapshot) => [snapshot.id, snapshot]));
  return readFeedToEnd({ cursor: page.nextCursor, snapshotById: { ...feed.snapshotById, ...newSnapshots } });
}

export function useFeed() {
  return useQuery({
    queryKey: ['feed'],
    queryFn: (query) => readFeedToEnd(query.client.getQueryData<Feed>(query.queryKey)),
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function useTripStations() {
  return useQuery({
    queryKey: ['stations'],
    queryFn: () => requireSuccess(client.get<TripStation[]>('/stations')),
  });
}

export function useCaughtMail() {
  return useQuery({
    queryKey: ['mail'],
    queryFn: () => requireSuccess(client.get<CaughtMail[]>('/mail')),
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

/** Reads the trip again whenever the feed brings a newer `snapshot`. */
export function useCurrentTrip(snapshot: TripSnapshot) {
  return useQuery({
    queryKey: ['trip', snapshot.id, snapshot.updatedAt],
    queryFn: () => requireSuccess(client.get<Trip>(`/prearrivals/${snapshot.id}`)),
    // The previous trip stays on screen while the read is retried, so the forms keep their text.
    placeholderData: keepPreviousData,
    retry: true,
  });
}

export function useTripMutation(tripId: string, action: 'status' | 'flight-events') {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(fields: object) {
      // crypto.randomUUID is missing on plain HTTP from another device.
      const id = crypto.getRandomValues(new Uint32Array(4)).join('-');
      const { status, body } = await client.post<ErrorBody>(`/prearrivals/${tripId}/${action}`, {
        id,
        ...fields,
      });
      if (status >= 300) throw new Error([body.message, ...Object.values(body.fields ?? {})].join(' '));
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['trip', tripId] }),
  });
}
