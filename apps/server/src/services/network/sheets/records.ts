/** Turns a sheet's raw rows into records of clean text, keyed by column name. */
import type { ProblemLog } from '../problems';
import { getColumnNames, getTable, type TableName } from '../tables';
import { unescapeFormula } from './formulaEscape';
import { findHeader, type RawCell, type Sheet } from './sheet';

export interface SheetRecord {
  source: string;
  rowNumber: number;
  cells: Record<string, string>;
  /** Columns whose workbook cell holds a calendar date. */
  dateColumns: string[];
}

export interface RecordSet {
  source: string;
  records: SheetRecord[];
  ignoredColumns: string[];
}

/** East Asian keyboards type codes and numbers in full-width characters. */
const ASCII_OF_ANY_WIDTH = /^[ -~\uff01-\uff5e]*$/;

function cleanCell(cell: RawCell): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  const text = cell
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/[\u00a0\u2007\u2009\u202f]/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim();
  return unescapeFormula(text.normalize(ASCII_OF_ANY_WIDTH.test(text) ? 'NFKC' : 'NFC'));
}

function findHeaderProblems(columns: (string | undefined)[], tableName: TableName) {
  const { optionalColumns = [] } = getTable(tableName);
  return getColumnNames(tableName).flatMap((column) => {
    const count = columns.filter((candidate) => candidate === column).length;
    if (count > 1) return [{ column, message: 'The header has this column more than once.' }];
    if (count === 0 && !optionalColumns.includes(column)) {
      return [{ column, message: 'This required column is missing from the header.' }];
    }
    return [];
  });
}

function hasLeadingSpace(cell: RawCell): boolean {
  return String(cell).startsWith(' ');
}

/**
 * Whether an unquoted separator split a cell and shifted the rest. When only empty cells pass the header's
 * end, the space in "Apron, Schiphol" tells a split from a harmless trailing separator.
 */
function hasSplitCell(row: RawCell[], headerRow: RawCell[]): boolean {
  if (row.length <= headerRow.length) return false;
  const hasSurplusText = row.slice(headerRow.length).some((cell) => cleanCell(cell) !== '');
  return hasSurplusText || (row.some(hasLeadingSpace) && !headerRow.some(hasLeadingSpace));
}

/** `null` when the sheet or its header is unusable, with the reason in `log`. */
export function readRecords(
  { source, rows }: Sheet,
  tableName: TableName,
  log: ProblemLog,
): RecordSet | null {
  if (!rows) return null;
  const { rowIndex: headerIndex, columns, matchCount } = findHeader(rows, tableName);
  if (matchCount === 0) {
    log.addProblem({
      source,
      message: `There is no header row. Start with: ${getColumnNames(tableName).join(', ')}.`,
    });
    return null;
  }
  const headerProblems = findHeaderProblems(columns, tableName);
  for (const problem of headerProblems) log.addProblem({ source, rowNumber: headerIndex + 1, ...problem });
  if (headerProblems.length > 0) return null;

  const headerTexts = (rows[headerIndex] ?? []).map(cleanCell);
  const records: SheetRecord[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const texts = row.map(cleanCell);
    const isHeader = headerTexts.every((text, index) => text === (texts[index] ?? ''));
    const isEmpty = columns.every((column, index) => !column || !texts[index]);
    if (rowIndex < headerIndex || isHeader || isEmpty) continue;

    const record: SheetRecord = { source, rowNumber: rowIndex + 1, cells: {}, dateColumns: [] };
    for (const [index, column] of columns.entries()) {
      if (!column) continue;
      record.cells[column] = texts[index] ?? '';
      if (row[index] instanceof Date) record.dateColumns.push(column);
    }
    records.push(record);

    if (hasSplitCell(row, rows[headerIndex] ?? [])) {
      const message = `The row has ${row.length} cells and the header has ${columns.length}. Put quotes around a cell that contains the separator.`;
      log.addProblem({ source, rowNumber: record.rowNumber, message });
    }
  }
  return { source, records, ignoredColumns: headerTexts.filter((text, index) => text && !columns[index]) };
}
