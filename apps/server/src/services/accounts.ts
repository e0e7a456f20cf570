/** Sign-up, sign-in, sign-out, address confirmation and password reset. */
import type { Credentials, PasswordReset, SessionGrant } from '@planeside/domain/account';
import { ApiError } from '@planeside/domain/errors';
import type { Profile } from '@planeside/domain/profile';
import { and, eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../core/database';
import { sessions, users, type UserRow } from '../models/accounts';
import { queueCode, redeemCode } from './codes';
import type { ServerContext } from './context';
import { hashPassword, verifyPassword } from './passwords';
import { getUserProfile, requireUser, toUser } from './profiles';
import { deleteCounters } from './rateLimiter';
import { createSession, endSessions, type Session } from './sessions';

async function grantSession(transaction: Transaction, row: UserRow, now: Date): Promise<SessionGrant> {
  await deleteCounters(transaction, [row.email], ['signInsPerEmail']);
  return { token: await createSession(transaction, row.id, now), user: toUser(row) };
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The e-mail address or password is not right.');
}

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<SessionGrant> {
  const passwordHash = await hashPassword(password);
  return runTransaction(context.database, async (transaction) => {
    const [row] = await transaction
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (!row) {
      const message = 'This address already has an account. Sign in instead.';
      throw new ApiError('email_taken', message, { fields: { email: message } });
    }
    await queueCode(context, transaction, { email, purpose: 'verify' });
    return grantSession(transaction, row, context.getNow());
  });
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<SessionGrant> {
  await context.rateLimiter.consume('signInsPerEmail', email);
  const [row] = await context.database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(row?.passwordHash, password);
  if (!row || !isPasswordCorrect) throw createCredentialsError();

  return runTransaction(context.database, async (transaction) => {
    // A reset or deletion during the verification must not leave a session for the old password.
    const [unchangedRow] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, row.id), eq(users.passwordHash, row.passwordHash)))
      .for('share');
    if (!unchangedRow) throw createCredentialsError();
    return grantSession(transaction, unchangedRow, context.getNow());
  });
}

export function signOut({ database }: ServerContext, session: Session): Promise<void> {
  return endSessions(database, eq(sessions.tokenHash, session.tokenHash));
}

export async function verifyEmail(context: ServerContext, userId: string, code: string): Promise<Profile> {
  const { email } = await getUserProfile(context.database, userId);
  await redeemCode(context, { email, purpose: 'verify', code }, (transaction) =>
    transaction.update(users).set({ emailVerified: true }).where(eq(users.id, userId)),
  );
  return getUserProfile(context.database, userId);
}

/** Ends every other session. The code also proves the address. */
export function resetPassword(
  context: ServerContext,
  { email, code, password }: PasswordReset,
): Promise<SessionGrant> {
  return redeemCode(context, { email, purpose: 'reset', code }, async (transaction, userId) => {
    const [row] = await transaction
      .update(users)
      .set({ passwordHash: await hashPassword(password), emailVerified: true })
      .where(eq(users.id, userId))
      .returning();
    await endSessions(transaction, eq(sessions.userId, userId));
    return grantSession(transaction, requireUser(row), context.getNow());
  });
}
