/** Great-circle distances. */

export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_NAUTICAL_MILE = 1852;
export const METERS_PER_STATUTE_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial true bearing, from 0 up to 360. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const [fromLat, toLat, lngDelta] = [toRadians(from.lat), toRadians(to.lat), toRadians(to.lng - from.lng)];
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
