/** Decodes one group of a METAR or TAF. */
import { METERS_PER_STATUTE_MILE } from '@planeside/domain/geo';
import { HPA_PER_INHG, type CloudLayer, type WeatherGroup } from '@planeside/domain/weatherConditions';
import {
  AltimeterUnit,
  DistanceUnit,
  Intensity,
  ParseError,
  parseMetar,
  Phenomenon,
  RunwayInfoUnit,
  ValueIndicator,
  type IAltimeter,
  type ICloud,
  type IMetar,
  type IWeatherCondition,
  type IRunwayInfoRange,
  type Visibility,
} from 'metar-taf-parser';
import { GROUP_OVERRIDES, toKnots, type GroupValues } from './groupOverrides';

/** Just outside the lowest and highest sea-level pressures on record. */
const MIN_ALTIMETER_HPA = 850;
const MAX_ALTIMETER_HPA = 1100;

const BOUND_BY_INDICATOR = {
  [ValueIndicator.GreaterThan]: 'above',
  [ValueIndicator.LessThan]: 'below',
} as const;
const INTENSITY_BY_PREFIX = {
  [Intensity.LIGHT]: 'light',
  [Intensity.HEAVY]: 'heavy',
  [Intensity.IN_VICINITY]: 'vicinity',
} as const;

/**
 * The library skips a group that it cannot read without saying so, and one malformed group can make it
 * throw. A report that holds a single group shows whether that group was read, and limits a failure to it.
 */
function parseSingleGroup(group: string): IMetar | null {
  // The library reads a runway visual range in meters only when it ends with a tendency.
  const completeGroup = group.replace(/^R\d\d[LCR]?\/[MP]?\d{4}(V[MP]?\d{4})?$/, '$&N');
  try {
    return parseMetar(`ZZZZ 010000Z ${completeGroup}`);
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

function convertVisibility({ value, unit, indicator }: Visibility): GroupValues {
  return {
    visibilityM: unit === DistanceUnit.Meters ? value : value * METERS_PER_STATUTE_MILE,
    visibilityBound: indicator ? BOUND_BY_INDICATOR[indicator] : null,
    visibilityUnit: unit,
  };
}

function convertWeather({ intensity, descriptive, phenomenons }: IWeatherCondition): WeatherGroup {
  return {
    intensity: intensity ? INTENSITY_BY_PREFIX[intensity] : null,
    descriptor: descriptive ?? null,
    phenomena: phenomenons.filter((code) => code !== Phenomenon.NO_SIGNIFICANT_WEATHER),
  };
}

function convertCloud({ quantity, height, type, secondaryType }: ICloud, group: string): GroupValues | null {
  const cover = `${quantity}` as const;
  if (cover === 'SKC' || cover === 'NSC') return null;
  // The library gives no height for a base of 000, as it does for ///.
  const baseFt = height ?? (group.includes('000') ? 0 : null);
  const layer: CloudLayer = { cover, baseFt, type: [type, secondaryType].filter(Boolean).join('/') || null };
  return { clouds: [layer] };
}

function convertAltimeter({ value, unit }: IAltimeter): GroupValues | null {
  const altimeterHpa = unit === AltimeterUnit.HPa ? value : Number((value * HPA_PER_INHG).toFixed(1));
  if (altimeterHpa < MIN_ALTIMETER_HPA || altimeterHpa > MAX_ALTIMETER_HPA) return null;
  return { altimeterHpa, altimeterUnit: unit };
}

function convertRunwayRange({ name, minRange, maxRange, indicator, unit }: IRunwayInfoRange): GroupValues {
  const bound = indicator ? BOUND_BY_INDICATOR[indicator] : null;
  const range = { runway: name, min: minRange, max: maxRange ?? null, bound };
  return { runwayVisualRanges: [{ ...range, unit: unit === RunwayInfoUnit.Feet ? 'ft' : 'm' }] };
}

function convertParsedGroup(parsed: IMetar, group: string): GroupValues | null {
  const { visibility, verticalVisibility, windShear, altimeter, weatherConditions } = parsed;
  const [cloud] = parsed.clouds;
  const [runwayInfo] = parsed.runwaysInfo;
  if (visibility && parsed.cavok) return { ...convertVisibility(visibility), weather: [], clearSky: 'CAVOK' };
  // The library reads a bare SM as zero miles, and divides by any denominator.
  if (visibility) return /^[PM]?\d+[A-Z]*$/.test(group) ? convertVisibility(visibility) : null;
  if (weatherConditions.length > 0) return { weather: weatherConditions.map(convertWeather) };
  if (cloud) return convertCloud(cloud, group);
  if (verticalVisibility !== undefined)
    return { clouds: [{ cover: 'VV', baseFt: verticalVisibility, type: null }] };
  if (altimeter) return convertAltimeter(altimeter);
  if (runwayInfo && 'minRange' in runwayInfo) return convertRunwayRange(runwayInfo);
  if (!windShear?.degrees) return null;
  const wind = { dirDeg: windShear.degrees, speedKt: toKnots(windShear.speed, windShear.unit), gustKt: null };
  return { windShear: { heightFt: windShear.height, wind } };
}

function decodeUncachedGroup(group: string): GroupValues | null {
  for (const [pattern, decodeMatch] of GROUP_OVERRIDES) {
    const match = pattern.exec(group);
    if (match) return decodeMatch(match);
  }
  if (group.startsWith('RE')) {
    const recentWeather = parseSingleGroup(group.slice(2))?.weatherConditions.map(convertWeather);
    return recentWeather?.length ? { recentWeather } : null;
  }
  const parsed = parseSingleGroup(group.replace(/^(A\d\d)\.(\d\d)$/, '$1$2'));
  return parsed && convertParsedGroup(parsed, group);
}

/** Most groups recur from report to report, and the library takes far longer than a lookup. */
const valuesByGroup = new Map<string, GroupValues | null>();
const MAX_CACHED_GROUPS = 10_000;

/** `null` when `group` cannot be read or holds an impossible value. The result is shared: do not mutate it. */
export function decodeGroup(group: string): GroupValues | null {
  if (valuesByGroup.size >= MAX_CACHED_GROUPS) valuesByGroup.clear();
  if (!valuesByGroup.has(group)) valuesByGroup.set(group, decodeUncachedGroup(group));
  return valuesByGroup.get(group) ?? null;
}
