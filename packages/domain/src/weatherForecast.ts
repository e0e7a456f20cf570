/** What a TAF forecasts for a given time, and its flight categories over time. */
import { toEpochMs, type Instant } from './time';
import type { Taf, TafPeriod } from './weather';
import {
  applyChange,
  getConfirmedCategory,
  getWorstCategory,
  type FlightCategory,
} from './weatherConditions';

export interface PointForecast {
  prevailing: TafPeriod;
  /** Changes in progress and temporary conditions, each applied to `prevailing`. */
  changes: TafPeriod[];
  /** During a `BECMG`, the worse of before and after: an improvement counts only once it is complete. */
  flightCategory: FlightCategory | null;
  /** The worst temporary category, when it is worse than `flightCategory`. */
  temporaryCategory: FlightCategory | null;
}

export interface CategorySpan extends Pick<PointForecast, 'flightCategory' | 'temporaryCategory'> {
  fromMs: number;
  toMs: number;
}

export function isTemporaryPeriod({ kind }: Pick<TafPeriod, 'kind'>): boolean {
  return kind === 'TEMPO' || kind === 'INTER' || kind === 'PROB';
}

/** `null` when `taf` does not cover `instant`. */
export function getForecastAt(taf: Taf, instant: Instant): PointForecast | null {
  const time = new Date(instant).toISOString();
  const startedPeriods = taf.periods.filter((period) => period.from <= time);
  const prevailing = startedPeriods
    .filter((period) => !isTemporaryPeriod(period) && (period.changeEndsAt ?? period.from) <= time)
    .at(-1);
  if (!prevailing || !taf.validTo || time >= taf.validTo) return null;

  const changes = startedPeriods
    .filter((period) => time < (isTemporaryPeriod(period) ? period.to : (period.changeEndsAt ?? period.from)))
    .map((period) => ({ ...period, ...applyChange(prevailing, period) }));
  const periods = [prevailing, ...changes];
  const flightCategory = getWorstCategory(
    periods.filter((period) => !isTemporaryPeriod(period)).map(getConfirmedCategory),
  );
  const worstCategory = getWorstCategory(periods.map(getConfirmedCategory));
  return {
    prevailing,
    changes,
    flightCategory,
    temporaryCategory: worstCategory === flightCategory ? null : worstCategory,
  };
}

/** Consecutive spans from `now` to the end of `taf`. Neighbors differ in at least one category. */
export function listCategorySpans(taf: Taf, now: Instant): CategorySpan[] {
  const times = taf.periods.flatMap(({ from, to, changeEndsAt }) => [from, to, changeEndsAt ?? from]);
  const boundariesMs = [...new Set(times.map((time) => Math.max(toEpochMs(time), toEpochMs(now))))].sort(
    (left, right) => left - right,
  );
  const spans: CategorySpan[] = [];
  for (const [index, fromMs] of boundariesMs.entries()) {
    const toMs = boundariesMs[index + 1];
    const forecast = getForecastAt(taf, fromMs);
    if (toMs === undefined || !forecast) continue;
    const { flightCategory, temporaryCategory } = forecast;
    const last = spans.at(-1);
    if (last?.flightCategory === flightCategory && last.temporaryCategory === temporaryCategory)
      last.toMs = toMs;
    else spans.push({ fromMs, toMs, flightCategory, temporaryCategory });
  }
  return spans;
}

/** The periods that still bear on `now` or later. A period holds until the `BECMG` after it is complete. */
export function listRemainingPeriods(taf: Taf, now: Instant): TafPeriod[] {
  const prevailing = getForecastAt(taf, now)?.prevailing;
  return taf.periods.filter((period) => period === prevailing || toEpochMs(period.to) > toEpochMs(now));
}
