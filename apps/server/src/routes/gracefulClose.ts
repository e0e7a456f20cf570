/** Bounds the time that closing the HTTP server waits for its connections. */
import type { Socket } from 'node:net';
import type { Router } from './router';

const IDLE_CHECK_INTERVAL_MS = 50;
const CLOSE_TIMEOUT_MS = 10_000;

/**
 * Node closes only the connections that are idle when closing starts. It would then wait for the
 * keep-alive timeout of each one that was busy, and for WebSocket peers that have lost their signal.
 */
export function registerGracefulClose(router: Router): void {
  const { server } = router;
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  router.addHook('preClose', (done) => {
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    const closeTimer = setTimeout(
      () => sockets.forEach((socket) => socket.destroy()),
      CLOSE_TIMEOUT_MS,
    ).unref();
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(closeTimer);
    });
    done();
  });
}
