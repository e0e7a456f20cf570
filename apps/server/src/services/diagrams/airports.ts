/** The network's stations grouped by airport, which is what a diagram is drawn from. */
import { hash } from 'node:crypto';
import { getDistanceM, type Coordinates } from '@planeside/domain/geo';
import type { Runway } from '@planeside/domain/station';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../core/database';
import { groupBy } from '@planeside/domain/groupBy';
import { stations, type StationRow } from '../../models/stations';

export interface Airport {
  icao: string;
  stations: Pick<StationRow, 'id' | 'name' | 'iata' | 'lat' | 'lng' | 'retired'>[];
  runways: Runway[];
}

/** Raise this when the drawing changes, so that the next import redraws every airport. */
const DRAWING_VERSION = 1;

/** Whatever lies farther than this from every runway end is off the airport, and is not drawn. */
export const AIRPORT_RADIUS_M = 3500;

/** Stations that share an airport each list its runways, in either direction. */
function mergeRunways(runways: Runway[]): Runway[] {
  const getName = (runway: Runway) => [runway.end1, runway.end2].sort().join('/');
  // Public data sometimes gives both ends one position, which has no direction to draw.
  const drawableRunways = runways.filter((runway) => getDistanceM(...getRunwayEnds(runway)) > 0);
  const runwayByName = new Map(drawableRunways.map((runway) => [getName(runway), runway]));
  return [...runwayByName.values()].sort((left, right) => getName(left).localeCompare(getName(right), 'en'));
}

/** Lists every airport of the network, or only the one with the code `icaoFilter`. */
export async function listAirports(queryable: Queryable, icaoFilter?: string): Promise<Airport[]> {
  const { id, name, iata, lat, lng, retired } = stations;
  const rows = await queryable
    .select({
      icao: stations.icao,
      runways: stations.runways,
      station: { id, name, iata, lat, lng, retired },
    })
    .from(stations)
    .where(icaoFilter === undefined ? undefined : eq(stations.icao, icaoFilter))
    .orderBy(stations.id);
  return [...groupBy(rows, (row) => row.icao)].map(([icao, airportRows]) => ({
    icao,
    stations: airportRows.map((row) => row.station),
    runways: mergeRunways(selectCurrentRows(airportRows).flatMap((row) => row.runways)),
  }));
}

/** A retired station's runways are no longer maintained, so they count only where no other station has any. */
function selectCurrentRows<Row extends { runways: Runway[]; station: { retired: boolean } }>(
  rows: Row[],
): Row[] {
  const currentRows = rows.filter((row) => !row.station.retired && row.runways.length > 0);
  return currentRows.length > 0 ? currentRows : rows;
}

export function getRunwayEnds(runway: Runway): [Coordinates, Coordinates] {
  return [
    { lat: runway.lat1, lng: runway.lng1 },
    { lat: runway.lat2, lng: runway.lng2 },
  ];
}

export function isNearRunwayEnd(position: Coordinates, runways: Runway[], radiusM: number): boolean {
  return runways.some((runway) =>
    getRunwayEnds(runway).some((end) => getDistanceM(position, end) <= radiusM),
  );
}

/** Changes whenever the airport's runway diagram would. */
export function computeAirportHash(airport: Airport): string {
  return hash('sha256', JSON.stringify([DRAWING_VERSION, airport.runways, listDrawnStations(airport)]));
}

/** The stations that a runway diagram marks. A lone station needs no name. */
export function listDrawnStations({ stations: airportStations, runways }: Airport) {
  const drawnStations = airportStations.filter(
    (station) => !station.retired && isNearRunwayEnd(station, runways, AIRPORT_RADIUS_M),
  );
  return drawnStations.map(({ id, name, lat, lng }) => ({
    id,
    lat,
    lng,
    name: drawnStations.length > 1 ? name : null,
  }));
}
