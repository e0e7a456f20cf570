/** The connection pool, transactions and schema migrations. */
import { createRequire } from 'node:module';
import path from 'node:path';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from './logger';
import { memoizeByOwner } from './memoize';
import { OperatorError } from './operatorError';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
export type Queryable = Database | Transaction;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
export const POOL_SIZE = 12;
export const CONNECTION_TIMEOUT_MS = 5000;

/**
 * For a peer that disappears without closing its connection: the server stops waiting for the answer,
 * and PostgreSQL releases a dead instance's locks. Admin commands run long statements, so they omit these.
 */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  query_timeout: 20_000,
  idle_in_transaction_session_timeout: 60_000,
};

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

async function migrateSchema(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', (err) => logger.warn({ err }, 'migration connection lost'));
  try {
    await client.connect();
    // Instances that start together take turns. Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    throw toConnectError(error instanceof DrizzleQueryError ? error.cause : error, databaseUrl);
  } finally {
    await client.end();
  }
}

/** Brings the schema up to date and opens the pool. Close it with `database.$client.end()`. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
  timeouts: pg.PoolConfig = {},
): Promise<Database> {
  await migrateSchema(databaseUrl, logger);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...timeouts,
  });
  // Without both handlers, a lost connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

const getTransaction = memoizeByOwner((client: pg.PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

/** Like Drizzle's `transaction`, but exposes the connection so that the job queue can write through it. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isReusable = false;
  try {
    await client.query('begin');
    const result = await work(getTransaction(client));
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
