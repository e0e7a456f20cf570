/** The part of the world that a map shows. */
import type { Coordinates } from '@planeside/domain/geo';

/** A center, and the height and width around it in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

/** A span of exactly 360 would give Google Maps equal east and west edges. */
const MAX_LNG_SPAN = 358;
const MAX_LATITUDE = 85;
const PADDING_FACTOR = 1.5;
const SURROUNDINGS_SPAN = 16;
const MIN_CLUSTER_SPAN = 0.01;
/** How far above the center a selection is placed, as a fraction of the map's height. */
const SELECTION_OFFSET = 0.2;

export const WORLD_REGION: MapRegion = { lat: 10, lng: 0, latSpan: 120, lngSpan: MAX_LNG_SPAN };

/** The narrowest range that holds all `longitudes`: the circle less its widest gap. `east` may exceed 180. */
function getLongitudeRange(longitudes: number[]): { west: number; east: number } {
  const sorted = [...longitudes].sort((left, right) => left - right);
  let range = { west: Math.min(...sorted), east: Math.max(...sorted) };
  for (const [index, lng] of sorted.entries()) {
    const nextLng = sorted[index + 1] ?? lng;
    if (360 - (nextLng - lng) < range.east - range.west) range = { west: nextLng, east: lng + 360 };
  }
  return range;
}

/** A padded region around `points`, which must not be empty, at least `minSpan` degrees across. */
export function fitRegion(points: readonly Coordinates[], minSpan = SURROUNDINGS_SPAN): MapRegion {
  const latitudes = points.map(({ lat }) => lat);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const { west, east } = getLongitudeRange(points.map(({ lng }) => lng));
  const padSpan = (span: number, maxSpan: number) =>
    Math.max(Math.min(span * PADDING_FACTOR, maxSpan), minSpan);
  const lat = (south + north) / 2;
  const lng = (west + east) / 2;
  return {
    lat,
    lng: lng > 180 ? lng - 360 : lng,
    latSpan: padSpan(north - south, 2 * (MAX_LATITUDE - Math.abs(lat))),
    lngSpan: padSpan(east - west, MAX_LNG_SPAN),
  };
}

/** Fits a cluster's `points`, and always at least halves `visibleRegion` so that each press zooms in. */
export function getClusterRegion(points: readonly Coordinates[], visibleRegion: MapRegion): MapRegion {
  const region = fitRegion(points, MIN_CLUSTER_SPAN);
  return {
    ...region,
    latSpan: Math.min(region.latSpan, visibleRegion.latSpan / 2),
    lngSpan: Math.min(region.lngSpan, visibleRegion.lngSpan / 2),
  };
}

/** Pans, without zooming, so that the selected `points` are clear of the card at the bottom of the map. */
export function getSelectionRegion(points: readonly Coordinates[], visibleRegion: MapRegion): MapRegion {
  const region = fitRegion(points, MIN_CLUSTER_SPAN);
  const lat = Math.max(region.lat - visibleRegion.latSpan * SELECTION_OFFSET, -MAX_LATITUDE);
  // With a negligible `latSpan`, `lngSpan` alone sets the zoom, which is then the same at any latitude.
  return { ...region, lat, lngSpan: Math.min(visibleRegion.lngSpan, MAX_LNG_SPAN) };
}
