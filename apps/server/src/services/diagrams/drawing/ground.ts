/** Draws a ground layout: aprons, taxiways, other pavement and buildings. */
import type { Coordinates } from '@planeside/domain/geo';
import type { GroundLayout, Position } from '../../../models/diagrams';
import type { Point } from './geometry';
import type { Palette } from './palette';
import type { Sheet } from './sheet';
import { createElement, drawStroke, toPathData } from './svg';

const WIDTHS_M = { taxiway: 21, taxilane: 10, pavement: 40, centerline: 1.6 };

export function listLayoutPositions({ areas, lines }: GroundLayout): Coordinates[] {
  const positions = [
    ...areas.flatMap((area) => area.rings.flat()),
    ...lines.flatMap((line) => line.positions),
  ];
  return positions.map(([lng, lat]) => ({ lat, lng }));
}

export function toPoints(positions: Position[], sheet: Sheet): Point[] {
  return positions.map(([lng, lat]) => sheet.toPoint({ lat, lng }));
}

export function drawGround({ areas, lines }: GroundLayout, sheet: Sheet, palette: Palette): string[] {
  function drawAreas(kind: GroundLayout['areas'][number]['kind']): string[] {
    return areas
      .filter((area) => area.kind === kind)
      .map(({ rings }) => rings.map((ring) => `${toPathData(toPoints(ring, sheet))}Z`).join(''))
      .map((pathData) => createElement('path', { d: pathData, fill: palette[kind], 'fill-rule': 'evenodd' }));
  }

  function drawLines(kind: GroundLayout['lines'][number]['kind'], color: string, widthM: number): string[] {
    const attributes = {
      'stroke-linecap': kind === 'pavement' ? 'butt' : 'round',
      'stroke-linejoin': 'round',
    };
    return lines
      .filter((line) => line.kind === kind)
      .map(({ positions }) => toPathData(toPoints(positions, sheet)))
      .map((pathData) => drawStroke(pathData, color, widthM * sheet.unitsPerMeter, attributes));
  }

  return [
    ...drawAreas('apron'),
    ...drawAreas('taxiway'),
    ...drawLines('taxilane', palette.taxiway, WIDTHS_M.taxilane),
    ...drawLines('taxiway', palette.taxiway, WIDTHS_M.taxiway),
    ...drawLines('taxiway', palette.taxiwayCenterline, WIDTHS_M.centerline),
    ...drawLines('pavement', palette.pavement, WIDTHS_M.pavement),
    ...drawAreas('building'),
  ];
}
