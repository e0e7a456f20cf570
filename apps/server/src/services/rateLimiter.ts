/** Rate limits, counted in PostgreSQL so that they hold across instances. */
import { hash } from 'node:crypto';
import { ApiError } from '@planeside/domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@planeside/domain/time';
import { getTableName, inArray } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database, Queryable } from '../core/database';
import { rateLimits } from '../models/rateLimits';

const LIMITS = {
  authRequestsPerIp: { maxCount: 1000, windowMs: 10 * MINUTE_MS },
  signInsPerEmail: { maxCount: 20, windowMs: 15 * MINUTE_MS },
  codeRequestsPerEmail: { maxCount: 10, windowMs: HOUR_MS },
  codeAttemptsPerEmail: { maxCount: 50, windowMs: DAY_MS },
  writesPerUser: { maxCount: 1000, windowMs: MINUTE_MS },
  writesPerIp: { maxCount: 10_000, windowMs: MINUTE_MS },
};
type LimitName = keyof typeof LIMITS;

/** A batched limit can be exceeded by about one batch on each instance. */
const BATCHES_PER_LIMIT = 20;

export type RateLimiter = ReturnType<typeof createRateLimiter>;

/** `subject` is an e-mail address, a user id or an IP address, and is stored only as a hash. */
function getCounterKey(name: string, subject: string): string {
  return `${name}:${hash('sha256', subject)}`;
}

function createLimitError(waitMs: number): ApiError {
  const minuteCount = Math.ceil(waitMs / MINUTE_MS);
  const [count, unit] = minuteCount > 60 ? [Math.ceil(waitMs / HOUR_MS), 'hour'] : [minuteCount, 'minute'];
  return new ApiError(
    'rate_limited',
    `Too many attempts. Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`,
    {
      retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
    },
  );
}

/** Deletes the counters of `subjects` for the limits in `names`, by default all of them. */
export async function deleteCounters(
  queryable: Queryable,
  subjects: string[],
  names = Object.keys(LIMITS) as LimitName[],
): Promise<void> {
  const keys = names.flatMap((name) => subjects.map((subject) => getCounterKey(name, subject)));
  await queryable.delete(rateLimits).where(inArray(rateLimits.key, keys));
}

/** `factor` multiplies every limit. */
export function createRateLimiter(database: Database, factor: number) {
  // One store serves every limit: each call names its own window and compares the total itself.
  const store = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: 0,
    duration: 0,
  });

  const getMaxCount = (name: LimitName) => Math.ceil(LIMITS[name].maxCount * factor);

  /** Adds `count` and returns how long `subject` must wait, or 0 while it is within the limit. */
  async function addToCounter(name: LimitName, subject: string, count: number): Promise<number> {
    const customDuration = LIMITS[name].windowMs / SECOND_MS;
    const counter = await store.penalty(getCounterKey(name, subject), count, { customDuration });
    return counter.consumedPoints > getMaxCount(name) ? counter.msBeforeNext : 0;
  }

  /** Counts one request, at the cost of one statement. Throws `rate_limited` above the limit. */
  async function consume(name: LimitName, subject: string): Promise<void> {
    const waitMs = await addToCounter(name, subject, 1);
    if (waitMs > 0) throw createLimitError(waitMs);
  }

  /** Returns a `consume` for hot paths, which counts in memory and reaches PostgreSQL once per batch. */
  function createBatchedConsumer(name: LimitName): (subject: string) => Promise<void> {
    const batchSize = Math.ceil(getMaxCount(name) / BATCHES_PER_LIMIT);
    const usageBySubject = new Map<string, { pendingCount: number; blockedUntil: number }>();
    let windowEnd = 0;

    /** Forgets partial batches, which also bounds the map to the subjects of one window. */
    function startWindow(now: number): void {
      windowEnd = now + LIMITS[name].windowMs;
      for (const [subject, { blockedUntil }] of usageBySubject) {
        if (blockedUntil <= now) usageBySubject.delete(subject);
      }
    }

    return async (subject) => {
      const now = Date.now();
      if (now >= windowEnd) startWindow(now);
      const usage = usageBySubject.get(subject) ?? { pendingCount: 0, blockedUntil: 0 };
      usageBySubject.set(subject, usage);

      if (usage.blockedUntil <= now) usage.pendingCount += 1;
      if (usage.pendingCount === batchSize) {
        usage.pendingCount = 0;
        const waitMs = await addToCounter(name, subject, batchSize);
        if (waitMs > 0) usage.blockedUntil = now + waitMs;
      }
      if (usage.blockedUntil > now) throw createLimitError(usage.blockedUntil - now);
    };
  }

  return { consume, createBatchedConsumer };
}
