/** Draws runways with their threshold, designator, aiming-point and centerline markings. */
import { METERS_PER_FOOT } from '@planeside/domain/geo';
import type { Runway } from '@planeside/domain/station';
import { getRunwayEnds } from '../airports';
import { createSegmentBox, type Box, type Point } from './geometry';
import type { Palette } from './palette';
import type { Sheet } from './sheet';
import { createGroup, drawStroke } from './svg';
import { drawText, shapeText } from './text';

export interface RunwayEnd {
  designator: string;
  point: Point;
  /** The direction of a takeoff from this end. */
  angle: number;
}

/** The box's `width` is the runway's length, and its `height` the runway's width. */
export interface RunwayShape {
  runway: Runway;
  box: Box;
  ends: RunwayEnd[];
}

/** Keeps a runway visible in the thumbnail of a large airport. */
const MIN_RUNWAY_WIDTH = 6;
const UNPAVED_SURFACE = /grass|turf|gravel|dirt|sand|soil|earth|clay|water|snow|unpaved|^(grs|gre|grv|gvl)/i;

/** Markings are measured in runway widths. Those of one end take this many. */
const END_MARKINGS_LENGTH = 8;
const CENTERLINE_START = 4.2;

export function createRunwayShape(runway: Runway, sheet: Sheet): RunwayShape {
  const [firstEnd, secondEnd] = getRunwayEnds(runway);
  const from = sheet.toPoint(firstEnd);
  const to = sheet.toPoint(secondEnd);
  const width = Math.max(runway.widthFt * METERS_PER_FOOT * sheet.unitsPerMeter, MIN_RUNWAY_WIDTH);
  const box = createSegmentBox(from, to, width);
  return {
    runway,
    box,
    ends: [
      { designator: runway.end1, point: from, angle: box.angle },
      { designator: runway.end2, point: to, angle: box.angle + Math.PI },
    ],
  };
}

function isPaved({ runway }: RunwayShape): boolean {
  return !UNPAVED_SURFACE.test(runway.surface ?? '');
}

function getUnpavedColor({ runway }: RunwayShape, palette: Palette): string {
  return /water/i.test(runway.surface ?? '') ? palette.waterway : palette.unpavedRunway;
}

function drawEndMarkings(end: RunwayEnd, unit: number, color: string): string {
  function drawStripes(start: number, length: number, thickness: number, offsets: number[]): string {
    const stripes = offsets
      .flatMap((offset) => [offset, -offset])
      .map((offset) => `M${start * unit} ${offset * unit}h${length * unit}`);
    return drawStroke(stripes.join(''), color, thickness * unit);
  }
  function drawCharacters(content: string, distance: number): string {
    const text = shapeText(content, 'sans', 0.7 * unit, 0.84 * unit);
    return createGroup({ x: distance * unit, y: 0 }, Math.PI / 2, [drawText(text, color)]);
  }

  // As painted: the side letter comes first, and both read from the approach.
  const side = /(?<=\d)[LCR]$/.exec(end.designator)?.[0];
  const characters = side
    ? [drawCharacters(side, 2.45), drawCharacters(end.designator.slice(0, -1), 3.25)]
    : [drawCharacters(end.designator, 2.7)];
  return createGroup(end.point, end.angle, [
    drawStripes(0.25, 1.5, 0.06, [0.12, 0.24, 0.36]),
    ...characters,
    drawStripes(4.6, 0.6, 0.05, [0.23, 0.33]),
    drawStripes(6.4, 1.3, 0.16, [0.28]),
  ]);
}

function drawMarkings({ box, ends }: RunwayShape, color: string): string {
  if (box.width < box.height) return '';
  const unit = Math.min(box.height, box.width / (2 * END_MARKINGS_LENGTH));
  const length = box.width - 2 * CENTERLINE_START * unit;
  // An odd number of equal dashes and gaps makes the centerline symmetrical.
  const dashLength = length / (2 * Math.round(length / unit / 2) + 1);
  const centerline = drawStroke(`M${-length / 2} 0h${length}`, color, 0.06 * unit, {
    'stroke-dasharray': dashLength,
  });
  return [
    createGroup(box.center, box.angle, [centerline]),
    ...ends.map((end) => drawEndMarkings(end, unit, color)),
  ].join('');
}

function drawSurface({ box }: RunwayShape, color: string): string {
  return createGroup(box.center, box.angle, [
    drawStroke(`M${-box.width / 2} 0h${box.width}`, color, box.height),
  ]);
}

/** Longer runways are drawn last, so that their markings run through an intersection. */
export function drawRunways(shapes: RunwayShape[], palette: Palette): string[] {
  const pavedShapes = shapes.filter(isPaved).sort((left, right) => left.box.width - right.box.width);
  return [
    ...shapes
      .filter((shape) => !isPaved(shape))
      .map((shape) => drawSurface(shape, getUnpavedColor(shape, palette))),
    ...pavedShapes.flatMap((shape) => [
      drawSurface(shape, palette.runway),
      drawMarkings(shape, palette.marking),
    ]),
  ];
}
