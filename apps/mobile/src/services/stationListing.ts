/** The order of the station list, its countries, and where the map centers. */
import { getDistanceM, type Coordinates } from '@planeside/domain/geo';
import type { StationDetail } from '@planeside/domain/station';
import { createCodeMatcher, normalizeSearchText, type StationFilter } from '@planeside/domain/stationSearch';
import { fitRegion, WORLD_REGION, type MapRegion } from '../utils/mapRegion';

const MIN_MATCHES_SPAN_DEG = 6;

export function sortByDistance(stations: readonly StationDetail[], origin: Coordinates): StationDetail[] {
  return stations
    .map((station) => ({ station, distanceM: getDistanceM(origin, station) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ station }) => station);
}

/** Splits `matches` into groups in display order, keeping the order of `matches` within each. */
export function groupStations(
  matches: readonly StationDetail[],
  query: string,
  favoriteIds: ReadonlySet<string>,
) {
  const hasExactCode = createCodeMatcher(query);
  const inexactMatches = matches.filter((station) => !hasExactCode(station));
  return {
    exactMatches: matches.filter(hasExactCode),
    favorites: inexactMatches.filter(({ id }) => favoriteIds.has(id)),
    others: inexactMatches.filter(({ id }) => !favoriteIds.has(id)),
  };
}

export interface CountryOption {
  code: string;
  name: string;
  stationCount: number;
}

/** In name order. */
export function listCountries(stations: readonly StationDetail[]): CountryOption[] {
  const countryByCode = new Map<string, CountryOption>();
  for (const { country: code, countryName: name } of stations) {
    countryByCode.set(code, { code, name, stationCount: (countryByCode.get(code)?.stationCount ?? 0) + 1 });
  }
  return [...countryByCode.values()].sort((left, right) => left.name.localeCompare(right.name));
}

export interface MapFocus {
  /** Changes only when the map should move, so a data refresh does not undo the user's panning. */
  key: string;
  region: MapRegion;
}

export interface MapSubject {
  filter: StationFilter;
  matches: readonly StationDetail[];
  userPosition: Coordinates | null;
}

/** The filter's matches, else the user, else the first favorite, else the world. `null` without matches. */
export function getMapFocus(
  { filter, matches, userPosition }: MapSubject,
  favoriteIds: ReadonlySet<string>,
): MapFocus | null {
  if (matches.length === 0) return null;
  const query = normalizeSearchText(filter.query ?? '');
  if (query || filter.country)
    return { key: `filter:${filter.country}:${query}`, region: fitRegion(matches, MIN_MATCHES_SPAN_DEG) };
  if (userPosition) return { key: 'user', region: fitRegion([userPosition]) };
  const favorite = matches.find(({ id }) => favoriteIds.has(id));
  return favorite
    ? { key: 'favorite', region: fitRegion([favorite]) }
    : { key: 'world', region: WORLD_REGION };
}
