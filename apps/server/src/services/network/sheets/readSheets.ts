/** Opens the path given to an import, which is a directory of CSV files or a workbook. */
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../../core/operatorError';
import { rethrowFileError } from '../fileError';
import type { ProblemLog } from '../problems';
import { getTable, TABLE_NAMES, type TableName } from '../tables';
import { readCsvDirectory } from './csvDirectory';
import type { Sheet } from './sheet';

async function readAllSheets(inputPath: string, log: ProblemLog) {
  if ((await stat(inputPath)).isDirectory()) {
    return { sheets: await readCsvDirectory(inputPath, log), isWorkbook: false };
  }
  if (!/\.xls[xm]$/i.test(inputPath)) {
    throw new OperatorError(
      `Cannot import ${inputPath}. Give the directory that holds the CSV files, or one .xlsx workbook.`,
    );
  }
  const { readWorkbook } = await import('./workbook');
  return { sheets: await readWorkbook(inputPath), isWorkbook: true };
}

export async function readSheets(inputPath: string, log: ProblemLog) {
  const { sheets, isWorkbook } = await readAllSheets(inputPath, log).catch((error: unknown) =>
    rethrowFileError(error, `Cannot read ${inputPath}`),
  );

  const sheetByTable = new Map<TableName, Sheet>();
  for (const tableName of TABLE_NAMES) {
    const [sheet, duplicate] = sheets.filter((candidate) => candidate.tableName === tableName);
    if (sheet) sheetByTable.set(tableName, sheet);
    if (sheet && duplicate) {
      log.addProblem({
        source: duplicate.source,
        message: `${sheet.source} also holds ${tableName}. Keep one of them.`,
      });
    }
    if (!sheet && getTable(tableName).isRequired) {
      const source = isWorkbook ? `${path.basename(inputPath)}, sheet ${tableName}` : `${tableName}.csv`;
      log.addProblem({ source, message: `This required ${isWorkbook ? 'sheet' : 'file'} is missing.` });
    }
  }
  const ignoredSources = sheets.filter((sheet) => !sheet.tableName).map((sheet) => sheet.source);
  return { sheetByTable, ignoredSources };
}
