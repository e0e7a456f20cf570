/** Turns every failure into a `{ code, message, fields? }` response. */
import { ApiError } from '@planeside/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { isDatabaseUnavailable } from '../core/databaseErrors';
import { createDeletedAccountError } from '../services/profiles';

export const BODY_LIMIT_BYTES = 64 * 1024;

/** Whether a write broke a foreign key to `users`, as one that races its account's deletion does. */
function isUserMissing(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.constraint?.endsWith('_users_id_fk') === true;
  return error instanceof Error && isUserMissing(error.cause);
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', `The request body is over ${BODY_LIMIT_BYTES / 1024} KiB.`);
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', 'Send the body as application/json.');
  if (statusCode < 500) return new ApiError('bad_request', 'The URL or the JSON body is malformed.');
  if (isUserMissing(error)) return createDeletedAccountError();
  if (isDatabaseUnavailable(error))
    return new ApiError('unavailable', 'Planeside is busy. Try again shortly.');
  return new ApiError('internal_error', 'Something went wrong on our side. Try again shortly.');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'request failed');
  if (apiError.retryAfterSeconds !== undefined) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.code(apiError.status).send(apiError.toBody());
}
