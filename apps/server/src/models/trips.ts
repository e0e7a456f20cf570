/** Trips, the log of their changes, and inbox messages. */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import type { TimelineKind, Trip } from '@planeside/domain/trip';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createOwnerColumn, users } from './accounts';
import { createTimestampColumn } from './columns';
import { createStationColumn } from './stations';

/** `document` is the trip as the API returns it. The other columns repeat what queries select by. */
export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    userId: uuid().references(() => users.id),
    stationId: createStationColumn(),
    isOpen: boolean().notNull(),
    etaUtc: createTimestampColumn().notNull(),
    document: json().$type<Trip>().notNull(),
  },
  (table) => [index('trips_user_eta_index').on(table.userId, table.etaUtc, table.id)],
);

/** One row for each timeline entry: the source of the back office's feed and of trip mail. */
export const tripChanges = pgTable(
  'trip_changes',
  {
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    stationId: text().notNull(),
    kind: text().$type<TimelineKind>().notNull(),
    snapshot: json().$type<TripSnapshot>().notNull(),
    /** Assigned after the row is committed; see `services/trips/feed.ts`. */
    feedPosition: bigint({ mode: 'number' }),
    isMailPending: boolean().notNull().default(true),
  },
  (table) => [
    index('trip_changes_trip_index').on(table.tripId),
    uniqueIndex('trip_changes_feed_index')
      .on(table.feedPosition)
      .where(sql`feed_position is not null`),
    index('trip_changes_unpositioned_index')
      .on(table.sequence)
      .where(sql`feed_position is null`),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    preArrivalId: uuid().references(() => trips.id),
    title: text().notNull(),
    body: text().notNull(),
    receivedAt: createTimestampColumn().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [index('notifications_user_index').on(table.userId, table.receivedAt, table.id)],
);
