/** Each airport's NOTAMs, and the schedule that all instances share for pulling them. */
import { integer, json, pgTable, text } from 'drizzle-orm/pg-core';
import type { NotamRecord } from '../sources/faaNotamRecord';
import { createTimestampColumn } from './columns';

export const notamAirports = pgTable('notam_airports', {
  icao: text().primaryKey(),
  /** `json`, because `jsonb` rejects a NUL character in a source's text. */
  records: json().$type<NotamRecord[]>().notNull().default([]),
  /** The codes other than `icao` under which the source files this airport's notices. */
  aliases: text().array().notNull().default([]),
  /** `records` held every notice at this time. `null` until the first load. */
  syncedAt: createTimestampColumn(),
  /** When to load again, to learn whether notices past their estimated end are still supplied. */
  reloadAt: createTimestampColumn(),
  /** Set while the last pull that concerned this airport is a failed one. */
  failedAt: createTimestampColumn(),
  /** Reads that found no current notices since the last pull for this airport. */
  missCount: integer().notNull().default(0),
});

/** Holds one row. `nextPullAt` is on the database's clock, which all instances share. */
export const notamPullSchedule = pgTable('notam_pull_schedule', {
  id: integer().primaryKey().default(1),
  nextPullAt: createTimestampColumn().notNull(),
  previousKind: text({ enum: ['load', 'changes'] }),
});
