/** Writes the result of a NOTAM pull to the airports that it concerns. */
import { DAY_MS, toEpochMs } from '@planeside/domain/time';
import { eq, gte, inArray } from 'drizzle-orm';
import { runTransaction, type Database } from '../../core/database';
import { notamAirports } from '../../models/weather';
import type { NotamRecord } from '../../sources/faaNotamRecord';
import { pruneRecords } from './notamList';

/** The changes query does not report a notice that lapses at its estimated end; only a load shows that. */
function getReloadTime(records: NotamRecord[], pulledAt: Date): Date | null {
  const endsMs = records.flatMap(({ validTo, isEndEstimated }) =>
    validTo && isEndEstimated ? toEpochMs(validTo) : [],
  );
  return endsMs.length > 0 ? new Date(Math.max(Math.min(...endsMs), pulledAt.getTime()) + DAY_MS) : null;
}

function listAliases(icao: string, records: NotamRecord[]): string[] {
  const locations = records.flatMap(({ icaoLocation, location }) =>
    icaoLocation === icao ? (location ?? []) : [],
  );
  // In the contiguous US the domestic code is the ICAO code without its K.
  return [...new Set(icao.startsWith('K') ? [icao.slice(1), ...locations] : locations)];
}

export async function saveAirport(
  database: Database,
  icao: string,
  columns: Partial<typeof notamAirports.$inferInsert>,
): Promise<void> {
  await database
    .insert(notamAirports)
    .values({ ...columns, icao })
    .onConflictDoUpdate({ target: notamAirports.icao, set: columns });
}

export async function saveLoad(
  database: Database,
  icao: string,
  loaded: NotamRecord[],
  pulledAt: Date,
): Promise<void> {
  const records = pruneRecords(loaded, pulledAt);
  await saveAirport(database, icao, {
    records,
    aliases: listAliases(icao, loaded),
    syncedAt: pulledAt,
    reloadAt: getReloadTime(records, pulledAt),
    failedAt: null,
    missCount: 0,
  });
}

function groupByLocation(records: NotamRecord[]): Map<string | null, NotamRecord[]> {
  const recordsByLocation = new Map<string | null, NotamRecord[]>();
  for (const record of records) {
    const location = record.icaoLocation ?? record.location;
    if (!recordsByLocation.has(location)) recordsByLocation.set(location, []);
    recordsByLocation.get(location)?.push(record);
  }
  return recordsByLocation;
}

/** Applies `changes` to every airport that was complete at `since` or later. */
export async function saveChanges(
  database: Database,
  since: Date,
  changes: NotamRecord[],
  pulledAt: Date,
): Promise<void> {
  const changesByLocation = groupByLocation(changes);
  const listChanges = (airport: { icao: string; aliases: string[] }) =>
    [airport.icao, ...airport.aliases].flatMap((location) => changesByLocation.get(location) ?? []);

  await runTransaction(database, async (transaction) => {
    const syncedAirports = await transaction
      .update(notamAirports)
      .set({ syncedAt: pulledAt, failedAt: null, missCount: 0 })
      .where(gte(notamAirports.syncedAt, since))
      .returning({ icao: notamAirports.icao, aliases: notamAirports.aliases });
    const changedIcaos = syncedAirports
      .filter((airport) => listChanges(airport).length > 0)
      .map(({ icao }) => icao);
    const changedAirports = await transaction
      .select()
      .from(notamAirports)
      .where(inArray(notamAirports.icao, changedIcaos));

    for (const airport of changedAirports) {
      const records = pruneRecords([...airport.records, ...listChanges(airport)], pulledAt);
      const reloadAt = getReloadTime(records, pulledAt);
      const isReloadDueSooner = reloadAt && airport.reloadAt && airport.reloadAt < reloadAt;
      await transaction
        .update(notamAirports)
        .set({ records, reloadAt: isReloadDueSooner ? airport.reloadAt : reloadAt })
        .where(eq(notamAirports.icao, airport.icao));
    }
  });
}
