/** The envelope of every list that the API returns. */
import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
