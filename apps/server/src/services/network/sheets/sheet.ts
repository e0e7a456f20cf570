/** A table's raw cells, from a CSV file or a workbook's sheet, and how its name and header are matched. */
import { getColumnNames, TABLE_NAMES, type TableName } from '../tables';

/** A `Date` is a workbook cell that holds a calendar date, which no column takes. */
export type RawCell = string | Date;

export interface Sheet {
  /** Names the file or the sheet in problems. */
  source: string;
  /** `undefined` when the name matches no table. */
  tableName: TableName | undefined;
  /** `null` when the sheet matches no table, or could not be read. */
  rows: RawCell[][] | null;
}

export const BYTES_PER_MB = 1024 * 1024;
export const HEADER_SEARCH_ROW_COUNT = 50;

const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['long', 'lng'],
  ['lon', 'lng'],
]);

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

export function findTableName(sheetName: string): TableName | undefined {
  const name = normalizeName(sheetName.replace(/\.(csv|tsv|txt)$/i, ''));
  return TABLE_NAMES.find((tableName) => tableName === name);
}

/** The column that each cell of `row` names, if any. An alias counts only when the column's own name is absent. */
function matchColumns(row: RawCell[], tableName: TableName): (string | undefined)[] {
  const columnByName = new Map(getColumnNames(tableName).map((column) => [normalizeName(column), column]));
  const names = row.map((cell) => normalizeName(String(cell)));
  for (const [alias, column] of COLUMN_ALIASES) {
    if (columnByName.has(column) && !names.includes(column)) columnByName.set(alias, column);
  }
  return names.map((name) => columnByName.get(name));
}

/** The header is the first row that names the most columns. `matchCount` is 0 when no row names any. */
export function findHeader(rows: RawCell[][], tableName: TableName) {
  let header = { rowIndex: 0, columns: [] as (string | undefined)[], matchCount: 0 };
  for (const [rowIndex, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const columns = matchColumns(row, tableName);
    const matchCount = columns.filter(Boolean).length;
    if (matchCount > header.matchCount) header = { rowIndex, columns, matchCount };
  }
  return header;
}
