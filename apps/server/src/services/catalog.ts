/** The network in memory, serialised ahead of time and reloaded when it changes or an edition begins. */
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ApiError } from '@planeside/domain/errors';
import { stationSchema, type Station, type StationDetail } from '@planeside/domain/station';
import { createStationSearch, type StationFilter } from '@planeside/domain/stationSearch';
import type { Database } from '../core/database';
import type { EventBus } from '../core/eventBus';
import type { Settings } from '../core/settings';
import { stations, type StationRow } from '../models/stations';
import { loadDiagramListing, type DiagramListing } from './diagrams/listing';

interface CatalogDependencies {
  settings: Settings;
  database: Database;
  events: EventBus;
  getNow: () => Date;
}

interface CatalogSnapshot {
  /** Includes retired stations. */
  entryById: Map<string, { station: StationDetail; json: Buffer }>;
  searchStations: (filter: StationFilter) => Station[];
  network: { json: Buffer; gzippedJson: Buffer; etag: string };
  isValidAt: DiagramListing['isValidAt'];
}

export type Catalog = ReturnType<typeof createCatalog>;

const countryNames = new Intl.DisplayNames('en-US', { type: 'region' });
const nameCollator = new Intl.Collator('en-US');

function toStationDetail(row: StationRow, diagramListing: DiagramListing): StationDetail {
  return {
    ...row,
    countryName: countryNames.of(row.country) ?? row.country,
    updatedAt: row.updatedAt.toISOString(),
    ...diagramListing.getStationDiagrams(row),
  };
}

async function loadSnapshot({ settings, database, getNow }: CatalogDependencies): Promise<CatalogSnapshot> {
  const [rows, diagramListing] = await Promise.all([
    database.select().from(stations).orderBy(stations.id),
    loadDiagramListing(database, settings.PUBLIC_URL, getNow()),
  ]);
  const details = rows
    .map((row) => toStationDetail(row, diagramListing))
    .sort((left, right) => nameCollator.compare(left.name, right.name));
  const activeStations = details.filter((station) => !station.retired);
  const json = Buffer.from(JSON.stringify({ items: activeStations }));
  return {
    entryById: new Map(
      details.map((station) => [station.id, { station, json: Buffer.from(JSON.stringify(station)) }]),
    ),
    searchStations: createStationSearch(activeStations.map((station) => stationSchema.parse(station))),
    network: { json, gzippedJson: await promisify(gzip)(json), etag: `W/"${hash('sha1', json)}"` },
    isValidAt: diagramListing.isValidAt,
  };
}

export function createCatalog(dependencies: CatalogDependencies) {
  const { events, getNow } = dependencies;
  let snapshot: Promise<CatalogSnapshot> | null = null;

  function invalidateSnapshot(): void {
    snapshot = null;
  }
  events.on('catalog_changed', invalidateSnapshot);
  events.on('reconnected', invalidateSnapshot);

  function getCachedSnapshot(): Promise<CatalogSnapshot> {
    snapshot ??= loadSnapshot(dependencies).catch((error: unknown) => {
      invalidateSnapshot();
      throw error;
    });
    return snapshot;
  }

  async function getSnapshot(): Promise<CatalogSnapshot> {
    const cachedSnapshot = getCachedSnapshot();
    if ((await cachedSnapshot).isValidAt(getNow())) return cachedSnapshot;
    // Concurrent requests that find the same outdated snapshot share one reload.
    if (snapshot === cachedSnapshot) invalidateSnapshot();
    return getCachedSnapshot();
  }

  /** Throws `not_found` for an unknown `stationId`. */
  async function getEntry(stationId: string) {
    const entry = (await getSnapshot()).entryById.get(stationId);
    if (!entry) throw new ApiError('not_found', 'There is no such station.');
    return entry;
  }

  return { getSnapshot, getEntry };
}
