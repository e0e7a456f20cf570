/** Saves the diagrams of favorites and of upcoming or queued trips, and keeps saved diagrams current. */
import { useCallback, useEffect, useMemo } from 'react';
import type { SaveReason } from '../services/diagrams/diagramCache';
import { runInBackground } from '../services/errorReporting';
import { useConnectionStore } from '../stores/connection';
import { useAccount } from './useAccount';
import { useFavorites } from './useFavorites';
import { useForegroundEffect } from './useForegroundEffect';
import { useNetwork } from './useNetwork';
import { useNow } from './useNow';
import { usePlatform } from './usePlatform';
import { useTripViews } from './useTrips';

/** Most urgent first: trips by ETA, then favorites. */
export function useSaveReasons(): SaveReason[] {
  const { stationById } = useNetwork();
  const { favoriteIds } = useFavorites();
  const { upcoming } = useTripViews();
  return useMemo(() => {
    const tripReasons = upcoming.map(({ trip }) => ({ id: `trip:${trip.id}`, stationId: trip.stationId }));
    const favoriteReasons = [...favoriteIds].map((stationId) => ({ id: `favorite:${stationId}`, stationId }));
    return [...tripReasons, ...favoriteReasons].flatMap(({ id, stationId }) => {
      const station = stationById.get(stationId);
      return station ? { id, icao: station.icao } : [];
    });
  }, [stationById, favoriteIds, upcoming]);
}

export function useDiagramSync(): void {
  const platform = usePlatform();
  const { diagrams } = useAccount();
  const { data: stations } = useNetwork();
  const reasons = useSaveReasons();
  const now = useNow();
  const isOnline = useConnectionStore((connection) => connection.isOnline);

  const reconcileFiles = useCallback(
    () => runInBackground(platform, 'check diagram files', diagrams.store.reconcileFiles()),
    [platform, diagrams],
  );
  useEffect(reconcileFiles, [reconcileFiles]);
  useForegroundEffect(reconcileFiles);

  // `now` repeats the sync each minute and on return to the foreground, and `isOnline` on reconnection.
  useEffect(() => {
    if (stations) runInBackground(platform, 'sync diagrams', diagrams.syncDiagrams(stations, reasons));
  }, [platform, diagrams, stations, reasons, now, isOnline]);
}
