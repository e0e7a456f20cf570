/** Web Mercator onto a unit square, and the zoom transform that places that square in the viewport. */
import type { Coordinates } from '@planeside/domain/geo';
import type { MapRegion } from '@planeside/mobile/src/utils/mapRegion';
import { geoMercator } from 'd3-geo';
import { zoomIdentity, type ZoomTransform } from 'd3-zoom';

export interface Size {
  width: number;
  height: number;
}

/** `transform.k` is the world's width in pixels. The world repeats to the east and west. */
export interface Viewport extends Size {
  transform: ZoomTransform;
}

const MAX_LATITUDE = 85;

export const unitProjection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

function projectPoint({ lat, lng }: Coordinates): [number, number] {
  return unitProjection([lng, Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE))]) ?? [0, 0];
}

export function getRegionTransform({ lat, lng, latSpan, lngSpan }: MapRegion, { width, height }: Size) {
  const [x, top] = projectPoint({ lat: lat + latSpan / 2, lng });
  const [, bottom] = projectPoint({ lat: lat - latSpan / 2, lng });
  const scale = Math.max(Math.min((width * 360) / lngSpan, height / (bottom - top)), width);
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(scale)
    .translate(-x, -(top + bottom) / 2);
}

export function getVisibleRegion({ transform, width, height }: Viewport): MapRegion {
  const getLatitude = (y: number) => unitProjection.invert?.([0.5, transform.invertY(y)])?.[1] ?? 0;
  const [north, south] = [getLatitude(0), getLatitude(height)];
  const centerX = transform.invertX(width / 2);
  return {
    lat: (north + south) / 2,
    lng: (centerX - Math.floor(centerX)) * 360 - 180,
    latSpan: north - south,
    lngSpan: (width / transform.k) * 360,
  };
}

/** The pixel position of `point` in the copy of the world nearest the viewport's center. */
export function getScreenPosition(point: Coordinates, { transform, width }: Viewport) {
  const [x, top] = transform.apply(projectPoint(point));
  return { left: x - transform.k * Math.round((x - width / 2) / transform.k), top };
}
