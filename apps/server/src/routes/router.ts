/** The Fastify instance that route modules register on, and schemas that several of them use. */
import { stationIdSchema } from '@planeside/domain/station';
import { uuidSchema } from '@planeside/domain/text';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const stationParamsSchema = z.object({ id: stationIdSchema });
export const tripParamsSchema = z.object({ id: uuidSchema });
export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** Sends JSON that is already serialised. */
export function sendJson(reply: FastifyReply, json: string | Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
