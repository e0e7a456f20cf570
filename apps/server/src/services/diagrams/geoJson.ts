/** Reads an airport's ground layout from GeoJSON with OpenStreetMap's `aeroway` tags. */
import { createLineSchema } from '@planeside/domain/text';
import { z } from 'zod';
import { OperatorError } from '../../core/operatorError';
import type { GroundLayout, Position } from '../../models/diagrams';
import { AIRPORT_RADIUS_M, isNearRunwayEnd, type Airport } from './airports';
import { listLayoutPositions } from './drawing/ground';
import { creditSchema } from './publishOptions';

const AREA_KINDS = new Map<string, GroundLayout['areas'][number]['kind']>([
  ['apron', 'apron'],
  ['taxiway', 'taxiway'],
  ['helipad', 'taxiway'],
  ['terminal', 'building'],
  ['hangar', 'building'],
  ['tower', 'building'],
  ['control_tower', 'building'],
]);

const LINE_KINDS = new Map<string, GroundLayout['lines'][number]['kind']>([
  ['taxiway', 'taxiway'],
  ['taxilane', 'taxilane'],
  ['runway', 'pavement'],
  ['stopway', 'pavement'],
  ['blast_pad', 'pavement'],
]);

const PHONETIC_LETTER =
  /^(alfa|alpha|bravo|charlie|delta|echo|foxtrot|golf|hotel|india|juliett?|kilo|lima|mike|november|oscar|papa|quebec|romeo|sierra|tango|uniform|victor|whiske?y|x-?ray|yankee|zulu)\b/i;
const MAX_DESIGNATOR_LENGTH = 8;
const MAX_POSITION_COUNT = 200_000;
/** An airport's own layout comes this close to a runway end; that of a neighboring airport does not. */
const OWN_LAYOUT_RADIUS_M = 2000;

const positionSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lng, lat]): Position => [lng, lat]);
const lineSchema = z.array(positionSchema).min(2);
const lineListSchema = z.array(lineSchema).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: lineListSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: lineListSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(lineListSchema) }),
  z.object({ type: z.enum(['Point', 'MultiPoint', 'GeometryCollection']) }),
]);

/** A tag that is absent, or is not one line of text, reads as empty. */
const tagSchema = createLineSchema(100).catch('');
const tagsSchema = z.object({ aeroway: tagSchema, building: tagSchema, ref: tagSchema, name: tagSchema });
type Tags = z.infer<typeof tagsSchema>;

const featureSchema = z.object({ geometry: geometrySchema.nullish(), properties: tagsSchema.nullish() });
type Feature = z.infer<typeof featureSchema>;

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema),
  attribution: creditSchema.catch(''),
  copyright: z.string().catch(''),
});

/** `Tw A1` and `Taxiway A1` become `A1`, and `Echo` becomes `E`. A longer name is not a designator. */
function readDesignator({ ref, name }: Tags): string | null {
  const designator = (ref || name)
    .replace(/^(taxiway|twy|tw)\s+/i, '')
    .replace(PHONETIC_LETTER, (word) => word.charAt(0).toUpperCase());
  return designator && designator.length <= MAX_DESIGNATOR_LENGTH ? designator : null;
}

function readAreas({ geometry, properties }: Feature): GroundLayout['areas'] {
  if (!properties) return [];
  const isBuilding = !['', 'no'].includes(properties.building);
  const kind = isBuilding ? 'building' : AREA_KINDS.get(properties.aeroway.toLowerCase());
  if (kind && geometry?.type === 'Polygon') return [{ kind, rings: geometry.coordinates }];
  if (kind && geometry?.type === 'MultiPolygon')
    return geometry.coordinates.map((rings) => ({ kind, rings }));
  return [];
}

function readLines({ geometry, properties }: Feature): GroundLayout['lines'] {
  const kind = properties && LINE_KINDS.get(properties.aeroway.toLowerCase());
  if (!kind) return [];
  const designator = kind === 'pavement' ? null : readDesignator(properties);
  if (geometry?.type === 'LineString') return [{ kind, designator, positions: geometry.coordinates }];
  if (geometry?.type === 'MultiLineString')
    return geometry.coordinates.map((positions) => ({ kind, designator, positions }));
  return [];
}

function parseCollection(content: Buffer): z.infer<typeof collectionSchema> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(content));
  } catch (error) {
    throw new OperatorError(`The file is not valid GeoJSON (${(error as Error).message}).`, { cause: error });
  }
  const result = collectionSchema.safeParse(json);
  if (result.success) return result.data;
  const invalidPath = result.error.issues[0]?.path.join('.');
  throw new OperatorError(`The file is not a GeoJSON FeatureCollection: "${invalidPath}" is invalid.`);
}

/** Returns the features that lie on `airport`, and the credit that the file names for itself. */
export function parseGroundLayout(
  content: Buffer,
  { icao, runways }: Airport,
): { groundLayout: GroundLayout; credit: string | null } {
  const { features, attribution, copyright } = parseCollection(content);
  const allAreas = features.flatMap(readAreas);
  const allLines = features.flatMap(readLines);
  if (allAreas.length + allLines.length === 0) {
    throw new OperatorError(
      'The GeoJSON has no taxiways, aprons or buildings. Tag its features with "aeroway".',
    );
  }
  if (runways.length === 0) {
    throw new OperatorError(
      `${icao} has no runways to draw the layout around. Import them in runways.csv first.`,
    );
  }

  const isOnAirport = ([lng, lat]: Position) => isNearRunwayEnd({ lat, lng }, runways, AIRPORT_RADIUS_M);
  const areas = allAreas.filter((area) => area.rings.flat().every(isOnAirport));
  const lines = allLines.filter((line) => line.positions.every(isOnAirport));
  const positions = listLayoutPositions({ areas, lines });
  if (!positions.some((position) => isNearRunwayEnd(position, runways, OWN_LAYOUT_RADIUS_M))) {
    throw new OperatorError(
      `The GeoJSON has nothing near the runways of ${icao}. Check that it shows this airport, in WGS 84 longitude and latitude.`,
    );
  }
  if (positions.length > MAX_POSITION_COUNT) {
    throw new OperatorError(
      `The layout has ${positions.length} positions; the limit is ${MAX_POSITION_COUNT}.`,
    );
  }
  const credit = attribution || (/openstreetmap/i.test(copyright) ? '© OpenStreetMap contributors' : null);
  return { groundLayout: { areas, lines }, credit };
}
