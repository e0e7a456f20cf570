/** NOTAMs from a server that speaks the API of the FAA's NOTAM Management Service. */
import { MINUTE_MS, SECOND_MS } from '@planeside/domain/time';
import { z } from 'zod';
import { featureSchema, type NotamRecord } from './faaNotamRecord';
import { fetchJson, SourceError } from './http';

/** Each call is one pull against the source's rate limit. */
export interface NotamSource {
  fetchAirport(icao: string, signal: AbortSignal): Promise<NotamRecord[]>;
  /** Every location's notices that changed after `since`, including those that were withdrawn. */
  fetchChanges(since: Date, signal: AbortSignal): Promise<NotamRecord[]>;
}

/** The service itself gives up after 30 seconds. */
const PULL_TIMEOUT_MS = 35 * SECOND_MS;
const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

/** A failure can arrive with HTTP status 200, and must not pass for an airport without notices. */
const responseSchema = z.object({
  status: z.string().regex(/^success$/i),
  errors: z.array(z.unknown()).max(0).nullish(),
  data: z.union([z.object({ geojson: z.array(featureSchema) }), z.strictObject({})]),
});

export function createFaaNotamSource(origin: string, clientId: string, clientSecret: string): NotamSource {
  let token: { value: string; expiresAtMs: number } | null = null;

  async function getAccessToken(signal: AbortSignal): Promise<string> {
    if (token && token.expiresAtMs > Date.now()) return token.value;
    const grant = await fetchJson({
      url: `${origin}/v1/auth/token`,
      headers: { authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}` },
      form: { grant_type: 'client_credentials' },
      schema: tokenSchema,
      signal,
    });
    token = {
      value: grant.access_token,
      expiresAtMs: Date.now() + grant.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS,
    };
    return token.value;
  }

  async function requestNotams(query: Record<string, string>, signal: AbortSignal): Promise<NotamRecord[]> {
    const { data } = await fetchJson({
      url: `${origin}/nmsapi/v1/notams`,
      query,
      headers: { authorization: `Bearer ${await getAccessToken(signal)}`, nmsResponseFormat: 'GEOJSON' },
      schema: responseSchema,
      signal,
      timeoutMs: PULL_TIMEOUT_MS,
    });
    return data.geojson ?? [];
  }

  async function pullNotams(query: Record<string, string>, signal: AbortSignal): Promise<NotamRecord[]> {
    try {
      return await requestNotams(query, signal);
    } catch (error) {
      const isTokenRejected = token && error instanceof SourceError && error.status === 401;
      if (!isTokenRejected) throw error;
      token = null;
      return requestNotams(query, signal);
    }
  }

  return {
    fetchAirport: (icao, signal) => pullNotams({ location: icao }, signal),
    fetchChanges: (since, signal) =>
      pullNotams({ lastUpdatedDate: since.toISOString().replace(/\.\d+/, '') }, signal),
  };
}
