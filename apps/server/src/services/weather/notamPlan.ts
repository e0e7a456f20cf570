/** Decides what the next NOTAM pull is spent on: loading one airport, or the changes for all loaded ones. */
import { DAY_MS, MINUTE_MS } from '@planeside/domain/time';
import { LIFETIME_MS_BY_PART } from '@planeside/domain/weatherRules';
import { gt, min, sql } from 'drizzle-orm';
import type { Database } from '../../core/database';
import { notamAirports } from '../../models/weather';

export type NotamPull = { kind: 'load'; icao: string } | { kind: 'changes'; since: Date };

/** Changes are requested from this long before the last pull, to allow for clock skew and late indexing. */
export const CHANGES_OVERLAP_MS = 5 * MINUTE_MS;
/** The source refuses a changes query that reaches back more than 24 hours. */
const MAX_SYNC_GAP_MS = DAY_MS - 2 * CHANGES_OVERLAP_MS;

/** Waiting readers come first, then the soonest arrival, then the most favorites. A failed airport goes last. */
async function findAirportToLoad(
  database: Database,
  now: Date,
  syncCutoff: Date,
): Promise<string | undefined> {
  const { rows } = await database.execute<{ icao: string }>(sql`
    select station.icao
    from stations station
    left join notam_airports airport on airport.icao = station.icao
    left join (
      select station_id, min(eta_utc) as eta_utc from trips
      where eta_utc > ${now} and is_open group by station_id
    ) arrival on arrival.station_id = station.id
    left join (
      select station_id, count(*) as user_count from favorites group by station_id
    ) favorite on favorite.station_id = station.id
    where (not station.retired or airport.miss_count > 0)
      and (airport.synced_at is null or airport.synced_at <= ${syncCutoff} or airport.reload_at <= ${now})
    order by
      coalesce(airport.miss_count, 0) desc,
      airport.failed_at nulls first,
      arrival.eta_utc nulls last,
      favorite.user_count desc nulls last,
      airport.synced_at nulls first,
      station.icao
    limit 1`);
  return rows[0]?.icao;
}

/** `null` when the network has no station. */
export async function planPull(
  database: Database,
  now: Date,
  intervalMs: number,
  previousKind: NotamPull['kind'] | null,
): Promise<NotamPull | null> {
  const syncCutoff = new Date(now.getTime() - MAX_SYNC_GAP_MS);
  const [loaded] = await database
    .select({ oldestSync: min(notamAirports.syncedAt) })
    .from(notamAirports)
    .where(gt(notamAirports.syncedAt, syncCutoff));
  const since = loaded?.oldestSync;

  // Changes interrupt the loads in time to keep every loaded airport within its lifetime, but never
  // twice in a row, so that a long interval or a failing changes query cannot starve the loads.
  const areChangesDue =
    since && now.getTime() - since.getTime() >= LIFETIME_MS_BY_PART.notams - 2 * intervalMs - MINUTE_MS;
  if (areChangesDue && previousKind !== 'changes') return { kind: 'changes', since };

  const icao = await findAirportToLoad(database, now, syncCutoff);
  if (icao) return { kind: 'load', icao };
  return since ? { kind: 'changes', since } : null;
}
