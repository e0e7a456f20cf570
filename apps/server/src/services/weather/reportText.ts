/** The structure that METARs and TAFs share: groups, sections and day-of-month times. */

/** Restores the spaces of groups that were typed together or apart. */
const SPACING_REPAIRS: [RegExp, string][] = [
  [/(\d{6}Z|\dKT|\dMPS|\dSM|CAVOK)(?=\d|[-+A-Z]{2})/g, '$1 '],
  [/(?<=\d|CB|TCU)(?=(?:FEW|SCT|BKN|OVC)\d{3}|[QA]\d{4}\b|NOSIG|TEMPO|BECMG)/g, ' '],
  [/(?<= \d{4})(?=[-+][A-Z]{2})|(?<=TEMPO|BECMG|INTER|PROB[34]0)(?=\d{4}\/)/g, ' '],
  [/\b(VC) (?=(?:[A-Z]{2})+\b)/g, '$1'],
  [/\b(FM|PROB) (?=\d{6}\b|[34]0\b)/g, '$1'],
];

/** The groups before the remarks. `1 1/2SM` is one group. */
export function splitGroups(raw: string): string[] {
  const [body = ''] = raw
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .split(/\bRMK|=/);
  const repaired = SPACING_REPAIRS.reduce((text, [pattern, repair]) => text.replace(pattern, repair), body);
  return repaired.match(/[PM]?\d \d\/\d{1,2}SM|\S+/g) ?? [];
}

/** Splits `groups` before each group that `isSectionStart` accepts. The first section may be empty. */
export function splitSections(
  groups: string[],
  isSectionStart: (group: string, previousGroup: string) => boolean,
): string[][] {
  const sections: string[][] = [[]];
  for (const [index, group] of groups.entries()) {
    if (isSectionStart(group, groups[index - 1] ?? '')) sections.push([]);
    sections.at(-1)?.push(group);
  }
  return sections;
}

const HEADING_WORD = /^(METAR|SPECI|TAF|AMD|COR|CC[A-Z]|RTD|AUTO)$/;

/** Separates the report type, its modifiers, the station and the time from the groups that follow. */
export function readHeading(groups: string[], near: Date) {
  const stationIndex = groups.findIndex((group) => !HEADING_WORD.test(group));
  const bodyIndex = groups.findIndex(
    (group, index) =>
      !HEADING_WORD.test(group) &&
      !/^\d{6}Z?$/.test(group) &&
      !(index === stationIndex && /^[A-Z][A-Z\d]{3}$/.test(group)),
  );
  const heading = bodyIndex === -1 ? groups : groups.slice(0, bodyIndex);
  const timeGroup = heading.find((group) => /^\d/.test(group));
  return {
    time: timeGroup ? resolveDayTime(timeGroup, near) : null,
    isAmended: heading.includes('AMD'),
    isCorrected: heading.some((group) => /^(COR|CC[A-Z])$/.test(group)),
    body: groups.slice(heading.length),
  };
}

/** Resolves `DDHH` or `DDHHMM` to the ISO time closest to `near`. Hour 24 is the end of that day. */
export function resolveDayTime(digits: string, near: Date): string | null {
  const [day = 0, hour = 0, minute = 0] = digits.match(/\d\d/g)?.map(Number) ?? [];
  if (hour > 24 || minute > 59) return null;
  const [closestMs] = [-1, 0, 1]
    .map((monthOffset) => new Date(Date.UTC(near.getUTCFullYear(), near.getUTCMonth() + monthOffset, day)))
    .filter((date) => date.getUTCDate() === day)
    .map((date) => date.setUTCHours(hour, minute))
    .sort((left, right) => Math.abs(left - near.getTime()) - Math.abs(right - near.getTime()));
  return closestMs === undefined ? null : new Date(closestMs).toISOString();
}
