/** Cells that hold free text, station ids, flags and e-mail addresses. */
import { emailSchema } from '@planeside/domain/account';
import { stationIdSchema, type Contact } from '@planeside/domain/station';
import { createTextSchema } from '@planeside/domain/text';
import { CellError, createSchemaParser } from './cellParser';

export const CONTACT_ROLES: readonly Contact['role'][] = ['service', 'sales'];

export function createTextParser(maxLength: number): (text: string) => string {
  return createSchemaParser(createTextSchema(maxLength).min(1, 'Fill it in.'));
}

/** Joins text that was wrapped inside its cell into one line. */
export function createLineParser(maxLength: number): (text: string) => string {
  const parseText = createTextParser(maxLength);
  return (text) => parseText(text.replace(/\s+/g, ' '));
}

export const parseEmail = createSchemaParser(emailSchema);

const parseIdText = createSchemaParser(stationIdSchema);

export function parseStationId(text: string): string {
  if (!/[\p{L}\d]/u.test(text)) throw new CellError('Use an id with letters or digits, such as ams.');
  return parseIdText(text);
}

/** Ids match whatever their case, and without the leading zeros that a spreadsheet drops from a number. */
export function toStationKey(stationId: string): string {
  return /^\d+$/.test(stationId) ? stationId.replace(/^0+(?=\d)/, '') : stationId.toLowerCase();
}

export function parseRole(text: string): Contact['role'] {
  const role = CONTACT_ROLES.find((candidate) => candidate === text.toLowerCase());
  if (!role) throw new CellError('Use sales or service.');
  return role;
}

export function parseFlag(text: string): boolean {
  if (/^(yes|y|true|t|1|x|✓|✔)$/i.test(text)) return true;
  if (/^(no|n|false|f|0)$/i.test(text)) return false;
  throw new CellError('Use yes or no.');
}
