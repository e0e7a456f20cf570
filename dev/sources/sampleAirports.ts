/** The airports that the stand-ins know, so that their weather and notices fit the sample network. */
import { fileURLToPath } from 'node:url';
import { getDistanceM, type Coordinates } from '@planeside/domain/geo';
import { readNetwork } from '../../apps/server/src/services/network/readNetwork';

export interface SampleAirport extends Coordinates {
  icao: string;
  runways: string[];
}

const SAME_AIRPORT_DISTANCE_M = 10_000;

export function isUsAirport({ icao }: SampleAirport): boolean {
  return /^(K|P|TJ)/.test(icao);
}

/** An airport outside the sample network gets a temperate position. */
export async function loadSampleAirports() {
  const { stations } = await readNetwork(fileURLToPath(new URL('../network', import.meta.url)));
  const airports = stations.map(({ icao, lat, lng, runways = [] }) => ({
    icao,
    lat,
    lng,
    runways: runways.map(({ end1, end2 }) => `${end1}/${end2}`),
  }));
  const unknownAirport = { icao: 'ZZZZ', lat: 45, lng: 0, runways: [] };
  return {
    findByIcao: (icao: string): SampleAirport =>
      airports.find((airport) => airport.icao === icao) ?? { ...unknownAirport, icao },
    findByPosition: (position: Coordinates): SampleAirport =>
      airports.find((airport) => getDistanceM(airport, position) < SAME_AIRPORT_DISTANCE_M) ?? {
        ...unknownAirport,
        ...position,
      },
    airports,
  };
}
