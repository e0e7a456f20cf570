/** Wind, visibility, weather and sky, as observed or forecast, and the flight category that they give. */
import { z } from 'zod';
import { METERS_PER_NAUTICAL_MILE, METERS_PER_STATUTE_MILE } from './geo';

export const HPA_PER_INHG = 33.8639;
export const KNOTS_PER_MPS = 3600 / METERS_PER_NAUTICAL_MILE;

/** Worst first. */
const FLIGHT_CATEGORIES = ['LIFR', 'IFR', 'MVFR', 'VFR'] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

export const CONDITION_ELEMENTS = ['wind', 'visibility', 'weather', 'sky'] as const;
export type ConditionElement = (typeof CONDITION_ELEMENTS)[number];

const windSchema = z.object({
  /** `null`: variable, unless `isDirectionMissing`. */
  dirDeg: z.number().nullable(),
  speedKt: z.number(),
  gustKt: z.number().nullable(),
  isDirectionMissing: z.literal(true).optional(),
});
export type Wind = z.infer<typeof windSchema>;

export const weatherGroupSchema = z.object({
  intensity: z.enum(['light', 'heavy', 'vicinity']).nullable(),
  descriptor: z.enum(['SH', 'MI', 'BC', 'PR', 'DR', 'TS', 'BL', 'FZ']).nullable(),
  // prettier-ignore
  phenomena: z.array(z.enum([
    'RA', 'DZ', 'SN', 'SG', 'PL', 'IC', 'GR', 'GS', 'UP', 'FG', 'VA', 'BR',
    'HZ', 'DU', 'FU', 'SA', 'PY', 'SQ', 'PO', 'TS', 'DS', 'SS', 'FC',
  ])),
});
export type WeatherGroup = z.infer<typeof weatherGroupSchema>;

const cloudLayerSchema = z.object({
  /** `VV`: the sky is obscured, and `baseFt` is the vertical visibility. */
  cover: z.enum(['FEW', 'SCT', 'BKN', 'OVC', 'VV']).nullable(),
  baseFt: z.number().nullable(),
  /** A cloud genus, such as `CB`. */
  type: z.string().nullable(),
});
export type CloudLayer = z.infer<typeof cloudLayerSchema>;

export const conditionsSchema = z.object({
  wind: windSchema.nullable(),
  /** The unit that the station reports in. The same holds for `visibilityUnit`. */
  windUnit: z.enum(['kt', 'm/s']),
  windShear: z.object({ heightFt: z.number(), wind: windSchema }).nullable(),
  visibilityM: z.number().nullable(),
  visibilityBound: z.enum(['above', 'below']).nullable(),
  visibilityUnit: z.enum(['m', 'SM']).nullable(),
  weather: z.array(weatherGroupSchema),
  clouds: z.array(cloudLayerSchema),
  /** With no `clouds` and no `clearSky`, the sky was not reported. */
  clearSky: z.enum(['CAVOK', 'SKC', 'CLR', 'NSC', 'NCD']).nullable(),
  ceilingFt: z.number().nullable(),
  flightCategory: z.enum(FLIGHT_CATEGORIES).nullable(),
  /** The ceiling or the visibility is unknown, so conditions may be worse than `flightCategory`. */
  isCategoryPartial: z.boolean(),
});
export type Conditions = z.infer<typeof conditionsSchema>;
export type ReportedConditions = Omit<Conditions, 'ceilingFt' | 'flightCategory' | 'isCategoryPartial'>;

export function findCeilingLayer(clouds: CloudLayer[]): CloudLayer | undefined {
  return clouds
    .filter(({ cover }) => cover === 'BKN' || cover === 'OVC' || cover === 'VV')
    .sort((left, right) => (left.baseFt ?? Infinity) - (right.baseFt ?? Infinity))[0];
}

