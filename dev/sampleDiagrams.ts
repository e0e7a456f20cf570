/** Publishes invented ground layouts for a few airports of the sample network. */
import type { Database } from '../apps/server/src/core/database';
import { listAirports } from '../apps/server/src/services/diagrams/airports';
import { listEditions } from '../apps/server/src/services/diagrams/storage';
import { createSampleLayout, type TerminalSite } from './sampleLayout';

interface SampleAirport {
  icao: string;
  terminal?: TerminalSite;
}

const SAMPLE_AIRPORTS: SampleAirport[] = [
  { icao: 'EHAM', terminal: { lat: 52.3085, lng: 4.76, headingDeg: 87 } },
  { icao: 'KTEB' },
  { icao: 'YSSY', terminal: { lat: -33.9352, lng: 151.1675, headingDeg: 168 } },
];
const SAMPLE_CREDIT = 'Sample layout, not the real taxiways';

async function publishSampleDiagram(database: Database, { icao, terminal }: SampleAirport): Promise<void> {
  if ((await listEditions(database, icao)).some((edition) => edition.hasGroundLayout)) return;
  const [airport] = await listAirports(database, icao);
  const geoJson = airport && createSampleLayout(airport, terminal);
  if (!geoJson) return;
  // Imported here so that a restart with nothing to publish does not load sharp.
  const { publishDiagram } = await import('../apps/server/src/services/diagrams/publishing');
  await publishDiagram(database, icao, geoJson, { credit: SAMPLE_CREDIT });
}

/** Skips an airport that already has a ground layout or is not in the network. */
export async function publishSampleDiagrams(database: Database): Promise<void> {
  await Promise.all(SAMPLE_AIRPORTS.map((airport) => publishSampleDiagram(database, airport)));
}
