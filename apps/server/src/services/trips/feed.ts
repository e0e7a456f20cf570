/**
 * The back office's feed of requests, amendments and cancellations.
 *
 * Insert order is not commit order, so a cursor over `sequence` could pass a row that commits late.
 * Readers therefore number the committed rows themselves, one reader at a time, and page by that number.
 */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import { createValidationError } from '@planeside/domain/errors';
import type { Page } from '@planeside/domain/page';
import { and, gt, inArray, lte, max, sql } from 'drizzle-orm';
import { CURSOR_MESSAGE } from '../../core/cursor';
import { acquireLock, runTransaction, type Database } from '../../core/database';
import { tripChanges } from '../../models/trips';
import type { BackOfficeKey } from '../backOfficeKeys';

const FEED_PAGE_SIZE = 200;
// Keeps each statement short when the feed has not been read for a long time.
const NUMBERING_BATCH_SIZE = 5000;

/** Numbers the committed rows that have no position, and returns the feed's last position. */
async function assignFeedPositions(database: Database): Promise<number> {
  const batch = await runTransaction(database, async (transaction) => {
    await acquireLock(transaction, 'feed-positions');
    const [row] = await transaction.select({ position: max(tripChanges.feedPosition) }).from(tripChanges);
    const startPosition = row?.position ?? 0;
    const { rowCount } = await transaction.execute(sql`
      update trip_changes
      set feed_position = ${startPosition} + pending.row_number
      from (
        select sequence, row_number() over (order by sequence) from trip_changes
        where feed_position is null order by sequence limit ${NUMBERING_BATCH_SIZE}
      ) pending
      where trip_changes.sequence = pending.sequence`);
    return { startPosition, size: rowCount ?? 0 };
  });
  return batch.size < NUMBERING_BATCH_SIZE ? batch.startPosition + batch.size : assignFeedPositions(database);
}

export async function readFeed(
  database: Database,
  { stationIds }: BackOfficeKey,
  afterPosition: number,
): Promise<Required<Page<TripSnapshot>>> {
  const lastPosition = await assignFeedPositions(database);
  // Such a cursor, as after a restore from backup, would silently skip the changes still to come.
  if (afterPosition > lastPosition) throw createValidationError({ cursor: CURSOR_MESSAGE });

  const rows = await database
    .select({ position: tripChanges.feedPosition, snapshot: tripChanges.snapshot })
    .from(tripChanges)
    .where(
      and(
        gt(tripChanges.feedPosition, afterPosition),
        lte(tripChanges.feedPosition, lastPosition),
        inArray(tripChanges.kind, ['submitted', 'amended', 'cancelled']),
        stationIds ? inArray(tripChanges.stationId, stationIds) : undefined,
      ),
    )
    .orderBy(tripChanges.feedPosition)
    .limit(FEED_PAGE_SIZE);
  // After a partial page the cursor moves past other stations' rows, so they are not scanned again.
  const nextPosition = rows[FEED_PAGE_SIZE - 1]?.position ?? lastPosition;
  return { items: rows.map((row) => row.snapshot), nextCursor: String(nextPosition) };
}
