/** Text schemas shared by every input: trimmed, bounded and safe to store in PostgreSQL. */
import { z } from 'zod';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;
const LINE_BREAK = /[\r\n\u2028\u2029]/;

/** Text that may span several lines. */
export function createTextSchema(maxLength: number, missingMessage = 'Enter some text.') {
  return z
    .string({ error: missingMessage })
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true })
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters.');
}

/** Text that stays on one line, so it can be used in a mail header or a list row. */
export function createLineSchema(maxLength: number, missingMessage?: string) {
  return createTextSchema(maxLength, missingMessage).refine(
    (text) => !LINE_BREAK.test(text),
    'Keep this on one line.',
  );
}

export function createRequiredLineSchema(maxLength: number, missingMessage: string) {
  return createLineSchema(maxLength, missingMessage).min(1, missingMessage);
}

/** Makes a text schema nullable and maps the empty string to `null`. */
export function allowBlank(schema: z.ZodString) {
  return schema.nullable().overwrite((text) => (text === '' ? null : text));
}

/** An upper-case identifier such as an ICAO code; case and outer spaces are normalised. */
export function createCodeSchema(pattern: RegExp, message: string) {
  return z.string({ error: message }).trim().toUpperCase().regex(pattern, message);
}

/** A UUID in PostgreSQL's canonical lower case. */
export const uuidSchema = z.guid('Use a UUID.').toLowerCase();

/** A caller-chosen identifier, such as an idempotency key. */
export const externalIdSchema = createRequiredLineSchema(100, 'Give an id.');
