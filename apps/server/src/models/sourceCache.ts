/** The last value obtained from an external source, for each cache key. */
import { boolean, json, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export const sourceCacheEntries = pgTable('source_cache_entries', {
  key: text().primaryKey(),
  /** `json`, because `jsonb` rejects a NUL character in a source's text. */
  value: json(),
  /** `null` until a load has succeeded. */
  fetchedAt: createTimestampColumn(),
  /** No instance starts a load before this time: one is in progress, or the last one failed. */
  lockedUntil: createTimestampColumn(),
  hasFailed: boolean().notNull().default(false),
});
export type SourceCacheRow = typeof sourceCacheEntries.$inferSelect;
