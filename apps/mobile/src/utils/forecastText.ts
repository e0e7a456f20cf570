/** TAF periods, METAR trends and forecast hours in plain words. */
import { METERS_PER_STATUTE_MILE } from '@planeside/domain/geo';
import { joinParts } from '@planeside/domain/requestText';
import { formatIsoDate, formatWeekday, formatZulu, type Instant } from '@planeside/domain/time';
import type { TafPeriod, Trend } from '@planeside/domain/weather';
import type { Conditions } from '@planeside/domain/weatherConditions';
import { i18n } from '../locales/i18n';
import {
  addBound,
  capitalizeText,
  describeSky,
  describeVisibility,
  describeWeather,
  describeWind,
  formatQuantity,
  formatVisibility,
} from './conditionText';

const { t } = i18n;

/** Like a METAR, the hourly forecast does not distinguish visibilities above 10 km or 10 SM. */
const MAX_HOURLY_VISIBILITY = 10;

/** `18Z`, or `18:30Z` off the hour. */
export function formatZuluHour(instant: Instant): string {
  return formatZulu(instant).replace(':00', '');
}

/** `Fri 18Z` */
export function formatWeekdayHour(instant: Instant): string {
  return `${formatWeekday(instant)}\u00a0${formatZuluHour(instant)}`;
}

/** `Fri 12Z to 18Z`, or `Fri 18Z to Sat 06Z` */
export function formatHourRange(from: Instant, to: Instant): string {
  const isSameDay = formatIsoDate(from) === formatIsoDate(to);
  return t('conditions.range', {
    from: formatWeekdayHour(from),
    to: isSameDay ? formatZuluHour(to) : formatWeekdayHour(to),
  });
}

export function describePeriodKind({ kind, probabilityPercent: percent }: TafPeriod): string {
  const name = t(`weather.taf.kinds.${kind}`);
  return percent ? t('weather.taf.probability', { kind: name, percent }) : name;
}

/** Only the elements that `change` states itself. */
export function describeChange(change: TafPeriod | Trend): string {
  const { wind, windUnit, windShear, weather, clearSky, statedElements } = change;
  const textByElement = {
    wind: wind && describeWind(wind, windUnit),
    visibility: describeVisibility(change),
    weather: describeWeather(weather) || (clearSky === 'CAVOK' ? null : t('conditions.noWeather')),
    sky: describeSky(change),
  };
  const windShearText =
    windShear &&
    t('conditions.windShear', {
      height: formatQuantity(windShear.heightFt, 'ft'),
      wind: describeWind(windShear.wind, windUnit),
    });
  return capitalizeText(joinParts(...statedElements.map((element) => textByElement[element]), windShearText));
}

/** Rounds a model's visibility down to the steps that reports use. */
export function formatHourlyVisibility(visibilityKm: number, unit: Conditions['visibilityUnit']): string {
  const metersPerUnit = unit === 'SM' ? METERS_PER_STATUTE_MILE : 1000;
  const distance = (visibilityKm * 1000) / metersPerUnit;
  const fineStepCount = unit === 'SM' ? 4 : 10;
  const stepCount = distance < 3 ? fineStepCount : 1;
  const rounded = Math.min(Math.floor(distance * stepCount) / stepCount, MAX_HOURLY_VISIBILITY);
  if (rounded === 0) return `<${formatVisibility(metersPerUnit / stepCount, unit)}`;
  return addBound(
    formatVisibility(rounded * metersPerUnit, unit),
    rounded === MAX_HOURLY_VISIBILITY ? 'above' : null,
  );
}
