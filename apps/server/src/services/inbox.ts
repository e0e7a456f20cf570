/** A user's inbox: the record of every answer and flight event. */
import { randomUUID } from 'node:crypto';
import type { InboxText } from '@planeside/domain/inboxText';
import type { InboxMessage, InboxPage } from '@planeside/domain/notification';
import type { Trip } from '@planeside/domain/trip';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { PAGE_SIZE, toPage, type Cursor } from '../core/cursor';
import type { Database, Transaction } from '../core/database';
import { publishEvent } from '../core/eventBus';
import { notifications } from '../models/trips';

function toInboxMessage(row: typeof notifications.$inferSelect): InboxMessage {
  return { ...row, receivedAt: row.receivedAt.toISOString() };
}

/** With `isLive`, the message also goes to the user's open sockets when `transaction` commits. */
export async function addInboxMessage(
  transaction: Transaction,
  trip: Trip,
  text: InboxText,
  { isLive }: { isLive: boolean },
): Promise<void> {
  if (trip.userId === null) return;
  const receivedAt = new Date(trip.updatedAt);
  const row = {
    id: randomUUID(),
    userId: trip.userId,
    preArrivalId: trip.id,
    ...text,
    receivedAt,
    read: false,
  };
  await transaction.insert(notifications).values(row);
  if (isLive) await publishEvent(transaction, 'notification_created', JSON.stringify(toInboxMessage(row)));
}

/** Newest first. */
export async function listInbox(database: Database, userId: string, cursor?: Cursor): Promise<InboxPage> {
  const isOwn = eq(notifications.userId, userId);
  const isAfterCursor =
    cursor && sql`(${notifications.receivedAt}, ${notifications.id}) < (${cursor.time}, ${cursor.id})`;
  const rows = await database
    .select()
    .from(notifications)
    .where(and(isOwn, isAfterCursor))
    .orderBy(desc(notifications.receivedAt), desc(notifications.id))
    .limit(PAGE_SIZE + 1);
  const page = toPage(rows, (row) => ({ time: row.receivedAt, id: row.id }));
  const unreadCount = await database.$count(notifications, and(isOwn, eq(notifications.read, false)));
  return { ...page, items: page.items.map(toInboxMessage), unreadCount };
}

/** Without `ids`, marks every message. */
export async function markInboxRead(database: Database, userId: string, ids?: string[]): Promise<void> {
  await database
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.read, false),
        ids && inArray(notifications.id, ids),
      ),
    );
}
