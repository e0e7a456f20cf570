/** Cells that hold coordinates, frequencies and lengths, with a decimal point or a decimal comma. */
import { getDistanceM, type Coordinates } from '@planeside/domain/geo';
import { CellError, type RowContext } from './cellParser';

const FREQUENCY_RANGE_KHZ = { min: 118_000, max: 136_975 };
const MAX_RUNWAY_DIMENSION_FT = 30_000;
const MAX_RUNWAY_DISTANCE_KM = 100;

/** `NaN` for anything but a plain decimal number, which then fails every range check. */
export function toDecimal(text: string): number {
  const normalized = text.replace(',', '.').replace(/^[−–]/, '-');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(normalized) ? Number(normalized) : NaN;
}

function parseDegrees(text: string, maxDegrees: number, [positive, negative]: [string, string]): number {
  const compactText = text.toUpperCase().replace(/\s*°\s*/, ' ');
  const hemisphere = [positive, negative].find(
    (letter) => compactText.startsWith(letter) || compactText.endsWith(letter),
  );
  const degrees = toDecimal(compactText.replace(hemisphere ?? '', '').trim());
  if (!(Math.abs(degrees) <= maxDegrees) || (hemisphere && degrees < 0)) {
    throw new CellError(`Use decimal degrees from -${maxDegrees} to ${maxDegrees}, such as 52.3086.`);
  }
  // JSON has no negative zero, so storing one would make the station look changed on every import.
  if (degrees === 0) return 0;
  return hemisphere === negative ? -degrees : degrees;
}

export function parseLatitude(text: string): number {
  return parseDegrees(text, 90, ['N', 'S']);
}

export function parseLongitude(text: string): number {
  return parseDegrees(text, 180, ['E', 'W']);
}

/** A lost minus sign or another airport's row would otherwise be drawn as this airport's diagram. */
function rejectDistantPosition(
  position: Partial<Coordinates>,
  { station: { lat, lng } = {} }: RowContext,
): void {
  if (lat === undefined || lng === undefined) return;
  const distanceKm = Math.round(getDistanceM({ lat, lng }, { lat, lng, ...position }) / 1000);
  if (distanceKm > MAX_RUNWAY_DISTANCE_KM) {
    throw new CellError(`This is ${distanceKm} km from the station at ${lat}, ${lng}. Check both positions.`);
  }
}

export function parseRunwayLatitude(text: string, context: RowContext): number {
  const lat = parseLatitude(text);
  rejectDistantPosition({ lat }, context);
  return lat;
}

export function parseRunwayLongitude(text: string, context: RowContext): number {
  const lng = parseLongitude(text);
  rejectDistantPosition({ lng }, context);
  return lng;
}

/** No channel name ends in 20 or 70 kHz, so 127.87 can only be the short form of 127.875. */
export function parseFrequencyMhz(text: string): number {
  const typedKhz = Math.round(toDecimal(text.replace(/ ?MHz$/i, '')) * 1000);
  const khz = typedKhz % 50 === 20 ? typedKhz + 5 : typedKhz;
  if (!(khz >= FREQUENCY_RANGE_KHZ.min && khz <= FREQUENCY_RANGE_KHZ.max)) {
    throw new CellError('Use a frequency from 118.000 to 136.975 MHz.');
  }
  return khz / 1000;
}

/** No runway is 12.467 ft long, so a separator before exactly three digits groups thousands. */
export function parseFeet(text: string): number {
  const digits = text.replace(/ ?(ft\.?|feet|')$/i, '').replace(/^(\d{1,2})[.,'’ ](\d{3})(?!\d)/, '$1$2');
  const feet = Math.round(toDecimal(digits));
  if (!(feet >= 1 && feet <= MAX_RUNWAY_DIMENSION_FT)) {
    throw new CellError(`Use a number of feet from 1 to ${MAX_RUNWAY_DIMENSION_FT}.`);
  }
  return feet;
}
