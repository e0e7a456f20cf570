/** The rules that span rows: unique station ids, known stations, and both contacts for each station. */
import { groupBy } from '@planeside/domain/groupBy';
import { CONTACT_ROLES, toStationKey } from './cells/text';
import { parseRecord } from './parseRecord';
import { quoteText, type ProblemLog } from './problems';
import type { RecordSet, SheetRecord } from './sheets/records';
import { getTable, type DetailTableName, type RowOf } from './tables';

const MAX_STATION_COUNT = 25_000;

/** By station key. It includes invalid rows, so that their other rows are still checked. */
export type StationIndex = Map<
  string,
  { id: string; rowNumber: number; validValues: Partial<RowOf<'stations'>>; row: RowOf<'stations'> | null }
>;

export function indexStations({ source, records }: RecordSet, log: ProblemLog): StationIndex {
  if (records.length === 0 || records.length > MAX_STATION_COUNT) {
    const message = `There are ${records.length} stations. A network needs at least 1, and the limit is ${MAX_STATION_COUNT}.`;
    log.addProblem({ source, message });
    log.throwIfAny();
  }
  const stationIndex: StationIndex = new Map();
  for (const record of records) {
    const { rowNumber } = record;
    const { validValues, row } = parseRecord(record, 'stations', log);
    const { id } = validValues;
    if (id === undefined) continue;
    const earlier = stationIndex.get(toStationKey(id));
    if (earlier) {
      const message = `The id ${quoteText(id)} is repeated: row ${earlier.rowNumber} has ${quoteText(earlier.id)}.`;
      log.addProblem({ source, rowNumber, column: 'id', message });
    } else {
      stationIndex.set(toStationKey(id), { id, rowNumber, validValues, row });
    }
  }
  return stationIndex;
}

function getRecordKey({ cells }: Pick<SheetRecord, 'cells'>, columns: string[]): string {
  const texts = columns.map((column) => cells[column]?.toLowerCase());
  return [toStationKey(cells.stationId ?? ''), ...texts].join('\n');
}

/**
 * The valid rows of a table by station key, without exact duplicates. `stationIndex` is `null` when the
 * stations could not be read, and then no station is reported as unknown.
 */
export function groupRowsByStation<Name extends DetailTableName>(
  { source, records }: RecordSet,
  tableName: Name,
  stationIndex: StationIndex | null,
  log: ProblemLog,
): Map<string, RowOf<Name>[]> {
  const { uniqueColumns } = getTable(tableName);
  const rows: (RowOf<Name> & { stationId: string })[] = [];
  const earlierByKey = new Map<string, { rowNumber: number; content: string }>();

  for (const record of records) {
    const { rowNumber, cells } = record;
    const stationKey = toStationKey(cells.stationId ?? '');
    const station = stationIndex?.get(stationKey);
    if (stationIndex && !station && cells.stationId) {
      const message = `Unknown station ${quoteText(cells.stationId)}. Use an id from the stations table.`;
      log.addProblem({ source, rowNumber, column: 'stationId', message });
    }
    const { validValues, row } = parseRecord(record, tableName, log, station?.validValues);

    const content = JSON.stringify({ ...validValues, stationId: stationKey });
    const key = uniqueColumns ? getRecordKey(record, uniqueColumns) : content;
    const earlier = earlierByKey.get(key);
    if (earlier && earlier.content !== content) {
      const column = uniqueColumns?.at(-1);
      const message = `Row ${earlier.rowNumber} already gives this ${column} for station ${quoteText(cells.stationId ?? '')}. Keep one of them.`;
      log.addProblem({ source, rowNumber, column, message });
    }
    if (earlier) continue;
    earlierByKey.set(key, { rowNumber, content });
    if (row) rows.push({ ...row, stationId: stationKey });
  }
  return groupBy(rows, (row) => row.stationId);
}

export function checkContactRoles(
  { source, records }: RecordSet,
  stationIndex: StationIndex,
  log: ProblemLog,
): void {
  const presentKeys = new Set(records.map((record) => getRecordKey(record, ['role'])));
  for (const { id, rowNumber } of stationIndex.values()) {
    for (const role of CONTACT_ROLES) {
      if (presentKeys.has(getRecordKey({ cells: { stationId: id, role } }, ['role']))) continue;
      const message = `Station ${quoteText(id)} (stations row ${rowNumber}) has no ${role} contact. Add a row for it.`;
      log.addProblem({ source, column: 'role', message });
    }
  }
}
