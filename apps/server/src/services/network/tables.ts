/** The tables of a network: their columns in export order, and how each cell is read. */
import { TEXT_LIMITS } from '@planeside/domain/prearrival';
import { allowBlankCell, allowPlaceholder, type CellParser } from './cells/cellParser';
import { parseCountry, parseIata, parseIcao, parseRunwayEnd, parseTimeZone } from './cells/codes';
import {
  parseFeet,
  parseFrequencyMhz,
  parseLatitude,
  parseLongitude,
  parseRunwayLatitude,
  parseRunwayLongitude,
} from './cells/numbers';
import { parseClosingTime, parseOpeningTime } from './cells/openingTimes';
import { parsePhone } from './cells/phone';
import {
  createLineParser,
  createTextParser,
  parseEmail,
  parseFlag,
  parseRole,
  parseStationId,
} from './cells/text';
import { parseWeekdays } from './cells/weekdays';

interface Table<Row = Record<string, unknown>> {
  columns: { [Column in keyof Row]: CellParser<Row[Column]> };
  /** Columns that the header may omit. */
  optionalColumns?: string[];
  /** Columns whose values together may appear only once for a station. */
  uniqueColumns?: string[];
  isRequired?: boolean;
}

export const MAX_CELL_LENGTH = 2000;

const parseName = createLineParser(200);
const parseCategory = createLineParser(80);
const parseParagraph = allowBlankCell(createTextParser(MAX_CELL_LENGTH));

const TABLES = {
  stations: {
    isRequired: true,
    columns: {
      id: parseStationId,
      name: parseName,
      icao: parseIcao,
      iata: allowPlaceholder(parseIata),
      city: parseName,
      country: parseCountry,
      lat: parseLatitude,
      lng: parseLongitude,
      timezone: parseTimeZone,
      address: createTextParser(500),
      hours: createTextParser(500),
      isUS: allowPlaceholder(parseFlag),
      notes: parseParagraph,
    },
    optionalColumns: ['iata', 'isUS', 'notes'],
  },
  contacts: {
    isRequired: true,
    columns: {
      stationId: parseStationId,
      role: parseRole,
      phone: parsePhone,
      email: parseEmail,
      afterHoursPhone: allowPlaceholder(parsePhone),
    },
    optionalColumns: ['afterHoursPhone'],
    uniqueColumns: ['role'],
  },
  hours: {
    columns: {
      stationId: parseStationId,
      day: parseWeekdays,
      opens: parseOpeningTime,
      closes: parseClosingTime,
    },
  },
  amenities: {
    columns: {
      stationId: parseStationId,
      category: parseCategory,
      label: createLineParser(TEXT_LIMITS.service),
      requestable: allowPlaceholder(parseFlag),
    },
    optionalColumns: ['requestable'],
    uniqueColumns: ['category', 'label'],
  },
  frequencies: {
    columns: { stationId: parseStationId, name: parseName, mhz: parseFrequencyMhz },
  },
  runways: {
    columns: {
      stationId: parseStationId,
      end1: parseRunwayEnd,
      lat1: parseRunwayLatitude,
      lng1: parseRunwayLongitude,
      end2: parseRunwayEnd,
      lat2: parseRunwayLatitude,
      lng2: parseRunwayLongitude,
      lengthFt: parseFeet,
      widthFt: parseFeet,
      surface: allowBlankCell(parseCategory),
    },
    optionalColumns: ['surface'],
  },
  recommendations: {
    columns: {
      stationId: parseStationId,
      title: parseName,
      category: parseCategory,
      description: parseParagraph,
      lat: parseLatitude,
      lng: parseLongitude,
    },
  },
} satisfies Record<string, Table>;

export type TableName = keyof typeof TABLES;
export type DetailTableName = Exclude<TableName, 'stations'>;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type RowOf<Name extends TableName> = (typeof TABLES)[Name] extends Table<infer Row> ? Row : never;

export function getTable(tableName: TableName): Table {
  return TABLES[tableName];
}

export function getColumnNames(tableName: TableName): string[] {
  return Object.keys(TABLES[tableName].columns);
}
