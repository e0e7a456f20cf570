/** Reads and validates an import's files, without touching the database. */
import type { Amenity, Contact, OpeningPeriod, Recommendation } from '@planeside/domain/station';
import { WEEKDAYS } from '@planeside/domain/time';
import type { StationRow } from '../../models/stations';
import { createProblemLog, quoteText } from './problems';
import { readSheets } from './sheets/readSheets';
import { readRecords } from './sheets/records';
import { checkContactRoles, groupRowsByStation, indexStations } from './stationRows';
import type { DetailTableName, RowOf, TableName } from './tables';

type OptionalList = 'openingPeriods' | 'amenities' | 'frequencies' | 'runways' | 'recommendations';

/** A list is `undefined` when its file was left out. */
export type ImportedStation = Omit<StationRow, OptionalList | 'retired' | 'updatedAt'> &
  Partial<Pick<StationRow, OptionalList>>;

interface ImportedNetwork {
  stations: ImportedStation[];
  /** Files, sheets and columns that were not recognized, in case one is misspelled. */
  ignoredInputs: string[];
}

function toContact({ role, phone, email, afterHoursPhone }: RowOf<'contacts'>): Contact {
  return {
    role,
    phone: phone.number,
    extension: phone.extension,
    phoneDisplay: phone.display,
    email,
    afterHoursPhone: afterHoursPhone?.number ?? null,
    afterHoursExtension: afterHoursPhone?.extension ?? null,
    afterHoursPhoneDisplay: afterHoursPhone?.display ?? null,
  };
}

/** One period for each day of each row, in week order and without duplicates. */
function toOpeningPeriods(rows: RowOf<'hours'>[]): OpeningPeriod[] {
  const periods = rows.flatMap(({ day: days, opens, closes }) =>
    opens === null ? [] : days.map((day) => ({ day, opens, closes })),
  );
  const periodByKey = new Map(periods.map((period) => [Object.values(period).join(), period]));
  return [...periodByKey.values()].sort(
    (left, right) =>
      WEEKDAYS.indexOf(left.day) - WEEKDAYS.indexOf(right.day) || left.opens.localeCompare(right.opens),
  );
}

/** A category keeps the spelling of its first row, so that "fuel" joins the group "Fuel". */
function toAmenities(rows: RowOf<'amenities'>[]): Amenity[] {
  const spellingByKey = new Map(rows.toReversed().map(({ category }) => [category.toLowerCase(), category]));
  return rows.map(({ category, label, requestable }) => ({
    category: spellingByKey.get(category.toLowerCase()) ?? category,
    label,
    requestable: requestable ?? false,
  }));
}

function toRecommendation({
  title,
  category,
  description,
  lat,
  lng,
}: RowOf<'recommendations'>): Recommendation {
  return { title, category, description: description ?? '', lat, lng };
}

function omitStationId<Row extends { stationId: string }>({ stationId: _stationId, ...values }: Row) {
  return values;
}

/** Throws `InvalidNetworkError` with every problem in the files at `inputPath`. */
export async function readNetwork(inputPath: string): Promise<ImportedNetwork> {
  const log = createProblemLog();
  const { sheetByTable, ignoredSources } = await readSheets(inputPath, log);
  const ignoredInputs = [...ignoredSources];

  function readTable(tableName: TableName) {
    const sheet = sheetByTable.get(tableName);
    const recordSet = sheet && readRecords(sheet, tableName, log);
    if (!recordSet) return null;
    for (const column of recordSet.ignoredColumns)
      ignoredInputs.push(`${sheet.source}, column ${quoteText(column)}`);
    return recordSet;
  }

  const stationRecords = readTable('stations');
  const stationIndex = stationRecords && indexStations(stationRecords, log);

  /** Returns a lookup of a station's rows, which gives `undefined` when the table was left out. */
  function createRowLookup<Name extends DetailTableName>(tableName: Name) {
    const recordSet = readTable(tableName);
    if (!recordSet) return () => undefined;
    const rowsByStation = groupRowsByStation(recordSet, tableName, stationIndex, log);
    if (tableName === 'contacts' && stationIndex) checkContactRoles(recordSet, stationIndex, log);
    return (stationKey: string) => rowsByStation.get(stationKey) ?? [];
  }

  const getContacts = createRowLookup('contacts');
  const getHours = createRowLookup('hours');
  const getAmenities = createRowLookup('amenities');
  const getFrequencies = createRowLookup('frequencies');
  const getRunways = createRowLookup('runways');
  const getRecommendations = createRowLookup('recommendations');
  log.throwIfAny();

  const stations = [...(stationIndex ?? [])].flatMap(([key, { row }]): ImportedStation | [] => {
    if (!row) return [];
    const hoursRows = getHours(key);
    const amenityRows = getAmenities(key);
    return {
      ...row,
      isUS: row.isUS ?? row.country === 'US',
      contacts: getContacts(key)?.map(toContact) ?? [],
      openingPeriods: hoursRows && toOpeningPeriods(hoursRows),
      amenities: amenityRows && toAmenities(amenityRows),
      frequencies: getFrequencies(key)?.map(omitStationId),
      runways: getRunways(key)?.map(omitStationId),
      recommendations: getRecommendations(key)?.map(toRecommendation),
    };
  });
  return { stations, ignoredInputs };
}
