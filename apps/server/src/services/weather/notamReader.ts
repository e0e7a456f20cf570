/** Reads an airport's stored NOTAMs. A read never calls the source; a miss moves the airport up the queue. */
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@planeside/domain/time';
import type { Notam } from '@planeside/domain/weather';
import { getRemainingLifetimeMs } from '@planeside/domain/weatherRules';
import { eq, sql } from 'drizzle-orm';
import { notamAirports } from '../../models/weather';
import type { ServerContext } from '../context';
import { SOURCE_WAIT_MS, type CacheResult } from '../sourceCache';
import { listNotams } from './notamList';

const LOAD_CHECK_INTERVAL_MS = 100;
/** The share of the pull interval for which a result is reused without asking the database. */
const REUSE_FRACTION = 0.05;

export function createNotamReader({ database, settings, getNow }: ServerContext) {
  const intervalMs = settings.NOTAM_PULL_SECONDS * SECOND_MS;
  // With a longer interval the next pull would rarely come in time, so the reader does not wait for it.
  const waitMs = intervalMs < SOURCE_WAIT_MS ? SOURCE_WAIT_MS : 0;
  const recentByIcao = new Map<string, { result: CacheResult<Notam[]>; readAtMs: number }>();

  async function readStored(icao: string): Promise<CacheResult<Notam[]>> {
    const [airport] = await database.select().from(notamAirports).where(eq(notamAirports.icao, icao));
    const entry = airport?.syncedAt
      ? { value: listNotams(airport.records, getNow()), fetchedAt: airport.syncedAt }
      : null;
    if (entry && getRemainingLifetimeMs('notams', entry.fetchedAt, getNow()) > 0)
      return { status: 'current', entry };
    return { status: airport?.failedAt ? 'failed' : 'pending', entry };
  }

  async function recordMiss(icao: string): Promise<void> {
    await database
      .insert(notamAirports)
      .values({ icao, missCount: 1 })
      .onConflictDoUpdate({
        target: notamAirports.icao,
        set: { missCount: sql`${notamAirports.missCount} + 1` },
      });
  }

  return async function readNotams(icao: string): Promise<CacheResult<Notam[]>> {
    const readAtMs = getNow().getTime();
    const recent = recentByIcao.get(icao);
    if (recent && Math.abs(readAtMs - recent.readAtMs) < intervalMs * REUSE_FRACTION) return recent.result;

    const deadline = performance.now() + waitMs;
    let result = await readStored(icao);
    if (result.status !== 'current') await recordMiss(icao);
    while (result.status === 'pending' && performance.now() < deadline) {
      await sleep(LOAD_CHECK_INTERVAL_MS);
      result = await readStored(icao);
    }
    if (result.status === 'current') recentByIcao.set(icao, { result, readAtMs });
    return result;
  };
}
