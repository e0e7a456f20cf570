/**
 * Saved diagrams: image files named by their hash, and a record for each airport. Files are written before
 * their record and deleted after it, so a kill can leave orphaned files but never a record without files.
 */
import type { DiagramEdition, DiagramImage } from '@planeside/domain/diagram';
import type { StationDetail } from '@planeside/domain/station';
import { formatIsoDate } from '@planeside/domain/time';
import type { FileStorage } from '../../platform/fileStorage';
import { createSerialQueue } from '../../utils/serialQueue';
import type { RecordTable } from '../localDatabase';
import { loadRecordStore } from '../recordStore';
import { listImages, type SavedEdition } from './editionRules';
import { hasExpectedHash, type DownloadedImage } from './imageDownload';

/** Keyed by ICAO code. */
export interface AirportRecord {
  /** Empty after a removal, or when the files were lost. */
  editions: SavedEdition[];
  /** Set by a removal: the ids of the save reasons that applied then, and no longer count. */
  dismissedReasonIds?: string[];
}

export type DiagramStore = Awaited<ReturnType<typeof loadDiagramStore>>;

function getFileName(image: DiagramImage): string {
  return `${image.sha256}.webp`;
}

function listFileNames(editions: DiagramEdition[]): string[] {
  return editions.flatMap(listImages).map(getFileName);
}

export async function loadDiagramStore(table: RecordTable, files: FileStorage) {
  const records = await loadRecordStore<AirportRecord>(table);
  const directory = files.openDirectory('diagrams');
  // Changes run one at a time, so a file that awaits its record is never taken for an orphan.
  const runSerially = createSerialQueue();

  const listIcaos = () => [...records.state.getState().keys()];
  const getEditions = (icao: string) => records.get(icao)?.editions ?? [];
  const getReferencedNames = () => new Set(listFileNames(listIcaos().flatMap(getEditions)));

  async function deleteUnreferencedFiles(names: string[]): Promise<void> {
    const referencedNames = getReferencedNames();
    for (const name of names) if (!referencedNames.has(name)) await directory.deleteFile(name);
  }

  /** `downloads` are the edition's unsaved images. Drops the editions that `station` no longer lists. */
  async function addEdition(station: StationDetail, edition: DiagramEdition, downloads: DownloadedImage[]) {
    const previousEditions = getEditions(station.icao);
    const keptEditions = previousEditions.filter(
      ({ id }) => id !== edition.id && station.diagrams.some((listed) => listed.id === id),
    );
    const editions = [...keptEditions, { ...edition, stationId: station.id }];
    const referencedNames = getReferencedNames();
    try {
      for (const { image, bytes } of downloads) {
        // A failed write would damage a file that a saved edition shares.
        if (!referencedNames.has(getFileName(image))) await directory.writeFile(getFileName(image), bytes);
      }
      await records.update([station.icao], () => ({ editions }));
    } finally {
      // The replaced edition's files after a success, and the new edition's after a failure.
      await deleteUnreferencedFiles(listFileNames([...previousEditions, edition]));
    }
  }

  /** Drops the editions that have lost a file, and deletes the files that no edition refers to. */
  async function reconcileFiles(): Promise<void> {
    const names = new Set(await directory.listNames());
    const isComplete = (edition: SavedEdition) => listFileNames([edition]).every((name) => names.has(name));
    await records.update(listIcaos(), (record) =>
      !record || record.editions.every(isComplete)
        ? record
        : { editions: record.editions.filter(isComplete) },
    );
    await deleteUnreferencedFiles([...names]);
  }

  /** Drops the editions that use `image`, unless its file exists and matches its hash. */
  async function verifyImage(image: DiagramImage): Promise<void> {
    const name = getFileName(image);
    const file = await directory.findFile(name);
    if (file && (await hasExpectedHash(files, image, await directory.readFile(name)))) return;
    await directory.deleteFile(name);
    await reconcileFiles();
  }

  async function updateRecords(...[icaos, getNextRecord]: Parameters<typeof records.update>): Promise<void> {
    const previousNames = listFileNames(icaos.flatMap(getEditions));
    await records.update(icaos, getNextRecord);
    await deleteUnreferencedFiles(previousNames);
  }

  async function deleteAll(): Promise<void> {
    await records.update(listIcaos(), () => undefined);
    await deleteUnreferencedFiles(await directory.listNames());
  }

  return {
    records: records.state,
    getEditions,
    addEdition: (...args: Parameters<typeof addEdition>) => runSerially(() => addEdition(...args)),
    updateRecords: (...args: Parameters<typeof updateRecords>) => runSerially(() => updateRecords(...args)),
    verifyImage: (image: DiagramImage) => runSerially(() => verifyImage(image)),
    reconcileFiles: () => runSerially(reconcileFiles),
    deleteAll: () => runSerially(deleteAll),

    /** Resolves to `null`, after dropping the image's editions, when the file is missing or truncated. */
    async findImageUri(image: DiagramImage): Promise<string | null> {
      const file = await directory.findFile(getFileName(image));
      if (file?.byteCount === image.byteCount) return file.uri;
      await runSerially(() => verifyImage(image));
      return null;
    },

    shareEdition: ({ icao, effectiveFrom, day }: DiagramEdition) =>
      directory.shareFile(getFileName(day), {
        name: `${icao}-${formatIsoDate(effectiveFrom)}.webp`,
        mimeType: 'image/webp',
      }),
  };
}
