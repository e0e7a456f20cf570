/** GET /stations/:id/weather, through the real adapters. */
import { MINUTE_MS } from '@planeside/domain/time';
import { weatherReportSchema } from '@planeside/domain/weather';
import { expect, it } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { setUpSources } from './support';

const sources = await setUpSources();

function countCalls() {
  return [sources.metar, sources.taf, sources.forecast].map((spy) => spy.mock.calls.length);
}

it('returns all four parts, as documented', async () => {
  const { readWeather } = await sources.startServer();
  await expect
    .poll(async () => Object.values((await readWeather()).status))
    .toEqual(Array(4).fill('current'));

  const report = await readWeather();
  expect(weatherReportSchema.parse(report)).toEqual(report);
  expect(report).toMatchObject({
    stationIcao: 'KTEB',
    metar: { visibilityUnit: 'SM', undecoded: [] },
    taf: { undecoded: [] },
  });
});

it('calls each source once for many readers on two instances', async () => {
  const server = await sources.startServer();
  const clients = [server.user, createHttpClient((await server.startInstance()).url, server.user.token)];
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => clients[index % 2].get('/stations/ams/weather')),
  );

  expect(countCalls()).toEqual([1, 1, 1]);
});

it('gives each part its own lifetime', async () => {
  const { readWeather, clock } = await sources.startServer({ NOTAM_URL: '' });
  const callCounts = [];
  for (const minutes of [0, 9, 10, 30, 60]) {
    clock.offsetMs = minutes * MINUTE_MS;
    await readWeather();
    callCounts.push(countCalls().join());
  }
  expect(callCounts).toEqual(['1,1,1', '1,1,1', '2,1,1', '3,2,1', '4,3,2']);
});

it('serves the last copy of a failed part with its own time', async () => {
  const { readWeather, clock } = await sources.startServer({ NOTAM_URL: '' });
  const { metarRaw, asOf } = await readWeather();
  sources.metar.mockReturnValue({ status: 503 });
  clock.offsetMs = 45 * MINUTE_MS;

  expect(await readWeather()).toMatchObject({
    metarRaw,
    asOf: { metar: asOf.metar },
    status: { metar: 'failed', taf: 'current' },
  });
});

it('responds with the other parts while one source stalls', async () => {
  sources.forecast.mockReturnValue(new Promise(() => undefined));
  const { readWeather } = await sources.startServer();

  expect(await readWeather()).toMatchObject({
    forecast: null,
    status: { forecast: 'pending', metar: 'current' },
  });
});

it('tells an airport without a TAF from a failed source', async () => {
  sources.taf.mockReturnValue({ body: [] });
  const { readWeather } = await sources.startServer();

  expect(await readWeather()).toMatchObject({
    taf: null,
    asOf: { taf: expect.any(String) },
    status: { taf: 'current' },
  });
});

it('calls no source without a session or for an unknown station', async () => {
  const { user, anonymous } = await sources.startServer();
  const responses = await Promise.all([
    anonymous.get('/stations/teb/weather'),
    user.get('/stations/nowhere/weather'),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([401, 404]);
  expect(countCalls()).toEqual([0, 0, 0]);
});
