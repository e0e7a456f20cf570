/** The device's copy of the inbox: the newest messages without a gap, and a cursor to older ones. */
import type { InboxPage } from '@planeside/domain/notification';

export const INBOX_KEY = 'inbox';

/** Puts a fresh first page in front of the cached messages. If the two do not meet, the cache is dropped. */
export function mergeNewestPage(cached: InboxPage | undefined, page: InboxPage): InboxPage {
  const overlapIndex = cached?.items.findIndex((message) => message.id === page.items.at(-1)?.id) ?? -1;
  if (!cached || !page.nextCursor || overlapIndex < 0) return page;
  // With every unread message on the first page, the older ones have been read, perhaps on another device.
  const areOlderRead = page.items.filter((message) => !message.read).length === page.unreadCount;
  const olderItems = cached.items
    .slice(overlapIndex + 1)
    .map((message) => ({ ...message, read: message.read || areOlderRead }));
  return { ...page, items: [...page.items, ...olderItems], nextCursor: cached.nextCursor };
}

export function markRead(inbox: InboxPage, messageIds: readonly string[]): InboxPage {
  const newlyRead = inbox.items.filter((message) => !message.read && messageIds.includes(message.id));
  return {
    ...inbox,
    items: inbox.items.map((message) => (newlyRead.includes(message) ? { ...message, read: true } : message)),
    unreadCount: Math.max(inbox.unreadCount - newlyRead.length, 0),
  };
}
