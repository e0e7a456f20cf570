/** Writes the invented weather as METARs, TAFs and an hourly forecast, in each region's own units. */
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@planeside/domain/time';
import { HPA_PER_INHG, KNOTS_PER_MPS } from '@planeside/domain/weatherConditions';
import { formatDayRange, formatDayTime, roundDown } from './reportTimes';
import { isUsAirport, type SampleAirport } from './sampleAirports';
import { getModelWeather, PHASE_MS, type ModelWeather } from './weatherModel';

const METAR_INTERVAL_MS = 30 * MINUTE_MS;
const TAF_PHASE_COUNT = 5;
const FORECAST_HOUR_COUNT = 25;

function padNumber(value: number, length: number): string {
  return String(Math.round(value)).padStart(length, '0');
}

function usesStatuteMiles(airport: SampleAirport): boolean {
  return isUsAirport(airport) || airport.icao.startsWith('C');
}

function formatCelsius(tempC: number): string {
  return (tempC < 0 ? 'M' : '') + padNumber(Math.abs(tempC), 2);
}

function formatWind({ icao }: SampleAirport, { windDeg, windKt, gustKt }: ModelWeather): string {
  const [unit, knotsPerUnit] = /^[UZ]/.test(icao) ? ['MPS', KNOTS_PER_MPS] : ['KT', 1];
  const gust = gustKt > 0 ? `G${padNumber(gustKt / knotsPerUnit, 2)}` : '';
  return `${windKt < 3 ? 'VRB' : padNumber(windDeg, 3)}${padNumber(windKt / knotsPerUnit, 2)}${gust}${unit}`;
}

function formatConditions(airport: SampleAirport, model: ModelWeather): string {
  const wind = formatWind(airport, model);
  if (!model.sky && !usesStatuteMiles(airport)) return `${wind} CAVOK`;
  const visibility = usesStatuteMiles(airport)
    ? `${model.miles}SM`
    : padNumber(Math.min(model.meters, 9999), 4);
  return [wind, visibility, model.weather, model.sky || 'SKC'].filter(Boolean).join(' ');
}

export function buildMetarReply(airport: SampleAirport, nowMs: number) {
  const observedMs = roundDown(nowMs, METAR_INTERVAL_MS) - 5 * MINUTE_MS;
  const model = getModelWeather(airport, observedMs);
  const groups = [
    `METAR ${airport.icao} ${formatDayTime(observedMs)}Z`,
    formatConditions(airport, model),
    `${formatCelsius(model.tempC)}/${formatCelsius(model.tempC - model.spreadC)}`,
    usesStatuteMiles(airport)
      ? `A${padNumber((model.hpa / HPA_PER_INHG) * 100, 4)} RMK AO2`
      : `Q${model.hpa} NOSIG`,
  ];
  return [{ icaoId: airport.icao, obsTime: observedMs / SECOND_MS, rawOb: groups.join(' ') }];
}

function formatTafPhase(airport: SampleAirport, startMs: number, isFirst: boolean): string {
  const model = getModelWeather(airport, startMs);
  const usesFromGroups = usesStatuteMiles(airport) || airport.icao.startsWith('Y');
  const change = usesFromGroups
    ? `FM${formatDayTime(startMs)}`
    : `BECMG ${formatDayRange(startMs, startMs + 2 * HOUR_MS)}`;
  const showers = `${usesStatuteMiles(airport) ? '2SM' : '3000'} ${model.tempC < 0 ? 'SHSN' : 'SHRA'} BKN012CB`;
  return [
    !isFirst && change,
    formatConditions(airport, model).replace('10SM', 'P6SM'),
    model.weather === 'VCSH' &&
      `TEMPO ${formatDayRange(startMs + 2 * HOUR_MS, startMs + PHASE_MS)} ${showers}`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildTafReply(airport: SampleAirport, nowMs: number) {
  const fromMs = roundDown(nowMs, PHASE_MS);
  const issuedMs = fromMs - 40 * MINUTE_MS;
  const groups = [
    `TAF ${airport.icao} ${formatDayTime(issuedMs)}Z`,
    formatDayRange(fromMs, fromMs + TAF_PHASE_COUNT * PHASE_MS),
    ...Array.from({ length: TAF_PHASE_COUNT }, (_, index) =>
      formatTafPhase(airport, fromMs + index * PHASE_MS, index === 0),
    ),
  ];
  return [{ icaoId: airport.icao, issueTime: new Date(issuedMs).toISOString(), rawTAF: groups.join(' ') }];
}

export function buildForecastReply(airport: SampleAirport, nowMs: number) {
  const timesMs = Array.from(
    { length: FORECAST_HOUR_COUNT },
    (_, index) => roundDown(nowMs, HOUR_MS) + index * HOUR_MS,
  );
  /** Averages three hours, so that the values move gradually from one phase to the next. */
  const listSmoothed = (name: 'tempC' | 'windKt' | 'meters') =>
    timesMs.map((timeMs) => {
      const values = [-1, 0, 1].map((hours) => getModelWeather(airport, timeMs + hours * HOUR_MS)[name]);
      return Number((values.reduce((sum, value) => sum + value) / values.length).toFixed(1));
    });
  return {
    hourly_units: {
      time: 'unixtime',
      temperature_2m: '°C',
      wind_speed_10m: 'kn',
      wind_direction_10m: '°',
      visibility: 'm',
    },
    hourly: {
      time: timesMs.map((timeMs) => timeMs / SECOND_MS),
      temperature_2m: listSmoothed('tempC'),
      wind_speed_10m: listSmoothed('windKt'),
      wind_direction_10m: timesMs.map((timeMs) => getModelWeather(airport, timeMs).windDeg),
      visibility: listSmoothed('meters'),
    },
  };
}
