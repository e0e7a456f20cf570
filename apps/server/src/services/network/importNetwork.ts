/** Loads the network from the operator's spreadsheets, all or nothing. */
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { acquireLock, runTransaction, type Database, type Transaction } from '../../core/database';
import { publishEvent } from '../../core/eventBus';
import { stations } from '../../models/stations';
import { planImport, type ImportPlan, type StationContent } from './importPlan';
import { readNetwork } from './readNetwork';

export interface ImportOptions {
  /** Report the changes and write nothing. */
  dryRun?: boolean;
  /** Retire the active stations that the files omit. */
  retire?: boolean;
}

export interface ImportResult extends ImportPlan {
  ignoredInputs: string[];
}

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const BATCH_SIZE = 500;

const OVERWRITE_COLUMNS = Object.fromEntries(
  Object.entries(getTableColumns(stations))
    .filter(([, column]) => !column.primary)
    .map(([field, column]) => [field, sql`excluded.${sql.identifier(toSnakeCase(column.name))}`]),
);

async function writeStations(transaction: Transaction, contents: StationContent[]): Promise<void> {
  const updatedAt = new Date();
  for (let offset = 0; offset < contents.length; offset += BATCH_SIZE) {
    await transaction
      .insert(stations)
      .values(contents.slice(offset, offset + BATCH_SIZE).map((content) => ({ ...content, updatedAt })))
      .onConflictDoUpdate({ target: stations.id, set: OVERWRITE_COLUMNS });
  }
}

/** `inputPath` is a directory of CSV files or a workbook. Throws an `OperatorError` that lists every problem. */
export async function importNetwork(
  database: Database,
  inputPath: string,
  { dryRun = false, retire = false }: ImportOptions = {},
): Promise<ImportResult> {
  const network = await readNetwork(inputPath);
  return runTransaction(database, async (transaction) => {
    await acquireLock(transaction, 'network import');
    const storedStations = await transaction.select().from(stations).orderBy(stations.id);
    const plan = planImport(network.stations, storedStations, retire);
    const contents = [...plan.added, ...plan.changed.map(({ station }) => station), ...plan.retired];
    if (!dryRun && contents.length > 0) {
      await writeStations(transaction, contents);
      await publishEvent(transaction, 'catalog_changed');
    }
    return { ...plan, ignoredInputs: network.ignoredInputs };
  });
}
