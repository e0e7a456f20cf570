/**
 * The back office's feed of requests, amendments and cancellations.
 *
 * Insert order is not commit order, so a cursor over `sequence` could pass a row that commits late.
 * Readers therefore number the committed rows themselves, one reader at a time, and page by that number.
 */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import type { Page } from '@planeside/domain/page';
import { and, gt, inArray, sql } from 'drizzle-orm';
import { acquireLock, runTransaction, type Database } from '../../core/database';
import { tripChanges } from '../../models/trips';
import type { BackOfficeKey } from '../backOfficeKeys';

const FEED_PAGE_SIZE = 200;

async function assignFeedPositions(database: Database): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await acquireLock(transaction, 'feed-positions');
    await transaction.execute(sql`
      update trip_changes
      set feed_position = (select coalesce(max(feed_position), 0) from trip_changes) + pending.row_number
      from (
        select sequence, row_number() over (order by sequence) from trip_changes where feed_position is null
      ) pending
      where trip_changes.sequence = pending.sequence`);
  });
}

export async function readFeed(
  database: Database,
  { stationIds }: BackOfficeKey,
  afterPosition: number,
): Promise<Required<Page<TripSnapshot>>> {
  await assignFeedPositions(database);
  const rows = await database
    .select({ position: tripChanges.feedPosition, snapshot: tripChanges.snapshot })
    .from(tripChanges)
    .where(
      and(
        gt(tripChanges.feedPosition, afterPosition),
        inArray(tripChanges.kind, ['submitted', 'amended', 'cancelled']),
        stationIds ? inArray(tripChanges.stationId, stationIds) : undefined,
      ),
    )
    .orderBy(tripChanges.feedPosition)
    .limit(FEED_PAGE_SIZE);
  return {
    items: rows.map((row) => row.snapshot),
    nextCursor: String(rows.at(-1)?.position ?? afterPosition),
  };
}
