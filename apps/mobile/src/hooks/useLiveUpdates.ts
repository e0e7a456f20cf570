/** Listens to the live channel: shows each message once, and refreshes the inbox and trips. */
import { SECOND_MS } from '@planeside/domain/time';
import { useEffect } from 'react';
import { runInBackground } from '../services/errorReporting';
import { INBOX_KEY } from '../services/inbox';
import { refreshTrip } from '../services/tripReplica';
import { usePreferenceStore } from '../stores/preferences';
import { useAccount } from './useAccount';
import { useInbox } from './useInbox';
import { usePlatform } from './usePlatform';
import { UPCOMING_TRIPS_KEY } from './useTrips';

export function useLiveUpdates(): void {
  const platform = usePlatform();
  const { token, api, cache, trips } = useAccount();
  // Stations outside the US answer without a live message.
  useInbox({ refetchInterval: 30 * SECOND_MS });

  useEffect(() => {
    const shownIds = new Set<string>();
    const removeHandler = platform.channel.onMessage((message) => {
      for (const key of [INBOX_KEY, UPCOMING_TRIPS_KEY])
        void cache.queryClient.invalidateQueries({ queryKey: [key] });
      if (message.type === 'resync') return;

      const { id, title, body, preArrivalId } = message.notification;
      // The upcoming list does not hold a trip that is long past its ETA.
      if (preArrivalId) runInBackground(platform, 'refresh trip', refreshTrip(trips, api, preArrivalId));
      if (shownIds.has(id) || !usePreferenceStore.getState().notificationsEnabled) return;
      shownIds.add(id);
      runInBackground(
        platform,
        'show notification',
        platform.notifications.show({ id, title, body, tripId: preArrivalId }),
      );
    });
    platform.channel.register(token);
    return () => {
      removeHandler();
      platform.channel.unregister();
    };
  }, [platform, token, api, cache, trips]);
}
