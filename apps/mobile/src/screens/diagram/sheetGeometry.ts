/**
 * Converts between the viewport, in points, and the fitted frame: the unzoomed sheet's own axes, in image
 * pixels from its center. A `Camera` is given in the fitted frame, so it survives rotation and resizing.
 */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Geometry {
  /** In image pixels. */
  sheet: Size;
  /** In points. */
  viewport: Size;
  /** Clockwise. */
  rotationRad: number;
}

/** `zoom` is 1 when the sheet fits the viewport. `x` and `y` locate the sheet's center in the fitted frame. */
export interface Camera extends Point {
  zoom: number;
}

// A worklet is not hoisted, so each function comes after those that it calls.

function rotatePoint({ x, y }: Point, angleRad: number): Point {
  'worklet';
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function getRotatedBounds({ width, height }: Size, angleRad: number): Size {
  'worklet';
  const cos = Math.abs(Math.cos(angleRad));
  const sin = Math.abs(Math.sin(angleRad));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** Points per image pixel at zoom 1. */
export function getFitScale({ sheet, viewport, rotationRad }: Geometry): number {
  'worklet';
  const bounds = getRotatedBounds(sheet, rotationRad);
  return Math.min(viewport.width / bounds.width, viewport.height / bounds.height);
}

/** The viewport's size in the fitted frame. */
export function getFittedViewport(geometry: Geometry): Size {
  'worklet';
  const { width, height } = getRotatedBounds(geometry.viewport, geometry.rotationRad);
  const fitScale = getFitScale(geometry);
  return { width: width / fitScale, height: height / fitScale };
}

/** Converts a displacement or a velocity. */
export function toFittedVector({ x, y }: Point, geometry: Geometry): Point {
  'worklet';
  const fitScale = getFitScale(geometry);
  return rotatePoint({ x: x / fitScale, y: y / fitScale }, -geometry.rotationRad);
}

export function toFittedFrame({ x, y }: Point, geometry: Geometry): Point {
  'worklet';
  const { width, height } = geometry.viewport;
  return toFittedVector({ x: x - width / 2, y: y - height / 2 }, geometry);
}

/** Where `sheetPoint`, in fractions of the sheet from its top left, appears in the viewport. */
export function projectToViewport(sheetPoint: Point, camera: Camera, geometry: Geometry): Point {
  'worklet';
  const { sheet, viewport, rotationRad } = geometry;
  const fittedPoint = {
    x: camera.x + (sheetPoint.x - 0.5) * sheet.width * camera.zoom,
    y: camera.y + (sheetPoint.y - 0.5) * sheet.height * camera.zoom,
  };
  const { x, y } = rotatePoint(fittedPoint, rotationRad);
  const fitScale = getFitScale(geometry);
  return { x: viewport.width / 2 + x * fitScale, y: viewport.height / 2 + y * fitScale };
}
