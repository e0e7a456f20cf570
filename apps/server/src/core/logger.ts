/** Structured JSON logs that hold no personal data. */
import type { FastifyRequest } from 'fastify';
import pino, { type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** An error whose message is written by this code base without user data, and so may be logged. */
export class LoggableError extends Error {
  override readonly name: string = 'LoggableError';
}

/** Drops other errors' messages: Drizzle quotes query parameters, and SMTP servers quote addresses. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof LoggableError ? error.message : undefined,
    stack: frames?.map((frame) => frame.trim()).filter((frame) => frame.startsWith('at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern, since a URL can hold search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

// Lines are dropped beyond this backlog, so a stalled log reader cannot exhaust the memory.
const MAX_BACKLOG_BYTES = 16 * 1024 * 1024;

/** By default, writes to standard output without blocking. pino flushes the backlog on exit. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false, maxLength: MAX_BACKLOG_BYTES }),
): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
