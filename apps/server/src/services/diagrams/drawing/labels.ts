/** Labels: how one is drawn, and how it is placed clear of everything placed before it. */
import {
  createSegmentBox,
  doBoxesOverlap,
  getAngle,
  isBoxInside,
  movePoint,
  type Box,
  type Point,
} from './geometry';
import type { Palette } from './palette';
import { createElement, createGroup, drawStroke, toPathData } from './svg';
import { drawText, type TextShape } from './text';

/** `padding` is on each side, as a fraction of the text's height. */
const LABEL_STYLES = {
  designator: { color: 'background', fill: 'text', padding: 0.34 },
  station: { color: 'text', fill: 'background', padding: 0.3 },
  dimensions: { color: 'secondaryText', fill: 'background', padding: 0.25 },
  taxiway: { color: 'taxiwaySignText', fill: 'taxiwaySign', padding: 0.3 },
} as const;

export interface Label {
  kind: keyof typeof LABEL_STYLES;
  text: TextShape;
  box: Box;
  /** A line from what the label names to the label's edge. */
  leader?: [Point, Point];
}

export interface LabelPlacer {
  labels: Label[];
  /** Places the first candidate that collides with nothing, and returns whether there was one. */
  placeLabel: (candidates: Iterable<Label>) => boolean;
}

const LABEL_GAP = 1.5;
const LEADER_WIDTH = 1.5;
const SHARED_LEADER_LENGTH = 6;

export function createLabel(kind: Label['kind'], text: TextShape, center: Point, angle = 0): Label {
  const padding = 2 * LABEL_STYLES[kind].padding * text.height;
  return { kind, text, box: { center, angle, width: text.width + padding, height: text.height + padding } };
}

/** Creates an upright label at the end of a leader that leaves `anchor` at `angle`. */
export function createCallout(
  kind: Label['kind'],
  text: TextShape,
  anchor: Point,
  angle: number,
  leaderLength: number,
): Label {
  const { box } = createLabel(kind, text, anchor);
  const edgeToCenter =
    Math.min(box.width / Math.abs(Math.cos(angle)), box.height / Math.abs(Math.sin(angle))) / 2;
  const center = movePoint(anchor, angle, leaderLength + edgeToCenter);
  return { kind, text, box: { ...box, center }, leader: [anchor, movePoint(anchor, angle, leaderLength)] };
}

/** Leaves out the leader's start, so that two leaders can share an anchor. */
function createLeaderBox(anchor: Point, edge: Point): Box {
  return createSegmentBox(
    movePoint(anchor, getAngle(anchor, edge), SHARED_LEADER_LENGTH),
    edge,
    LEADER_WIDTH,
  );
}

/** A label avoids `obstacles`, other labels and their leaders. A leader may cross `obstacles`. */
export function createLabelPlacer(bounds: Box, obstacles: Box[]): LabelPlacer {
  const labels: Label[] = [];
  const placedBoxes: Box[] = [];
  const isClear = (box: Box, others: Box[]) => !others.some((other) => doBoxesOverlap(box, other, LABEL_GAP));

  function placeLabel(candidates: Iterable<Label>): boolean {
    for (const label of candidates) {
      const boxes = label.leader ? [label.box, createLeaderBox(...label.leader)] : [label.box];
      if (
        isBoxInside(label.box, bounds) &&
        isClear(label.box, obstacles) &&
        boxes.every((box) => isClear(box, placedBoxes))
      ) {
        labels.push(label);
        placedBoxes.push(...boxes);
        return true;
      }
    }
    return false;
  }
  return { labels, placeLabel };
}

export function drawLabel({ kind, text, box, leader }: Label, palette: Palette): string {
  const style = LABEL_STYLES[kind];
  const { width, height } = box;
  const plate = createGroup(box.center, box.angle, [
    createElement('rect', {
      x: -width / 2,
      y: -height / 2,
      width,
      height,
      rx: height / 5,
      fill: palette[style.fill],
    }),
    drawText(text, palette[style.color]),
  ]);
  // The leader continues under the plate, so that it also meets a rounded corner.
  return leader ? drawStroke(toPathData([leader[0], box.center]), palette.text, LEADER_WIDTH) + plate : plate;
}
