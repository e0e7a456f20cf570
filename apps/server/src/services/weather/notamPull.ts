/** Makes one NOTAM pull, when the interval that all instances share has passed. */
import { HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { gte, lte, sql } from 'drizzle-orm';
import type { Database } from '../../core/database';
import type { Logger } from '../../core/logger';
import { notamAirports, notamPullSchedule } from '../../models/weather';
import type { NotamSource } from '../../sources/faaNotams';
import { getRetryAfterMs } from '../../sources/http';
import { CHANGES_OVERLAP_MS, planPull, type NotamPull } from './notamPlan';
import { saveAirport, saveChanges, saveLoad } from './notamStore';

/** Longer than any pull, so a claim expires only when its instance has died. */
const CLAIM_DURATION_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

interface NotamPuller {
  database: Database;
  logger: Logger;
  getNow: () => Date;
  source: NotamSource;
  intervalMs: number;
}

function getDatabaseTimeAfter(delayMs: number) {
  return sql`now() + ${delayMs} * interval '1 millisecond'`;
}

/** Resolves to the schedule's row when this instance may pull now. */
async function claimPull({ database, intervalMs }: NotamPuller) {
  const claim = { nextPullAt: getDatabaseTimeAfter(intervalMs + CLAIM_DURATION_MS) };
  const [schedule] = await database
    .insert(notamPullSchedule)
    .values(claim)
    .onConflictDoUpdate({
      target: notamPullSchedule.id,
      set: claim,
      setWhere: lte(notamPullSchedule.nextPullAt, sql`now()`),
    })
    .returning();
  return schedule;
}

async function executePull(
  { database, source, getNow }: NotamPuller,
  pull: NotamPull,
  signal: AbortSignal,
): Promise<void> {
  const pulledAt = getNow();
  if (pull.kind === 'load') {
    await saveLoad(database, pull.icao, await source.fetchAirport(pull.icao, signal), pulledAt);
  } else {
    const changes = await source.fetchChanges(new Date(pull.since.getTime() - CHANGES_OVERLAP_MS), signal);
    await saveChanges(database, pull.since, changes, pulledAt);
  }
}

async function recordFailure({ database, getNow }: NotamPuller, pull: NotamPull): Promise<void> {
  const failure = { failedAt: getNow(), missCount: 0 };
  if (pull.kind === 'load') await saveAirport(database, pull.icao, failure);
  else await database.update(notamAirports).set(failure).where(gte(notamAirports.syncedAt, pull.since));
}

export async function pullNotamsIfDue(puller: NotamPuller, signal: AbortSignal): Promise<void> {
  const { database, logger, getNow, intervalMs } = puller;
  const schedule = await claimPull(puller);
  if (!schedule) return;

  const pull = await planPull(database, getNow(), intervalMs, schedule.previousKind);
  let delayMs = pull ? intervalMs : 0;
  try {
    if (pull) await executePull(puller, pull, signal);
  } catch (err) {
    delayMs = Math.max(intervalMs, Math.min(getRetryAfterMs(err), MAX_RETRY_DELAY_MS));
    if (pull && !signal.aborted) {
      logger.warn({ err, pull }, 'NOTAM pull failed');
      await recordFailure(puller, pull);
    }
  }
  // Counted from the end of this pull, so the source never sees two requests closer than the interval.
  await database
    .update(notamPullSchedule)
    .set({ nextPullAt: getDatabaseTimeAfter(delayMs), previousKind: pull?.kind });
}
