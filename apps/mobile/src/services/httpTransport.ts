/** Sends HTTP requests and tells the API's own answers from those of proxies and captive portals. */
import { SERVER_TIME_HEADER } from '@planeside/domain/api';
import { errorBodySchema } from '@planeside/domain/errorBody';
import { ApiError, ConnectionError } from '@planeside/domain/errors';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ApiOptions } from '../platform/platform';

const REQUEST_TIMEOUT_MS = 20_000;

/** For a route that answers with bytes. The API's errors are JSON there too. */
export const BINARY_RESPONSE_CONFIG: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  transformResponse(body: ArrayBuffer, headers, status = 0): unknown {
    const isApiError = status >= 400 && headers.has(SERVER_TIME_HEADER);
    return isApiError ? JSON.parse(new TextDecoder().decode(body)) : body;
  },
};

/** `Retry-After` holds either a number of seconds or an HTTP date by the clock of the `Date` header. */
function readRetryAfterSeconds(response: AxiosResponse): number | undefined {
  const header = String(response.headers['retry-after']);
  const responseTimeMs = Date.parse(String(response.headers.date));
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - responseTimeMs) / 1000;
  return seconds > 0 ? seconds : undefined;
}

export function createHttpTransport(baseURL: string, options: ApiOptions) {
  const client = axios.create({
    baseURL,
    // The token must never travel to a host other than `baseURL`.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options.token ? { authorization: `Bearer ${options.token}` } : {},
    validateStatus: null,
  });

  /** Resolves for a 2xx or 304 from the API. Otherwise rejects with `ApiError` or `ConnectionError`. */
  return async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const response = await client.request<Body>(config).catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (!config.signal?.aborted) options.onUnreachable();
      throw new ConnectionError(`request failed with code ${error.code}`);
    });

    const retryAfterSeconds = readRetryAfterSeconds(response);
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTimeMs) {
      options.onUnreachable();
      throw new ConnectionError(
        `response with status ${response.status} is not from the API`,
        retryAfterSeconds,
      );
    }
    // A cacheable response may come from the device's HTTP cache, with the time of its first download.
    if (response.headers['cache-control'] === 'no-store') options.onReachable(serverTimeMs);

    // Axios leaves a JSON body as a string when it was cut short.
    const isBodyComplete = typeof response.data === 'object' || [204, 304].includes(response.status);
    if (response.status < 400 && isBodyComplete) return response;

    const { data: body } = errorBodySchema.safeParse(response.data);
    if (!body) throw new ConnectionError(`response with status ${response.status} has an unreadable body`);
    if (body.code === 'unauthorized') options.onUnauthorized?.();
    throw new ApiError(body.code, body.message, { fields: body.fields, retryAfterSeconds });
  };
}
