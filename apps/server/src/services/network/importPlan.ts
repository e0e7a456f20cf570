/** Compares imported stations with the stored ones and decides what to write. */
import { isDeepStrictEqual } from 'node:util';
import type { StationRow } from '../../models/stations';
import { toStationKey } from './cells/text';
import type { ImportedStation } from './readNetwork';

export type StationContent = Omit<StationRow, 'updatedAt'>;

export interface ImportPlan {
  added: StationContent[];
  /** A station that returns from retirement has `retired` among its fields. */
  changed: { station: StationContent; fields: (keyof StationContent)[] }[];
  retired: StationContent[];
  /** Active stations that the files omit and that stay active. */
  omitted: StationContent[];
  unchangedCount: number;
}

function mergeStation(imported: ImportedStation, stored: StationRow | undefined): StationContent {
  return {
    ...imported,
    // Trips, favorites and keys refer to the id as it was first spelled.
    id: stored?.id ?? imported.id,
    retired: false,
    openingPeriods: imported.openingPeriods ?? stored?.openingPeriods ?? [],
    amenities: imported.amenities ?? stored?.amenities ?? [],
    frequencies: imported.frequencies ?? stored?.frequencies ?? [],
    runways: imported.runways ?? stored?.runways ?? [],
    recommendations: imported.recommendations ?? stored?.recommendations ?? [],
  };
}

export function planImport(
  importedStations: ImportedStation[],
  storedStations: StationRow[],
  shouldRetire: boolean,
): ImportPlan {
  const plan: ImportPlan = { added: [], changed: [], retired: [], omitted: [], unchangedCount: 0 };
  const unmatchedByKey = new Map(storedStations.map((station) => [toStationKey(station.id), station]));

  for (const imported of importedStations) {
    const key = toStationKey(imported.id);
    const stored = unmatchedByKey.get(key);
    unmatchedByKey.delete(key);
    const station = mergeStation(imported, stored);
    if (!stored) {
      plan.added.push(station);
      continue;
    }
    const fields = (Object.keys(station) as (keyof StationContent)[]).filter(
      (field) => !isDeepStrictEqual(station[field], stored[field]),
    );
    if (fields.length > 0) plan.changed.push({ station, fields });
    else plan.unchangedCount += 1;
  }

  const omitted = [...unmatchedByKey.values()].filter((station) => !station.retired);
  return shouldRetire
    ? { ...plan, retired: omitted.map((station) => ({ ...station, retired: true })) }
    : { ...plan, omitted };
}
