/** Routes for a user's pre-arrival requests. */
import { createPageSchema } from '@planeside/domain/page';
import { amendmentSchema, submissionSchema } from '@planeside/domain/prearrival';
import { tripSchema } from '@planeside/domain/trip';
import { z } from 'zod';
import { cursorSchema } from '../core/cursor';
import type { ServerContext } from '../services/context';
import { createTripSubmitter } from '../services/trips/submission';
import { createTripLister } from '../services/trips/tripList';
import { amendTrip, cancelTrip, getOwnTrip } from '../services/trips/userTrips';
import { sendJson, tripParamsSchema, type Router } from './router';

const tags = ['Trips'];
const tripRouteSchema = { tags, params: tripParamsSchema, response: { 200: tripSchema } };

const listQuerySchema = z.object({
  scope: z.enum(['all', 'upcoming', 'past'], 'Use all, upcoming or past.').default('all'),
  cursor: cursorSchema.optional(),
});

export function registerTripRoutes(router: Router, context: ServerContext): void {
  const listTrips = createTripLister(context);
  const submitTrip = createTripSubmitter(context);

  router.post(
    '/prearrivals',
    {
      // submitTrip validates the body itself, because a repeated id is answered even when it is invalid.
      validatorCompiler: () => () => true,
      schema: {
        tags,
        summary: 'File a request; a repeated id returns the stored trip',
        body: submissionSchema,
        response: { 200: tripSchema, 201: tripSchema },
      },
    },
    async (request, reply) => {
      const { trip, isNew } = await submitTrip(request.session.userId, request.body);
      return reply.code(isNew ? 201 : 200).send(trip);
    },
  );

  router.get(
    '/prearrivals',
    {
      schema: {
        tags,
        summary: 'List trips by ETA: earliest first when upcoming, otherwise latest first',
        querystring: listQuerySchema,
        response: { 200: createPageSchema(tripSchema) },
      },
    },
    async ({ session, query }, reply) =>
      sendJson(reply, await listTrips(session.userId, query.scope, query.cursor)),
  );

  router.get('/prearrivals/:id', { schema: { ...tripRouteSchema, summary: 'Read a trip' } }, (request) =>
    getOwnTrip(context, request.session.userId, request.params.id),
  );

  router.patch(
    '/prearrivals/:id',
    { schema: { ...tripRouteSchema, summary: 'Amend a trip', body: amendmentSchema } },
    (request) => amendTrip(context, request.session.userId, request.params.id, request.body),
  );

  router.post(
    '/prearrivals/:id/cancel',
    { schema: { ...tripRouteSchema, summary: 'Cancel a trip more than an hour before its ETA' } },
    (request) => cancelTrip(context, request.session.userId, request.params.id),
  );
}
