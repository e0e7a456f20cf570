/** Creating, finding and revoking back-office keys. */
import { createRequiredLineSchema } from '@planeside/domain/text';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { OperatorError } from '../core/operatorError';
import { generateSecret, hashSecret } from '../core/secrets';
import { backOfficeKeys } from '../models/backOfficeKeys';
import { stations } from '../models/stations';

export type BackOfficeKey = Omit<typeof backOfficeKeys.$inferSelect, 'keyHash'>;

const KEY_NAME_MESSAGE = 'A key name is one line of 1 to 100 characters, with no space at either end.';
const keyNameSchema = createRequiredLineSchema(100, KEY_NAME_MESSAGE);

const KEY_COLUMNS = {
  name: backOfficeKeys.name,
  stationIds: backOfficeKeys.stationIds,
  createdAt: backOfficeKeys.createdAt,
};

/** Returns the key, which cannot be read again. An empty `stationIds` grants every station. */
export async function createKey(database: Database, name: string, stationIds: string[]): Promise<string> {
  if (keyNameSchema.safeParse(name).data !== name) throw new OperatorError(KEY_NAME_MESSAGE);
  const rows = await database
    .select({ id: stations.id })
    .from(stations)
    .where(inArray(stations.id, stationIds));
  const unknownIds = stationIds.filter((stationId) => !rows.some(({ id }) => id === stationId));
  if (unknownIds.length > 0) throw new OperatorError(`Unknown station id: ${unknownIds.join(', ')}.`);

  const key = generateSecret('psk');
  const { rowCount } = await database
    .insert(backOfficeKeys)
    .values({ name, keyHash: hashSecret(key), stationIds: stationIds.length > 0 ? stationIds : null })
    .onConflictDoNothing();
  if (rowCount === 0) throw new OperatorError(`A key named "${name}" already exists.`);
  return key;
}

export function listKeys(database: Database): Promise<BackOfficeKey[]> {
  return database.select(KEY_COLUMNS).from(backOfficeKeys).orderBy(backOfficeKeys.name);
}

/** Returns whether a key called `name` existed. */
export async function revokeKey(database: Database, name: string): Promise<boolean> {
  const { rowCount } = await database.delete(backOfficeKeys).where(eq(backOfficeKeys.name, name));
  return rowCount !== 0;
}

export function createKeyFinder(database: Database): (key: string) => Promise<BackOfficeKey | null> {
  const selectKey = database
    .select(KEY_COLUMNS)
    .from(backOfficeKeys)
    .where(eq(backOfficeKeys.keyHash, sql.placeholder('keyHash')))
    .prepare('select_back_office_key');

  return async (key) => {
    const [row] = await selectKey.execute({ keyHash: hashSecret(key) });
    return row ?? null;
  };
}
