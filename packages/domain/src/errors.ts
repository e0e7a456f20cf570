/** The machine-coded errors that the server sends and the app handles. */
import type { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  bad_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  not_found: 404,
  email_taken: 409,
  id_taken: 409,
  version_conflict: 409,
  trip_closed: 409,
  cancellation_too_late: 409,
  not_arrived: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Maps a field's dotted path, such as `travel.rooms`, to the message shown beside it. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}

interface ApiErrorDetails {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

/** A definite answer from the Planeside API. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/**
 * No answer from the Planeside API: a timeout, a lost connection, or a reply from a proxy or a
 * captive portal. The server may or may not have applied the request.
 */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
  readonly retryAfterSeconds: number | undefined;

  constructor(message: string, retryAfterSeconds?: number) {
    super(message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function createValidationError(fields: FieldErrors): ApiError {
  return new ApiError('validation_failed', 'Some details need correcting.', { fields });
}

/** Keeps the first message of each field path. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const entries = error.issues.map((issue) => [issue.path.join('.') || 'body', issue.message] as const);
  return Object.fromEntries(entries.reverse());
}

/** Parses `input`, throwing an `ApiError` with code `validation_failed` when it is invalid. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(collectFieldErrors(result.error));
  return result.data;
}