/** False when the sky was not reported, or a layer that could be the ceiling lacks its amount or base. */
export function isCeilingKnown({ clouds, clearSky }: ReportedConditions): boolean {
  // `//////CB` only says that an automatic station detected that cloud type; it is not a layer.
  const layers = clouds.filter(({ cover, baseFt, type }) => cover || baseFt !== null || !type);
  if (layers.length === 0) return clearSky !== null;
  const lowestCandidate = layers.find(({ cover }) => cover !== 'FEW' && cover !== 'SCT');
  return !lowestCandidate || (lowestCandidate.cover !== null && lowestCandidate.baseFt !== null);
}

function getCeilingCategory(ceilingFt: number): FlightCategory {
  if (ceilingFt < 500) return 'LIFR';
  if (ceilingFt < 1000) return 'IFR';
  return ceilingFt <= 3000 ? 'MVFR' : 'VFR';
}

function getVisibilityCategory(visibilityM: number): FlightCategory {
  if (visibilityM < METERS_PER_STATUTE_MILE) return 'LIFR';
  if (visibilityM < 3 * METERS_PER_STATUTE_MILE) return 'IFR';
  return visibilityM <= 5 * METERS_PER_STATUTE_MILE ? 'MVFR' : 'VFR';
}

/** The worst of `categories`. VFR needs every one of them to be known. */
export function getWorstCategory(categories: (FlightCategory | null)[]): FlightCategory | null {
  const worst = FLIGHT_CATEGORIES.find((category) => categories.includes(category)) ?? null;
  return worst === 'VFR' && categories.includes(null) ? null : worst;
}

/** True when the lowest layer is reported in part, and what is reported could be a low ceiling. */
function hasUnmeasuredLowestLayer([layer]: CloudLayer[]): boolean {
  if (!layer || layer.cover === 'FEW' || layer.cover === 'SCT') return false;
  return (layer.cover === null) !== (layer.baseFt === null);
}

/**
 * Adds the ceiling, and the flight category by the FAA's thresholds. As at the Aviation Weather Center,
 * a report that lacks an element is classified by the other one.
 */
export function classifyConditions(reported: ReportedConditions): Conditions {
  const { clouds, visibilityM } = reported;
  const ceilingFt = findCeilingLayer(clouds)?.baseFt ?? null;
  const flightCategory = getWorstCategory([
    getCeilingCategory(ceilingFt ?? Infinity),
    hasUnmeasuredLowestLayer(clouds) ? null : 'VFR',
    visibilityM === null ? null : getVisibilityCategory(visibilityM),
  ]);
  const isCategoryPartial = visibilityM === null || !isCeilingKnown(reported);
  return { ...reported, ceilingFt, flightCategory, isCategoryPartial };
}

/** The category to show a pilot: never VFR unless both the ceiling and the visibility are known. */
export function getConfirmedCategory({
  flightCategory,
  isCategoryPartial,
}: Conditions): FlightCategory | null {
  return flightCategory === 'VFR' && isCategoryPartial ? null : flightCategory;
}

/** The elements that `change` states, with the others taken from `previous`. */
export function applyChange(
  previous: ReportedConditions,
  change: ReportedConditions & { statedElements: ConditionElement[] },
): Conditions {
  const selectSource = (element: ConditionElement) =>
    change.statedElements.includes(element) ? change : previous;
  const { wind, windUnit } = selectSource('wind');
  const { visibilityM, visibilityBound, visibilityUnit } = selectSource('visibility');
  const { weather } = selectSource('weather');
  const { clouds, clearSky } = selectSource('sky');
  // Once visibility falls or weather begins, only the cloud part of an earlier CAVOK still holds.
  const hasCavokEnded = clearSky === 'CAVOK' && (visibilityBound !== 'above' || weather.length > 0);
  return classifyConditions({
    wind,
    windUnit,
    windShear: change.windShear,
    visibilityM,
    visibilityBound,
    visibilityUnit,
    weather,
    clouds,
    clearSky: hasCavokEnded ? 'NSC' : clearSky,
  });
}
