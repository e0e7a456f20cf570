/** Wind, visibility, weather and sky in plain words, in the units that the station reports in. */
import { METERS_PER_STATUTE_MILE } from '@planeside/domain/geo';
import { formatNumber } from '@planeside/domain/requestText';
import {
  findCeilingLayer,
  isCeilingKnown,
  KNOTS_PER_MPS,
  type CloudLayer,
  type Conditions,
  type WeatherGroup,
  type Wind,
} from '@planeside/domain/weatherConditions';
import { i18n } from '../locales/i18n';

const { t } = i18n;

/** Reports give a visibility from this value upward in whole kilometers. */
const MIN_KILOMETER_VISIBILITY_M = 5000;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `1,800 ft`, with a space at which a line does not break. */
export function formatQuantity(value: number | string, unit: string): string {
  return `${typeof value === 'number' ? formatNumber(value) : value}\u00a0${unit}`;
}

export function addBound(value: string, bound: Conditions['visibilityBound']): string {
  return bound ? t(`conditions.${bound}`, { value }) : value;
}

export function convertSpeed(speedKt: number, unit: Conditions['windUnit']): number {
  return Math.round(unit === 'm/s' ? speedKt / KNOTS_PER_MPS : speedKt);
}

/** `070°` */
export function formatDirection(degrees: number): string {
  return `${String(Math.round(degrees)).padStart(3, '0')}°`;
}

export function describeWind(wind: Wind, unit: Conditions['windUnit']): string {
  if (wind.speedKt === 0 && !wind.gustKt) return t('conditions.calm');
  const mean = formatQuantity(convertSpeed(wind.speedKt, unit), unit);
  const speed = wind.gustKt
    ? t('conditions.gusts', { wind: mean, speed: convertSpeed(wind.gustKt, unit) })
    : mean;
  if (wind.isDirectionMissing) return t('conditions.directionMissing', { wind: speed });
  return `${wind.dirDeg === null ? t('conditions.variable') : formatDirection(wind.dirDeg)} ${speed}`;
}

/** `1 3/4`, to the nearest sixteenth. */
function formatFraction(value: number): string {
  const sixteenths = Math.round(value * 16);
  const whole = Math.floor(sixteenths / 16);
  const remainder = sixteenths % 16;
  if (remainder === 0) return String(whole);
  const divisor = [8, 4, 2].find((candidate) => remainder % candidate === 0) ?? 1;
  const fraction = `${remainder / divisor}/${16 / divisor}`;
  return whole > 0 ? `${whole}\u00a0${fraction}` : fraction;
}

export function formatVisibility(distanceM: number, unit: Conditions['visibilityUnit']): string {
  if (unit === 'SM') return formatQuantity(formatFraction(distanceM / METERS_PER_STATUTE_MILE), unit);
  if (distanceM < MIN_KILOMETER_VISIBILITY_M) return formatQuantity(distanceM, 'm');
  return formatQuantity(Math.round(distanceM / 100) / 10, 'km');
}

/** `null` when not reported. The same holds for `describeSky` and `describeCeiling`. */
export function describeVisibility({
  visibilityM,
  visibilityUnit,
  visibilityBound,
}: Conditions): string | null {
  return visibilityM === null
    ? null
    : addBound(formatVisibility(visibilityM, visibilityUnit), visibilityBound);
}

function describeWeatherGroup({ intensity, descriptor, phenomena }: WeatherGroup): string {
  if (intensity === 'heavy' && phenomena.includes('FC')) return t('conditions.tornado');
  const addIntensity = (weather: string) =>
    intensity ? t(`conditions.intensities.${intensity}`, { weather }) : weather;
  const addDescriptor = (weather: string) =>
    descriptor ? t(`conditions.descriptors.${descriptor}`, { weather }).trim() : weather;
  const names = phenomena.map((code) => t(`conditions.phenomena.${code}`)).join(t('conditions.and'));
  if (descriptor !== 'TS') return addIntensity(addDescriptor(names));
  // In a thunderstorm, the intensity is that of the precipitation.
  return names ? addDescriptor(addIntensity(names)) : addIntensity(t('conditions.phenomena.TS'));
}

export function describeWeather(groups: WeatherGroup[]): string {
  return groups.map(describeWeatherGroup).join(', ');
}

function describeLayer({ cover, baseFt, type }: CloudLayer): string {
  const coverText = cover ? t(`conditions.covers.${cover}`) : t('conditions.coverMissing');
  const text =
    baseFt === null
      ? t('conditions.heightMissing', { cover: coverText })
      : `${coverText}\u00a0${formatQuantity(baseFt, 'ft')}`;
  return type ? `${text} (${type})` : text;
}

export function describeSky({ clouds, clearSky }: Conditions): string | null {
  if (clouds.length > 0) return clouds.map(describeLayer).join(', ');
  return clearSky && t(`conditions.clearSky.${clearSky}`);
}

export function describeCeiling(conditions: Conditions): string | null {
  if (!isCeilingKnown(conditions)) return null;
  const layer = findCeilingLayer(conditions.clouds);
  return layer ? describeLayer(layer) : t('conditions.noCeiling');
}
