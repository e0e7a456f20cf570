/** Brings the drawn runway diagrams up to date with the network. */
import { findEditionInForce } from '@planeside/domain/diagramRules';
import pMap from 'p-map';
import type { Database } from '../../core/database';
import { publishEvent } from '../../core/eventBus';
import { groupBy } from '@planeside/domain/groupBy';
import { computeAirportHash, listAirports, type Airport } from './airports';
import {
  deleteEditions,
  findGroundLayout,
  insertEdition,
  listEditions,
  updateEditions,
  type EditionSummary,
} from './storage';

interface RedrawOptions {
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Each airport encodes three images at once, so two keep Node's four worker threads busy. */
const CONCURRENT_AIRPORT_COUNT = 2;
/** Each announcement makes every server reload its catalog, so new airports are announced in batches. */
const AIRPORTS_PER_ANNOUNCEMENT = 50;

function isOutdated(airport: Airport | undefined, editions: EditionSummary[]): boolean {
  if (!airport) return editions.some((edition) => !edition.hasGroundLayout);
  if (editions.length === 0) return airport.runways.length > 0;
  const airportHash = computeAirportHash(airport);
  return editions.some((edition) => edition.airportHash !== airportHash);
}

/**
 * Replaces the runway editions of `icao`. An edition with a ground layout keeps its dates and credit,
 * and outlives its stations, so that an import with a mistyped code loses nothing.
 */
async function redrawAirport(database: Database, icao: string): Promise<void> {
  // Imported here because sharp and the fonts are slow to load, and most imports redraw nothing.
  const { renderRunwayEdition } = await import('./runwayEdition');

  await updateEditions(database, icao, async (transaction, allEditions) => {
    const editions = allEditions.filter((edition) => edition.kind === 'runway');
    // The old images are deleted, so servers must stop listing them at once.
    if (editions.length > 0) await publishEvent(transaction, 'catalog_changed');
    const layoutEditions = editions.filter((edition) => edition.hasGroundLayout);
    await deleteEditions(
      transaction,
      editions.filter((edition) => !edition.hasGroundLayout),
    );
    const [airport] = await listAirports(transaction, icao);
    if (!airport) return;

    for (const edition of layoutEditions) {
      const { effectiveFrom, effectiveUntil, credit } = edition;
      const groundLayout = await findGroundLayout(transaction, edition.id);
      await deleteEditions(transaction, [edition]);
      await insertEdition(
        transaction,
        await renderRunwayEdition(airport, { effectiveFrom, effectiveUntil, credit, groundLayout }),
      );
    }

    const now = new Date();
    if (airport.runways.length > 0 && !findEditionInForce(layoutEditions, now)) {
      const fields = { effectiveFrom: now, effectiveUntil: null, credit: null, groundLayout: null };
      await insertEdition(transaction, await renderRunwayEdition(airport, fields));
    }
  });
}

/** Redraws the airports whose runways or stations have changed, and returns how many there were. */
export async function redrawRunwayDiagrams(
  database: Database,
  { onProgress }: RedrawOptions = {},
): Promise<number> {
  const airportByIcao = new Map((await listAirports(database)).map((airport) => [airport.icao, airport]));
  const editions = (await listEditions(database)).filter((edition) => edition.kind === 'runway');
  const editionsByIcao = groupBy(editions, (edition) => edition.icao);
  const outdatedIcaos = [...new Set([...airportByIcao.keys(), ...editionsByIcao.keys()])].filter((icao) =>
    isOutdated(airportByIcao.get(icao), editionsByIcao.get(icao) ?? []),
  );

  let completedCount = 0;
  await pMap(
    outdatedIcaos,
    async (icao) => {
      await redrawAirport(database, icao);
      completedCount += 1;
      onProgress?.(completedCount, outdatedIcaos.length);
      if (completedCount % AIRPORTS_PER_ANNOUNCEMENT === 0 || completedCount === outdatedIcaos.length) {
        await publishEvent(database, 'catalog_changed');
      }
    },
    { concurrency: CONCURRENT_AIRPORT_COUNT },
  );
  return completedCount;
}
