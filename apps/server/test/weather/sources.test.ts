/** The adapters, against empty, failing and odd replies, and the settings that select them. */
import { describe, expect, it } from 'vitest';
import { readSettings, serverSettingsSchema } from '../../src/core/settings';
import { createAviationWeatherSource } from '../../src/sources/aviationWeather';
import { createFaaNotamSource } from '../../src/sources/faaNotams';
import { fetchJson, SourceError } from '../../src/sources/http';
import { createOpenMeteoSource } from '../../src/sources/openMeteo';
import { setUpSources } from './support';

const sources = await setUpSources();
const { METAR_TAF_URL: origin, NOTAM_CLIENT_ID, NOTAM_CLIENT_SECRET } = sources.environment;
const { signal } = new AbortController();

describe('METAR and TAF', () => {
  const source = createAviationWeatherSource(origin);

  it.each([{ status: 204 }, { body: [] }])('reads %o as no report', async (reply) => {
    sources.metar.mockReturnValue(reply);
    sources.taf.mockReturnValue(reply);
    expect(await Promise.all([source.fetchMetar('KTEB', signal), source.fetchTaf('KTEB', signal)])).toEqual([
      null,
      null,
    ]);
  });

  it("takes the correction of the airport's latest observation", async () => {
    sources.metar.mockReturnValue({
      body: [
        { icaoId: 'KTEB', obsTime: 100, rawOb: 'earlier', receiptTime: '2027-01-01T00:09:00Z' },
        { icaoId: 'KTEB', obsTime: 200, rawOb: 'latest', receiptTime: '2027-01-01T00:04:00Z' },
        { icaoId: 'KTEB', obsTime: 200, rawOb: 'corrected', receiptTime: '2027-01-01T00:06:00Z' },
        { icaoId: 'KEWR', obsTime: 300, rawOb: 'another airport' },
      ],
    });
    expect((await source.fetchMetar('KTEB', signal)).raw).toBe('corrected');
  });

  it.each([
    { status: 400, body: { status: 'error', error: 'Bad request' } },
    { status: 503 },
    { status: 302, headers: { location: '/api/data/taf' } },
    { body: '<html>Maintenance</html>' },
    { body: [{ icaoId: 'KTEB' }] },
  ])('rejects %o', async (reply) => {
    sources.metar.mockReturnValue(reply);
    await expect(source.fetchMetar('KTEB', signal)).rejects.toThrow(SourceError);
  });

  it('times out', async () => {
    sources.metar.mockReturnValue(new Promise(() => undefined));
    await expect(fetchJson({ url: `${origin}/api/data/metar`, signal, timeoutMs: 20 })).rejects.toThrow(
      'timed out',
    );
  });
});

describe('forecast', () => {
  const fetchForecast = () =>
    createOpenMeteoSource(origin, 'private-key').fetchForecast({ lat: 52, lng: 4 }, signal);

  it('converts visibility and keeps missing values null', async () => {
    sources.forecast.mockReturnValue({
      body: {
        hourly_units: { temperature_2m: '°C', wind_speed_10m: 'undefined', visibility: 'm' },
        hourly: { time: [1_800_000_000], temperature_2m: [0], wind_speed_10m: [null], visibility: [8400] },
      },
    });
    expect(await fetchForecast()).toEqual([
      { time: '2027-01-15T08:00:00.000Z', tempC: 0, windKt: null, windDir: null, visibilityKm: 8.4 },
    ]);
  });

  it('rejects values in another unit', async () => {
    sources.forecast.mockReturnValue({
      body: { hourly_units: { wind_speed_10m: 'km/h' }, hourly: { time: [0], wind_speed_10m: [20] } },
    });
    await expect(fetchForecast()).rejects.toThrow('wind_speed_10m in a unit other than kn');
  });

  it('sends the key and keeps it out of the error', async () => {
    sources.forecast.mockReturnValue({
      status: 400,
      body: { error: true, reason: 'private-key is invalid' },
    });
    await expect(fetchForecast()).rejects.toHaveProperty(
      'message',
      `${origin}/v1/forecast responded with status 400`,
    );
    expect(sources.forecast).toHaveBeenCalledWith(expect.objectContaining({ apikey: 'private-key' }));
  });
});

describe('NOTAMs', () => {
  const source = createFaaNotamSource(origin, NOTAM_CLIENT_ID, NOTAM_CLIENT_SECRET);

  it.each([{}, { geojson: [] }])('reads data %o as no notices', async (data) => {
    sources.notams.mockReturnValue({ body: { status: 'Success', data } });
    expect(await source.fetchAirport('KTEB', signal)).toEqual([]);
  });

  it.each([
    { status: 'Failure', data: {} },
    { status: 'Success', errors: [{ code: '500', message: 'Query failed' }], data: {} },
    { status: 'Success', data: { aixm: ['<message/>'] } },
    { status: 'Success', data: { geojson: [{ properties: {} }] } },
  ])('rejects a 200 with %j', async (body) => {
    sources.notams.mockReturnValue({ body });
    await expect(source.fetchAirport('KTEB', signal)).rejects.toThrow(SourceError);
  });

  it('renews a rejected token', async () => {
    const expected = await source.fetchAirport('EHAM', signal);
    sources.credentials.accessToken = 'rotated';
    expect(await source.fetchAirport('EHAM', signal)).toHaveLength(expected.length);
  });

  it('rejects with a wrong secret', async () => {
    await expect(
      createFaaNotamSource(origin, NOTAM_CLIENT_ID, 'wrong').fetchAirport('KTEB', signal),
    ).rejects.toThrow('token responded with status 401');
  });
});

it.each([
  [{ NOTAM_CLIENT_SECRET: '' }, 'NOTAM_CLIENT_SECRET is not set.'],
  [{ NOTAM_PULL_SECONDS: '0' }, 'NOTAM_PULL_SECONDS must be a number of seconds'],
  [{ METAR_TAF_URL: 'weather.example' }, 'METAR_TAF_URL must be an http or https URL.'],
])('refuses the settings %o', (overrides, message) => {
  const required = {
    DATABASE_URL: 'postgres://db.example/x',
    PUBLIC_URL: origin,
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'a@fbo.example',
  };
  expect(() =>
    readSettings(serverSettingsSchema, { ...required, ...sources.environment, ...overrides }),
  ).toThrow(message);
});
