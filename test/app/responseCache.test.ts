import { setImmediate as flushPendingWork } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { migrateLocalDatabase, openRecordTable } from '../../apps/mobile/src/services/localDatabase';
import { loadResponseCache } from '../../apps/mobile/src/services/responseCache';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const KEY = 'resource';

async function createCache() {
  const database = await openSqlJsDatabase();
  await migrateLocalDatabase(database);
  const table = openRecordTable(database, 'cache', 'user');
  const loadCache = () =>
    loadResponseCache({ table, signal: new AbortController().signal, onError: vi.fn() });
  const cache = await loadCache();

  async function fetchResource(fetch) {
    await cache.queryClient.prefetchQuery(cache.getQueryOptions({ key: KEY, lifetimeMs: 0, fetch }));
    await flushPendingWork();
  }
  const readAfterRestart = async () => (await loadCache()).getData(KEY);
  return { table, cache, fetchResource, readAfterRestart };
}

it('stores data that a full disk refused once the server confirms it as unchanged', async () => {
  const { table, fetchResource, readAfterRestart } = await createCache();
  await fetchResource(async () => ({ version: 1 }));
  vi.spyOn(table, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await fetchResource(async () => ({ version: 2 }));

  await fetchResource(async (cached) => cached);

  expect(await readAfterRestart()).toEqual({ version: 2 });
});

it('does not store the late response of a superseded request', async () => {
  const { cache, fetchResource, readAfterRestart } = await createCache();
  await fetchResource(async () => ({ version: 1 }));
  let resolveResponse;
  void fetchResource(() => new Promise((resolve) => (resolveResponse = resolve)));
  await cache.updateData(KEY, () => ({ version: 2 }));

  resolveResponse({ version: 1 });
  await flushPendingWork();

  expect(await readAfterRestart()).toEqual({ version: 2 });
});
