/** Sends the outbox and refreshes cached data at foreground, at reconnect and on a timer. */
import { MINUTE_MS, SECOND_MS } from '@planeside/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connection';
import { useAccount } from './useAccount';
import { useForegroundEffect } from './useForegroundEffect';
import { useNetwork } from './useNetwork';
import { useProfile } from './useProfile';
import { useUpcomingTripsSync } from './useTrips';

export function useSyncTriggers(): void {
  const { outbox } = useAccount();
  const isOnline = useConnectionStore((connection) => connection.isOnline);

  // Stations outside the US answer without a live message. Offline, the poll doubles as a probe.
  useUpcomingTripsSync({ refetchOnMount: 'always', refetchInterval: (isOnline ? 30 : 5) * SECOND_MS });
  useNetwork({ refetchInterval: 5 * MINUTE_MS });
  // Fetched ahead, so that the form is filled in even when it is first opened offline.
  useProfile();

  useForegroundEffect(() => outbox.sendNow());

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) outbox.sendNow();
  }, [isOnline, outbox]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
