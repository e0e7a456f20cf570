/** GET /stations/:id/guide: caching, failures and the daily call limit. */
import { guideSchema } from '@planeside/domain/guide';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { startTestServer } from '../../../../test/support/testServer';
import { readSettings, serverSettingsSchema } from '../../src/core/settings';
import { startServer } from '../../src/server';
import { setUpGuideSource } from './support';

const { nearby, environment } = await setUpGuideSource();

/** The server's clock starts at 12:00 UTC, so that no test crosses midnight by accident. */
async function startGuideServer(overrides = {}) {
  const server = await startTestServer({ environment: { ...environment, ...overrides } });
  onTestFinished(server.stop);
  server.clock.offsetMs = 12 * HOUR_MS - (Date.now() % DAY_MS);
  const user = await server.signUp();
  return {
    ...server,
    user,
    readGuide: async (stationId = 'ams') => (await user.get(`/stations/${stationId}/guide`)).body,
    listCacheRows: () => server.querySql('select key from source_cache_entries'),
    async readOnTwoInstances(readCount) {
      const clients = [user, createHttpClient((await server.startInstance()).url, user.token)];
      await Promise.all(
        Array.from({ length: readCount }, (_, index) => clients[index % 2].get('/stations/ams/guide')),
      );
    },
  };
}

it("returns the source's places with its credit", async () => {
  const guide = await (await startGuideServer()).readGuide();

  expect(guideSchema.parse(guide)).toEqual(guide);
  expect(guide).toMatchObject({ status: 'current', credit: 'Tripadvisor', cacheMinutes: 60 });
  expect(guide.items[0]).toMatchObject({ stationId: 'ams', category: 'Restaurant', rating: 4.8 });
});

it('reports an unset source', async () => {
  const { readGuide } = await startGuideServer({ GUIDE_URL: '' });
  expect(await readGuide()).toMatchObject({ status: 'unset', items: null });
});

it('distinguishes an empty result from a failure', async () => {
  const { readGuide } = await startGuideServer();
  nearby.mockReturnValueOnce({ body: { data: [] } }).mockReturnValueOnce({ status: 500 });

  expect(await readGuide('ams')).toMatchObject({ status: 'current', items: [] });
  expect(await readGuide('syd')).toMatchObject({ status: 'failed', items: null });
});

it('makes no call without a session or for an unknown station', async () => {
  const { user, anonymous } = await startGuideServer();

  expect((await anonymous.get('/stations/ams/guide')).status).toBe(401);
  expect((await user.get('/stations/nowhere/guide')).status).toBe(404);
  expect(nearby).not.toHaveBeenCalled();
});

describe('with a cache lifetime', () => {
  it('makes one call for many readers on two instances', async () => {
    await (await startGuideServer()).readOnTwoInstances(20);
    expect(nearby).toHaveBeenCalledTimes(1);
  });

  it('serves the expired copy with its time when the source fails', async () => {
    const { readGuide, clock } = await startGuideServer();
    const { items, asOf } = await readGuide();
    nearby.mockReturnValue({ status: 500 });
    clock.offsetMs += 60 * MINUTE_MS;

    expect(await readGuide()).toMatchObject({ status: 'failed', items, asOf });
  });
});

describe('with GUIDE_CACHE_MINUTES=0', () => {
  it('stores nothing', async () => {
    const { readGuide, listCacheRows } = await startGuideServer({ GUIDE_CACHE_MINUTES: '0' });

    expect(await readGuide()).toMatchObject({ status: 'current', cacheMinutes: 0 });
    expect(await listCacheRows()).toEqual([]);
  });

  it('has no copy to serve when the source fails', async () => {
    const { readGuide } = await startGuideServer({ GUIDE_CACHE_MINUTES: '0' });
    await readGuide();
    nearby.mockReturnValue({ status: 500 });

    expect(await readGuide()).toMatchObject({ status: 'failed', items: null });
  });

  it('deletes at startup what earlier settings stored', async () => {
    const { readGuide, listCacheRows, context } = await startGuideServer();
    await readGuide();
    const instance = await startServer({ ...context.settings, GUIDE_CACHE_MINUTES: 0, LOG_LEVEL: 'silent' });
    await instance.stop();

    expect(await listCacheRows()).toEqual([]);
  });
});

describe('GUIDE_DAILY_CALLS', () => {
  it('holds across concurrent readers on two instances', async () => {
    const server = await startGuideServer({ GUIDE_CACHE_MINUTES: '0', GUIDE_DAILY_CALLS: '3' });
    await server.readOnTwoInstances(20);

    expect(nearby).toHaveBeenCalledTimes(3);
  });

  it('fails further reads until the next UTC day', async () => {
    const { readGuide, clock } = await startGuideServer({ GUIDE_DAILY_CALLS: '1' });
    await readGuide('ams');
    expect(await readGuide('syd')).toMatchObject({ status: 'failed', items: null });

    clock.offsetMs += 12 * HOUR_MS;
    expect(await readGuide('syd')).toMatchObject({ status: 'current' });
  });
});

it.each([
  ['GUIDE_KEY', '', 'GUIDE_KEY is not set.'],
  ['GUIDE_CACHE_MINUTES', '', 'GUIDE_CACHE_MINUTES is not set.'],
  ['GUIDE_DAILY_CALLS', '', 'GUIDE_DAILY_CALLS is not set.'],
  ['GUIDE_CACHE_MINUTES', '1h', 'GUIDE_CACHE_MINUTES must be a whole number from 0 to 525600.'],
  ['GUIDE_DAILY_CALLS', '0', 'GUIDE_DAILY_CALLS must be a whole number from 1 to 1000000000.'],
])('refuses %s="%s" when GUIDE_URL is set', (name, value, expectedMessage) => {
  const variables = {
    DATABASE_URL: 'postgresql://db.example/planeside',
    PUBLIC_URL: 'https://api.fbo.example',
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'no-reply@fbo.example',
    ...environment,
    [name]: value,
  };
  expect(() => readSettings(serverSettingsSchema, variables)).toThrow(expectedMessage);
});
