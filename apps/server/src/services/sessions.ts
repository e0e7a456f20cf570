/** Sessions: random bearer tokens that last 90 days from their last use. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { eq, sql, type SQL } from 'drizzle-orm';
import { createBatchedLookup } from '../core/batching';
import type { Queryable } from '../core/database';
import { generateSecret, hashSecret } from '../core/secrets';
import { sessions } from '../models/accounts';
import type { ServerContext } from './context';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
// Extending at most once an hour keeps reads free of writes.
const EXTENSION_INTERVAL_MS = HOUR_MS;

export interface Session {
  userId: string;
  tokenHash: string;
}

/** Returns the new session's token. */
export async function createSession(queryable: Queryable, userId: string, now: Date): Promise<string> {
  const token = generateSecret('pss');
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await queryable.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt });
  return token;
}

/** Deletes the matching sessions and tells every instance to close their sockets. */
export async function endSessions(queryable: Queryable, condition: SQL): Promise<void> {
  await queryable
    .delete(sessions)
    .where(condition)
    .returning({ notified: sql`pg_notify('session_ended', ${sessions.tokenHash})` });
}

export function createSessionFinder({ database, getNow }: ServerContext) {
  const selectSessions = database
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_sessions');
  const findRow = createBatchedLookup(
    (tokenHashes) => selectSessions.execute({ tokenHashes }),
    (row) => row.tokenHash,
  );

  /** Returns the live session for `token` and extends it, or `null`. */
  return async function findSession(token: string): Promise<Session | null> {
    const tokenHash = hashSecret(token);
    const row = await findRow(tokenHash);
    const now = getNow();
    if (!row || row.expiresAt <= now) return null;

    const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
    if (expiresAt.getTime() - row.expiresAt.getTime() > EXTENSION_INTERVAL_MS) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return { userId: row.userId, tokenHash };
  };
}
