/** Reading and saving a user's profile, with optimistic concurrency. */
import { randomUUID } from 'node:crypto';
import type { User } from '@planeside/domain/account';
import { ApiError } from '@planeside/domain/errors';
import type { Profile, ProfileUpdate } from '@planeside/domain/profile';
import { applyProfileUpdate } from '@planeside/domain/profileRules';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../core/database';
import { users, type UserRow } from '../models/accounts';

export function toUser({ id, email, emailVerified, fullName, phone, company, createdAt }: UserRow): User {
  return { id, email, emailVerified, fullName, phone, company, createdAt: createdAt.toISOString() };
}

/** For a request that was authenticated just before its account was deleted. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'This account no longer exists.');
}

export function requireUser(row: UserRow | undefined): UserRow {
  if (!row) throw createDeletedAccountError();
  return row;
}

function toProfile(row: UserRow): Profile {
  const { preferenceNotes, aircraft, loyaltyPrograms, profileVersion } = row;
  return { ...toUser(row), preferenceNotes, aircraft, loyaltyPrograms, version: profileVersion };
}

export async function getUserProfile(database: Database, userId: string): Promise<Profile> {
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  return toProfile(requireUser(row));
}

export function saveProfile(database: Database, userId: string, update: ProfileUpdate): Promise<Profile> {
  return runTransaction(database, async (transaction) => {
    const [row] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
    const profile = applyProfileUpdate(toProfile(requireUser(row)), update, randomUUID);
    const { fullName, phone, company, preferenceNotes, aircraft, loyaltyPrograms, version } = profile;
    await transaction
      .update(users)
      .set({ fullName, phone, company, preferenceNotes, aircraft, loyaltyPrograms, profileVersion: version })
      .where(eq(users.id, userId));
    return profile;
  });
}
