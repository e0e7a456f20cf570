/** Cells that name a weekday, a range of weekdays or a list of either. */
import { WEEKDAYS, type Weekday } from '@planeside/domain/time';
import { CellError } from './cellParser';

const DAY_NAMES = ['mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays', 'sundays'];
const INVALID_DAY_MESSAGE = 'Use a day such as Mon, a range such as Mon-Fri, or Daily.';

function getDayIndex(name: string): number {
  const index = name.length < 2 ? -1 : DAY_NAMES.findIndex((dayName) => dayName.startsWith(name));
  if (index < 0) throw new CellError(INVALID_DAY_MESSAGE);
  return index;
}

/** A range may wrap around the end of the week, as Sun-Thu does. */
function expandDayRange(range: string): Weekday[] {
  const [firstName = '', lastName = firstName, ...extraNames] = range.split('-');
  if (extraNames.length > 0) throw new CellError(INVALID_DAY_MESSAGE);
  const firstIndex = getDayIndex(firstName);
  const dayCount = ((getDayIndex(lastName) - firstIndex + WEEKDAYS.length) % WEEKDAYS.length) + 1;
  return [...WEEKDAYS, ...WEEKDAYS].slice(firstIndex, firstIndex + dayCount);
}

export function parseWeekdays(text: string): Weekday[] {
  return text
    .toLowerCase()
    .replaceAll('.', '')
    .replace(/\s+/g, ' ')
    .replace(/^(daily|every ?day|all( days| week)?)$/, 'mon-sun')
    .replace(/weekdays?/, 'mon-fri')
    .replace(/weekends?/, 'sat-sun')
    .replace(/\bweds\b/, 'wed')
    .replace(/ ?[-–—] ?| (to|thru|through) /g, '-')
    .split(/(?:[ ,;/&+]|\band\b)+/)
    .flatMap(expandDayRange);
}
