/** The operator's picks and the guide's entries in one shape, with their distance from the station. */
import {
  getBearingDeg,
  getDistanceM,
  METERS_PER_STATUTE_MILE,
  type Coordinates,
} from '@planeside/domain/geo';
import type { Guide, GuideEntry } from '@planeside/domain/guide';
import type { Recommendation, Station, StationDetail } from '@planeside/domain/station';

export type NearbyPlace = { id: string; name: string } & (
  ({ kind: 'pick' } & Recommendation) | ({ kind: 'guide' } & GuideEntry)
);

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export function listPicks({ recommendations }: StationDetail): NearbyPlace[] {
  return recommendations.map((pick, index) => ({
    ...pick,
    kind: 'pick',
    id: `pick-${index}`,
    name: pick.title,
  }));
}

export function listGuidePlaces(guide: Guide | undefined): NearbyPlace[] {
  return (guide?.items ?? []).map((entry) => ({ ...entry, kind: 'guide', id: `guide-${entry.externalId}` }));
}

/** Straight-line distance in the unit of the station's roads. */
export function formatGroundDistance(station: Station, place: Coordinates): string {
  const [unit, metersPerUnit] = station.isUS ? ['mi', METERS_PER_STATUTE_MILE] : ['km', 1000];
  return `${(getDistanceM(station, place) / metersPerUnit).toFixed(1)}\u00a0${unit}`;
}

export function getCompassPoint(station: Station, place: Coordinates) {
  return COMPASS_POINTS[Math.round(getBearingDeg(station, place) / 45)] ?? 'N';
}

/** Keeps the device's entries when the server has none and the guide may still be stored. */
export function mergeGuide(fetched: Guide, cached: Guide | undefined): Guide {
  if (fetched.items || fetched.cacheMinutes === 0 || !cached?.items) return fetched;
  return { ...fetched, items: cached.items, asOf: cached.asOf };
}
