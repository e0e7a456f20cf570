/** The device's SQLite schema: one table of JSON records for each kind of data, partitioned by user. */
import type { SqlDatabase } from '../platform/platform';

const TABLE_NAMES = ['cache', 'trips', 'outbox', 'drafts', 'diagrams'] as const;
type TableName = (typeof TABLE_NAMES)[number];

/** Entry N takes the database from `user_version` N to N + 1. Never change a released entry. */
const MIGRATIONS = [
  `create table cache (user_id text not null, key text not null, json text not null, primary key (user_id, key));
   create table trips (user_id text not null, key text not null, json text not null, primary key (user_id, key));
   create table diagrams (user_id text not null, key text not null, json text not null, primary key (user_id, key));
   create table outbox (user_id text not null, key text not null, json text not null, primary key (user_id, key));
   create table drafts (user_id text not null, key text not null, json text not null, primary key (user_id, key));`,
];

export async function migrateLocalDatabase(database: SqlDatabase): Promise<void> {
  // One disk sync for each commit instead of three, and still durable across a power loss.
  await database.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await database.execAsync(`begin; ${MIGRATIONS[version]} pragma user_version = ${version + 1}; commit;`);
  }
}

export async function deleteUserRecords(
  database: SqlDatabase,
  userId: string,
  tableNames: readonly TableName[] = TABLE_NAMES,
): Promise<void> {
  for (const tableName of tableNames)
    await database.runAsync(`delete from ${tableName} where user_id = ?`, [userId]);
}

/** One user's rows of one table. Each write is a single statement, and so atomic. */
export interface RecordTable {
  readAll(): Promise<{ key: string; json: string }[]>;
  /** Inserts or replaces a record for each key of `valueByKey`. */
  write(valueByKey: Record<string, object>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export function openRecordTable(database: SqlDatabase, tableName: TableName, userId: string): RecordTable {
  return {
    readAll: () =>
      database.getAllAsync(`select key, json from ${tableName} where user_id = ? order by rowid`, [userId]),
    async write(valueByKey) {
      await database.runAsync(
        `insert or replace into ${tableName} (user_id, key, json) select ?, key, value from json_each(?)`,
        [userId, JSON.stringify(valueByKey)],
      );
    },
    async remove(keys) {
      await database.runAsync(
        `delete from ${tableName} where user_id = ? and key in (select value from json_each(?))`,
        [userId, JSON.stringify(keys)],
      );
    },
  };
}
