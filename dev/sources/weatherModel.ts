/** Invented weather as a function of airport and time, so that METAR, TAF and forecast agree. */
import { toRadians } from '@planeside/domain/geo';
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import type { SampleAirport } from './sampleAirports';

export const PHASE_MS = 6 * HOUR_MS;

const CLEAR = {
  windKt: 6,
  gustKt: 0,
  meters: 25_000,
  miles: '10',
  weather: '',
  sky: '',
  spreadC: 9,
  hpa: 1024,
};

/** Each airport moves through these phases, from a starting point of its own. */
const PHASES = [
  CLEAR,
  { ...CLEAR, windKt: 11, meters: 18_000, sky: 'FEW035 SCT120', spreadC: 6, hpa: 1018 },
  { windKt: 14, gustKt: 24, meters: 8000, miles: '5', weather: '-RA', sky: 'BKN018', spreadC: 2, hpa: 1009 },
  {
    windKt: 17,
    gustKt: 0,
    meters: 3000,
    miles: '2',
    weather: 'RA BR',
    sky: 'SCT004 OVC008',
    spreadC: 1,
    hpa: 1003,
  },
  {
    ...CLEAR,
    windKt: 19,
    gustKt: 31,
    meters: 15_000,
    weather: 'VCSH',
    sky: 'SCT025CB BKN045',
    spreadC: 5,
    hpa: 1008,
  },
  { ...CLEAR, windKt: 9, sky: 'FEW040', hpa: 1016 },
  CLEAR,
  { windKt: 2, gustKt: 0, meters: 800, miles: '1/2', weather: 'FG', sky: 'VV002', spreadC: 0, hpa: 1027 },
  { windKt: 5, gustKt: 0, meters: 6000, miles: '4', weather: 'HZ', sky: 'SCT015', spreadC: 3, hpa: 1026 },
];

export type ModelWeather = ReturnType<typeof getModelWeather>;

function getTempC({ lat, lng }: SampleAirport, timeMs: number): number {
  const annualMeanC = 42 * Math.cos(toRadians(lat)) - 15;
  const seasonalC = (-lat / 8) * Math.cos((2 * Math.PI * timeMs) / (365.25 * DAY_MS));
  const dailyC = 3 * Math.sin(2 * Math.PI * (timeMs / DAY_MS + lng / 360 - 0.375));
  return annualMeanC + seasonalC + dailyC;
}

export function getModelWeather(airport: SampleAirport, timeMs: number) {
  const seed = parseInt(airport.icao, 36);
  const phaseIndex = Math.floor(timeMs / PHASE_MS) + (seed % 97);
  const phase = PHASES[phaseIndex % PHASES.length] ?? CLEAR;
  const tempC = getTempC(airport, timeMs);
  return {
    ...phase,
    tempC,
    weather: tempC < 0 ? phase.weather.replace('RA', 'SN').replace('FG', 'FZFG') : phase.weather,
    windDeg: ((phaseIndex * 3) % 36) * 10 + 10,
  };
}
