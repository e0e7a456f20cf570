/** Editions of airport diagrams and their images. */
import type { DiagramEdition, DiagramImage, DiagramPin } from '@planeside/domain/diagram';
import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export type ImageVariant = 'day' | 'night' | 'thumbnail';
export type ImageDigest = Omit<DiagramImage, 'url'>;
export type StationPin = DiagramPin & { stationId: string };

export type Position = [lng: number, lat: number];

/** What a GeoJSON file adds to a runway diagram. */
export interface GroundLayout {
  /** The first ring is the outline; any others are holes. */
  areas: { kind: 'apron' | 'taxiway' | 'building'; rings: Position[][] }[];
  /** Centerlines. `designator` is a taxiway's letter, such as `A4`. */
  lines: { kind: 'taxiway' | 'taxilane' | 'pavement'; designator: string | null; positions: Position[] }[];
}

const createBinaryColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** An edition belongs to an ICAO code, not a station, so a station always gets its present airport's. */
export const diagramEditions = pgTable(
  'diagram_editions',
  {
    id: uuid().primaryKey(),
    icao: text().notNull(),
    kind: text().$type<DiagramEdition['kind']>().notNull(),
    effectiveFrom: createTimestampColumn().notNull(),
    effectiveUntil: createTimestampColumn(),
    credit: text(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    pins: jsonb().$type<StationPin[]>().notNull(),
    digests: jsonb().$type<Record<ImageVariant, ImageDigest>>().notNull(),
    /** Of a runway diagram: the hash of the runways and stations that it was drawn from. */
    airportHash: text(),
    /** Of a runway diagram: kept so that a redraw includes it. */
    groundLayout: jsonb().$type<GroundLayout>(),
  },
  (table) => [unique('diagram_editions_start_key').on(table.icao, table.kind, table.effectiveFrom)],
);
export type EditionRow = typeof diagramEditions.$inferSelect;

export const diagramImages = pgTable(
  'diagram_images',
  {
    editionId: uuid()
      .notNull()
      .references(() => diagramEditions.id, { onDelete: 'cascade' }),
    variant: text().$type<ImageVariant>().notNull(),
    sha256: text().notNull(),
    webp: createBinaryColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'diagram_images_pkey', columns: [table.editionId, table.variant] }),
    index('diagram_images_sha256_index').on(table.sha256),
  ],
);
