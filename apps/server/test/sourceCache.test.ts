/** The cache that external sources are read through. */
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@planeside/domain/time';
import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverPerFile';
import { SourceError } from '../src/sources/http';

const server = await setUpTestServer();
const cache = server.context.sourceCache;
const otherCache = (await server.startInstance()).context.sourceCache;

function buildRequest() {
  return { key: randomUUID(), lifetimeMs: 10 * MINUTE_MS, load: vi.fn().mockResolvedValue(['first']) };
}

/** Makes the next load of `request` wait, and returns the function that resolves it. */
function deferLoad(request) {
  let resolveLoad;
  request.load.mockReturnValueOnce(new Promise((resolve) => (resolveLoad = resolve)));
  return resolveLoad;
}

it('calls the source once for simultaneous readers on two instances', async () => {
  const request = buildRequest();
  const results = await Promise.all(
    Array.from({ length: 40 }, (_, index) => (index % 2 ? cache : otherCache).readValue(request)),
  );

  expect(results.map((result) => result.entry.value)).toEqual(Array(40).fill(['first']));
  expect(request.load).toHaveBeenCalledTimes(1);
});

it('loads again after the lifetime', async () => {
  const request = buildRequest();
  await cache.readValue(request);
  request.load.mockResolvedValue(['second']);
  server.clock.offsetMs = request.lifetimeMs;

  expect(await cache.readValue(request)).toMatchObject({ status: 'current', entry: { value: ['second'] } });
});

it('serves the last copy with its own time when the source fails', async () => {
  const request = buildRequest();
  const { entry } = await cache.readValue(request);
  request.load.mockRejectedValue(new SourceError('down'));
  server.clock.offsetMs = request.lifetimeMs;

  expect(await otherCache.readValue(request)).toEqual({ status: 'failed', entry });
});

it('calls a failed source again only after its Retry-After delay', async () => {
  const request = buildRequest();
  request.load.mockRejectedValueOnce(new SourceError('busy', { retryAfterMs: 5 * MINUTE_MS }));
  await cache.readValue(request);

  server.clock.offsetMs = 4 * MINUTE_MS;
  expect(await otherCache.readValue(request)).toEqual({ status: 'failed', entry: null });
  server.clock.offsetMs = 5 * MINUTE_MS;
  expect((await otherCache.readValue(request)).status).toBe('current');
});

it('stops waiting for a slow source and stores its late value', async () => {
  const request = buildRequest();
  const resolveLoad = deferLoad(request);
  expect(await cache.readValue(request)).toEqual({ status: 'pending', entry: null });

  resolveLoad(['late']);
  expect((await otherCache.readValue(request)).entry.value).toEqual(['late']);
});

it('holds no pooled connection while it waits for a source', async () => {
  const requests = Array.from({ length: 2 * server.context.database.$client.options.max }, buildRequest);
  const resolvers = requests.map(deferLoad);
  const reads = requests.map((request) => cache.readValue(request));

  await expect.poll(() => requests.every(({ load }) => load.mock.calls.length === 1)).toBe(true);
  resolvers.forEach((resolveLoad) => resolveLoad([]));
  await Promise.all(reads);
});

it('takes over an expired lock', async () => {
  const request = buildRequest();
  await server.querySql('insert into source_cache_entries (key, locked_until) values ($1, $2)', [
    request.key,
    new Date(Date.now() - 1),
  ]);

  expect((await cache.readValue(request)).status).toBe('current');
});
