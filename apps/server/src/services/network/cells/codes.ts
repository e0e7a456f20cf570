/** Cells that hold airport codes, runway designators, countries and time zones. */
import { airportIcaoSchema } from '@planeside/domain/prearrival';
import { createCodeSchema } from '@planeside/domain/text';
import { getCountries } from 'libphonenumber-js/max';
import { CellError, createSchemaParser } from './cellParser';

export const parseIcao = createSchemaParser(airportIcaoSchema);
export const parseIata = createSchemaParser(
  createCodeSchema(/^[A-Z]{3}$/, 'Use the 3-letter IATA code, such as AMS.'),
);

/** Restores the leading zero, so that `6l` is `06L`. A designator such as `H1` or `NE` is kept. */
export function parseRunwayEnd(text: string): string {
  const designator = text.toUpperCase().replace(/^(RUNWAY|RWY)|\s/g, '');
  if (!/^[A-Z\d]{1,4}$/.test(designator))
    throw new CellError('Use one runway designator, such as 06 or 18R.');
  return designator.replace(/^\d(?!\d)/, '0$&');
}

const COUNTRIES_WITHOUT_PHONE_PLAN = ['AQ', 'BV', 'GS', 'HM', 'PN', 'TF', 'UM'];
const COUNTRY_CODES = new Set([...getCountries(), ...COUNTRIES_WITHOUT_PHONE_PLAN]);
const COUNTRY_ALIASES = new Map([
  ['UK', 'GB'],
  ['USA', 'US'],
  ['UAE', 'AE'],
]);

export function parseCountry(text: string): string {
  const code = COUNTRY_ALIASES.get(text.toUpperCase()) ?? text.toUpperCase();
  if (!COUNTRY_CODES.has(code)) throw new CellError('Use the 2-letter ISO country code, such as NL.');
  return code;
}

const UNKNOWN_ZONE_MESSAGE = 'Unknown time zone. Use its IANA name, such as Europe/Amsterdam.';
const GEOGRAPHIC_ZONE = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Europe|Indian|Pacific)\//i;

// Constructing an `Intl.DateTimeFormat` costs more than parsing the rest of a row.
const resolvedZoneByName = new Map<string, string>();

function resolveTimeZone(name: string): string {
  try {
    const zone =
      resolvedZoneByName.get(name) ??
      new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
    resolvedZoneByName.set(name, zone);
    return zone;
  } catch (error) {
    throw new CellError(UNKNOWN_ZONE_MESSAGE, { cause: error });
  }
}

export function parseTimeZone(text: string): string {
  const name = text.replaceAll(' ', '_');
  // `Intl` also takes abbreviations, but reads BST as Bangladesh and EST as a zone with no summer time.
  if (!name.includes('/') && name.toUpperCase() !== 'UTC') throw new CellError(UNKNOWN_ZONE_MESSAGE);
  const resolvedName = resolveTimeZone(name);
  if (resolvedName.toLowerCase() === name.toLowerCase() || !GEOGRAPHIC_ZONE.test(name)) return resolvedName;
  // `Intl` resolves a renamed zone to its former name, such as Europe/Kyiv to Europe/Kiev.
  return name.toLowerCase().replace(/(?<![a-z])[a-z]/g, (letter) => letter.toUpperCase());
}
