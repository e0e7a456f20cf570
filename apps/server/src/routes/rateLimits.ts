/** The hooks that apply rate limits by IP address and to a user's writes. */
import { isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../services/context';
import type { Router } from './router';

// A limited user must still be able to revoke a token or leave.
const UNLIMITED_ROUTES = ['/auth/logout', '/account'];

/** An IPv6 subscriber holds a whole /64, which therefore counts as one address. */
function getClientAddress({ ip }: FastifyRequest): string {
  if (!isIPv6(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Returns the `onRequest` hook of the routes that need no session. */
export function createAuthLimitHook({ rateLimiter }: ServerContext) {
  return (request: FastifyRequest) => rateLimiter.consume('authRequestsPerIp', getClientAddress(request));
}

/** Limits the write routes registered after this call, which must follow `requireSession`. */
export function limitWrites(router: Router, { rateLimiter }: ServerContext): void {
  const consumeForUser = rateLimiter.createBatchedConsumer('writesPerUser');
  const consumeForIp = rateLimiter.createBatchedConsumer('writesPerIp');

  async function countWrite(request: FastifyRequest): Promise<void> {
    // The user comes first, so that one user's refused writes do not use up an office's allowance.
    await consumeForUser(request.session.userId);
    await consumeForIp(getClientAddress(request));
  }

  router.addHook('onRoute', (route) => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    if (isRead || UNLIMITED_ROUTES.includes(route.url)) return;
    route.onRequest = [route.onRequest ?? [], countWrite].flat();
  });
}
