/** A read-through cache in PostgreSQL: readers on all instances share one call to a source. */
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, SECOND_MS } from '@planeside/domain/time';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { Database } from '../core/database';
import type { Logger } from '../core/logger';
import { sourceCacheEntries as entries, type SourceCacheRow } from '../models/sourceCache';
import { getRetryAfterMs } from '../sources/http';

/** How long a reader waits for a source. The load goes on afterwards, for the next reader. */
export const SOURCE_WAIT_MS = 2500;
const LOCK_CHECK_INTERVAL_MS = 50;
/** Longer than any load, so a lock expires only when its instance has died. */
const LOCK_DURATION_MS = 30 * SECOND_MS;
const MIN_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

interface CacheRequest<Value> {
  key: string;
  lifetimeMs: number;
  /** Resolves to a JSON object or array. `signal` aborts when the server stops. */
  load: (signal: AbortSignal) => Promise<Value>;
}

export interface CacheResult<Value> {
  /** `current`: within its lifetime. `pending`: a load is in progress. `failed`: the last load failed. */
  status: 'current' | 'pending' | 'failed';
  /** The last value obtained, however old. It keeps its identity while it is `current`. */
  entry: { value: Value; fetchedAt: Date } | null;
}

export type SourceCache = ReturnType<typeof createSourceCache>;

function toEntry(row: SourceCacheRow | undefined): CacheResult<unknown>['entry'] {
  return row?.fetchedAt ? { value: row.value, fetchedAt: row.fetchedAt } : null;
}

export function createSourceCache(database: Database, logger: Logger, getNow: () => Date) {
  // A row does not change within its lifetime, so the copy in memory needs no invalidation.
  const lastResultByKey = new Map<string, CacheResult<unknown>>();
  const readByKey = new Map<string, Promise<CacheResult<unknown>>>();
  const activeLoads = new Set<Promise<unknown>>();
  const stopController = new AbortController();

  function getTimeAfter(offsetMs: number): Date {
    return new Date(getNow().getTime() + offsetMs);
  }

  async function tryLock({ key, lifetimeMs }: CacheRequest<object>): Promise<boolean> {
    const lock = { lockedUntil: getTimeAfter(LOCK_DURATION_MS), hasFailed: false };
    const { rowCount } = await database
      .insert(entries)
      .values({ key, ...lock })
      .onConflictDoUpdate({
        target: entries.key,
        set: lock,
        setWhere: and(
          or(isNull(entries.lockedUntil), lte(entries.lockedUntil, getNow())),
          or(isNull(entries.fetchedAt), lte(entries.fetchedAt, getTimeAfter(-lifetimeMs))),
        ),
      });
    return rowCount === 1;
  }

  async function loadColumns({ key, load }: CacheRequest<object>): Promise<Partial<SourceCacheRow>> {
    try {
      return { value: await load(stopController.signal), fetchedAt: getNow(), lockedUntil: null };
    } catch (err) {
      if (stopController.signal.aborted) return { lockedUntil: null };
      logger.warn({ err, key }, 'source failed');
      const delayMs = Math.min(Math.max(getRetryAfterMs(err), MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
      return { hasFailed: true, lockedUntil: getTimeAfter(delayMs) };
    }
  }

  /** The lock is a column value, so no connection is held while the source is awaited. */
  function startLoad(request: CacheRequest<object>): Promise<unknown> {
    const activeLoad = loadColumns(request)
      .then((columns) => database.update(entries).set(columns).where(eq(entries.key, request.key)))
      .catch((err: unknown) => logger.error({ err, key: request.key }, 'source cache write failed'))
      .finally(() => activeLoads.delete(activeLoad));
    activeLoads.add(activeLoad);
    return activeLoad;
  }

  async function readThrough(request: CacheRequest<object>): Promise<CacheResult<unknown>> {
    const deadline = performance.now() + SOURCE_WAIT_MS;
    for (;;) {
      const [row] = await database.select().from(entries).where(eq(entries.key, request.key));
      const entry = toEntry(row);
      if (entry && entry.fetchedAt > getTimeAfter(-request.lifetimeMs)) return { status: 'current', entry };

      const isLocked = row?.lockedUntil && row.lockedUntil > getNow();
      if (isLocked && row.hasFailed) return { status: 'failed', entry };
      const remainingMs = deadline - performance.now();
      if (remainingMs <= 0) return { status: 'pending', entry };

      if (isLocked || !(await tryLock(request))) await sleep(LOCK_CHECK_INTERVAL_MS);
      else await Promise.race([startLoad(request), sleep(remainingMs, null, { ref: false })]);
    }
  }

  /** Rejects only when the database fails. `lifetimeMs` must be greater than `SOURCE_WAIT_MS`. */
  async function readValue<Value extends object>(request: CacheRequest<Value>): Promise<CacheResult<Value>> {
    const { key, lifetimeMs } = request;
    let result = lastResultByKey.get(key);
    if (!result?.entry || result.entry.fetchedAt <= getTimeAfter(-lifetimeMs)) {
      const read = readByKey.get(key) ?? readThrough(request).finally(() => readByKey.delete(key));
      readByKey.set(key, read);
      result = await read;
      if (result.status === 'current') lastResultByKey.set(key, result);
    }
    return result as CacheResult<Value>;
  }

  async function stop(): Promise<void> {
    stopController.abort();
    await Promise.all(activeLoads);
  }

  return { readValue, stop };
}
