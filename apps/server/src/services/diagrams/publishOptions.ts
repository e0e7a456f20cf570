/** Validates the options of `admin diagram` as they were typed. */
import { createLineSchema } from '@planeside/domain/text';
import { instantSchema } from '@planeside/domain/instant';
import { OperatorError } from '../../core/operatorError';
import type { StationPin } from '../../models/diagrams';
import type { Airport } from './airports';
import type { NewEdition } from './storage';

export interface PublishOptions {
  from?: string;
  until?: string;
  credit?: string;
  /** Each is `STATION:X,Y`. */
  pin?: string[];
}

export type EditionDetails = Pick<NewEdition, 'effectiveFrom' | 'effectiveUntil' | 'credit' | 'pins'>;

const MAX_CREDIT_LENGTH = 200;
export const creditSchema = createLineSchema(MAX_CREDIT_LENGTH);

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

/** Rewrites a leading `21 JAN 2027`, as charts print it, to `2027-01-21`. */
function normalizeDate(text: string): string {
  return text.replace(
    /^(\d\d?)[ -]?([A-Z]{3})[A-Z]*[ -]?(\d{4})/,
    (_match, day: string, month: string, year: string) =>
      [year, String(MONTHS.indexOf(month) + 1).padStart(2, '0'), day.padStart(2, '0')].join('-'),
  );
}

/** A missing time of day is 00:00, and a missing offset is UTC, never the machine's zone. */
function parseTime(optionName: string, text: string): Date {
  const match = /^(\d{4}-\d\d-\d\d)(?:[T ]([\d:.]+) ?(?:Z|UTC|([+-]\d\d:\d\d))?)?$/.exec(
    normalizeDate(text.trim().toUpperCase()),
  );
  const [, date = '', clock = '00:00', offset = 'Z'] = match ?? [];
  const result = instantSchema.safeParse(`${date}T${clock}${offset}`);
  if (result.success) return new Date(result.data);
  throw new OperatorError(
    `${optionName} "${text}" is not a date such as 2027-01-21, "21 Jan 2027" or 2027-01-21T09:01Z.`,
  );
}

function parsePin(text: string, { icao, stations }: Airport): StationPin {
  const [, stationId = '', xText, yText] = /^(.+?)\s*:\s*([\d.]+)\s*,\s*([\d.]+)$/.exec(text.trim()) ?? [];
  const pin = { stationId, x: Number(xText), y: Number(yText) };
  if (!(pin.x <= 1 && pin.y <= 1)) {
    throw new OperatorError(
      `--pin "${text}" must be STATION:X,Y, with X and Y from 0 to 1, such as teb:0.42,0.61.`,
    );
  }
  const stationIds = stations.map((station) => station.id);
  if (!stationIds.includes(stationId)) {
    throw new OperatorError(
      `--pin names "${stationId}", but the stations at ${icao} are: ${stationIds.join(', ')}.`,
    );
  }
  return pin;
}

export function parsePublishOptions(options: PublishOptions, airport: Airport, now: Date): EditionDetails {
  const effectiveFrom = options.from === undefined ? now : parseTime('--from', options.from);
  const effectiveUntil = options.until === undefined ? null : parseTime('--until', options.until);
  if (effectiveUntil && effectiveUntil <= effectiveFrom) {
    throw new OperatorError('--until must be later than --from, which defaults to now.');
  }
  const credit = creditSchema.safeParse(options.credit ?? '');
  if (!credit.success)
    throw new OperatorError(`--credit must be one line of at most ${MAX_CREDIT_LENGTH} characters.`);
  const pins = (options.pin ?? []).map((text) => parsePin(text, airport));
  if (new Set(pins.map((pin) => pin.stationId)).size < pins.length) {
    throw new OperatorError('--pin names the same station twice.');
  }
  return { effectiveFrom, effectiveUntil, credit: credit.data || null, pins };
}
