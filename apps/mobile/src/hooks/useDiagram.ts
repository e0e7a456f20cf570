/** One station's diagram, and the saved file of one of its images. */
import type { DiagramImage } from '@planeside/domain/diagram';
import type { StationDetail } from '@planeside/domain/station';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SaveFailure, SaveStatus } from '../services/diagrams/downloader';
import { selectDiagram, type DiagramSelection } from '../services/diagrams/editionRules';
import { runInBackground } from '../services/errorReporting';
import { useConnectionStore } from '../stores/connection';
import { showToast } from '../stores/toasts';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { usePlatform } from './usePlatform';

export interface StationDiagram extends DiagramSelection {
  /** Why the edition in force is not saved. `null` while its download can still succeed. */
  failure: SaveFailure | null;
  retrySave: () => void;
}

/** A request without a signal can hang until its timeout, so being offline counts as a failure at once. */
function getSaveFailure(status: SaveStatus | undefined, isOnline: boolean): SaveFailure | null {
  if (!isOnline) return 'offline';
  return status?.isSaving ? null : (status?.lastFailure?.kind ?? null);
}

/** Saves the diagram while the calling screen is focused. Returns `null` when the station has none. */
export function useStationDiagram(station: StationDetail): StationDiagram | null {
  const { t } = useTranslation();
  const { diagrams } = useAccount();
  const now = useNow();
  const isFocused = useIsFocused();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const savedEditions = useStore(diagrams.store.records, (records) => records.get(station.icao)?.editions);
  const failure = useStore(diagrams.statuses, (statuses) => getSaveFailure(statuses[station.icao], isOnline));

  // `savedEditions` changes when a file turns out to be lost, and `isOnline` when the signal returns.
  useEffect(() => {
    if (isFocused) void diagrams.saveDiagram(station);
  }, [diagrams, station, isFocused, savedEditions, isOnline]);

  async function retrySave(): Promise<void> {
    // Without a signal the attempt fails at once, and nothing else on the screen would change.
    if ((await diagrams.saveDiagram(station)) === 'offline') showToast(t('common.connectionFailure'));
  }

  const selection = selectDiagram(station, savedEditions ?? [], now);
  return selection && { ...selection, failure, retrySave: () => void retrySave() };
}

/** A missing or damaged file drops its edition from the cache. `hasFailed` is for one that will not display. */
export function useSavedImage(image: DiagramImage) {
  const platform = usePlatform();
  const { store } = useAccount().diagrams;
  const [failedHash, setFailedHash] = useState<string | null>(null);
  const { data, isError, refetch } = useQuery({
    queryKey: ['diagram-image', image.sha256],
    queryFn: () => store.findImageUri(image),
    gcTime: 0,
  });

  return {
    uri: data ?? null,
    hasFailed: isError || failedHash === image.sha256,
    onError: () => {
      const verification = store.verifyImage(image).finally(() => setFailedHash(image.sha256));
      runInBackground(platform, 'verify diagram', verification);
    },
    retry: () => {
      setFailedHash(null);
      void refetch();
    },
  };
}
