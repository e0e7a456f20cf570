/** Saves an airport's editions, with at most one download in progress for each airport. */
import type { StationApi } from '@planeside/domain/api';
import type { DiagramEdition } from '@planeside/domain/diagram';
import { ConnectionError } from '@planeside/domain/errors';
import type { StationDetail } from '@planeside/domain/station';
import { createStore } from 'zustand/vanilla';
import type { FileStorage } from '../../platform/fileStorage';
import type { DiagramStore } from './diagramStore';
import { areImagesSaved, listImages, listRequiredEditions } from './editionRules';
import { downloadImage, HashMismatchError } from './imageDownload';

export type SaveFailure = 'offline' | 'failed' | 'storage';

/** An airport has no status once its save has succeeded or was cancelled. */
export interface SaveStatus {
  isSaving: boolean;
  /** Kept during a retry. `time` is in epoch milliseconds. */
  lastFailure?: { kind: SaveFailure; time: number };
}

export interface DownloaderOptions {
  api: StationApi;
  files: FileStorage;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  getNow: () => number;
  onError: (operation: string, error: unknown) => void;
}

interface DownloadJob {
  editions: DiagramEdition[];
  controller: AbortController;
  result: Promise<SaveFailure | null>;
}

class StorageError extends Error {
  override readonly name = 'StorageError';
}

function classifySaveFailure(error: unknown): SaveFailure {
  if (error instanceof StorageError) return 'storage';
  return error instanceof ConnectionError ? 'offline' : 'failed';
}

function includesEdition(editions: DiagramEdition[], { id }: DiagramEdition): boolean {
  return editions.some((edition) => edition.id === id);
}

export type Downloader = ReturnType<typeof createDownloader>;

export function createDownloader(store: DiagramStore, options: DownloaderOptions) {
  const statuses = createStore<Partial<Record<string, SaveStatus>>>(() => ({}));
  const jobByIcao = new Map<string, DownloadJob>();

  async function saveEdition(station: StationDetail, edition: DiagramEdition, signal: AbortSignal) {
    const images = areImagesSaved(edition, store.getEditions(station.icao)) ? [] : listImages(edition);
    const downloads = await Promise.all(images.map((image) => downloadImage(options, image, signal)));
    if (signal.aborted) return;
    await store.addEdition(station, edition, downloads).catch((cause: unknown) => {
      throw new StorageError('could not store a diagram edition', { cause });
    });
  }

  /** Also aborts the job's remaining requests. */
  function endJob(icao: string, status?: SaveStatus): void {
    jobByIcao.get(icao)?.controller.abort();
    jobByIcao.delete(icao);
    statuses.setState({ [icao]: status });
  }

  async function runJob(station: StationDetail, editions: DiagramEdition[], signal: AbortSignal) {
    try {
      for (const edition of editions) await saveEdition(station, edition, signal);
      if (!signal.aborted) endJob(station.icao);
      return null;
    } catch (error) {
      if (signal.aborted) return null;
      const kind = classifySaveFailure(error);
      // A full disk or a damaged transfer is shown to the user, and is no defect to report.
      const isExpected = error instanceof StorageError || error instanceof HashMismatchError;
      if (!isExpected) options.onError('save diagram', error);
      endJob(station.icao, { isSaving: false, lastFailure: { kind, time: options.getNow() } });
      return kind;
    }
  }

  /** Saves the edition in force, then the coming ones. Resolves to `null` when saved or cancelled. */
  async function saveDiagram(station: StationDetail): Promise<SaveFailure | null> {
    const { icao } = station;
    const editions = listRequiredEditions(station, options.getNow()).filter(
      (edition) => !includesEdition(store.getEditions(icao), edition),
    );
    if (editions.length === 0 || options.signal.aborted) return null;

    const job = jobByIcao.get(icao);
    if (job && editions.every((edition) => includesEdition(job.editions, edition))) return job.result;
    job?.controller.abort();

    const controller = new AbortController();
    const result = runJob(station, editions, controller.signal);
    jobByIcao.set(icao, { editions, controller, result });
    statuses.setState((current) => ({ [icao]: { ...current[icao], isSaving: true } }));
    return result;
  }

  options.signal.addEventListener('abort', () => jobByIcao.forEach((job) => job.controller.abort()));
  return { statuses, saveDiagram, cancelSave: (icao: string) => endJob(icao) };
}
