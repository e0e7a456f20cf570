/** The contract of the functions that turn one cell's text into a value. */
import type { z } from 'zod';

/** The message tells the operator how to correct the cell. */
export class CellError extends Error {
  override readonly name = 'CellError';
}

/** The cell cannot be checked until a problem that is already reported, in its station's row, is corrected. */
export class DeferredCellError extends CellError {}

export interface RowContext {
  /** The text of every cell of the row, by column name. */
  cells: Readonly<Record<string, string>>;
  /** Whichever of these values the row's station has validly. */
  station?: { country?: string; lat?: number; lng?: number };
}

/** Receives trimmed text, which is empty for a blank cell. Throws `CellError` for an invalid one. */
export type CellParser<Value> = (text: string, context: RowContext) => Value;

export function createSchemaParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new CellError(result.error.issues[0]?.message);
    return result.data;
  };
}

export function allowBlankCell<Value>(parseCell: CellParser<Value>): CellParser<Value | null> {
  return (text, context) => (text === '' ? null : parseCell(text, context));
}

/** For codes and numbers, where a dash or "n/a" can only mean that there is none. */
export function allowPlaceholder<Value>(parseCell: CellParser<Value>): CellParser<Value | null> {
  return (text, context) => (/^([-–—]*|n\/a|none)$/i.test(text) ? null : parseCell(text, context));
}
