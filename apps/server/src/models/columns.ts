/** Column types that several tables share. */
import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through a JavaScript `Date`. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
