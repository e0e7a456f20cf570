/** Structured JSON logs that hold no personal data. */
import type { FastifyRequest } from 'fastify';
import { pino, type Logger } from 'pino';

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

export function createLogger(level: string, destination?: { write(line: string): void }): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
