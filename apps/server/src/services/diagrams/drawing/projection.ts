/** Maps coordinates near an airport to meters east (x) and south (y) of an origin. */
import { EARTH_RADIUS_M, toRadians, type Coordinates } from '@planeside/domain/geo';
import type { Point } from './geometry';

export const METERS_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

/** Equirectangular, which is true to a fraction of a percent over an airport. */
export function projectToMeters({ lat, lng }: Coordinates, origin: Coordinates): Point {
  // Wrapped to ±180°, for an airport on the antimeridian.
  const lngOffset = ((lng - origin.lng + 540) % 360) - 180;
  return {
    x: lngOffset * METERS_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    y: (origin.lat - lat) * METERS_PER_DEGREE,
  };
}
