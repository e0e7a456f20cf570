/** Decodes a METAR or SPECI. */
import type { Metar, Trend } from '@planeside/domain/weather';
import {
  applyChange,
  classifyConditions,
  type ReportedConditions,
} from '@planeside/domain/weatherConditions';
import { readHeading, splitGroups, splitSections } from './reportText';
import { decodeSection } from './section';

const TREND_WORDS = ['NOSIG', 'BECMG', 'TEMPO', 'INTER'] as const;
const TREND_TIME = /^(FM|TL|AT)\d{4}$/;

function findTrendWord(group: string | undefined) {
  return TREND_WORDS.find((word) => word === group);
}

function isTrendStart(group: string, previousGroup: string): boolean {
  return findTrendWord(group) !== undefined || (/^FM\d{4}$/.test(group) && !findTrendWord(previousGroup));
}

function decodeTrend(groups: string[], observed: ReportedConditions): { trend: Trend; undecoded: string[] } {
  const times = groups
    .filter((group) => TREND_TIME.test(group))
    .map((group) => ({
      kind: group.slice(0, 2) as Trend['times'][number]['kind'],
      clock: `${group.slice(2, 4)}:${group.slice(4)}`,
    }));
  const { conditions, statedElements, undecoded } = decodeSection(
    groups.filter((group) => !findTrendWord(group) && !TREND_TIME.test(group)),
    'forecast',
  );
  const forecast = applyChange(observed, { ...conditions, statedElements });
  return { trend: { kind: findTrendWord(groups[0]) ?? 'FM', times, statedElements, ...forecast }, undecoded };
}

/** North American remarks repeat the temperature in tenths of a degree, and can be its only report. */
function readRemarkTempC(raw: string): number | null {
  const [, sign, tenths] = /\sT([01])(\d{3})(?:[01]\d{3})?\b/.exec(raw) ?? [];
  return tenths ? Number(tenths) / (sign === '1' ? -10 : 10) : null;
}

/** Never throws. `near` is a time within two weeks of the observation; it supplies the month and year. */
export function decodeMetar(raw: string, near: Date): Metar {
  const { time, isCorrected, body } = readHeading(splitGroups(raw), near);
  const isNil = body[0] === 'NIL';
  const [observedGroups = [], ...trendSections] = splitSections(isNil ? [] : body, isTrendStart);
  const { values, conditions, undecoded } = decodeSection(observedGroups, 'observation');
  const trends = trendSections.map((groups) => decodeTrend(groups, conditions));
  return {
    observedAt: time,
    isNil,
    isCorrected,
    ...classifyConditions(conditions),
    windVariation: values.windVariation ?? null,
    minimumVisibility: values.minimumVisibility ?? null,
    runwayVisualRanges: values.runwayVisualRanges ?? [],
    tempC: values.tempC ?? readRemarkTempC(raw),
    dewPointC: values.dewPointC ?? null,
    altimeterHpa: values.altimeterHpa ?? null,
    altimeterUnit: values.altimeterUnit ?? null,
    recentWeather: values.recentWeather ?? [],
    trends: trends.map(({ trend }) => trend),
    undecoded: [...undecoded, ...trends.flatMap((result) => result.undecoded)],
  };
}
