/** Creates and drops the databases of development, tests and benchmarks on a running PostgreSQL. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, toConnectError } from '../apps/server/src/core/database';

/** `DATABASE_URL`, or the database `planeside_dev` on the local server as the operating-system user. */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGUSER = userInfo().username, PGHOST = '127.0.0.1', PGPORT = '5432' } = process.env;
  const authority = `${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}:${PGPORT}`;
  return DATABASE_URL || `postgresql://${authority}/planeside_dev`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function withMaintenanceClient(
  databaseUrl: string,
  work: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw toConnectError(error, databaseUrl);
  });
  try {
    await work(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export interface TemporaryDatabase {
  url: string;
  /** Ends every connection to this database, as a restart of PostgreSQL would. */
  terminateConnections(): Promise<void>;
  setConnectionsAllowed(isAllowed: boolean): Promise<void>;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(getDevDatabaseUrl(), `planeside_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return {
    url,
    terminateConnections: () =>
      withMaintenanceClient(url, (client, name) =>
        client.query(
          `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user`,
          [name],
        ),
      ),
    setConnectionsAllowed: (isAllowed) =>
      withMaintenanceClient(url, (client, name) =>
        client.query(`alter database ${pg.escapeIdentifier(name)} allow_connections ${isAllowed}`),
      ),
    drop: () =>
      withMaintenanceClient(url, (client, name) =>
        client.query(`drop database ${pg.escapeIdentifier(name)} with (force)`),
      ),
  };
}
