/** Turns an airport's NOTAM records into the list that a pilot reads. */
import { DAY_MS, toEpochMs } from '@planeside/domain/time';
import type { Notam } from '@planeside/domain/weather';
import { hasNotamEnded, sortNotams } from '@planeside/domain/weatherRules';
import type { NotamRecord } from '../../sources/faaNotamRecord';
import { cleanNotamText, findClosure, findSchedule, getComparableText } from './notamText';

/** A cancellation is kept this long, in case the source supplies its target once more. */
const CANCELLATION_RETENTION_MS = 3 * DAY_MS;

/** Drops records that have ended, been cancelled or been replaced. Of two with one `id`, the later stands. */
export function pruneRecords(records: NotamRecord[], now: Date): NotamRecord[] {
  const latestRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  const supersededNumbers = new Set(
    latestRecords
      .filter((record) => record.supersededNumber !== record.number)
      .map((record) => record.supersededNumber),
  );
  return latestRecords.filter((record) => {
    if (record.isCancellation)
      return toEpochMs(record.validFrom ?? 0) + CANCELLATION_RETENTION_MS > now.getTime();
    const isSuperseded = record.number !== null && supersededNumbers.has(record.number);
    const isCancelled = record.cancelledAt !== null && toEpochMs(record.cancelledAt) <= now.getTime();
    return !isSuperseded && !isCancelled && !hasNotamEnded(record, now);
  });
}

function toNotam(record: NotamRecord): Notam {
  const { id, number, validFrom, validTo, isPermanent, isEndEstimated } = record;
  const text = cleanNotamText(record.text, record.location);
  const schedule = findSchedule(text, record.schedule);
  return {
    id,
    number,
    text,
    validFrom,
    validTo,
    isPermanent,
    isEndEstimated,
    schedule,
    closure: findClosure(text),
  };
}

function getDuplicateKey({ text, validFrom, validTo, schedule }: Notam): string {
  return [getComparableText(text), validFrom, validTo, schedule?.replace(/DLY|DAILY|\W/g, '')].join('|');
}

/** A US notice is published twice. The domestic one, which briefings quote, sorts first by its number. */
function dropDuplicates(notams: Notam[]): Notam[] {
  const notamByKey = new Map<string, Notam>();
  for (const notam of notams.toSorted((left, right) =>
    (left.number ?? '').localeCompare(right.number ?? ''),
  )) {
    const key = getDuplicateKey(notam);
    if (!notamByKey.has(key)) notamByKey.set(key, notam);
  }
  return [...notamByKey.values()];
}

export function listNotams(records: NotamRecord[], now: Date): Notam[] {
  const notams = pruneRecords(records, now)
    .filter((record) => !record.isCancellation)
    .map(toNotam);
  return sortNotams(dropDuplicates(notams), now);
}
