/** Sizes the sheet and fits an airport onto it, north up. Lengths are in sheet units. */
import type { Coordinates } from '@planeside/domain/geo';
import { clampValue, getBoundingBox, type Box, type Point, type Size } from './geometry';
import { projectToMeters } from './projection';

export interface Sheet extends Size {
  /** The area between the header and the footer, in which labels must stay. */
  mapBounds: Box;
  unitsPerMeter: number;
  toPoint: (position: Coordinates) => Point;
}

const SHEET_WIDTH = 1024;
const MIN_SHEET_HEIGHT = 768;
const MAX_SHEET_HEIGHT = 1088;
export const HEADER_HEIGHT = 84;
export const FOOTER_HEIGHT = 76;

/** Room around the airport for the labels beyond its runway ends. */
const MAP_PADDING = { x: 112, y: 72 };
const LABEL_MARGIN = 6;
const MIN_EXTENT_M = 500;

export function createSheet(positions: Coordinates[]): Sheet {
  const [origin] = positions;
  if (!origin) throw new RangeError('positions is empty');
  const extent = getBoundingBox(positions.map((position) => projectToMeters(position, origin)));
  const reservedHeight = HEADER_HEIGHT + FOOTER_HEIGHT + 2 * MAP_PADDING.y;
  const unitsPerMeter = Math.min(
    (SHEET_WIDTH - 2 * MAP_PADDING.x) / Math.max(extent.width, MIN_EXTENT_M),
    (MAX_SHEET_HEIGHT - reservedHeight) / Math.max(extent.height, MIN_EXTENT_M),
  );
  const height = clampValue(
    Math.round(extent.height * unitsPerMeter) + reservedHeight,
    MIN_SHEET_HEIGHT,
    MAX_SHEET_HEIGHT,
  );
  const mapHeight = height - HEADER_HEIGHT - FOOTER_HEIGHT;
  const center = { x: SHEET_WIDTH / 2, y: HEADER_HEIGHT + mapHeight / 2 };

  return {
    width: SHEET_WIDTH,
    height,
    mapBounds: {
      center,
      width: SHEET_WIDTH - 2 * LABEL_MARGIN,
      height: mapHeight - 2 * LABEL_MARGIN,
      angle: 0,
    },
    unitsPerMeter,
    toPoint(position) {
      const { x, y } = projectToMeters(position, origin);
      return {
        x: center.x + (x - extent.center.x) * unitsPerMeter,
        y: center.y + (y - extent.center.y) * unitsPerMeter,
      };
    },
  };
}
