/** The `opens` and `closes` cells, as people type them and as spreadsheets rewrite them. */
import { CellError, type RowContext } from './cellParser';
import { toDecimal } from './numbers';

const MINUTES_PER_DAY = 24 * 60;
const MIDNIGHT = '00:00';
const CLOSED = /^closed$/i;
const ALL_DAY = /^((open )?24 ?(h|hrs?|hours?)|h24|24\/7|all day)$/i;
const BLANK = /^[-–—]?$/;
const CLOCK_TIME =
  /^(?<hour>\d{1,2})(?:[:.,h]?(?<minute>[0-5]\d)(?::[0-5]\d)?)?(?:h|hrs|(?<period>[ap])\.?m?\.?)?$/;
const INVALID_TIME_MESSAGE = 'Use a station-local time such as 06:00 or 6:00 PM, or 24h, or Closed.';

export function formatMinutes(minuteOfDay: number): string {
  return new Date(Math.round(minuteOfDay) * 60_000).toISOString().slice(11, 16);
}

function parseClockMinutes(text: string): number {
  const compactText = text.toLowerCase().replaceAll(' ', '');
  if (/^(12)?midnight$/.test(compactText)) return 0;
  if (/^(12)?noon$/.test(compactText)) return MINUTES_PER_DAY / 2;

  const { hour, minute = '0', period } = CLOCK_TIME.exec(compactText)?.groups ?? {};
  if (period && Number(hour) > 12) throw new CellError(INVALID_TIME_MESSAGE);
  const periodOffset = period === 'p' ? 12 : 0;
  const hourOfDay = period ? (Number(hour) % 12) + periodOffset : Number(hour);
  const minuteOfDay = hourOfDay * 60 + Number(minute);
  if (!(minuteOfDay <= MINUTES_PER_DAY)) throw new CellError(INVALID_TIME_MESSAGE);
  return minuteOfDay;
}

/** A time cell that has lost its format shows a fraction of a day: 0.25 is 06:00. */
function areDayFractions(texts: string[]): boolean {
  const numbers = texts.map(toDecimal);
  return numbers.every((number) => number >= 0 && number <= 1) && !numbers.every(Number.isInteger);
}

function isBareNumber(text: string, max: number): boolean {
  return /^[1-9]\d?$/.test(text) && Number(text) <= max;
}

function createAmbiguityError(firstMinute: number, secondMinute: number): CellError {
  return new CellError(
    `This could be ${formatMinutes(firstMinute)} or ${formatMinutes(secondMinute)}. Write it as HH:MM.`,
  );
}

/** `otherText` is the row's other time, whose notation shows how to read a bare number. */
function parseTime(text: string, otherText: string): string {
  if (areDayFractions([text, otherText])) return formatMinutes(toDecimal(text) * MINUTES_PER_DAY);
  // Beside a time such as 600, "30" is 0030 without its leading zeros.
  if (isBareNumber(text, 59) && /^\d{3,4}$/.test(otherText)) {
    if (Number(text) > 24) return formatMinutes(Number(text));
    throw createAmbiguityError(Number(text), Number(text) * 60);
  }
  return formatMinutes(parseClockMinutes(text));
}

/** `null` for a day on which the station is closed. */
export function parseOpeningTime(text: string, { cells: { closes = '' } }: RowContext): string | null {
  if (CLOSED.test(text)) return null;
  return ALL_DAY.test(text) ? MIDNIGHT : parseTime(text, closes);
}

function rejectAmbiguousClosingTime(closes: string, opens: string): void {
  // As fractions of a day, 0 to 1 is 24 hours.
  if (opens === '0' && closes === '1') throw createAmbiguityError(60, MINUTES_PER_DAY);
  // "9" to "5" and "9 am" to "5:00" are an office day to one reader and an overnight period to another.
  const mayBeAfternoon =
    isBareNumber(closes, 11) || (/am?\.?$|a\.m/i.test(opens) && /^[1-9]:\d\d$/.test(closes));
  if (mayBeAfternoon && parseInt(opens) >= 1 && parseInt(opens) <= 12) {
    const minuteOfDay = parseClockMinutes(closes);
    throw createAmbiguityError(minuteOfDay, minuteOfDay + MINUTES_PER_DAY / 2);
  }
}

export function parseClosingTime(text: string, { cells: { opens = '' } }: RowContext): string {
  const wholeDayPattern = [CLOSED, ALL_DAY].find((pattern) => pattern.test(opens));
  if (wholeDayPattern) {
    if (BLANK.test(text) || wholeDayPattern.test(text)) return MIDNIGHT;
    throw new CellError(`Leave it empty when opens is "${opens}".`);
  }
  rejectAmbiguousClosingTime(text, opens);
  const time = parseTime(text, opens);
  // 23:59 stands for the end of the day; kept as typed, it would close the station for a minute.
  return time === '23:59' ? MIDNIGHT : time;
}
