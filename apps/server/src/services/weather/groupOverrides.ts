/** Decoders for the kinds of group that metar-taf-parser drops, misreads or throws on. */
import { METERS_PER_NAUTICAL_MILE, METERS_PER_STATUTE_MILE } from '@planeside/domain/geo';
import type { Metar } from '@planeside/domain/weather';
import { KNOTS_PER_MPS, type Conditions } from '@planeside/domain/weatherConditions';

/** The fields that one group gives. Empty for a group that only says "not reported". */
export type GroupValues = Partial<Metar>;

/** Returns `null` for an impossible value. */
type GroupDecoder = (match: RegExpExecArray) => GroupValues | null;

const MAX_WIND_KT = 200;
const MIN_TEMP_C = -90;
const MAX_TEMP_C = 60;

/** `M05` is -5, and `M00` is 0. */
export function parseCelsius(text: string): number {
  return Number(text.replace('M', '-')) || 0;
}

export function toKnots(speed: number, unit: string | undefined): number {
  if (unit === 'KT') return speed;
  return Math.round(speed * (unit === 'MPS' ? KNOTS_PER_MPS : 1000 / METERS_PER_NAUTICAL_MILE));
}

const decodeWind: GroupDecoder = ([, direction = '', speed, gust, unit]) => {
  const dirDeg = /\d/.test(direction) ? Number(direction) : null;
  const speedKt = toKnots(Number(speed), unit);
  const gustKt = gust ? toKnots(Number(gust), unit) : null;
  if ((dirDeg ?? 0) > 360 || Math.max(speedKt, gustKt ?? 0) > MAX_WIND_KT) return null;
  return {
    wind: { dirDeg, speedKt, gustKt, ...(direction === '///' && { isDirectionMissing: true }) },
    windUnit: unit === 'MPS' ? 'm/s' : 'kt',
  };
};

const decodeTemperature: GroupDecoder = ([, temperature, dewPoint]) => {
  const tempC = temperature ? parseCelsius(temperature) : null;
  const dewPointC = dewPoint ? parseCelsius(dewPoint) : null;
  const isPossible = [tempC ?? 0, dewPointC ?? 0].every(
    (value) => value >= MIN_TEMP_C && value <= MAX_TEMP_C,
  );
  return isPossible ? { tempC, dewPointC } : null;
};

export const GROUP_OVERRIDES: [RegExp, GroupDecoder][] = [
  // Slashes, or M at US military stations, replace a value that was not observed.
  [/^(M|(RE|[QA]|R\d\d[LCR]?)?\/+(KT|MPS|SM)?)$/, () => ({})],
  // The library takes any five digits for a wind, and loses estimated winds, KMH and speeds from 100.
  [/^E?(VRB|\d{3}|\/{3})P?(\d{2,3})(?:GP?(\d{2,3}))?(KT|MPS|KMH)[A-Z]?$/, decodeWind],
  [/^(\d{3})V(\d{3})$/, ([, from, to]) => ({ windVariation: { fromDeg: Number(from), toDeg: Number(to) } })],
  [
    /^(\d{1,2})KM(?:NDV)?$/,
    ([, kilometers]) => ({ visibilityM: Number(kilometers) * 1000, visibilityUnit: 'm' }),
  ],
  // The library loses sixteenths of a mile and rounds eighths.
  [
    /^(M)?(?:(\d) ?)?(\d)\/(2|4|8|16)SM$/,
    ([, lessThan, whole = 0, numerator, denominator]) => ({
      visibilityM: (Number(whole) + Number(numerator) / Number(denominator)) * METERS_PER_STATUTE_MILE,
      visibilityBound: lessThan ? 'below' : null,
      visibilityUnit: 'SM',
    }),
  ],
  [
    /^(\d{4})(?:([NS][EW]?|[EW])|\/\/)$/,
    ([, meters, direction = null]) => ({ minimumVisibility: { distanceM: Number(meters), direction } }),
  ],
  [/^NSW$/, () => ({ weather: [] })],
  [/^(SKC|CLR|NSC|NCD)$/, ([code]) => ({ clearSky: code as Conditions['clearSky'] })],
  [/^VV\/{3}$/, () => ({ clouds: [{ cover: 'VV', baseFt: null, type: null }] })],
  [
    /^\/{3}(\d{3})?\/*(CB|TCU)?$/,
    ([, base, type = null]) => ({
      clouds: [{ cover: null, baseFt: base ? Number(base) * 100 : null, type }],
    }),
  ],
  // The library needs both values, and accepts impossible ones.
  [/^(?:(M?\d\d)|\/\/)\/(?:(M?\d\d)|\/\/|XX|MM?)?$/, decodeTemperature],
];
