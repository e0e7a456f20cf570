/** Routes that stand in for the travel-review source and the pages that its entries link to. */
import { randomUUID } from 'node:crypto';
import type { Coordinates } from '@planeside/domain/geo';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { buildNearbyReply } from './samplePlaces';

const nearbyQuerySchema = z.object({
  version: z.literal('1'),
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  radius: z.coerce.number().positive().max(8),
  unit: z.literal('KM'),
  size: z.coerce.number().int().min(1).max(20),
});

export function registerGuideStandIn(server: FastifyInstance) {
  const apiKey = randomUUID();

  /** A test replaces the handler to make the source fail or return locations of its own. */
  const handlers = {
    nearby: (position: Coordinates): { status?: number; body?: unknown } => ({
      body: buildNearbyReply(position, server.listeningOrigin),
    }),
  };

  server.get('/api/locations/nearby', (request, reply) => {
    if (request.headers['x-api-key'] !== apiKey) return reply.code(401).send();
    const query = nearbyQuerySchema.safeParse(request.query);
    if (!query.success) return reply.code(400).send({ status: 400, detail: z.prettifyError(query.error) });
    const { status = 200, body } = handlers.nearby({ lat: query.data.lat, lng: query.data.lon });
    return reply.code(status).send(body);
  });
  server.get(
    '/places/:id',
    () => "This place is invented. With a real source, this link opens the place's reviews.",
  );

  const getEnvironment = (origin: string) => ({
    GUIDE_URL: origin,
    GUIDE_KEY: apiKey,
    GUIDE_CACHE_MINUTES: '60',
    GUIDE_DAILY_CALLS: '10000',
  });
  return { handlers, getEnvironment };
}
