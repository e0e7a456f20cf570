/** Chooses where an airport's labels go: designators first, then stations, dimensions and taxiways. */
import type { GroundLayout } from '../../../models/diagrams';
import { formatCount } from './frame';
import {
  clampValue,
  createSegmentBox,
  doBoxesOverlap,
  getDistance,
  movePoint,
  samplePolyline,
  type Box,
  type Point,
} from './geometry';
import { toPoints } from './ground';
import { createCallout, createLabel, createLabelPlacer, type Label, type LabelPlacer } from './labels';
import type { RunwayEnd, RunwayShape } from './runways';
import type { Sheet } from './sheet';
import { hasGlyphs, shapeText } from './text';

export interface StationMarker {
  name: string | null;
  point: Point;
}

interface Taxiway {
  designator: string | null;
  samples: Point[];
}

export const STATION_MARKER_RADIUS = 12;

/** 10.5 px when the sheet is shown 358 px wide. */
const DESIGNATOR_FONT_SIZE = 30;
const STATION_FONT_SIZE = 26;
const MAX_STATION_LABEL_WIDTH = 380;
const DIMENSIONS_FONT_SIZES = [20, 16, 12, 9];

const LEADER_LENGTHS = [14, 24, 38, 56, 80, 110, 150, 200];
const LEADER_DEVIATIONS = [0, 0.3, 0.6, 0.9, 1.2, 1.57, 1.9, 2.3, 2.7, Math.PI].flatMap((angle) => [
  angle,
  -angle,
]);
/** Kept free beyond each runway end, so that no label seems to name a neighboring runway. */
const END_CLEARANCE = 9;
const TAXIWAY_SAMPLE_INTERVAL = 3;
const TAXIWAY_LABEL_SPACING = 150;
const HIDDEN_SAMPLE_COST = 8;

function* listDesignatorCandidates({ designator, point, angle }: RunwayEnd): Iterable<Label> {
  const text = shapeText(designator, 'mono', DESIGNATOR_FONT_SIZE);
  for (const leaderLength of LEADER_LENGTHS) {
    for (const deviation of LEADER_DEVIATIONS) {
      yield createCallout('designator', text, point, angle + Math.PI + deviation, leaderLength);
    }
  }
}

function* listStationCandidates({ name, point }: StationMarker): Iterable<Label> {
  const content = name && hasGlyphs(name, 'sans') ? name : 'Station';
  const text = shapeText(content, 'sans', STATION_FONT_SIZE, MAX_STATION_LABEL_WIDTH);
  for (const leaderLength of LEADER_LENGTHS) {
    for (const angle of LEADER_DEVIATIONS) {
      yield createCallout(
        'station',
        text,
        movePoint(point, angle, STATION_MARKER_RADIUS),
        angle,
        leaderLength,
      );
    }
  }
}

function* listDimensionsCandidates({ runway, box }: RunwayShape): Iterable<Label> {
  const content = `${formatCount(runway.lengthFt)} × ${formatCount(runway.widthFt)} ft`;
  const uprightAngle = Math.cos(box.angle) < 0 ? box.angle + Math.PI : box.angle;
  for (const fontSize of DIMENSIONS_FONT_SIZES) {
    const text = shapeText(content, 'sans', fontSize);
    const sideOffset = box.height / 2 + text.height * 0.9 + 2;
    for (const fraction of [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3]) {
      const axisPoint = movePoint(box.center, box.angle, fraction * box.width);
      for (const side of [-1, 1]) {
        const center = movePoint(axisPoint, uprightAngle + Math.PI / 2, side * sideOffset);
        yield createLabel('dimensions', text, center, uprightAngle);
      }
    }
  }
}

/** Labels each taxiway from its middle outward, and repeats the label along a long one. */
function placeTaxiwayLabels(placer: LabelPlacer, taxiways: Taxiway[], sheet: Sheet): void {
  const fontSize = clampValue(50 * sheet.unitsPerMeter, 6, 15);
  const longestFirst = taxiways.toSorted((left, right) => right.samples.length - left.samples.length);
  for (const { designator, samples } of longestFirst) {
    if (!designator || !hasGlyphs(designator, 'mono')) continue;
    const text = shapeText(designator, 'mono', fontSize);
    const middleIndex = Math.floor(samples.length / 2);
    for (const point of [...samples.slice(middleIndex), ...samples.slice(0, middleIndex).reverse()]) {
      const isLabeledNearby = placer.labels.some(
        (label) =>
          label.text.content === designator && getDistance(label.box.center, point) < TAXIWAY_LABEL_SPACING,
      );
      if (!isLabeledNearby) placer.placeLabel([createLabel('taxiway', text, point)]);
    }
  }
}

/** Moves each candidate down the order of preference by the length of taxiway that it would hide. */
function rankCandidates(candidates: Iterable<Label>, taxiwayBoxes: Box[]): Label[] {
  return [...candidates]
    .map((label, index) => {
      const hiddenCount = taxiwayBoxes.filter((box) => doBoxesOverlap(label.box, box)).length;
      return { label, cost: index + hiddenCount * HIDDEN_SAMPLE_COST };
    })
    .sort((left, right) => left.cost - right.cost)
    .map(({ label }) => label);
}

function createSquare(center: Point, side: number): Box {
  return { center, width: side, height: side, angle: 0 };
}

export function layOutLabels(
  sheet: Sheet,
  runways: RunwayShape[],
  markers: StationMarker[],
  layout: GroundLayout,
): Label[] {
  const ends = runways.flatMap((runway) => runway.ends);
  const taxiways = layout.lines
    .filter((line) => line.kind !== 'pavement')
    .map(({ designator, positions }) => ({
      designator,
      samples: samplePolyline(toPoints(positions, sheet), TAXIWAY_SAMPLE_INTERVAL),
    }));
  const placer = createLabelPlacer(sheet.mapBounds, [
    ...runways.map((runway) => runway.box),
    ...ends.map(({ point, angle }) => createSegmentBox(point, movePoint(point, angle, -END_CLEARANCE), 1)),
    ...markers.map(({ point }) => createSquare(point, 2 * STATION_MARKER_RADIUS)),
  ]);
  const taxiwayBoxes = taxiways.flatMap(({ samples }) =>
    samples.map((point) => createSquare(point, TAXIWAY_SAMPLE_INTERVAL)),
  );

  for (const end of ends) placer.placeLabel(rankCandidates(listDesignatorCandidates(end), taxiwayBoxes));
  for (const marker of markers)
    placer.placeLabel(rankCandidates(listStationCandidates(marker), taxiwayBoxes));
  for (const runway of runways)
    placer.placeLabel(rankCandidates(listDimensionsCandidates(runway), taxiwayBoxes));
  placeTaxiwayLabels(placer, taxiways, sheet);
  return placer.labels;
}
