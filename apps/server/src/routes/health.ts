/** The health check, for load balancers and the app's reachability probe. */
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../services/context';
import type { Router } from './router';

export function registerHealthRoute(router: Router, { database }: ServerContext): void {
  const response = { 200: z.object({ status: z.literal('ok') }) };
  router.get(
    '/health',
    { schema: { tags: ['Health'], summary: 'Check the database', response } },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
}
