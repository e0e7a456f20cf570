/** Instants and their display in UTC or a station's zone. The device's own zone is never consulted. */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** A point in time: a `Date`, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    // A RangeError means that this runtime's zone database lacks `timeZone`.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  if (!formatterByTimeZone.has(timeZone)) formatterByTimeZone.set(timeZone, createZoneFormatter(timeZone));
  return formatterByTimeZone.get(timeZone) ?? null;
}

/**
 * Returns a `Date` whose UTC fields equal the wall clock in `timeZone`, to the minute, for use with
 * the formatters below. Returns `null` when the runtime does not know `timeZone`.
 */
export function toWallClock(instant: Instant, timeZone: string): Date | null {
  const parts = getZoneFormatter(timeZone)?.formatToParts(toEpochMs(instant));
  if (!parts) return null;
  const readPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  // Hermes on Android formats `h23` with ICU's 1-24 hour symbol, so the day's first hour can read 24.
  const hour = readPart('hour') % 24;
  return new Date(
    Date.UTC(readPart('year'), readPart('month') - 1, readPart('day'), hour, readPart('minute')),
  );
}

/** `02:30` */
export function formatClock(instant: Instant): string {
  return new Date(instant).toISOString().slice(11, 16);
}

/** `02:30Z` */
export function formatZulu(instant: Instant): string {
  return `${formatClock(instant)}Z`;
}

/** `2027-01-09` */
export function formatIsoDate(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 10);
}

// ECMAScript fixes the format of toUTCString as "Sat, 09 Jan 2027 02:30:00 GMT" on every engine.

/** `Sat` */
export function formatWeekday(instant: Instant): Weekday {
  return new Date(instant).toUTCString().slice(0, 3) as Weekday;
}

/** `9 Jan` */
function formatDayMonth(instant: Instant): string {
  const date = new Date(instant);
  return `${date.getUTCDate()} ${date.toUTCString().slice(8, 11)}`;
}

/** `Sat 9 Jan` */
export function formatDay(instant: Instant): string {
  return `${formatWeekday(instant)} ${formatDayMonth(instant)}`;
}

/** `9 Jan 2027` */
export function formatDate(instant: Instant): string {
  return `${formatDayMonth(instant)} ${new Date(instant).getUTCFullYear()}`;
}

/** `Sat 9 Jan, 02:30` */
export function formatDayClock(instant: Instant): string {
  return `${formatDay(instant)}, ${formatClock(instant)}`;
}

/** `Sat 9 Jan, 02:30Z` */
export function formatDayZulu(instant: Instant): string {
  return `${formatDayClock(instant)}Z`;
}

/** `02:30Z` on the UTC day of `now`, otherwise with its date: `9 Jan, 02:30Z` or `9 Jan 2026, 02:30Z`. */
export function formatTimestamp(instant: Instant, now: Instant): string {
  if (formatIsoDate(instant) === formatIsoDate(now)) return formatZulu(instant);
  const isSameYear = new Date(instant).getUTCFullYear() === new Date(now).getUTCFullYear();
  return `${isSameYear ? formatDayMonth(instant) : formatDate(instant)}, ${formatZulu(instant)}`;
}

/** `21:30`, or `Fri 21:30` when the station's day differs from the UTC day. `null` for an unknown zone. */
export function formatStationTime(instant: Instant, timeZone: string): string | null {
  const wallClock = toWallClock(instant, timeZone);
  if (!wallClock) return null;
  const isSameDay = formatIsoDate(wallClock) === formatIsoDate(instant);
  return isSameDay ? formatClock(wallClock) : `${formatWeekday(wallClock)} ${formatClock(wallClock)}`;
}

/** `18 min`, `7 h 18 min` or `3 d 4 h`, rounded down to the smaller unit. */
export function formatDuration(durationMs: number): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${Math.max(minutes, 0)} min`;
}
