/** Reads a station's local guide within the operator's limits on calls and storage. */
import type { Guide } from '@planeside/domain/guide';
import type { Station } from '@planeside/domain/station';
import { DAY_MS, formatIsoDate, MINUTE_MS, SECOND_MS } from '@planeside/domain/time';
import { like, lt, sql } from 'drizzle-orm';
import { guideCallCounts } from '../models/guide';
import { sourceCacheEntries } from '../models/sourceCache';
import { SourceError } from '../sources/http';
import { createTripadvisorSource, type GuidePlace, type GuideSource } from '../sources/tripadvisor';
import type { ServerContext } from './context';
import type { CacheResult } from './sourceCache';

const CACHE_KEY_PREFIX = 'guide:';
/** An uncached read holds its HTTP request open, so it gets a shorter timeout than a background load. */
const UNCACHED_TIMEOUT_MS = 5 * SECOND_MS;
const UNSET_GUIDE: Guide = { items: null, status: 'unset', asOf: null, credit: null, cacheMinutes: 0 };

/** Counts one call in a single statement. Throws a `SourceError` once `GUIDE_DAILY_CALLS` is reached. */
async function reserveCall({ database, settings, getNow }: ServerContext): Promise<void> {
  const { GUIDE_DAILY_CALLS: callLimit = 0 } = settings;
  const now = getNow();
  const { rowCount } = await database
    .insert(guideCallCounts)
    .values({ day: formatIsoDate(now), callCount: 1 })
    .onConflictDoUpdate({
      target: guideCallCounts.day,
      set: { callCount: sql`${guideCallCounts.callCount} + 1` },
      setWhere: lt(guideCallCounts.callCount, callLimit),
    });
  if (rowCount === 1) return;
  const retryAfterMs = DAY_MS - (now.getTime() % DAY_MS);
  throw new SourceError(`GUIDE_DAILY_CALLS (${callLimit}) is reached for this UTC day`, { retryAfterMs });
}

/** Deletes guides cached under earlier settings when the current settings allow no storage. */
export async function purgeDisallowedGuides({ database, settings }: ServerContext): Promise<void> {
  if (settings.GUIDE_URL && settings.GUIDE_CACHE_MINUTES !== 0) return;
  await database.delete(sourceCacheEntries).where(like(sourceCacheEntries.key, `${CACHE_KEY_PREFIX}%`));
}

export function createGuideReader(context: ServerContext) {
  const { GUIDE_URL: origin, GUIDE_KEY: apiKey, GUIDE_CACHE_MINUTES: cacheMinutes = 0 } = context.settings;
  const guideSource = origin && apiKey ? createTripadvisorSource(origin, apiKey) : null;

  async function loadPlaces(source: GuideSource, station: Station, signal: AbortSignal) {
    await reserveCall(context);
    return source.fetchPlaces(station, signal);
  }

  function readCached(source: GuideSource, station: Station): Promise<CacheResult<GuidePlace[]>> {
    return context.sourceCache.readValue({
      // Keyed by position, so that correcting a station's coordinates also replaces its guide.
      key: `${CACHE_KEY_PREFIX}${station.lat},${station.lng}`,
      lifetimeMs: cacheMinutes * MINUTE_MS,
      load: (signal) => loadPlaces(source, station, signal),
    });
  }

  async function readUncached(source: GuideSource, station: Station): Promise<CacheResult<GuidePlace[]>> {
    try {
      const value = await loadPlaces(source, station, AbortSignal.timeout(UNCACHED_TIMEOUT_MS));
      return { status: 'current', entry: { value, fetchedAt: context.getNow() } };
    } catch (err) {
      if (!(err instanceof SourceError)) throw err;
      context.logger.warn({ err, stationId: station.id }, 'source failed');
      return { status: 'failed', entry: null };
    }
  }

  return async function readGuide(station: Station): Promise<Guide> {
    if (!guideSource) return UNSET_GUIDE;
    const readPlaces = cacheMinutes > 0 ? readCached : readUncached;
    const { status, entry } = await readPlaces(guideSource, station);
    return {
      items: entry?.value.map((place) => ({ ...place, stationId: station.id })) ?? null,
      status,
      asOf: entry?.fetchedAt.toISOString() ?? null,
      credit: guideSource.credit,
      cacheMinutes,
    };
  };
}
