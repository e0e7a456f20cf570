/** One account's offline diagrams, and the rules for saving and removing them. */
import type { StationDetail } from '@planeside/domain/station';
import { MINUTE_MS } from '@planeside/domain/time';
import type { RecordTable } from '../localDatabase';
import { createBulkSave } from './bulkSave';
import { loadDiagramStore, type AirportRecord } from './diagramStore';
import { createDownloader, type DownloaderOptions } from './downloader';

/** Applies to failures other than `offline`, where each attempt costs a whole download. */
const BACKGROUND_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** A favorite or a trip for which an airport's diagram is saved automatically. */
export interface SaveReason {
  id: string;
  icao: string;
}

function listReasonIds(reasons: SaveReason[], icao: string): string[] {
  return reasons.filter((reason) => reason.icao === icao).map((reason) => reason.id);
}

/** A diagram that was saved is kept current. A removed one returns only for a new reason. */
function shouldSave(record: AirportRecord | undefined, reasonIds: string[]): boolean {
  if (!record) return reasonIds.length > 0;
  const { dismissedReasonIds } = record;
  return !dismissedReasonIds || reasonIds.some((id) => !dismissedReasonIds.includes(id));
}

export async function loadDiagramCache(options: DownloaderOptions & { table: RecordTable }) {
  const store = await loadDiagramStore(options.table, options.files);
  const downloader = createDownloader(store, options);
  let latestSyncId = 0;

  function isRetryDue(icao: string): boolean {
    const failure = downloader.statuses.getState()[icao]?.lastFailure;
    if (!failure || failure.kind === 'offline') return true;
    return options.getNow() - failure.time >= BACKGROUND_RETRY_DELAY_MS;
  }

  /** A dismissal ends with its reason, so starring a station again saves its diagram again. */
  async function pruneDismissals(reasons: SaveReason[]): Promise<void> {
    const isActive = (reasonId: string) => reasons.some((reason) => reason.id === reasonId);
    const icaos = [...store.records.getState()]
      .filter(([, record]) => record.dismissedReasonIds?.some((id) => !isActive(id)))
      .map(([icao]) => icao);
    await store.updateRecords(
      icaos,
      (record) => record && { ...record, dismissedReasonIds: record.dismissedReasonIds?.filter(isActive) },
    );
  }

  /** Saves the diagrams that `reasons` call for and updates the saved ones. A later call supersedes it. */
  async function syncDiagrams(stations: StationDetail[], reasons: SaveReason[]): Promise<void> {
    const syncId = ++latestSyncId;
    await pruneDismissals(reasons);

    const stationsWithReason = reasons.flatMap(({ icao }) =>
      stations.filter((station) => station.icao === icao),
    );
    for (const station of new Set([...stationsWithReason, ...stations])) {
      if (syncId !== latestSyncId) return;
      const record = store.records.getState().get(station.icao);
      if (!shouldSave(record, listReasonIds(reasons, station.icao)) || !isRetryDue(station.icao)) continue;
      if ((await downloader.saveDiagram(station)) === 'offline') return;
    }
  }

  function removeDiagrams(icaos: string[], reasons: SaveReason[]): Promise<void> {
    icaos.forEach(downloader.cancelSave);
    return store.updateRecords(icaos, (_record, icao) => {
      const dismissedReasonIds = listReasonIds(reasons, icao);
      return dismissedReasonIds.length > 0 ? { editions: [], dismissedReasonIds } : undefined;
    });
  }

  const { statuses, saveDiagram } = downloader;
  return { store, statuses, saveDiagram, syncDiagrams, removeDiagrams, ...createBulkSave(downloader) };
}
