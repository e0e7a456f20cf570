/** Weather reports for the app's tests, dated now and decoded by the server's own decoders. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { decodeMetar } from '../../apps/server/src/services/weather/metar';
import { decodeTaf } from '../../apps/server/src/services/weather/taf';
import { formatDayRange, formatDayTime } from '../../dev/sources/reportTimes';
import { getTimeFromNow } from './fixtures';

/** A TAF time range, in hours from now. */
export function formatHoursFromNow(fromHour, toHour) {
  return formatDayRange(Date.now() + fromHour * HOUR_MS, Date.now() + toHour * HOUR_MS);
}

export function buildNotam(overrides = {}) {
  const number = overrides.number ?? 'A0100/27';
  return {
    id: number,
    number,
    text: 'TWY Q CLSD',
    validFrom: getTimeFromNow(-DAY_MS),
    validTo: getTimeFromNow(9 * DAY_MS),
    isPermanent: false,
    isEndEstimated: false,
    schedule: null,
    closure: null,
    ...overrides,
  };
}

/** `metarBody` and `tafBody` are the groups after each report's times. */
export function buildWeather({
  metarBody = '24014G24KT 8000 -RA BKN018 07/05 Q1009 NOSIG',
  metarAgeMs = 0,
  tafBody = `24015KT 8000 BKN018 BECMG ${formatHoursFromNow(4, 6)} CAVOK`,
  asOf = {},
  status = {},
  ...overrides
} = {}) {
  const now = new Date();
  const time = now.toISOString();
  const metarRaw = `METAR EHAM ${formatDayTime(now.getTime() - metarAgeMs)}Z ${metarBody}`;
  const tafRaw = `TAF EHAM ${formatDayTime(now.getTime())}Z ${formatHoursFromNow(0, 24)} ${tafBody}`;
  return {
    stationIcao: 'EHAM',
    metarRaw,
    metar: decodeMetar(metarRaw, now),
    tafRaw,
    taf: decodeTaf(tafRaw, now),
    notams: [buildNotam()],
    forecast: [{ time, tempC: 6.6, windKt: 14.2, windDir: 240, visibilityKm: 8.4 }],
    asOf: { metar: time, taf: time, notams: time, forecast: time, ...asOf },
    status: { metar: 'current', taf: 'current', notams: 'current', forecast: 'current', ...status },
    fetchedAt: time,
    ...overrides,
  };
}
