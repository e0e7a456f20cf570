/** Routes for the operator's back office. */
import {
  flightEventInputSchema,
  stationAnswerSchema,
  tripSnapshotSchema,
} from '@planeside/domain/backOffice';
import { createPageSchema } from '@planeside/domain/page';
import { tripSchema } from '@planeside/domain/trip';
import { z } from 'zod';
import { CURSOR_MESSAGE } from '../core/cursor';
import type { ServerContext } from '../services/context';
import { readFeed } from '../services/trips/feed';
import { answerTrip, getStationTrip, recordFlightEvent } from '../services/trips/stationTrips';
import { tripParamsSchema, type Router } from './router';

const tags = ['Back office'];
const tripRouteSchema = { tags, params: tripParamsSchema, response: { 200: tripSchema } };

export function registerBackOfficeRoutes(router: Router, context: ServerContext): void {
  router.get(
    '/backoffice/prearrivals',
    {
      schema: {
        tags,
        summary: 'Read requests, amendments and cancellations in order',
        querystring: z.object({
          cursor: z
            .string()
            .regex(/^\d{0,15}$/, CURSOR_MESSAGE)
            .default(''),
        }),
        response: { 200: createPageSchema(tripSnapshotSchema).required() },
      },
    },
    (request) => readFeed(context.database, request.backOfficeKey, Number(request.query.cursor)),
  );

  router.get(
    '/backoffice/prearrivals/:id',
    { schema: { ...tripRouteSchema, summary: 'Read a trip as it stands now' } },
    (request) => getStationTrip(context, request.backOfficeKey, request.params.id),
  );

  router.post(
    '/backoffice/prearrivals/:id/status',
    {
      schema: {
        ...tripRouteSchema,
        summary: 'Confirm, change or complete a trip',
        body: stationAnswerSchema,
      },
    },
    (request) => answerTrip(context, request.backOfficeKey, request.params.id, request.body),
  );

  router.post(
    '/backoffice/prearrivals/:id/flight-events',
    {
      schema: {
        ...tripRouteSchema,
        summary: 'Report a flight event; recorded for US stations only',
        body: flightEventInputSchema,
        response: { 200: z.object({ recorded: z.boolean() }) },
      },
    },
    async ({ backOfficeKey, params, body }) => ({
      recorded: await recordFlightEvent(context, backOfficeKey, params.id, body),
    }),
  );
}
