/** The real expo-sqlite database, which a browser runs in a worker. */
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const RELOAD_DELAY_MS = 300;

let database: Promise<SQLiteDatabase> | undefined;

async function openExclusively(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('planeside.db');
  // A browser's file system has no shared memory, so write-ahead logging needs an exclusive lock.
  await connection.execAsync('pragma locking_mode = exclusive');
  return connection;
}

export function openDatabase(): Promise<SQLiteDatabase> {
  database ??= openExclusively().catch((error: unknown) => {
    if (!String(error).includes('NoModificationAllowedError')) throw error;
    // The previous page's worker still holds the file, and expo-sqlite cannot try again within one page.
    return new Promise<never>(() => setTimeout(() => location.reload(), RELOAD_DELAY_MS));
  });
  return database;
}
