/** Bearer authentication for a group of routes. */
import { ApiError } from '@planeside/domain/errors';
import { createKeyFinder, type BackOfficeKey } from '../services/backOfficeKeys';
import type { ServerContext } from '../services/context';
import { createSessionFinder, type Session } from '../services/sessions';
import type { Router } from './router';

interface Principals {
  /** Set on routes behind `requireSession`. */
  session: Session;
  /** Set on routes behind `requireBackOfficeKey`. */
  backOfficeKey: BackOfficeKey;
}

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface FastifyRequest extends Principals {}
}

function requireBearer<Name extends keyof Principals>(
  router: Router,
  name: Name,
  refusalMessage: string,
  findPrincipal: (secret: string) => Promise<Principals[Name] | null>,
): void {
  router.decorateRequest(name);
  router.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [name]: [] }] };
  });
  router.addHook('onRequest', async (request) => {
    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const principal = secret ? await findPrincipal(secret) : null;
    if (!principal) throw new ApiError('unauthorized', refusalMessage);
    request.setDecorator(name, principal);
  });
}

export function requireSession(router: Router, context: ServerContext): void {
  requireBearer(router, 'session', 'Sign in to continue.', createSessionFinder(context));
}

export function requireBackOfficeKey(router: Router, { database }: ServerContext): void {
  requireBearer(router, 'backOfficeKey', 'A valid back-office key is required.', createKeyFinder(database));
}
