/** Keyset paging over rows ordered by a timestamp and a UUID. */
import type { Page } from '@planeside/domain/page';
import { uuidSchema } from '@planeside/domain/text';
import { z } from 'zod';

export const PAGE_SIZE = 50;
export const CURSOR_MESSAGE = 'Use the nextCursor of an earlier reply.';

export interface Cursor {
  time: Date;
  id: string;
}

function isCursor(text: string): boolean {
  return /^\d{1,14}_/.test(text) && uuidSchema.safeParse(text.replace(/^\d+_/, '')).success;
}

export function formatCursor({ time, id }: Cursor): string {
  return `${time.getTime()}_${id}`;
}

function parseCursor(text: string): Cursor {
  return { time: new Date(parseInt(text, 10)), id: text.slice(-36) };
}

/** An empty cursor means the first page. */
export const cursorSchema = z
  .string()
  .refine((text) => text === '' || isCursor(text), CURSOR_MESSAGE)
  .transform((text) => (text === '' ? undefined : parseCursor(text)));

/** `rows` must have been selected with a limit of `PAGE_SIZE + 1`. */
export function toPage<Row>(rows: Row[], getCursor: (row: Row) => Cursor): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || !lastItem) return { items };
  return { items, nextCursor: formatCursor(getCursor(lastItem)) };
}
