/** What Offline diagrams lists: the saved airports, and what "Save all" would download. */
import type { StationDetail } from '@planeside/domain/station';
import type { AirportRecord } from './diagramStore';
import { areImagesSaved, listRequiredEditions, sumByteCounts, type SavedEdition } from './editionRules';

type AirportRecords = ReadonlyMap<string, AirportRecord>;

export interface SavedAirport {
  icao: string;
  editions: SavedEdition[];
}

/** In order of ICAO code. */
export function listSavedAirports(records: AirportRecords): SavedAirport[] {
  return [...records]
    .map(([icao, { editions }]) => ({ icao, editions }))
    .filter(({ editions }) => editions.length > 0)
    .sort((left, right) => (left.icao < right.icao ? -1 : 1));
}

/** Returns one station for each airport that has something to download, and the size of it all. */
export function planSaveAll(stations: StationDetail[], records: AirportRecords, now: number) {
  const listUnsavedEditions = (station: StationDetail) =>
    listRequiredEditions(station, now).filter(
      (edition) => !areImagesSaved(edition, records.get(station.icao)?.editions ?? []),
    );
  const stationByIcao = new Map(stations.map((station) => [station.icao, station]));
  const unsavedStations = [...stationByIcao.values()].filter(
    (station) => listUnsavedEditions(station).length > 0,
  );
  return { unsavedStations, byteCount: sumByteCounts(unsavedStations.flatMap(listUnsavedEditions)) };
}
