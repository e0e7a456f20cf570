/** The network's stations, and users' favorites. */
import type {
  Amenity,
  Contact,
  Frequency,
  OpeningPeriod,
  Recommendation,
  Runway,
} from '@planeside/domain/station';
import { boolean, doublePrecision, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createOwnerColumn } from './accounts';
import { createTimestampColumn } from './columns';

/** A station's lists are JSON columns because they are only ever replaced and read whole. */
export const stations = pgTable('stations', {
  id: text().primaryKey(),
  name: text().notNull(),
  icao: text().notNull(),
  iata: text(),
  city: text().notNull(),
  country: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timezone: text().notNull(),
  address: text().notNull(),
  hours: text().notNull(),
  isUS: boolean('is_us').notNull(),
  notes: text(),
  retired: boolean().notNull().default(false),
  contacts: jsonb().$type<Contact[]>().notNull(),
  openingPeriods: jsonb().$type<OpeningPeriod[]>().notNull().default([]),
  amenities: jsonb().$type<Amenity[]>().notNull().default([]),
  frequencies: jsonb().$type<Frequency[]>().notNull().default([]),
  runways: jsonb().$type<Runway[]>().notNull().default([]),
  recommendations: jsonb().$type<Recommendation[]>().notNull().default([]),
  updatedAt: createTimestampColumn().notNull().defaultNow(),
});
export type StationRow = typeof stations.$inferSelect;

export function createStationColumn() {
  return text()
    .notNull()
    .references(() => stations.id);
}

export const favorites = pgTable(
  'favorites',
  {
    userId: createOwnerColumn(),
    stationId: createStationColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ name: 'favorites_pkey', columns: [table.userId, table.stationId] })],
);
