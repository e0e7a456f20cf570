/** How touches and buttons move the camera, and the limits that keep it on the sheet. */
import {
  getFittedViewport,
  toFittedFrame,
  type Camera,
  type Geometry,
  type Point,
  type Size,
} from './sheetGeometry';

export const MAX_ZOOM = 8;
export const FIT_CAMERA: Camera = { zoom: 1, x: 0, y: 0 };
const DOUBLE_TAP_ZOOM = 3;

type Range = [min: number, max: number];

/** The camera and the touches, in viewport points, when a finger last went down or lifted. */
export interface TouchAnchor {
  camera: Camera;
  touches: Point[];
}

// A worklet is not hoisted, so each function comes after those that it calls.

function clampToRange(value: number, [min, max]: Range): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The largest offsets at which the sheet still covers `width` × `height` at the center of the fitted frame. */
function getOffsetLimits(zoom: number, { sheet }: Geometry, { width, height }: Size): Point {
  'worklet';
  return { x: Math.max(sheet.width * zoom - width, 0) / 2, y: Math.max(sheet.height * zoom - height, 0) / 2 };
}

function clampOffsets({ zoom, x, y }: Camera, limits: Point): Camera {
  'worklet';
  return { zoom, x: clampToRange(x, [-limits.x, limits.x]), y: clampToRange(y, [-limits.y, limits.y]) };
}

/** Covers the viewport with the sheet, or centers the sheet along an axis where it is too short. */
export function clampToViewport(camera: Camera, geometry: Geometry): Camera {
  'worklet';
  return clampOffsets(camera, getOffsetLimits(camera.zoom, geometry, getFittedViewport(geometry)));
}

/** A pan stops at the sheet's edges. It may close a margin that a pinch left, but never widens one. */
export function getPanRanges(camera: Camera, geometry: Geometry): { x: Range; y: Range } {
  'worklet';
  const limits = getOffsetLimits(camera.zoom, geometry, getFittedViewport(geometry));
  return {
    x: [Math.min(-limits.x, camera.x), Math.max(limits.x, camera.x)],
    y: [Math.min(-limits.y, camera.y), Math.max(limits.y, camera.y)],
  };
}

/**
 * Zooms, and moves the part of the sheet at viewport point `from` to `to`. The sheet only has to cover the
 * area that it has at zoom 1: a stricter limit would pull a point near its edge from under the fingers.
 */
function zoomBetweenPoints(
  camera: Camera,
  targetZoom: number,
  from: Point,
  to: Point,
  geometry: Geometry,
): Camera {
  'worklet';
  const zoom = clampToRange(targetZoom, [1, MAX_ZOOM]);
  const start = toFittedFrame(from, geometry);
  const end = toFittedFrame(to, geometry);
  const x = end.x + ((camera.x - start.x) * zoom) / camera.zoom;
  const y = end.y + ((camera.y - start.y) * zoom) / camera.zoom;
  return clampOffsets({ zoom, x, y }, getOffsetLimits(zoom, geometry, geometry.sheet));
}

export function zoomAboutCenter(camera: Camera, targetZoom: number, geometry: Geometry): Camera {
  'worklet';
  const center = { x: geometry.viewport.width / 2, y: geometry.viewport.height / 2 };
  return clampToViewport(zoomBetweenPoints(camera, targetZoom, center, center, geometry), geometry);
}

/** Zooms in on `point`, or fits the sheet when it is already zoomed in. */
export function applyDoubleTap(camera: Camera, point: Point, geometry: Geometry): Camera {
  'worklet';
  if (Math.round(camera.zoom) >= DOUBLE_TAP_ZOOM) return FIT_CAMERA;
  return zoomBetweenPoints(camera, DOUBLE_TAP_ZOOM, point, point, geometry);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getCentroid(points: Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** At least 1, so that a single touch, or several at one point, leaves the zoom unchanged. */
function getSpread(points: Point[]): number {
  'worklet';
  const centroid = getCentroid(points);
  const totalDistance = points.reduce((sum, point) => sum + getDistance(point, centroid), 0);
  return Math.max(totalDistance, 1);
}

/** The camera after the fingers of `anchor` have moved to `touches`. */
export function applyTouches(anchor: TouchAnchor, touches: Point[], geometry: Geometry): Camera {
  'worklet';
  const zoom = anchor.camera.zoom * (getSpread(touches) / getSpread(anchor.touches));
  const camera = zoomBetweenPoints(
    anchor.camera,
    zoom,
    getCentroid(anchor.touches),
    getCentroid(touches),
    geometry,
  );
  if (touches.length > 1) return camera;
  const ranges = getPanRanges(anchor.camera, geometry);
  return { zoom: camera.zoom, x: clampToRange(camera.x, ranges.x), y: clampToRange(camera.y, ranges.y) };
}
