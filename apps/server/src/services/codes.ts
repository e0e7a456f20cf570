/** Mailed codes: six random digits, stored hashed, for ten minutes, one use, one purpose and five attempts. */
import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodePurpose,
  type CodeRequest,
} from '@planeside/domain/account';
import { createValidationError, type ApiError } from '@planeside/domain/errors';
import { MINUTE_MS } from '@planeside/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../core/database';
import { mailedCodes, users } from '../models/accounts';
import type { ServerContext } from './context';
import { hashPassword, verifyPassword } from './passwords';

const MAX_ATTEMPT_COUNT = 5;

export interface MailedCode {
  email: string;
  purpose: CodePurpose;
  code: string;
}

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** One error for every cause, so that it does not reveal whether the address is known. */
function createCodeError(): ApiError {
  return createValidationError({
    code: 'This code is wrong or no longer valid. Check it, or ask for a new one.',
  });
}

/**
 * Replaces the user's code for `purpose` and queues its mail. An unknown address runs the same
 * statements, so the response time does not reveal it; its job finds no row and ends.
 */
export async function queueCode(
  { jobs, getNow }: ServerContext,
  transaction: Transaction,
  { email, purpose }: CodeRequest,
): Promise<void> {
  const codeId = randomUUID();
  await transaction.execute(sql`
    insert into mailed_codes (id, user_id, purpose, expires_at)
    select ${codeId}, id, ${purpose}, ${getExpiry(getNow())} from users where email = ${email}
    on conflict (user_id, purpose)
    do update set id = excluded.id, expires_at = excluded.expires_at, code_hash = null, attempt_count = 0`);
  await jobs.enqueue(transaction, 'code-mail', { codeId });
}

export async function requestCode(context: ServerContext, request: CodeRequest): Promise<void> {
  await context.rateLimiter.consume('codeRequestsPerEmail', request.email);
  await runTransaction(context.database, (transaction) => queueCode(context, transaction, request));
}

/**
 * Generates the code just before it is mailed, so that it is never stored in clear. Returns `null` when
 * `codeId` was replaced by a newer request or never had a row.
 */
export async function issueCode(
  { database, getNow }: ServerContext,
  codeId: string,
): Promise<MailedCode | null> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const [row] = await database
    .update(mailedCodes)
    .set({ codeHash: await hashPassword(code), expiresAt: getExpiry(getNow()) })
    .from(users)
    .where(and(eq(mailedCodes.id, codeId), eq(users.id, mailedCodes.userId)))
    .returning({ email: users.email, purpose: mailedCodes.purpose });
  return row ? { ...row, code } : null;
}

/** Runs `work` and deletes the code in one transaction. Throws a validation error for an unusable code. */
export async function redeemCode<Result>(
  { database, rateLimiter, getNow }: ServerContext,
  { email, purpose, code }: MailedCode,
  work: (transaction: Transaction, userId: string) => Promise<Result>,
): Promise<Result> {
  await rateLimiter.consume('codeAttemptsPerEmail', email);
  // The attempt is counted before it is checked, so simultaneous guesses cannot exceed the maximum.
  const [row] = await database
    .update(mailedCodes)
    .set({ attemptCount: sql`${mailedCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, mailedCodes.userId),
        eq(users.email, email),
        eq(mailedCodes.purpose, purpose),
        lt(mailedCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(mailedCodes.expiresAt, getNow()),
      ),
    )
    .returning({ id: mailedCodes.id, userId: mailedCodes.userId, codeHash: mailedCodes.codeHash });
  const isCodeCorrect = await verifyPassword(row?.codeHash, code);
  if (!row || !isCodeCorrect) throw createCodeError();

  return runTransaction(database, async (transaction) => {
    // `work` locks the user before the code is locked, in the same order as account deletion.
    const result = await work(transaction, row.userId);
    const { rowCount } = await transaction.delete(mailedCodes).where(eq(mailedCodes.id, row.id));
    if (rowCount === 0) throw createCodeError();
    return result;
  });
}
