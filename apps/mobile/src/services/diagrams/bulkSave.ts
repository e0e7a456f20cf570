/** "Save all": saves airports one after another, and continues when its screen closes. */
import type { StationDetail } from '@planeside/domain/station';
import { createStore } from 'zustand/vanilla';
import type { Downloader, SaveFailure } from './downloader';

export interface BulkProgress {
  icao: string;
  completedCount: number;
  totalCount: number;
}

export function createBulkSave(downloader: Downloader) {
  const progress = createStore<BulkProgress | null>(() => null);
  let controller = new AbortController();

  function cancelSaveAll(): void {
    controller.abort();
    const icao = progress.getState()?.icao;
    if (icao) downloader.cancelSave(icao);
    progress.setState(null);
  }

  /** Resolves to the last failure, or to `null` when everything was saved or the user cancelled. */
  async function saveAll(stations: StationDetail[]): Promise<SaveFailure | null> {
    cancelSaveAll();
    controller = new AbortController();
    const { signal } = controller;

    let lastFailure: SaveFailure | null = null;
    for (const [index, station] of stations.entries()) {
      progress.setState({ icao: station.icao, completedCount: index, totalCount: stations.length });
      const failure = await downloader.saveDiagram(station);
      if (signal.aborted) return null;
      lastFailure = failure ?? lastFailure;
      // Without a connection or free space, the remaining airports would fail too.
      if (failure === 'offline' || failure === 'storage') break;
    }
    progress.setState(null);
    return lastFailure;
  }

  return { progress, saveAll, cancelSaveAll };
}
