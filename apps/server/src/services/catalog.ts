/** The network in memory, serialised ahead of time and reloaded when an admin command changes it. */
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ApiError } from '@planeside/domain/errors';
import { stationSchema, type Station, type StationDetail } from '@planeside/domain/station';
import { createStationSearch, type StationFilter } from '@planeside/domain/stationSearch';
import type { Database } from '../core/database';
import type { EventBus } from '../core/eventBus';
import { stations, type StationRow } from '../models/stations';

interface CatalogSnapshot {
  /** Includes retired stations. */
  entryById: Map<string, { station: StationDetail; json: Buffer }>;
  searchStations: (filter: StationFilter) => Station[];
  network: { json: Buffer; gzippedJson: Buffer; etag: string };
}

export type Catalog = ReturnType<typeof createCatalog>;

const countryNames = new Intl.DisplayNames('en-US', { type: 'region' });
const nameCollator = new Intl.Collator('en-US');

function toStationDetail(row: StationRow): StationDetail {
  return {
    ...row,
    countryName: countryNames.of(row.country) ?? row.country,
    updatedAt: row.updatedAt.toISOString(),
    diagramUrl: null,
    diagrams: [],
  };
}

async function loadSnapshot(database: Database): Promise<CatalogSnapshot> {
  const rows = await database.select().from(stations).orderBy(stations.id);
  const details = rows
    .map(toStationDetail)
    .sort((left, right) => nameCollator.compare(left.name, right.name));
  const activeStations = details.filter((station) => !station.retired);
  const json = Buffer.from(JSON.stringify({ items: activeStations }));
  return {
    entryById: new Map(
      details.map((station) => [station.id, { station, json: Buffer.from(JSON.stringify(station)) }]),
    ),
    searchStations: createStationSearch(activeStations.map((station) => stationSchema.parse(station))),
    network: { json, gzippedJson: await promisify(gzip)(json), etag: `W/"${hash('sha1', json)}"` },
  };
}

export function createCatalog(database: Database, events: EventBus) {
  let snapshot: Promise<CatalogSnapshot> | null = null;

  function invalidateSnapshot(): void {
    snapshot = null;
  }
  events.on('catalog_changed', invalidateSnapshot);
  events.on('reconnected', invalidateSnapshot);

  function getSnapshot(): Promise<CatalogSnapshot> {
    snapshot ??= loadSnapshot(database).catch((error: unknown) => {
      invalidateSnapshot();
      throw error;
    });
    return snapshot;
  }

  /** Throws `not_found` for an unknown `stationId`. */
  async function getEntry(stationId: string) {
    const entry = (await getSnapshot()).entryById.get(stationId);
    if (!entry) throw new ApiError('not_found', 'There is no such station.');
    return entry;
  }

  return { getSnapshot, getEntry };
}
