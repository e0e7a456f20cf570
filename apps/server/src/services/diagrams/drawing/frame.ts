/** Draws what surrounds the airport: the grid, title, north arrow, scale bar and notices. */
import { METERS_PER_FOOT } from '@planeside/domain/geo';
import type { Palette } from './palette';
import { FOOTER_HEIGHT, HEADER_HEIGHT, type Sheet } from './sheet';
import { createElement, createGroup, drawStroke } from './svg';
import { drawText, hasGlyphs, shapeText } from './text';

interface Captions {
  icao: string;
  credit: string | null;
}

const MARGIN = 36;
const MAX_SCALE_BAR_LENGTH = 230;
const SCALE_BAR_SEGMENT_COUNT = 4;
const MAX_CREDIT_WIDTH = 460;

export function formatCount(count: number): string {
  return Math.round(count).toLocaleString('en-US');
}

/** The longest bar that fits and is 1, 2 or 5 times a power of ten feet. */
function getScaleBar({ unitsPerMeter }: Sheet) {
  const unitsPerFoot = unitsPerMeter * METERS_PER_FOOT;
  const maxDistanceFt = MAX_SCALE_BAR_LENGTH / unitsPerFoot;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceFt));
  const distanceFt = ([5, 2].find((factor) => factor * magnitude <= maxDistanceFt) ?? 1) * magnitude;
  return { distanceFt, length: distanceFt * unitsPerFoot };
}

/** A grid square is as long as the scale bar. */
function drawGrid(sheet: Sheet, palette: Palette): string[] {
  const spacing = getScaleBar(sheet).length;
  const bottom = sheet.height - FOOTER_HEIGHT;
  let pathData = '';
  for (let x = MARGIN; x < sheet.width; x += spacing) pathData += `M${x} ${HEADER_HEIGHT}V${bottom}`;
  for (let y = bottom - spacing; y > HEADER_HEIGHT; y -= spacing) pathData += `M0 ${y}H${sheet.width}`;
  return [
    drawStroke(pathData, palette.grid, 1.5),
    drawStroke(`M0 ${HEADER_HEIGHT}H${sheet.width}M0 ${bottom}H${sheet.width}`, palette.border, 2),
  ];
}

function drawHeader({ icao }: Captions, sheet: Sheet, palette: Palette): string {
  const icaoText = shapeText(icao, 'mono', 42);
  const arrowX = sheet.width - 2 * MARGIN - 15;
  return createGroup({ x: MARGIN, y: HEADER_HEIGHT / 2 }, 0, [
    drawText(icaoText, palette.text, { x: 0, y: 0 }, 'left'),
    drawText(
      shapeText('Runway diagram', 'sans', 26),
      palette.secondaryText,
      { x: icaoText.width + 20, y: 0 },
      'left',
    ),
    drawText(shapeText('True north', 'sans', 22), palette.secondaryText, { x: arrowX - 28, y: 0 }, 'right'),
    createElement('path', { d: `M${arrowX} -22l15 44l-15 -10Z`, fill: palette.text }),
    drawStroke(`M${arrowX} -22l15 44l-15 -10l-15 10Z`, palette.text, 2.5, { 'stroke-linejoin': 'round' }),
  ]);
}

function drawScaleBar(sheet: Sheet, palette: Palette): string {
  const { distanceFt, length } = getScaleBar(sheet);
  const caption = `${formatCount(distanceFt)} ft · ${formatCount(distanceFt * METERS_PER_FOOT)} m`;
  return createGroup({ x: MARGIN, y: sheet.height - FOOTER_HEIGHT / 2 }, 0, [
    drawStroke(`M0 0h${length}`, palette.text, 10, { 'stroke-dasharray': length / SCALE_BAR_SEGMENT_COUNT }),
    drawStroke(`M0 -5h${length}v10H0Z`, palette.text, 2),
    drawText(shapeText(caption, 'sans', 22), palette.secondaryText, { x: length + 14, y: 0 }, 'left'),
  ]);
}

function drawNotices({ credit }: Captions, sheet: Sheet, palette: Palette): string {
  const lines = [shapeText('Not for navigation', 'sans', 22)];
  if (credit && hasGlyphs(credit, 'sans')) lines.push(shapeText(credit, 'sans', 16, MAX_CREDIT_WIDTH));
  return createGroup(
    { x: sheet.width - MARGIN, y: sheet.height - FOOTER_HEIGHT / 2 },
    0,
    lines.map((line, index) =>
      drawText(line, palette.secondaryText, { x: 0, y: (index - (lines.length - 1) / 2) * 26 }, 'right'),
    ),
  );
}

export function drawFrame(captions: Captions, sheet: Sheet, palette: Palette): string[] {
  return [
    createElement('rect', { width: sheet.width, height: sheet.height, fill: palette.background }),
    ...drawGrid(sheet, palette),
    drawHeader(captions, sheet, palette),
    drawScaleBar(sheet, palette),
    drawNotices(captions, sheet, palette),
  ];
}
