/** Routes for a user's inbox. */
import { inboxPageSchema, markReadSchema } from '@planeside/domain/notification';
import { z } from 'zod';
import { cursorSchema } from '../core/cursor';
import type { ServerContext } from '../services/context';
import { listInbox, markInboxRead } from '../services/inbox';
import { NO_CONTENT, type Router } from './router';

const tags = ['Inbox'];

export function registerInboxRoutes(router: Router, { database }: ServerContext): void {
  const querystring = z.object({ cursor: cursorSchema.optional() });
  router.get(
    '/notifications',
    {
      schema: {
        tags,
        summary: 'List messages, newest first',
        querystring,
        response: { 200: inboxPageSchema },
      },
    },
    (request) => listInbox(database, request.session.userId, request.query.cursor),
  );

  router.post(
    '/notifications/read',
    {
      schema: {
        tags,
        summary: 'Mark the given messages, or all, as read',
        body: markReadSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await markInboxRead(database, request.session.userId, request.body?.ids);
      return reply.code(204).send();
    },
  );
}
