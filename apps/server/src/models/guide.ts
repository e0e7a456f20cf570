/** How many calls all instances have made to the guide source on each UTC day. */
import { date, integer, pgTable } from 'drizzle-orm/pg-core';

export const guideCallCounts = pgTable('guide_call_counts', {
  day: date().primaryKey(),
  callCount: integer().notNull(),
});
