/** Decodes a TAF into periods that each carry their full conditions. */
import type { Taf, TafPeriod } from '@planeside/domain/weather';
import { applyChange, classifyConditions } from '@planeside/domain/weatherConditions';
import { isTemporaryPeriod } from '@planeside/domain/weatherForecast';
import { parseCelsius } from './groupOverrides';
import { readHeading, resolveDayTime, splitGroups, splitSections } from './reportText';
import { decodeSection } from './section';

interface TimeRange {
  from: string;
  to: string;
}
type PeriodHeading = Pick<TafPeriod, 'kind' | 'from' | 'to' | 'probabilityPercent'>;

const CHANGE_WORD = /^(BECMG|TEMPO|INTER|PROB\d\d)$/;
const CHANGE_HEADING = /^(?:PROB(\d\d) )?(?:(BECMG|TEMPO|INTER) )?(\d{4}\/\d{4})(?= |$)/;
/** Begins free text, whose times and winds would otherwise pass for the period's visibility and wind. */
const FREE_TEXT_START = /^(QNH\d{4}INS|WND|AMD|COR|LAST|AUTOMATED|LIMITED|METWATCH|AFT|TIL|NEXT)$/;

/** A time range that follows no change word is a change whose word is misspelled or missing. */
function isPeriodStart(group: string, previousGroup: string): boolean {
  if (/^\d{4}\/\d/.test(group)) return !CHANGE_WORD.test(previousGroup);
  return /^FM\d*Z?$/.test(group) || (CHANGE_WORD.test(group) && !previousGroup.startsWith('PROB'));
}

function readTimeRange(group: string | undefined, near: Date): TimeRange | null {
  const [, start, end] = /^(\d{4})\/(\d{4})$/.exec(group ?? '') ?? [];
  const from = start && resolveDayTime(start, near);
  const to = from && end && resolveDayTime(end, new Date(from));
  return from && to && from <= to ? { from, to } : null;
}

function readTemperature(group: string, near: Date): Taf['temperatures'][number] | null {
  const [, letter, celsius = '', dayHour] = /^T([XN])(M?\d\d)\/(\d{4})Z?$/.exec(group) ?? [];
  const time = dayHour && resolveDayTime(dayHour, near);
  return time ? { kind: letter === 'X' ? 'max' : 'min', tempC: parseCelsius(celsius), time } : null;
}

function readChangeHeading(groups: string[], validity: TimeRange): [PeriodHeading, body: string[]] | null {
  const near = new Date(validity.from);
  const [firstGroup = ''] = groups;
  if (/^FM\d{6}Z?$/.test(firstGroup)) {
    const from = resolveDayTime(firstGroup, near);
    return from ? [{ kind: 'FM', from, to: validity.to, probabilityPercent: null }, groups.slice(1)] : null;
  }
  const [text = '', percent, word, rangeGroup] = CHANGE_HEADING.exec(groups.join(' ')) ?? [];
  const range = readTimeRange(rangeGroup, near);
  if (!range || !(word ?? percent)) return null;
  const kind = (word ?? 'PROB') as TafPeriod['kind'];
  return [
    { kind, ...range, probabilityPercent: percent ? Number(percent) : null },
    groups.slice(text.split(' ').length),
  ];
}

/** The period as written: nothing is inherited yet. */
function decodePeriod(
  heading: PeriodHeading,
  groups: string[],
): { period: TafPeriod | null; undecoded: string[] } {
  const [codedGroups = [], ...freeText] = splitSections(groups, (group) => FREE_TEXT_START.test(group));
  const { conditions, statedElements, undecoded } = decodeSection(codedGroups, 'forecast');
  const changeEndsAt = heading.kind === 'BECMG' ? heading.to : null;
  return {
    period: { ...heading, changeEndsAt, statedElements, ...classifyConditions(conditions) },
    undecoded: [...undecoded, ...freeText.flat()],
  };
}

/** A change whose time is unreadable or outside `validity` stays undecoded as a whole. */
function decodeChange(groups: string[], validity: TimeRange): ReturnType<typeof decodePeriod> {
  const [heading, body = []] = readChangeHeading(groups, validity) ?? [];
  if (!heading || heading.from >= validity.to || heading.to < validity.from)
    return { period: null, undecoded: groups };
  return decodePeriod(
    { ...heading, from: heading.from < validity.from ? validity.from : heading.from },
    body,
  );
}

/** Orders the periods, ends each prevailing one where the next begins, and fills in inherited elements. */
function linkPeriods(writtenPeriods: TafPeriod[], validTo: string): TafPeriod[] {
  const ordered = writtenPeriods.toSorted(
    (left, right) =>
      Date.parse(left.from) - Date.parse(right.from) ||
      Number(isTemporaryPeriod(left)) - Number(isTemporaryPeriod(right)),
  );
  const periods: TafPeriod[] = [];
  for (const [index, period] of ordered.entries()) {
    const previous = periods.findLast((candidate) => !isTemporaryPeriod(candidate));
    const next = ordered.slice(index + 1).find((candidate) => !isTemporaryPeriod(candidate));
    periods.push({
      ...period,
      ...(previous && period.kind !== 'FM' && applyChange(previous, period)),
      to: isTemporaryPeriod(period) ? period.to : (next?.from ?? validTo),
    });
  }
  return periods;
}

/** Never throws. `near` is a time within two weeks of the issue; it supplies the month and year. */
export function decodeTaf(raw: string, near: Date): Taf {
  const { time: issuedAt, isAmended, isCorrected, body } = readHeading(splitGroups(raw), near);
  // A second TAF in the same text is another airport's.
  const [ownGroups = []] = splitSections(body, (group) => group === 'TAF');
  const issueDate = issuedAt ? new Date(issuedAt) : near;
  const validity = readTimeRange(ownGroups[0], issueDate);
  const groups = validity ? ownGroups.slice(1) : ownGroups;
  const taf: Taf = {
    issuedAt,
    validFrom: validity?.from ?? null,
    validTo: validity?.to ?? null,
    isNil: groups[0] === 'NIL',
    isCancelled: groups.includes('CNL'),
    isAmended,
    isCorrected,
    periods: [],
    temperatures: [],
    undecoded: [],
  };
  if (taf.isNil || taf.isCancelled) return taf;
  if (!validity) return { ...taf, undecoded: groups };

  const periodGroups = groups.filter((group) => !readTemperature(group, issueDate));
  const [baseGroups = [], ...changeSections] = splitSections(periodGroups, isPeriodStart);
  const results = [
    decodePeriod({ kind: 'BASE', ...validity, probabilityPercent: null }, baseGroups),
    ...changeSections.map((section) => decodeChange(section, validity)),
  ];
  const writtenPeriods = results.flatMap(({ period }) => period ?? []);
  return {
    ...taf,
    periods: linkPeriods(writtenPeriods, validity.to),
    temperatures: groups.flatMap((group) => readTemperature(group, issueDate) ?? []),
    undecoded: results.flatMap(({ undecoded }) => undecoded),
  };
}
