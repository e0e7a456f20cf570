/** A SQLite table mirrored in memory. A change is visible only after it is on disk. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../utils/serialQueue';
import type { RecordTable } from './localDatabase';

/** `undefined` removes the record, and returning `current` leaves it alone. */
type Updater<Value> = (current: Value | undefined, key: string) => Value | undefined;

interface Update<Value> {
  keys: string[];
  getNextValue: Updater<Value>;
}

export interface RecordStore<Value> {
  state: StoreApi<ReadonlyMap<string, Value>>;
  get(key: string): Value | undefined;
  /** Updates apply in call order. Those made during a write are committed together by the next one. */
  update(keys: string[], getNextValue: Updater<Value>): Promise<void>;
}

function applyUpdates<Value>(
  records: ReadonlyMap<string, Value>,
  updates: Update<Value>[],
): Map<string, Value> {
  const nextRecords = new Map(records);
  for (const { keys, getNextValue } of updates) {
    for (const key of keys) {
      const value = getNextValue(nextRecords.get(key), key);
      if (value === undefined) nextRecords.delete(key);
      else nextRecords.set(key, value);
    }
  }
  return nextRecords;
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
  const pendingUpdates: Update<Value>[] = [];
  let nextCommit: Promise<void> | null = null;

  async function commitPendingUpdates(): Promise<void> {
    nextCommit = null;
    const updates = pendingUpdates.splice(0);
    if (signal?.aborted) return;

    const records = state.getState();
    const nextRecords = applyUpdates(records, updates);
    const removedKeys = [...records.keys()].filter((key) => !nextRecords.has(key));
    const writtenEntries = [...nextRecords].filter(([key, value]) => value !== records.get(key));
    // The write comes last, so a rejected update has never left a new record on disk.
    if (removedKeys.length > 0) await table.remove(removedKeys);
    if (writtenEntries.length > 0) await table.write(Object.fromEntries(writtenEntries));
    if (removedKeys.length + writtenEntries.length > 0) state.setState(nextRecords, true);
  }

  return {
    state,
    get: (key) => state.getState().get(key),
    update(keys, getNextValue) {
      pendingUpdates.push({ keys, getNextValue });
      nextCommit ??= runSerially(commitPendingUpdates);
      return nextCommit;
    },
  };
}
