/** The live `NotificationChannel`, over socket.io. */
import type { ChannelMessage, InboxMessage, NotificationChannel } from '@planeside/domain/notification';
import { io, type Socket } from 'socket.io-client';

const REFUSED_RETRY_DELAY_MS = 15_000;

export function createSocketChannel(apiUrl: string): NotificationChannel {
  const handlers = new Set<(message: ChannelMessage) => void>();
  let socket: Socket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function emitMessage(message: ChannelMessage): void {
    for (const handler of handlers) handler(message);
  }

  /** socket.io reconnects by itself unless the server refused or closed the socket. */
  function handleLostSocket(): void {
    if (socket?.active !== false) return;
    // The catch-up request gets a 401 if the session has ended, which signs the user out.
    emitMessage({ type: 'resync' });
    retryTimer = setTimeout(() => socket?.connect(), REFUSED_RETRY_DELAY_MS);
  }

  function unregister(): void {
    clearTimeout(retryTimer);
    socket?.off().disconnect();
    socket = undefined;
  }

  return {
    register(token) {
      unregister();
      socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
      socket.on('notification', (notification: InboxMessage) =>
        emitMessage({ type: 'notification', notification }),
      );
      socket.on('connect', () => emitMessage({ type: 'resync' }));
      socket.on('resync', () => emitMessage({ type: 'resync' }));
      socket.on('connect_error', handleLostSocket);
      socket.on('disconnect', handleLostSocket);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister,
  };
}
