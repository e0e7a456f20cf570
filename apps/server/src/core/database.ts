/** The connection pool, transactions and schema migrations. */
import { createRequire } from 'node:module';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from './logger';
import { OperatorError } from './operatorError';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
export type Queryable = Database | Transaction;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
export const CONNECTION_TIMEOUT_MS = 5000;

const manifestPath = createRequire(import.meta.url).resolve('@planeside/server/package.json');
const MIGRATIONS_DIRECTORY = path.join(path.dirname(manifestPath), 'migrations');

/** Names the database's address and the cause, and never its password. */
export function toConnectError(error: unknown, databaseUrl: string): OperatorError {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const { message, code } = error as NodeJS.ErrnoException;
  return new OperatorError(
    `Cannot use PostgreSQL at ${host}:${port} (${message || code}). Check DATABASE_URL.`,
  );
}

async function migrateSchema(client: pg.PoolClient): Promise<void> {
  try {
    // Instances that start together take turns. Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release(true);
  }
}

/** Connects and brings the schema up to date. Close it with `database.$client.end()`. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 12,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both handlers, a lost connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const client = await pool.connect().catch((error: unknown) => {
    throw toConnectError(error, databaseUrl);
  });
  await migrateSchema(client);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Like Drizzle's `transaction`, but exposes the connection so that the job queue can write through it. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isReusable = false;
  try {
    await client.query('begin');
    const result = await work(drizzle(client, DRIZZLE_OPTIONS));
    await client.query('commit');
    isReusable = true;
    return result;
  } catch (error) {
    await client.query('rollback');
    isReusable = true;
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

/** Waits for the advisory lock called `name`, which is held until `transaction` ends. */
export async function acquireLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
