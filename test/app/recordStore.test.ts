import { expect, it, vi } from 'vitest';
import { migrateLocalDatabase, openRecordTable } from '../../apps/mobile/src/services/localDatabase';
import { loadRecordStore } from '../../apps/mobile/src/services/recordStore';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

async function openCounterStore() {
  const database = await openSqlJsDatabase();
  await migrateLocalDatabase(database);
  const table = openRecordTable(database, 'drafts', 'user');
  const store = await loadRecordStore(table);
  const incrementCount = () => store.update(['counter'], (record) => ({ count: (record?.count ?? 0) + 1 }));
  return { table, store, incrementCount };
}

it('stores every one of several simultaneous updates in one write', async () => {
  const { table, incrementCount } = await openCounterStore();
  const write = vi.spyOn(table, 'write');

  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

  expect((await loadRecordStore(table)).get('counter')).toEqual({ count: 3 });
  expect(write).toHaveBeenCalledOnce();
});

it('rejects every update of a failed write and applies none of them', async () => {
  const { table, store, incrementCount } = await openCounterStore();
  vi.spyOn(table, 'write').mockRejectedValueOnce(new Error('database or disk is full'));

  const results = await Promise.allSettled([incrementCount(), incrementCount()]);
  await incrementCount();

  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected']);
  expect(store.get('counter')).toEqual({ count: 1 });
});
