/** A user's favorite stations. Adding and removing are idempotent. */
import type { Favorite } from '@planeside/domain/station';
import { and, eq } from 'drizzle-orm';
import { favorites } from '../models/stations';
import type { ServerContext } from './context';

export async function listFavorites({ database }: ServerContext, userId: string): Promise<Favorite[]> {
  const rows = await database
    .select()
    .from(favorites)
    .where(eq(favorites.userId, userId))
    .orderBy(favorites.createdAt);
  return rows.map(({ stationId, createdAt }) => ({ stationId, createdAt: createdAt.toISOString() }));
}

export async function addFavorite(context: ServerContext, userId: string, stationId: string): Promise<void> {
  const { station } = await context.catalog.getEntry(stationId);
  await context.database.insert(favorites).values({ userId, stationId: station.id }).onConflictDoNothing();
}

export async function removeFavorite(
  context: ServerContext,
  userId: string,
  stationId: string,
): Promise<void> {
  await context.database
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.stationId, stationId)));
}
