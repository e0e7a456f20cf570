/** Users with their profiles, their sessions and their mailed codes. */
import type { CodePurpose } from '@planeside/domain/account';
import type { Aircraft, LoyaltyProgram } from '@planeside/domain/profile';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  passwordHash: text().notNull(),
  fullName: text().notNull().default(''),
  phone: text().notNull().default(''),
  company: text(),
  preferenceNotes: text(),
  aircraft: jsonb().$type<Aircraft[]>().notNull().default([]),
  loyaltyPrograms: jsonb().$type<LoyaltyProgram[]>().notNull().default([]),
  profileVersion: integer().notNull().default(1),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
export type UserRow = typeof users.$inferSelect;

/** A required reference to the user who owns a row; the row is deleted with the user. */
export function createOwnerColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createOwnerColumn(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** A user's newest mailed code for each purpose. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    purpose: text().$type<CodePurpose>().notNull(),
    /** `null` until the mail job has generated the code. */
    codeHash: text(),
    attemptCount: integer().notNull().default(0),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [uniqueIndex('mailed_codes_user_index').on(table.userId, table.purpose)],
);
