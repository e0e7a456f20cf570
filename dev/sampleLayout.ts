/** Invents a plausible ground layout, as GeoJSON, from an airport's runways and stations. */
import { toRadians, type Coordinates } from '@planeside/domain/geo';
import {
  getRunwayEnds,
  listDrawnStations,
  type Airport,
} from '../apps/server/src/services/diagrams/airports';
import {
  clampValue,
  createSegmentBox,
  doBoxesOverlap,
  getAngle,
  getDistance,
  interpolatePoint,
  movePoint,
  type Box,
  type Point,
} from '../apps/server/src/services/diagrams/drawing/geometry';
import { METERS_PER_DEGREE, projectToMeters } from '../apps/server/src/services/diagrams/drawing/projection';

type Segment = [from: Point, to: Point];

/** In meters from the origin. A taxiway is a line; the others are polygons. */
interface Shape {
  aeroway: 'taxiway' | 'apron' | 'hangar' | 'terminal';
  ref?: string;
  points: Point[];
}

export type TerminalSite = Coordinates & { headingDeg: number };

const TAXIWAY_LETTERS = 'ABCDEFGHJK';
const PARALLEL_OFFSET_M = 150;
const CONNECTOR_SPACING_M = 650;
const CORNER_CUT_M = 45;
const APRON_LENGTH_M = 380;
const APRON_DEPTH_M = 170;
const RUNWAY_CLEARANCE_M = 60;

function getNearestPoint([from, to]: Segment, point: Point): Point {
  const distanceAlong = getDistance(from, point) * Math.cos(getAngle(from, point) - getAngle(from, to));
  return interpolatePoint(from, to, clampValue(distanceAlong / getDistance(from, to), 0, 1));
}

/** The shortest segment from any of `segments` to any of `points`. */
function findShortestLink(segments: Segment[], points: Point[]): Segment | undefined {
  return points
    .flatMap((point) => segments.map((segment): Segment => [getNearestPoint(segment, point), point]))
    .sort((left, right) => getDistance(...left) - getDistance(...right))[0];
}

/** A parallel taxiway on the side of `runway` that faces `target`, with connectors along it. */
function createRunwayTaxiways(runway: Segment, letter: string, target: Point) {
  const [from, to] = runway;
  const angle = getAngle(from, to);
  const sideAngle = angle + (Math.sin(getAngle(from, target) - angle) < 0 ? -Math.PI : Math.PI) / 2;
  const moveAside = (point: Point, distance = PARALLEL_OFFSET_M) => movePoint(point, sideAngle, distance);
  const parallel: Segment = [
    moveAside(movePoint(from, angle, CORNER_CUT_M)),
    moveAside(movePoint(to, angle, -CORNER_CUT_M)),
  ];
  const exitCount = Math.max(1, Math.round(getDistance(from, to) / CONNECTOR_SPACING_M) - 1);
  const exits = Array.from({ length: exitCount }, (_, index) =>
    interpolatePoint(from, to, (index + 1) / (exitCount + 1)),
  );
  const connectors = [
    [from, moveAside(from, PARALLEL_OFFSET_M - CORNER_CUT_M), parallel[0]],
    ...exits.map((exit) => [exit, moveAside(exit)]),
    [to, moveAside(to, PARALLEL_OFFSET_M - CORNER_CUT_M), parallel[1]],
  ];
  const shapes: Shape[] = [
    { aeroway: 'taxiway', ref: letter, points: parallel },
    ...connectors.map((points, index): Shape => ({
      aeroway: 'taxiway',
      ref: `${letter}${index + 1}`,
      points,
    })),
  ];
  return { parallel, shapes };
}

function getCorners({ center, width, height, angle }: Box): Point[] {
  const getCorner = (along: number, across: number) =>
    movePoint(movePoint(center, angle, (along * width) / 2), angle + Math.PI / 2, (across * height) / 2);
  return [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1), getCorner(-1, -1)];
}

