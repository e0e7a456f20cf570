/** Parses the cells of one record and logs each invalid one. */
import { CellError, DeferredCellError, type CellParser, type RowContext } from './cells/cellParser';
import { quoteText, type ProblemLog } from './problems';
import type { SheetRecord } from './sheets/records';
import { getTable, MAX_CELL_LENGTH, type RowOf, type TableName } from './tables';

const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|ERROR|DIV\/0)!|#{3,})$/;

function rejectUnusableCell(text: string, isDate: boolean): void {
  if (text.length > MAX_CELL_LENGTH) throw new CellError(`No cell may pass ${MAX_CELL_LENGTH} characters.`);
  if (isDate)
    throw new CellError('The spreadsheet made this a date. Format the column as text and type it again.');
  if (FORMULA_ERROR.test(text)) throw new CellError('This is a spreadsheet error. Type the value itself.');
  if (text.includes('\ufffd')) throw new CellError('A character was lost in an earlier save. Type it again.');
}

/** `validValues` holds the cells that parsed; `row` is `null` unless all of them did. */
export function parseRecord<Name extends TableName>(
  { source, rowNumber, cells, dateColumns }: SheetRecord,
  tableName: Name,
  log: ProblemLog,
  station?: RowContext['station'],
): { validValues: Partial<RowOf<Name>>; row: RowOf<Name> | null } {
  const values: Record<string, unknown> = {};
  let isValid = true;
  for (const [column, parseCell] of Object.entries<CellParser<unknown>>(getTable(tableName).columns)) {
    const text = cells[column] ?? '';
    try {
      rejectUnusableCell(text, dateColumns.includes(column));
      values[column] = parseCell(text, { cells, station });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      isValid = false;
      if (error instanceof DeferredCellError) continue;
      const finding = text === '' ? 'The cell is empty.' : `Found ${quoteText(text)}.`;
      log.addProblem({ source, rowNumber, column, message: `${finding} ${error.message}` });
    }
  }
  return { validValues: values as Partial<RowOf<Name>>, row: isValid ? (values as RowOf<Name>) : null };
}
