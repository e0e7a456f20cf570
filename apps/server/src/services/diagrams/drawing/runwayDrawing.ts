/** Composes an airport's runway diagram as SVG. */
import type { GroundLayout, StationPin } from '../../../models/diagrams';
import { getRunwayEnds, listDrawnStations, type Airport } from '../airports';
import { drawFrame } from './frame';
import type { Size } from './geometry';
import { drawGround, listLayoutPositions } from './ground';
import { layOutLabels, type StationMarker } from './labelLayout';
import { drawLabel, type Label } from './labels';
import type { Palette } from './palette';
import { createRunwayShape, drawRunways, type RunwayShape } from './runways';
import { createSheet, type Sheet } from './sheet';
import { createElement } from './svg';

export interface RunwayDrawing {
  sheet: Sheet;
  runways: RunwayShape[];
  labels: Label[];
  pins: StationPin[];
  toSvg: (palette: Palette, sizePx: Size) => string;
}

const EMPTY_LAYOUT: GroundLayout = { areas: [], lines: [] };
const MARKER_RADIUS = 12;
/** Smaller, so that the marker does not hide the station's own ramp. */
const MARKER_RADIUS_ON_LAYOUT = 7;

function drawStationMarker({ point: { x, y }, radius }: StationMarker, palette: Palette): string[] {
  return [
    createElement('circle', { cx: x, cy: y, r: radius, fill: palette.text }),
    createElement('circle', { cx: x, cy: y, r: radius * 0.75, fill: palette.station }),
  ];
}

export function createRunwayDrawing(
  airport: Airport,
  groundLayout: GroundLayout | null,
  credit: string | null,
): RunwayDrawing {
  const layout = groundLayout ?? EMPTY_LAYOUT;
  const stations = listDrawnStations(airport);
  const sheet = createSheet([
    ...airport.runways.flatMap(getRunwayEnds),
    ...stations,
    ...listLayoutPositions(layout),
  ]);
  const runways = airport.runways.map((runway) => createRunwayShape(runway, sheet));
  const radius = groundLayout ? MARKER_RADIUS_ON_LAYOUT : MARKER_RADIUS;
  const markers = stations.map((station) => ({ ...station, radius, point: sheet.toPoint(station) }));
  const labels = layOutLabels(sheet, runways, markers, layout);

  return {
    sheet,
    runways,
    labels,
    pins: markers.map(({ id, point }) => ({
      stationId: id,
      x: point.x / sheet.width,
      y: point.y / sheet.height,
    })),
    toSvg: (palette, sizePx) =>
      createElement(
        'svg',
        // `sizePx` is rounded to whole pixels; `none` stretches the sheet over the remainder.
        {
          xmlns: 'http://www.w3.org/2000/svg',
          viewBox: `0 0 ${sheet.width} ${sheet.height}`,
          preserveAspectRatio: 'none',
          ...sizePx,
        },
        [
          ...drawFrame({ icao: airport.icao, credit }, sheet, palette),
          ...drawGround(layout, sheet, palette),
          ...drawRunways(runways, palette),
          ...labels.map((label) => drawLabel(label, palette)),
          ...markers.flatMap((marker) => drawStationMarker(marker, palette)),
        ],
      ),
  };
}
