/** Inbox messages, and the channel that delivers them live. */
import { z } from 'zod';
import { createPageSchema } from './page';
import { uuidSchema } from './text';

const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  preArrivalId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  receivedAt: z.string(),
  read: z.boolean(),
});
export type InboxMessage = z.infer<typeof notificationSchema>;

export const inboxPageSchema = createPageSchema(notificationSchema).extend({ unreadCount: z.number() });
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const MAX_READ_IDS = 500;

/** The body of `POST /notifications/read`. Without `ids`, every message is marked. */
export const markReadSchema = z.strictObject({ ids: z.array(uuidSchema).max(MAX_READ_IDS).optional() });

/** `resync` means that messages may have been missed, so the inbox and trips must be fetched again. */
export type ChannelMessage = { type: 'notification'; notification: InboxMessage } | { type: 'resync' };

export interface NotificationChannel {
  register(token: string): void;
  /** Returns the function that removes `handler`. */
  onMessage(handler: (message: ChannelMessage) => void): () => void;
  unregister(): void;
}
