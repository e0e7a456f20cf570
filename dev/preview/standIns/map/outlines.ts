/** Draws country outlines from Natural Earth (public domain, packaged as world-atlas) on a canvas. */
import type { ColorScheme } from '@planeside/mobile/src/theme/palette';
import { geoPath } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import coarseAtlas from 'world-atlas/countries-110m.json';
import fineAtlas from 'world-atlas/countries-50m.json';
import { unitProjection, type Viewport } from './projection';

const MAP_COLORS = {
  light: { sea: '#dbe7f3', land: '#f8fafc', border: '#b9c9dc' },
  dark: { sea: '#12233b', land: '#2b3c56', border: '#506482' },
};
/** The world's width in pixels from which the fine outlines are drawn. */
const FINE_MIN_SCALE = 2000;
const PATH_DECIMAL_DIGITS = 6;
/** Not drawn, because the projection cuts it off in a straight line. */
const ANTARCTICA_ID = '010';

/** One path for each polygon, so that those outside the viewport can be skipped. */
function buildOutlines(atlas: unknown) {
  const topology = atlas as Topology<{ countries: GeometryCollection }>;
  const pathGenerator = geoPath(unitProjection).digits(PATH_DECIMAL_DIGITS);
  return feature(topology, topology.objects.countries)
    .features.filter(({ id }) => id !== ANTARCTICA_ID)
    .map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((geometry) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((coordinates) => {
      const polygon: Polygon = { type: 'Polygon', coordinates };
      return { path: new Path2D(pathGenerator(polygon) ?? ''), bounds: pathGenerator.bounds(polygon) };
    });
}

const outlinesByDetail: Partial<Record<'coarse' | 'fine', ReturnType<typeof buildOutlines>>> = {};

function getOutlines(scale: number) {
  if (scale < FINE_MIN_SCALE) return (outlinesByDetail.coarse ??= buildOutlines(coarseAtlas));
  return (outlinesByDetail.fine ??= buildOutlines(fineAtlas));
}

export function drawOutlines(canvas: HTMLCanvasElement, viewport: Viewport, colorScheme: ColorScheme): void {
  const { transform, width, height } = viewport;
  const colors = MAP_COLORS[colorScheme];
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');

  // Setting the size also resets the context.
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  context.fillStyle = colors.sea;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = colors.land;
  context.strokeStyle = colors.border;
  context.lineJoin = 'round';
  context.lineWidth = (transform.k < FINE_MIN_SCALE ? 0.5 : 0.9) / transform.k;

  const [west, north] = transform.invert([0, 0]);
  const [east, south] = transform.invert([width, height]);
  for (let worldOffset = Math.floor(west); worldOffset < east; worldOffset += 1) {
    const { k, x, y } = transform.translate(worldOffset, 0);
    context.setTransform(new DOMMatrix().scale(devicePixelRatio).translate(x, y).scale(k));
    for (const { path, bounds } of getOutlines(k)) {
      const [[left, top], [right, bottom]] = bounds;
      if (right + worldOffset < west || left + worldOffset > east || bottom < north || top > south) continue;
      context.fill(path);
      context.stroke(path);
    }
  }
}
