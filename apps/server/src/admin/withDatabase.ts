/** Gives an admin command an open, migrated database and closes it afterwards. */
import { openDatabase, type Database } from '../core/database';
import { createLogger } from '../core/logger';
import { databaseSettingsSchema, readSettings } from '../core/settings';

export async function withDatabase(work: (database: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);
  const database = await openDatabase(DATABASE_URL, createLogger('warn', process.stderr));
  try {
    await work(database);
  } finally {
    await database.$client.end();
  }
}
