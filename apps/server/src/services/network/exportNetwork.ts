/** Writes the active stations as the CSV files that the import reads. */
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Database } from '../../core/database';
import { OperatorError } from '../../core/operatorError';
import { stations, type StationRow } from '../../models/stations';
import { rethrowFileError } from './fileError';
import { NEEDS_FORMULA_ESCAPE } from './sheets/formulaEscape';
import { getColumnNames, TABLE_NAMES, type TableName } from './tables';

function formatPhone(display: string | null, extension: string | null): string | null {
  return extension ? `${display} ext. ${extension}` : display;
}

/** Spreadsheets translate TRUE and FALSE into the user's language when they save, but not yes and no. */
function formatFlag(flag: boolean): string {
  return flag ? 'yes' : 'no';
}

const ROW_BUILDERS: Record<TableName, (station: StationRow) => object[]> = {
  stations: (station) => [{ ...station, isUS: formatFlag(station.isUS) }],
  contacts: (station) =>
    station.contacts.map((contact) => ({
      ...contact,
      phone: formatPhone(contact.phoneDisplay, contact.extension),
      afterHoursPhone: formatPhone(contact.afterHoursPhoneDisplay, contact.afterHoursExtension),
    })),
  hours: (station) => station.openingPeriods,
  amenities: (station) =>
    station.amenities.map((amenity) => ({ ...amenity, requestable: formatFlag(amenity.requestable) })),
  frequencies: (station) => station.frequencies.map(({ name, mhz }) => ({ name, mhz: mhz.toFixed(3) })),
  runways: (station) => station.runways,
  recommendations: (station) => station.recommendations,
};

function formatCsv(tableName: TableName, activeStations: StationRow[]): string {
  const data = activeStations.flatMap((station) =>
    ROW_BUILDERS[tableName](station).map((row) => ({ stationId: station.id, ...row })),
  );
  const csv = Papa.unparse(
    { fields: getColumnNames(tableName), data },
    { escapeFormulae: NEEDS_FORMULA_ESCAPE },
  );
  // Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv.trimEnd()}\r\n`;
}

async function writeTables(outputDirectory: string, activeStations: StationRow[]): Promise<void> {
  const files = TABLE_NAMES.map((tableName) => ({
    filePath: path.join(outputDirectory, `${tableName}.csv`),
    content: formatCsv(tableName, activeStations),
  }));
  // An existing file may hold edits or extra columns that the database does not.
  for (const { filePath, content } of files) {
    if (existsSync(filePath) && (await readFile(filePath, 'utf8')) !== content) {
      throw new OperatorError(`${filePath} already exists with other content. Export to a new directory.`);
    }
  }
  await mkdir(outputDirectory, { recursive: true });
  for (const { filePath, content } of files) await writeFile(filePath, content);
}

/** Returns the number of stations written. */
export async function exportNetwork(database: Database, outputDirectory: string): Promise<number> {
  const activeStations = await database
    .select()
    .from(stations)
    .where(eq(stations.retired, false))
    .orderBy(stations.id);
  await writeTables(outputDirectory, activeStations).catch((error: unknown) =>
    rethrowFileError(error, `Cannot write to ${outputDirectory}`),
  );
  return activeStations.length;
}
