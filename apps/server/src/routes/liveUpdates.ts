/** The socket.io endpoint. A socket hears its own user only and closes when its session ends. */
import type { InboxMessage } from '@planeside/domain/notification';
import { Server, type Socket } from 'socket.io';
import { hashSecret } from '../core/secrets';
import type { ServerContext } from '../services/context';
import { createSessionFinder } from '../services/sessions';
import type { Router } from './router';

interface ServerEvents {
  notification: (message: InboxMessage) => void;
  resync: () => void;
}
type LiveSocket = Socket<object, ServerEvents, object, { userId: string }>;

function readToken(socket: LiveSocket): string {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

export function registerLiveUpdates(router: Router, context: ServerContext): void {
  const { events, logger } = context;
  const findSession = createSessionFinder(context);
  const io = new Server<object, ServerEvents, object, LiveSocket['data']>(router.server, {
    serveClient: false,
    cors: { origin: '*' },
    // Clients send nothing but the handshake.
    maxHttpBufferSize: 4096,
  });

  io.use((socket, next) => {
    findSession(readToken(socket)).then(
      (session) => {
        if (session) socket.data.userId = session.userId;
        next(session ? undefined : new Error('unauthorized'));
      },
      (err: unknown) => {
        logger.warn({ err }, 'socket session look-up failed');
        next(new Error('unavailable'));
      },
    );
  });

  async function closeIfSessionEnded(socket: LiveSocket): Promise<void> {
    try {
      if (!(await findSession(readToken(socket)))) socket.disconnect(true);
    } catch (err) {
      logger.warn({ err }, 'socket session look-up failed');
      // Closing the transport makes the client reconnect, authenticate and catch up.
      socket.conn.close();
    }
  }

  io.on('connection', async (socket) => {
    await socket.join([`user:${socket.data.userId}`, `session:${hashSecret(readToken(socket))}`]);
    // A `session_ended` event between the handshake's look-up and the join reached no socket.
    await closeIfSessionEnded(socket);
  });

  events.on('notification_created', (payload) => {
    const message = JSON.parse(payload) as InboxMessage;
    io.to(`user:${message.userId}`).emit('notification', message);
  });

  events.on('session_ended', (tokenHash) => io.in(`session:${tokenHash}`).disconnectSockets(true));

  // While the listener was down, both notifications and the ends of sessions may have been missed.
  async function resyncSockets(): Promise<void> {
    await Promise.all([...io.sockets.sockets.values()].map(closeIfSessionEnded));
    io.emit('resync');
  }
  events.on('reconnected', () => void resyncSockets());

  router.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
}
