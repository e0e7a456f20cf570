/** What a NOTAM's free text says: whether it is a closure, and on what schedule it applies. */
import type { Notam } from '@planeside/domain/weather';
import { decodeXML } from 'entities';

const VALIDITY_SUFFIX = /\s*\d{10}-(\d{10} ?(EST)?|PERM)$/;

const DAY = '(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN)';
const HOURS = String.raw`(?:\d{4}|SR|SS)-(?:\d{4}|SR|SS)`;
const SCHEDULE_SUFFIX = new RegExp(String.raw`\b${DAY}(?:[ -](?:${DAY}|${HOURS}))* ${HOURS}$`);

// The subject must open a sentence: "TWY W BTN TWY C AND RWY 06/24 CLSD" closes a taxiway.
const SENTENCE_START = String.raw`(?:^|[.:;] )`;
const CLOSED = String.raw`[ -](?:IS |ARE |WILL BE |TEMPO )?(?:CLSD|CLOSED|NOT AVBL)\b`;
const RUNWAY = String.raw`\d\d?[LRC]?(?:[/-]\d\d?[LRC]?)?`;
const RUNWAY_LIST = String.raw`(?:RWY|RUNWAY)S? ?${RUNWAY}(?:(?:,| AND) (?:RWY ?)?${RUNWAY})*`;
const RUNWAY_PORTION = String.raw`(?: (?:\d+ ?(?:FT|M)|[NSEW]{1,2}|NORTH|SOUTH|EAST|WEST|FIRST|LAST|END))*`;
const WITH_TAXIWAYS = String.raw`(?: AND (?:ASSOCIATED )?(?:TWY|TAXIWAY)[^.]{0,60}?)?`;
const RUNWAY_CLOSURE = new RegExp(
  `${SENTENCE_START}(?:ALL (?:RWY|RUNWAY)S?|${RUNWAY_LIST})${RUNWAY_PORTION}${WITH_TAXIWAYS}${CLOSED}`,
);
const AIRPORT_CLOSURE = new RegExp(`${SENTENCE_START}(?:AD AP|AD|AP|AERODROME|AIRPORT|AIRFIELD)${CLOSED}`);

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes what the notice's other fields already say: a US heading, the location and the validity. */
export function cleanNotamText(text: string, location: string | null): string {
  const body = decodeXML(text)
    .replace(/\s*\n/g, '\n')
    .trim()
    .replace(/^!\S+ \d+\/\d+ /, '')
    .replace(VALIDITY_SUFFIX, '');
  // "LAS VEGAS" and "MIA VOR" also begin with a location code, so it must precede a US keyword.
  const [prefix = '', code] =
    /^(\w+) (?=(?:RWY|TWY|APRON|AD|OBST|NAV|COM|SVC|AIRSPACE|IAP|ODP|SID|STAR)\b)/.exec(body) ?? [];
  return code === location ? body.slice(prefix.length) : body;
}

export function findClosure(text: string): Notam['closure'] {
  const line = collapseWhitespace(text).toUpperCase();
  if (AIRPORT_CLOSURE.test(line)) return 'airport';
  return RUNWAY_CLOSURE.test(line) ? 'runway' : null;
}

/** US notices end with their schedule, of which `statedSchedule` may hold only the days, or nothing. */
export function findSchedule(text: string, statedSchedule: string | null): string | null {
  const stated = collapseWhitespace(statedSchedule ?? '');
  const [suffix = ''] = SCHEDULE_SUFFIX.exec(collapseWhitespace(text)) ?? [];
  return (suffix.length > stated.length ? suffix : stated) || null;
}

/** Equal for the domestic and the international form of one notice. */
export function getComparableText(text: string): string {
  return collapseWhitespace(text).replace(SCHEDULE_SUFFIX, '').replace(/ |\.$/g, '');
}
