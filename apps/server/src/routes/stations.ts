/** Routes for the network's stations and a user's favorites. */
import { createPageSchema } from '@planeside/domain/page';
import {
  favoriteSchema,
  stationDetailSchema,
  stationIdSchema,
  stationSchema,
} from '@planeside/domain/station';
import { createCodeSchema, createLineSchema } from '@planeside/domain/text';
import { z } from 'zod';
import type { ServerContext } from '../services/context';
import { addFavorite, listFavorites, removeFavorite } from '../services/favorites';
import { NO_CONTENT, sendJson, stationParamsSchema, type Router } from './router';

const tags = ['Stations'];

const searchQuerySchema = z.object({
  q: createLineSchema(100).optional(),
  country: createCodeSchema(/^([A-Z]{2})?$/, 'Use a two-letter country code.').optional(),
});

export function registerStationRoutes(router: Router, { catalog }: ServerContext): void {
  router.get(
    '/stations',
    {
      schema: {
        tags,
        summary: 'Search stations by name, city or code',
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(stationSchema) },
      },
    },
    async ({ query }) => {
      const { searchStations } = await catalog.getSnapshot();
      return { items: searchStations({ query: query.q, country: query.country }) };
    },
  );

  router.get(
    '/stations/:id',
    {
      schema: {
        tags,
        summary: 'Read a station',
        params: stationParamsSchema,
        response: { 200: stationDetailSchema },
      },
    },
    async (request, reply) => sendJson(reply, (await catalog.getEntry(request.params.id)).json),
  );

  router.get(
    '/network',
    {
      schema: {
        tags,
        summary: "Read every station's detail, with an ETag",
        response: { 200: createPageSchema(stationDetailSchema), 304: z.undefined().describe('Not modified') },
      },
    },
    async ({ headers }, reply) => {
      const { network } = await catalog.getSnapshot();
      reply.headers({ etag: network.etag, vary: 'accept-encoding' });
      if (headers['if-none-match']?.includes(network.etag)) return reply.code(304).send();
      if (!headers['accept-encoding']?.includes('gzip')) return sendJson(reply, network.json);
      return sendJson(reply.header('content-encoding', 'gzip'), network.gzippedJson);
    },
  );
}

export function registerFavoriteRoutes(router: Router, context: ServerContext): void {
  const params = z.object({ stationId: stationIdSchema });

  router.get(
    '/favorites',
    { schema: { tags, summary: 'List favorites', response: { 200: createPageSchema(favoriteSchema) } } },
    async (request) => ({ items: await listFavorites(context, request.session.userId) }),
  );

  router.put(
    '/favorites/:stationId',
    { schema: { tags, summary: 'Add a favorite', params, response: NO_CONTENT } },
    async (request, reply) => {
      await addFavorite(context, request.session.userId, request.params.stationId);
      return reply.code(204).send();
    },
  );

  router.delete(
    '/favorites/:stationId',
    { schema: { tags, summary: 'Remove a favorite', params, response: NO_CONTENT } },
    async (request, reply) => {
      await removeFavorite(context, request.session.userId, request.params.stationId);
      return reply.code(204).send();
    },
  );
}
