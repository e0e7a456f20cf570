/** Sign-up and sign-in. Passwords are hashed with argon2id, the library's default algorithm. */
import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Credentials, SessionGrant } from '@planeside/domain/account';
import { ApiError } from '@planeside/domain/errors';
import { eq } from 'drizzle-orm';
import { sessions, users, type UserRow } from '../models/accounts';
import type { ServerContext } from './context';
import { toUser } from './profiles';
import { createSession, endSessions, type Session } from './sessions';

// Verified against for an unknown address, so that the response time does not reveal it.
const DECOY_PASSWORD_HASH = await hash(randomUUID());

async function grantSession({ database, getNow }: ServerContext, row: UserRow): Promise<SessionGrant> {
  return { token: await createSession(database, row.id, getNow()), user: toUser(row) };
}

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<SessionGrant> {
  const [row] = await context.database
    .insert(users)
    .values({ email, passwordHash: await hash(password) })
    .onConflictDoNothing()
    .returning();
  if (!row) {
    const message = 'This address already has an account. Sign in instead.';
    throw new ApiError('email_taken', message, { fields: { email: message } });
  }
  return grantSession(context, row);
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<SessionGrant> {
  const [row] = await context.database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verify(row?.passwordHash ?? DECOY_PASSWORD_HASH, password);
  if (!row || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'The e-mail address or password is not right.');
  }
  return grantSession(context, row);
}

export function signOut({ database }: ServerContext, session: Session): Promise<void> {
  return endSessions(database, eq(sessions.tokenHash, session.tokenHash));
}
