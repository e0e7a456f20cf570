/** Reads and writes editions and their images. Deleting an edition deletes its images. */
import { hash, randomUUID } from 'node:crypto';
import { findEditionInForce, hasEditionBegun } from '@planeside/domain/diagramRules';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import {
  acquireLock,
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../../core/database';
import {
  diagramEditions,
  diagramImages,
  type EditionRow,
  type GroundLayout,
  type ImageDigest,
  type ImageVariant,
} from '../../models/diagrams';

/** An edition without its ground layout, which can be large. */
export type EditionSummary = Omit<EditionRow, 'groundLayout'> & { hasGroundLayout: boolean };
export type NewEdition = Omit<EditionRow, 'id' | 'digests'> & { images: Record<ImageVariant, Buffer> };

const IMAGE_VARIANTS = ['day', 'night', 'thumbnail'] as const;

/** Lists the editions of `icao`, or of every airport, in order of `effectiveFrom`. */
export function listEditions(queryable: Queryable, icao?: string): Promise<EditionSummary[]> {
  const { groundLayout, ...columns } = getTableColumns(diagramEditions);
  return queryable
    .select({ ...columns, hasGroundLayout: sql<boolean>`${groundLayout} is not null` })
    .from(diagramEditions)
    .where(icao === undefined ? undefined : eq(diagramEditions.icao, icao))
    .orderBy(diagramEditions.effectiveFrom);
}

export async function findGroundLayout(
  queryable: Queryable,
  editionId: string,
): Promise<GroundLayout | null> {
  const [row] = await queryable
    .select({ groundLayout: diagramEditions.groundLayout })
    .from(diagramEditions)
    .where(eq(diagramEditions.id, editionId));
  return row?.groundLayout ?? null;
}

export async function findImage(queryable: Queryable, sha256: string): Promise<Buffer | null> {
  const [row] = await queryable
    .select({ webp: diagramImages.webp })
    .from(diagramImages)
    .where(eq(diagramImages.sha256, sha256))
    .limit(1);
  return row?.webp ?? null;
}

export function computeDigest(webp: Buffer): ImageDigest {
  return { sha256: hash('sha256', webp), byteCount: webp.length };
}

export async function insertEdition(
  transaction: Transaction,
  { images, ...fields }: NewEdition,
): Promise<void> {
  const id = randomUUID();
  const digests = {
    day: computeDigest(images.day),
    night: computeDigest(images.night),
    thumbnail: computeDigest(images.thumbnail),
  };
  await transaction.insert(diagramEditions).values({ ...fields, id, digests });
  await transaction.insert(diagramImages).values(
    IMAGE_VARIANTS.map((variant) => ({
      editionId: id,
      variant,
      sha256: digests[variant].sha256,
      webp: images[variant],
    })),
  );
}

export async function deleteEditions(queryable: Queryable, editions: EditionSummary[]): Promise<void> {
  const ids = editions.map((edition) => edition.id);
  if (ids.length > 0) await queryable.delete(diagramEditions).where(inArray(diagramEditions.id, ids));
}

/** Whether a later edition of the same kind, among the airport's `editions`, has begun at `now`. */
function isSuperseded(edition: EditionSummary, editions: EditionSummary[], now: Date): boolean {
  const sameKind = editions.filter(({ kind }) => kind === edition.kind);
  return hasEditionBegun(edition, now) && edition !== findEditionInForce(sameKind, now);
}

/**
 * Runs `update` on the editions of `icao` in one transaction that excludes other writers of that
 * airport, then deletes the airport's superseded editions.
 */
export function updateEditions<Result>(
  database: Database,
  icao: string,
  update: (transaction: Transaction, editions: EditionSummary[]) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await acquireLock(transaction, `diagrams:${icao}`);
    const result = await update(transaction, await listEditions(transaction, icao));
    const editions = await listEditions(transaction, icao);
    const now = new Date();
    await deleteEditions(
      transaction,
      editions.filter((edition) => isSuperseded(edition, editions, now)),
    );
    return result;
  });
}
