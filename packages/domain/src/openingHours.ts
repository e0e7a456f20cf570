/** Whether a station is open at an instant, and when that changes. */
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { StationDetail } from './station';
import { DAY_MS, formatIsoDate, formatWeekday, toEpochMs, toWallClock, type Instant } from './time';

type Schedule = Pick<StationDetail, 'openingPeriods' | 'timezone'>;

export interface OpeningStatus {
  isOpen: boolean;
  /** Epoch milliseconds, or `null` for a station that never closes. */
  changesAt: number | null;
}

// From yesterday, whose period may run overnight, to a full week ahead.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7, 8];

function listOpenIntervals({ openingPeriods, timezone }: Schedule, wallClock: Date) {
  const toUtcMs = (day: number, time: string) =>
    fromZonedTime(`${formatIsoDate(day)}T${time}`, timezone).getTime();
  return DAY_OFFSETS.flatMap((offset) => {
    const day = wallClock.getTime() + offset * DAY_MS;
    return openingPeriods
      .filter((period) => period.day === formatWeekday(day))
      .map(({ opens, closes }) => ({
        start: toUtcMs(day, opens),
        end: toUtcMs(closes <= opens ? day + DAY_MS : day, closes),
      }));
  }).sort((left, right) => left.start - right.start);
}

/** Returns `null` when nothing can be claimed: there are no periods, or the zone is unknown here. */
export function getOpeningStatus(schedule: Schedule, instant: Instant): OpeningStatus | null {
  const wallClock = toWallClock(instant, schedule.timezone);
  if (!wallClock || schedule.openingPeriods.length === 0) return null;

  const time = toEpochMs(instant);
  const [firstInterval, ...laterIntervals] = listOpenIntervals(schedule, wallClock).filter(
    ({ end }) => end > time,
  );
  if (!firstInterval) return null;
  if (firstInterval.start > time) return { isOpen: false, changesAt: firstInterval.start };

  let closesAt = firstInterval.end;
  for (const { start, end } of laterIntervals) {
    if (start > closesAt) return { isOpen: true, changesAt: closesAt };
    closesAt = Math.max(closesAt, end);
  }
  return { isOpen: true, changesAt: null };
}
