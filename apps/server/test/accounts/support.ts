/** Helpers for the account tests. */
import { expect } from 'vitest';
import { listMailedCodes } from '../../../../test/support/mailedCodes';

/** Waits for the mail with the given zero-based `index` and returns its code. */
export async function waitForCode(server, email, purpose, index = 0) {
  const getCode = () => listMailedCodes(server.mail.messages, email, purpose)[index];
  await expect.poll(getCode).toBeDefined();
  return getCode();
}

export async function requestResetCode(server, email) {
  const index = listMailedCodes(server.mail.messages, email, 'reset').length;
  await server.anonymous.post('/auth/codes', { email, purpose: 'reset' });
  return waitForCode(server, email, 'reset', index);
}

/** Returns `table: pattern` for each table, in any schema, with a row that matches one of `patterns`. */
export async function searchDatabase(server, patterns) {
  const tables = await server.querySql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const matches = [];
  for (const { name } of tables) {
    const rows = await server.querySql(
      `select distinct pattern from ${name} as record, unnest($1::text[]) as pattern where record::text ~* pattern`,
      [patterns],
    );
    matches.push(...rows.map(({ pattern }) => `${name}: ${pattern}`));
  }
  return matches;
}

export async function sendSimultaneously(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  return responses.map((response) => response.status).sort();
}

/** Runs `sql` in a transaction that stays open until the returned function commits it. */
export async function holdTransaction(server, sql, values = []) {
  const client = await server.context.database.$client.connect();
  await client.query('begin');
  await client.query(sql, values);
  return async () => {
    await client.query('commit');
    client.release();
  };
}

/** Waits until a statement whose text matches `pattern` is waiting for a lock. */
export async function waitForBlockedQuery(server, pattern) {
  const sql = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query ~* $1`;
  await expect.poll(() => server.querySql(sql, [pattern])).not.toHaveLength(0);
}
