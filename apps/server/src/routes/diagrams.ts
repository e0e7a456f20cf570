/** The route that serves diagram images by the hash of their content. */
import { ApiError } from '@planeside/domain/errors';
import { z } from 'zod';
import type { ServerContext } from '../services/context';
import { findImage } from '../services/diagrams/storage';
import type { Router } from './router';

// `private` keeps a shared cache from serving a licensed chart to someone who is not signed in.
const IMMUTABLE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

export function registerDiagramRoutes(router: Router, { database }: ServerContext): void {
  router.get(
    '/diagrams/:sha256.webp',
    {
      schema: {
        tags: ['Stations'],
        summary: 'Download a diagram image (WebP) by its SHA-256',
        params: z.object({ sha256: z.hash('sha256') }),
      },
    },
    async ({ params }, reply) => {
      const webp = await findImage(database, params.sha256);
      if (!webp) throw new ApiError('not_found', 'There is no such diagram.');
      return reply.type('image/webp').header('cache-control', IMMUTABLE_CACHE_CONTROL).send(webp);
    },
  );
}