/** An apron around `station`, linked to the nearest of `parallels`, with a row of buildings behind it. */
function createRamp(station: Point, parallels: Segment[], runways: Segment[]): Shape[] {
  const [junction] = findShortestLink(parallels, [station]) ?? [station];
  const angle = getAngle(junction, station);
  const isClearOfRunways = (box: Box) =>
    !runways.some((runway) => doBoxesOverlap(box, createSegmentBox(...runway, 0), RUNWAY_CLEARANCE_M));
  const buildings = [-150, -75, 0, 75, 150]
    .map((offset) =>
      movePoint(movePoint(station, angle, APRON_DEPTH_M / 2 + 25), angle + Math.PI / 2, offset),
    )
    .map((center) => ({ center, angle, width: 50, height: 60 }))
    .filter(isClearOfRunways);
  return [
    {
      aeroway: 'apron',
      points: getCorners({ center: station, angle, width: APRON_DEPTH_M, height: APRON_LENGTH_M }),
    },
    { aeroway: 'taxiway', ref: 'R', points: [junction, station] },
    ...buildings.map((box): Shape => ({ aeroway: 'hangar', points: getCorners(box) })),
  ];
}

/** A terminal with three piers on its apron, and a taxiway to each of `parallels`. */
function createTerminal(center: Point, angle: number, parallels: Segment[]): Shape[] {
  const createBuilding = (box: Box): Shape => ({ aeroway: 'terminal', points: getCorners(box) });
  const piers = [-270, 0, 270].map((offset) => ({
    center: movePoint(center, angle, offset),
    angle,
    width: 40,
    height: 380,
  }));
  const perimeter = getCorners({ center, angle, width: 860, height: 560 });
  const links = parallels
    .map((parallel) => findShortestLink([parallel], perimeter))
    .filter((link) => link !== undefined);
  return [
    { aeroway: 'apron', points: perimeter },
    { aeroway: 'taxiway', ref: 'T', points: perimeter },
    ...links.map((points, index): Shape => ({ aeroway: 'taxiway', ref: `T${index + 1}`, points })),
    ...[{ center, angle, width: 640, height: 90 }, ...piers].map(createBuilding),
  ];
}

function toFeature({ points, ...properties }: Shape, origin: Coordinates) {
  const positions = points.map(({ x, y }) => [
    origin.lng + x / METERS_PER_DEGREE / Math.cos(toRadians(origin.lat)),
    origin.lat - y / METERS_PER_DEGREE,
  ]);
  const geometry =
    properties.aeroway === 'taxiway'
      ? { type: 'LineString', coordinates: positions }
      : { type: 'Polygon', coordinates: [positions] };
  return { type: 'Feature', properties, geometry };
}

/** Returns `null` for an airport that has no runways, or no station beside them. */
export function createSampleLayout(airport: Airport, terminal?: TerminalSite): Buffer | null {
  const stations = listDrawnStations(airport);
  const [origin] = stations;
  if (!origin) return null;
  const toPoint = (position: Coordinates) => projectToMeters(position, origin);
  const runways = airport.runways
    .map(getRunwayEnds)
    .map(([from, to]): Segment => [toPoint(from), toPoint(to)]);
  const taxiways = runways.map((runway, index) =>
    createRunwayTaxiways(runway, TAXIWAY_LETTERS.charAt(index), toPoint(origin)),
  );
  const parallels = taxiways.map((taxiway) => taxiway.parallel);
  const shapes = [
    ...taxiways.flatMap((taxiway) => taxiway.shapes),
    ...stations.flatMap((station) => createRamp(toPoint(station), parallels, runways)),
    ...(terminal ? createTerminal(toPoint(terminal), toRadians(terminal.headingDeg - 90), parallels) : []),
  ];
  const features = shapes.map((shape) => toFeature(shape, origin));
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
}
