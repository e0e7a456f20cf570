/** A SQLite table mirrored in memory. A change is visible only after it is on disk. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../utils/serialQueue';
import type { RecordTable } from './localDatabase';

export interface RecordStore<Value> {
  state: StoreApi<ReadonlyMap<string, Value>>;
  get(key: string): Value | undefined;
  /**
   * Replaces each key's record with the result of `getNextValue`: `undefined` removes the record, and
   * the current value leaves it alone. Updates run one at a time, so none works from a stale value.
   */
  update(
    keys: string[],
    getNextValue: (current: Value | undefined, key: string) => Value | undefined,
  ): Promise<void>;
}

/** Once `signal` is aborted, updates are dropped, so a late response cannot restore cleared data. */
export async function loadRecordStore<Value extends object>(
  table: RecordTable,
  signal?: AbortSignal,
): Promise<RecordStore<Value>> {
  const rows = await table.readAll();
  const state = createStore<ReadonlyMap<string, Value>>(
    () => new Map(rows.map(({ key, json }) => [key, JSON.parse(json) as Value])),
  );
  const runSerially = createSerialQueue();

  return {
    state,
    get: (key) => state.getState().get(key),
    update: (keys, getNextValue) =>
      runSerially(async () => {
        if (signal?.aborted) return;
        const records = new Map(state.getState());
        const writtenEntries: [string, Value][] = [];
        const removedKeys: string[] = [];
        for (const key of keys) {
          const value = getNextValue(records.get(key), key);
          if (value === records.get(key)) continue;
          if (value === undefined) {
            records.delete(key);
            removedKeys.push(key);
          } else {
            records.set(key, value);
            writtenEntries.push([key, value]);
          }
        }
        if (writtenEntries.length > 0) await table.write(Object.fromEntries(writtenEntries));
        if (removedKeys.length > 0) await table.remove(removedKeys);
        if (writtenEntries.length + removedKeys.length > 0) state.setState(records, true);
      }),
  };
}
