/** JSON requests to external sources, with a timeout and one error type for every failure. */
import { SECOND_MS } from '@planeside/domain/time';
import type { z } from 'zod';
import { LoggableError } from '../core/logger';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const USER_AGENT = 'Planeside/1.0';

interface SourceErrorDetails {
  status?: number;
  retryAfterMs?: number;
  cause?: unknown;
}

/** `message` never holds a query string, a header or a body, since those can hold credentials. */
export class SourceError extends LoggableError {
  override readonly name = 'SourceError';
  readonly status: number | undefined;
  readonly retryAfterMs: number;

  constructor(message: string, { status, retryAfterMs = 0, cause }: SourceErrorDetails = {}) {
    super(message, { cause });
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The delay that the source asked for with `Retry-After`, or 0. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof SourceError ? error.retryAfterMs : 0;
}

interface SourceRequest<Schema extends z.ZodType> {
  /** Origin and path, without a query string. */
  url: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Makes the request a POST with this form body. */
  form?: Record<string, string>;
  /** Validates the body. A 204 response is validated as `null`. */
  schema: Schema;
  signal: AbortSignal;
  /** Covers the headers and the body. */
  timeoutMs?: number;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  if (!header) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

async function fetchBody(request: SourceRequest<z.ZodType>, signal: AbortSignal): Promise<unknown> {
  const { url, query, headers, form } = request;
  const response = await fetch(query ? `${url}?${new URLSearchParams(query).toString()}` : url, {
    method: form ? 'POST' : 'GET',
    headers: { accept: 'application/json', 'user-agent': USER_AGENT, ...headers },
    body: form && new URLSearchParams(form),
    // Following a redirect would send key headers to a host that the operator did not name.
    redirect: 'manual',
    signal,
  });
  const { status } = response;
  if (response.ok) return status === 204 ? null : response.json();
  await response.body?.cancel();
  const retryAfterMs = parseRetryAfterMs(response.headers.get('retry-after'));
  throw new SourceError(`${url} responded with status ${status}`, { status, retryAfterMs });
}

/** Rejects with a `SourceError` on a timeout, a network failure, a non-2xx status or an invalid body. */
export async function fetchJson<Schema extends z.ZodType>(
  request: SourceRequest<Schema>,
): Promise<z.output<Schema>> {
  const { url, schema, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const body = await fetchBody(request, AbortSignal.any([signal, timeoutSignal])).catch((cause: unknown) => {
    if (cause instanceof SourceError) throw cause;
    const reason = timeoutSignal.aborted ? `timed out after ${timeoutMs} ms` : 'returned no JSON response';
    throw new SourceError(`${url} ${reason}`, { cause });
  });
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.') || 'the root';
  throw new SourceError(`${url} returned an unexpected value at ${path}`);
}
