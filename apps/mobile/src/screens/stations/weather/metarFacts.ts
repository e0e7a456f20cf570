/** A decoded METAR as labeled lines. */
import type { Metar, RunwayVisualRange, Trend } from '@planeside/domain/weather';
import { HPA_PER_INHG } from '@planeside/domain/weatherConditions';
import { i18n } from '../../../locales/i18n';
import {
  addBound,
  capitalizeText,
  describeCeiling,
  describeSky,
  describeVisibility,
  describeWeather,
  describeWind,
  formatDirection,
  formatQuantity,
  formatVisibility,
} from '../../../utils/conditionText';
import { describeChange } from '../../../utils/forecastText';

const { t } = i18n;

export interface Fact {
  label: string;
  value: string;
}

function createFact(label: string, value: string | null): Fact {
  return { label, value: capitalizeText(value ?? t('weather.notReported')) };
}

function describeTemperature({ tempC, dewPointC }: Metar): string | null {
  if (dewPointC === null) {
    return tempC === null
      ? null
      : t('weather.metar.dewPointMissing', { temperature: formatQuantity(tempC, '°C') });
  }
  const dewPoint = formatQuantity(dewPointC, '°C');
  return tempC === null ? t('weather.metar.temperatureMissing', { dewPoint }) : `${tempC} / ${dewPoint}`;
}

function createPressureFact({ altimeterHpa, altimeterUnit }: Metar): Fact {
  if (altimeterHpa !== null && altimeterUnit === 'inHg') {
    return createFact(
      t('weather.labels.altimeter'),
      formatQuantity((altimeterHpa / HPA_PER_INHG).toFixed(2), altimeterUnit),
    );
  }
  return createFact(
    t('weather.labels.qnh'),
    altimeterHpa === null ? null : formatQuantity(String(altimeterHpa), 'hPa'),
  );
}

function createRunwayRangeFact({ runway, min, max, bound, unit }: RunwayVisualRange): Fact {
  const upper = addBound(formatQuantity(max ?? min, unit), bound);
  const value = max === null ? upper : t('conditions.range', { from: formatQuantity(min, unit), to: upper });
  return createFact(t('weather.labels.runwayVisualRange', { runway }), value);
}

function createTrendFact(trend: Trend): Fact {
  if (trend.kind === 'NOSIG') return createFact(t('weather.labels.trend'), t('weather.metar.noChange'));
  const times = trend.times.map(({ kind, clock }) => t(`weather.metar.trendTimes.${kind}`, { clock }));
  return createFact([t(`weather.taf.kinds.${trend.kind}`), ...times].join(' '), describeChange(trend));
}

/** The lines that every METAR shows, reported or not. */
export function listMainFacts(metar: Metar): Fact[] {
  return [
    createFact(t('weather.labels.wind'), metar.wind && describeWind(metar.wind, metar.windUnit)),
    createFact(t('weather.labels.visibility'), describeVisibility(metar)),
    createFact(t('weather.labels.ceiling'), describeCeiling(metar)),
    createFact(t('weather.labels.temperature'), describeTemperature(metar)),
    createPressureFact(metar),
  ];
}

/** The lines that only some METARs have. */
export function listOtherFacts(metar: Metar): Fact[] {
  const { windVariation: variation, minimumVisibility: minimum } = metar;
  const sky = describeSky(metar);
  const variationText =
    variation &&
    t('conditions.range', { from: formatDirection(variation.fromDeg), to: formatDirection(variation.toDeg) });
  const minimumText =
    minimum && `${formatVisibility(minimum.distanceM, 'm')} ${minimum.direction ?? ''}`.trim();
  return [
    createFact(t('weather.labels.weather'), describeWeather(metar.weather)),
    createFact(t('weather.labels.sky'), sky === describeCeiling(metar) ? '' : sky),
    createFact(t('weather.labels.windVariation'), variationText ?? ''),
    createFact(t('weather.labels.minimumVisibility'), minimumText ?? ''),
    ...metar.runwayVisualRanges.map(createRunwayRangeFact),
    createFact(t('weather.labels.recentWeather'), describeWeather(metar.recentWeather)),
    ...metar.trends.map(createTrendFact),
  ].filter((fact) => fact.value !== '');
}
