/** Routes that stand in for the METAR and TAF, NOTAM and forecast sources. */
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@planeside/domain/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { roundDown } from './reportTimes';
import { loadSampleAirports } from './sampleAirports';
import { buildNotamReply, listSampleNotams } from './sampleNotams';
import { buildForecastReply, buildMetarReply, buildTafReply } from './sampleReports';

interface SourceReply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}
type Query = Partial<Record<string, string>>;
type HandlerName = 'metar' | 'taf' | 'forecast' | 'notams';

export async function registerWeatherStandIn(server: FastifyInstance) {
  const { airports, findByIcao, findByPosition } = await loadSampleAirports();
  const credentials = { clientId: randomUUID(), clientSecret: randomUUID(), accessToken: randomUUID() };

  function listNotams({ location, lastUpdatedDate = '' }: Query): object[] {
    if (location) return listSampleNotams(findByIcao(location), Date.now());
    // The sample notices are reissued at the start of each UTC day.
    const hasDayChanged = Date.parse(lastUpdatedDate) < roundDown(Date.now(), DAY_MS);
    return hasDayChanged ? airports.flatMap((airport) => listSampleNotams(airport, Date.now())) : [];
  }

  /** A test replaces a handler to make its source fail, stall or return a report of its own. */
  const handlers: Record<HandlerName, (query: Query) => SourceReply | Promise<SourceReply>> = {
    metar: ({ ids = '' }) => ({ body: buildMetarReply(findByIcao(ids), Date.now()) }),
    taf: ({ ids = '' }) => ({ body: buildTafReply(findByIcao(ids), Date.now()) }),
    forecast: ({ latitude, longitude }) => ({
      body: buildForecastReply(findByPosition({ lat: Number(latitude), lng: Number(longitude) }), Date.now()),
    }),
    notams: (query) => ({ body: buildNotamReply(listNotams(query)) }),
  };

  function checkNotamHeaders({ headers }: FastifyRequest): SourceReply | null {
    if (headers.authorization !== `Bearer ${credentials.accessToken}`) return { status: 401 };
    return headers.nmsresponseformat === 'GEOJSON' ? null : { status: 400 };
  }

  function registerSource(path: string, name: HandlerName, checkRequest?: typeof checkNotamHeaders): void {
    server.get<{ Querystring: Query }>(path, async (request, reply) => {
      const {
        status = 200,
        headers = {},
        body,
      } = checkRequest?.(request) ?? (await handlers[name]({ ...request.query }));
      return reply.code(status).headers(headers).send(body);
    });
  }
  registerSource('/api/data/metar', 'metar');
  registerSource('/api/data/taf', 'taf');
  registerSource('/v1/forecast', 'forecast');
  registerSource('/nmsapi/v1/notams', 'notams', checkNotamHeaders);

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  server.post('/v1/auth/token', ({ headers, body }, reply) => {
    const expected = `Basic ${btoa(`${credentials.clientId}:${credentials.clientSecret}`)}`;
    if (headers.authorization !== expected || body !== 'grant_type=client_credentials')
      return reply.code(401).send();
    return reply.send({
      access_token: credentials.accessToken,
      expires_in: '1799',
      token_type: 'BearerToken',
    });
  });

  const getEnvironment = (origin: string) => ({
    METAR_TAF_URL: origin,
    FORECAST_URL: origin,
    NOTAM_URL: origin,
    NOTAM_CLIENT_ID: credentials.clientId,
    NOTAM_CLIENT_SECRET: credentials.clientSecret,
    NOTAM_PULL_SECONDS: '0.5',
  });
  return { handlers, credentials, getEnvironment };
}
