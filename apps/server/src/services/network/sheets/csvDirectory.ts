/** Reads a directory of CSV files into sheets. */
import { isUtf8 } from 'node:buffer';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import type { ProblemLog } from '../problems';
import type { TableName } from '../tables';
import { BYTES_PER_MB, findHeader, findTableName, HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';

const MAX_FILE_SIZE_MB = 25;
/** The most that a spreadsheet holds. */
const MAX_ROW_COUNT = 1_048_576;
const DELIMITERS = [',', ';', '\t', '|'];

/** Papa Parse's own guess counts fields, which title rows and decimal commas mislead. */
function findDelimiter(text: string, tableName: TableName): string | undefined {
  const matchCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    return findHeader(data, tableName).matchCount;
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

function parseCsv(bytes: Buffer, source: string, tableName: TableName, log: ProblemLog): string[][] | null {
  // UTF-16 without a byte-order mark passes as UTF-8 with NUL characters.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    const message = 'The text is not UTF-8. In your spreadsheet, choose Save As and then "CSV UTF-8".';
    log.addProblem({ source, message });
    return null;
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').trimEnd();
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, tableName),
    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT) {
    log.addProblem({ source, message: `The file is over the limit of ${MAX_ROW_COUNT} rows.` });
    return null;
  }
  const [quoteError] = errors;
  if (quoteError) {
    const message = 'A quoted cell is not closed properly. Inside quotes, write a quotation mark twice.';
    log.addProblem({ source, rowNumber: (quoteError.row ?? 0) + 1, message });
    return null;
  }
  return data;
}

export async function readCsvDirectory(directory: string, log: ProblemLog): Promise<Sheet[]> {
  // Names that start with "." or "~" are the lock and metadata files of spreadsheets and macOS.
  const fileNames = (await readdir(directory))
    .filter((name) => /^[^.~].*\.(csv|tsv|txt)$/i.test(name))
    .sort();

  for (const source of fileNames.filter(findTableName)) {
    const { size } = await stat(path.join(directory, source));
    if (size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
      log.addProblem({ source, message: `The file is over the limit of ${MAX_FILE_SIZE_MB} MB.` });
    }
  }
  log.throwIfAny();

  const sheets: Sheet[] = [];
  for (const source of fileNames) {
    const tableName = findTableName(source);
    const rows = tableName
      ? parseCsv(await readFile(path.join(directory, source)), source, tableName, log)
      : null;
    sheets.push({ source, tableName, rows });
  }
  return sheets;
}
