/** Keys with which a back office reads and answers requests. */
import { pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export const backOfficeKeys = pgTable('back_office_keys', {
  name: text().primaryKey(),
  keyHash: text().notNull().unique('back_office_keys_hash_unique'),
  /** `null` grants every station. */
  stationIds: text().array(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
