/** How long weather stays current, and which NOTAMs are listed in what order. */
import { HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs, type Instant } from './time';
import { WEATHER_PARTS, type Metar, type Notam, type WeatherPart, type WeatherReport } from './weather';

export const LIFETIME_MS_BY_PART: Record<WeatherPart, number> = {
  metar: 10 * MINUTE_MS,
  taf: 30 * MINUTE_MS,
  notams: 30 * MINUTE_MS,
  forecast: 60 * MINUTE_MS,
};

const METAR_STALE_AFTER_MS = 2 * HOUR_MS;
const PENDING_RETRY_DELAY_MS = 5 * SECOND_MS;
const FAILED_RETRY_DELAY_MS = MINUTE_MS;
/** Time for the refresh that starts when a part expires, so that no warning flashes meanwhile. */
const REFRESH_GRACE_MS = 30 * SECOND_MS;

type ReportTimes = Pick<WeatherReport, 'asOf' | 'status'>;

/** A METAR ages from its observation, however recently it was fetched. */
export function isMetarStale({ observedAt }: Pick<Metar, 'observedAt'>, now: Instant): boolean {
  return observedAt === null || toEpochMs(now) - toEpochMs(observedAt) > METAR_STALE_AFTER_MS;
}

/** Counts from the source's answer, so that time in the server's cache and on the device do not add up. */
export function getRemainingLifetimeMs(part: WeatherPart, asOf: Instant | null, now: Instant): number {
  return asOf === null ? 0 : toEpochMs(asOf) + LIFETIME_MS_BY_PART[part] - toEpochMs(now);
}

export function isPartOutdated({ asOf, status }: ReportTimes, part: WeatherPart, now: Instant): boolean {
  return status[part] !== 'current' || getRemainingLifetimeMs(part, asOf[part], now) < -REFRESH_GRACE_MS;
}

/** How long after `receivedAt` a device should fetch `report` again. */
export function getRefreshDelayMs(report: ReportTimes, receivedAt: Instant): number {
  const delaysMs = WEATHER_PARTS.map((part) => {
    const delayMsByStatus = {
      current: getRemainingLifetimeMs(part, report.asOf[part], receivedAt),
      pending: PENDING_RETRY_DELAY_MS,
      failed: FAILED_RETRY_DELAY_MS,
      unset: Infinity,
    };
    return Math.min(delayMsByStatus[report.status[part]], LIFETIME_MS_BY_PART[part]);
  });
  return Math.max(Math.min(...delaysMs), PENDING_RETRY_DELAY_MS);
}

/** A notice with an estimated end holds until its issuer cancels or replaces it. */
export function hasNotamEnded(
  { validTo, isEndEstimated }: Pick<Notam, 'validTo' | 'isEndEstimated'>,
  now: Instant,
): boolean {
  return validTo !== null && !isEndEstimated && toEpochMs(validTo) <= toEpochMs(now);
}

export function isNotamUpcoming({ validFrom }: Notam, now: Instant): boolean {
  return validFrom !== null && toEpochMs(validFrom) > toEpochMs(now);
}

const CLOSURE_ORDER: Notam['closure'][] = ['airport', 'runway', null];

/** Airport closures, runway closures, then the rest. In each: in force, newest first; then upcoming, soonest first. */
export function sortNotams(notams: Notam[], now: Instant): Notam[] {
  return notams
    .map((notam) => ({ notam, startOffsetMs: toEpochMs(notam.validFrom ?? 0) - toEpochMs(now) }))
    .sort(
      (left, right) =>
        CLOSURE_ORDER.indexOf(left.notam.closure) - CLOSURE_ORDER.indexOf(right.notam.closure) ||
        Number(left.startOffsetMs > 0) - Number(right.startOffsetMs > 0) ||
        Math.abs(left.startOffsetMs) - Math.abs(right.startOffsetMs),
    )
    .map(({ notam }) => notam);
}

const CONTRACTION_BY_WORD = new Map(
  Object.entries({
    AIRPORT: 'AD',
    APPROACH: 'APCH',
    CLOSED: 'CLSD',
    CLOSURE: 'CLSD',
    LIGHT: 'LGT',
    LIGHTS: 'LGT',
    OBSTACLE: 'OBST',
    RUNWAY: 'RWY',
    TAXIWAY: 'TWY',
    UNSERVICEABLE: 'U/S',
  }),
);

function toContraction(word: string): string {
  return CONTRACTION_BY_WORD.get(word) ?? word;
}

/** Notices that hold every word of `query`. A common word matches its contraction, and the reverse. */
export function searchNotams(notams: Notam[], query: string): Notam[] {
  const terms = query.toUpperCase().split(/\s+/);
  return notams.filter(({ number, text, schedule }) => {
    const content = [number, text, schedule].join(' ').toUpperCase();
    return terms.every(
      (term) =>
        content.includes(term) ||
        content
          .split(/[^\w/]+/)
          .map(toContraction)
          .includes(toContraction(term)),
    );
  });
}
