/** Plane geometry on the sheet, where y grows downward and angles are clockwise radians from the x axis. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle rotated by `angle` about its center. */
export interface Box extends Size {
  center: Point;
  angle: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function movePoint(point: Point, angle: number, distance: number): Point {
  return { x: point.x + Math.cos(angle) * distance, y: point.y + Math.sin(angle) * distance };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function createSegmentBox(from: Point, to: Point, thickness: number): Box {
  return {
    center: interpolatePoint(from, to, 0.5),
    width: getDistance(from, to),
    height: thickness,
    angle: getAngle(from, to),
  };
}

export function getBoundingBox(points: Point[]): Box {
  const minimum = { x: Infinity, y: Infinity };
  const maximum = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    minimum.x = Math.min(minimum.x, x);
    minimum.y = Math.min(minimum.y, y);
    maximum.x = Math.max(maximum.x, x);
    maximum.y = Math.max(maximum.y, y);
  }
  const center = interpolatePoint(minimum, maximum, 0.5);
  return { center, width: maximum.x - minimum.x, height: maximum.y - minimum.y, angle: 0 };
}

/** Half the length of the projection of `box` onto the axis at `axisAngle`. */
function getHalfExtent(box: Box, axisAngle: number): number {
  const relativeAngle = axisAngle - box.angle;
  return (box.width * Math.abs(Math.cos(relativeAngle)) + box.height * Math.abs(Math.sin(relativeAngle))) / 2;
}

/** The separating-axis test. Boxes closer than `gap` count as overlapping. */
export function doBoxesOverlap(first: Box, second: Box, gap = 0): boolean {
  const offsetX = second.center.x - first.center.x;
  const offsetY = second.center.y - first.center.y;
  return [first.angle, first.angle + Math.PI / 2, second.angle, second.angle + Math.PI / 2].every(
    (axisAngle) =>
      Math.abs(offsetX * Math.cos(axisAngle) + offsetY * Math.sin(axisAngle)) <
      getHalfExtent(first, axisAngle) + getHalfExtent(second, axisAngle) + gap,
  );
}

/** `bounds` must not be rotated. */
export function isBoxInside(box: Box, bounds: Box): boolean {
  return (
    Math.abs(box.center.x - bounds.center.x) + getHalfExtent(box, 0) <= bounds.width / 2 &&
    Math.abs(box.center.y - bounds.center.y) + getHalfExtent(box, Math.PI / 2) <= bounds.height / 2
  );
}

export function countPointsInside(points: Point[], { center, width, height, angle }: Box): number {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return points.filter(
    ({ x, y }) =>
      Math.abs((x - center.x) * cosine + (y - center.y) * sine) < width / 2 &&
      Math.abs((y - center.y) * cosine - (x - center.x) * sine) < height / 2,
  ).length;
}

/** Returns a point every `interval` along the line through `points`, beginning with the first. */
export function samplePolyline(points: Point[], interval: number): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  for (const [index, from] of points.entries()) {
    const to = points[index + 1] ?? from;
    const length = getDistance(from, to);
    for (; offset < length; offset += interval) samples.push(interpolatePoint(from, to, offset / length));
    offset -= length;
  }
  return samples;
}
