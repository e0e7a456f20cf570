/** Reads an .xlsx workbook into sheets. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import readXlsxFile from 'read-excel-file/node';
import { formatMinutes } from '../cells/openingTimes';
import { InvalidNetworkError } from '../problems';
import { findTableName, type RawCell, type Sheet } from './sheet';
import { checkWorkbookSize, prepareWorkbook, WorkbookLimitError } from './workbookArchive';

/** A time of day is stored as a date at the workbook's epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
/** What spreadsheets keep; further digits are floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function toRawCell(value: unknown): RawCell {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return '';
  if (value.getUTCFullYear() > LAST_EPOCH_YEAR) return value;
  return formatMinutes(value.getTime() / 60_000);
}

async function readWorksheets(filePath: string) {
  checkWorkbookSize((await stat(filePath)).size);
  return readXlsxFile(prepareWorkbook(await readFile(filePath)));
}

export async function readWorkbook(filePath: string): Promise<Sheet[]> {
  const source = path.basename(filePath);
  const worksheets = await readWorksheets(filePath).catch((error: Error) => {
    const message =
      error instanceof WorkbookLimitError
        ? error.message
        : `Cannot read the workbook (${error.message}). Save it as .xlsx, without a password.`;
    throw new InvalidNetworkError([{ source, message }]);
  });
  return worksheets.map(({ sheet, data }) => {
    const tableName = findTableName(sheet);
    return {
      source: `${source}, sheet ${sheet}`,
      tableName,
      rows: tableName ? data.map((row) => row.map(toRawCell)) : null,
    };
  });
}
