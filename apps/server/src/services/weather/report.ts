/** Assembles a station's weather report from four parts that are cached, and fail, independently. */
import type { Station } from '@planeside/domain/station';
import type { PartStatus, WeatherPart, WeatherReport } from '@planeside/domain/weather';
import { LIFETIME_MS_BY_PART } from '@planeside/domain/weatherRules';
import { createAviationWeatherSource, type ReportSource } from '../../sources/aviationWeather';
import { createOpenMeteoSource } from '../../sources/openMeteo';
import type { ServerContext } from '../context';
import { decodeMetar } from './metar';
import { createNotamReader } from './notamReader';
import { decodeTaf } from './taf';

interface PartResult<Value> {
  status: PartStatus;
  entry: { value: Value; fetchedAt: Date } | null;
}

const UNSET: PartResult<never> = { status: 'unset', entry: null };

async function loadMetar(source: ReportSource, icao: string, signal: AbortSignal) {
  const report = await source.fetchMetar(icao, signal);
  if (!report) return { raw: null, decoded: null };
  const metar = decodeMetar(report.raw, report.time);
  return {
    raw: report.raw,
    decoded: { ...metar, observedAt: metar.observedAt ?? report.time.toISOString() },
  };
}

async function loadTaf(source: ReportSource, icao: string, signal: AbortSignal) {
  const report = await source.fetchTaf(icao, signal);
  return { raw: report?.raw ?? null, decoded: report && decodeTaf(report.raw, report.time) };
}

function getAsOf({ entry }: PartResult<unknown>): string | null {
  return entry?.fetchedAt.toISOString() ?? null;
}

export function createWeatherReader(context: ServerContext) {
  const { settings, sourceCache, getNow } = context;
  const reportSource = settings.METAR_TAF_URL ? createAviationWeatherSource(settings.METAR_TAF_URL) : null;
  const forecastSource = settings.FORECAST_URL
    ? createOpenMeteoSource(settings.FORECAST_URL, settings.FORECAST_KEY)
    : null;
  const readNotams = createNotamReader(context);

  async function readPart<Source, Value extends object>(
    part: WeatherPart,
    icao: string,
    source: Source | null,
    load: (source: Source, icao: string, signal: AbortSignal) => Promise<Value>,
  ): Promise<PartResult<Value>> {
    if (!source) return UNSET;
    return sourceCache.readValue({
      key: `${part}:${icao}`,
      lifetimeMs: LIFETIME_MS_BY_PART[part],
      load: (signal) => load(source, icao, signal),
    });
  }

  return async function readWeather(station: Station): Promise<WeatherReport> {
    const { icao } = station;
    const [metar, taf, notams, forecast] = await Promise.all([
      readPart('metar', icao, reportSource, loadMetar),
      readPart('taf', icao, reportSource, loadTaf),
      settings.NOTAM_URL ? readNotams(icao) : UNSET,
      readPart('forecast', icao, forecastSource, (source, _icao, signal) =>
        source.fetchForecast(station, signal),
      ),
    ]);
    const asOf = {
      metar: getAsOf(metar),
      taf: getAsOf(taf),
      notams: getAsOf(notams),
      forecast: getAsOf(forecast),
    };
    const [oldestAsOf] = Object.values(asOf)
      .filter((time) => time !== null)
      .sort();
    return {
      stationIcao: icao,
      metarRaw: metar.entry?.value.raw ?? null,
      metar: metar.entry?.value.decoded ?? null,
      tafRaw: taf.entry?.value.raw ?? null,
      taf: taf.entry?.value.decoded ?? null,
      notams: notams.entry?.value ?? null,
      forecast: forecast.entry?.value ?? null,
      asOf,
      status: { metar: metar.status, taf: taf.status, notams: notams.status, forecast: forecast.status },
      fetchedAt: oldestAsOf ?? getNow().toISOString(),
    };
  };
}
