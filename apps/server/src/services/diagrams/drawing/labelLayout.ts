/** Chooses where an airport's labels go: designators first, then stations, dimensions and taxiways. */
import type { GroundLayout } from '../../../models/diagrams';
import { formatCount } from './frame';
import {
  countPointsInside,
  createSegmentBox,
  doBoxesOverlap,
  movePoint,
  samplePolyline,
  type Box,
  type Point,
} from './geometry';
import { toPoints } from './ground';
import { createCallout, createLabel, createLabelPlacer, type Label } from './labels';
import type { RunwayEnd, RunwayShape } from './runways';
import type { Sheet } from './sheet';
import { placeTaxiwayLabels } from './taxiwayLabels';
import { hasGlyphs, shapeText } from './text';

export interface StationMarker {
  name: string | null;
  point: Point;
  radius: number;
}

/** 10.5 px when the sheet is shown 358 px wide. */
const DESIGNATOR_FONT_SIZE = 30;
const STATION_FONT_SIZE = 26;
const MAX_STATION_LABEL_WIDTH = 380;
const DIMENSIONS_FONT_SIZES = [20, 16, 12, 9];
/** From the runway's middle, as fractions of its length. */
const DIMENSIONS_OFFSETS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3];

const LEADER_LENGTHS = [14, 24, 38, 56, 80, 110, 150, 200];
const LEADER_DEVIATIONS = [0, 0.3, 0.6, 0.9, 1.2, 1.57, 1.9, 2.3, 2.7, Math.PI].flatMap((angle) => [
  angle,
  -angle,
]);
/** Kept free beyond each runway end, so that no label seems to name a neighboring runway. */
const END_CLEARANCE = 9;
const SAMPLE_INTERVAL = 3;
const HIDDEN_SAMPLE_COST = 5;

function* listDesignatorCandidates({ designator, point, angle }: RunwayEnd): Iterable<Label> {
  // Not the monospaced font: at thumbnail size, its dotted zero reads as an eight.
  const text = shapeText(designator, 'sans', DESIGNATOR_FONT_SIZE);
  for (const leaderLength of LEADER_LENGTHS) {
    for (const deviation of LEADER_DEVIATIONS) {
      yield createCallout('designator', text, point, angle + Math.PI + deviation, leaderLength);
    }
  }
}

function* listStationCandidates({ name, point, radius }: StationMarker): Iterable<Label> {
  const content = name && hasGlyphs(name, 'sans') ? name : 'Station';
  const text = shapeText(content, 'sans', STATION_FONT_SIZE, MAX_STATION_LABEL_WIDTH);
  for (const leaderLength of LEADER_LENGTHS) {
    for (const angle of LEADER_DEVIATIONS) {
      yield createCallout('station', text, movePoint(point, angle, radius), angle, leaderLength);
    }
  }
}

function* listDimensionsCandidates({ runway, box }: RunwayShape, runways: RunwayShape[]): Iterable<Label> {
  const content = `${formatCount(runway.lengthFt)} × ${formatCount(runway.widthFt)} ft`;
  const uprightAngle = Math.cos(box.angle) < 0 ? box.angle + Math.PI : box.angle;
  const otherBoxes = runways.map((other) => other.box).filter((otherBox) => otherBox !== box);
  for (const fontSize of DIMENSIONS_FONT_SIZES) {
    const text = shapeText(content, 'sans', fontSize);
    const sideOffset = box.height / 2 + text.height * 0.9 + 2;
    const labels = DIMENSIONS_OFFSETS.flatMap((fraction) => {
      const axisPoint = movePoint(box.center, box.angle, fraction * box.width);
      return [-sideOffset, sideOffset].map((offset) =>
        createLabel(
          'dimensions',
          text,
          movePoint(axisPoint, uprightAngle + Math.PI / 2, offset),
          uprightAngle,
        ),
      );
    });
    // Between two close runways, the label could be read as either one's.
    const isAmbiguous = (label: Label) =>
      otherBoxes.some((otherBox) => doBoxesOverlap(label.box, otherBox, text.height));
    yield* labels.filter((label) => !isAmbiguous(label));
    yield* labels.filter(isAmbiguous);
  }
}

/** Moves each candidate down the order of preference by how many of `groundSamples` it would hide. */
function rankCandidates(candidates: Iterable<Label>, groundSamples: Point[]): Iterable<Label> {
  if (groundSamples.length === 0) return candidates;
  return [...candidates]
    .map((label, index) => ({
      label,
      cost: index + countPointsInside(groundSamples, label.box) * HIDDEN_SAMPLE_COST,
    }))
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
      samples: samplePolyline(toPoints(positions, sheet), SAMPLE_INTERVAL),
    }));
  const placer = createLabelPlacer(sheet.mapBounds, [
    ...runways.map((runway) => runway.box),
    ...ends.map(({ point, angle }) => createSegmentBox(point, movePoint(point, angle, -END_CLEARANCE), 1)),
    ...markers.map(({ point, radius }) => createSquare(point, 2 * radius)),
  ]);
  const groundSamples = [
    ...taxiways.flatMap((taxiway) => taxiway.samples),
    ...layout.areas
      .flatMap((area) => area.rings)
      .flatMap((ring) => samplePolyline(toPoints(ring, sheet), SAMPLE_INTERVAL)),
  ];

  const candidateLists = [
    ...ends.map(listDesignatorCandidates),
    ...markers.map(listStationCandidates),
    ...runways.map((runway) => listDimensionsCandidates(runway, runways)),
  ];
  for (const candidates of candidateLists) placer.placeLabel(rankCandidates(candidates, groundSamples));
  placeTaxiwayLabels(placer, taxiways, sheet);
  return placer.labels;
}
