/** The inbox, including read marks that have not reached the server yet. */
import { MAX_READ_IDS, type InboxPage } from '@planeside/domain/notification';
import { SECOND_MS } from '@planeside/domain/time';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { INBOX_KEY, markRead, mergeNewestPage } from '../services/inbox';
import { INBOX_QUEUE_ID } from '../services/outbox/outbox';
import { useAccount } from './useAccount';
import { useResource, type FetchOptions } from './useResource';

export function useInbox(options?: FetchOptions) {
  const { api, cache, outbox } = useAccount();
  const inbox = useResource<InboxPage>(
    {
      key: INBOX_KEY,
      lifetimeMs: 3 * SECOND_MS,
      fetch: async (cached) => mergeNewestPage(cached, await api.listNotifications()),
    },
    options,
  );
  const queue = useStore(outbox.queues, (queues) => queues.get(INBOX_QUEUE_ID));
  const data = useMemo(() => {
    const readIds = queue?.flatMap((operation) =>
      operation.kind === 'markRead' ? operation.messageIds : [],
    );
    return inbox.data && readIds ? markRead(inbox.data, readIds) : inbox.data;
  }, [inbox.data, queue]);

  async function loadOlderMessages(): Promise<void> {
    const cursor = data?.nextCursor;
    if (!cursor) return;
    const page = await api.listNotifications(cursor);
    await cache.updateData<InboxPage>(INBOX_KEY, (current) =>
      current.nextCursor === cursor ? { ...page, items: [...current.items, ...page.items] } : current,
    );
  }

  async function markAllRead(): Promise<void> {
    if (!data) return;
    // Queued by id, so that a message which arrives before the mark is sent stays unread.
    const unreadIds = data.items
      .filter((message) => !message.read)
      .map((message) => message.id)
      .slice(0, MAX_READ_IDS);
    await outbox.markMessagesRead(unreadIds);
    if (data.unreadCount === unreadIds.length) return;
    await api.markNotificationsRead();
    await inbox.refetch();
  }

  return { ...inbox, data, loadOlderMessages, markAllRead };
}
