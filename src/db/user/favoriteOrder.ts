import { and, gte, min, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';

import type { Database } from '../database';
import { matchFavorite, matchList, type FavoriteList, type FavoriteRow } from './favorites';
import type { ItemTarget } from './itemTargets';
import { favorites } from './schema.favorites';

/** `target` goes directly after `previousTarget`, or to the top when that is null. */
export type FavoriteMove = { target: ItemTarget; previousTarget: ItemTarget | null };

/** The other favorites keep their order, including the locked and unlisted ones. */
export async function moveFavorite(
  database: Database,
  list: FavoriteList,
  { target, previousTarget }: FavoriteMove
): Promise<void> {
  const [anchor] = await database
    .select({ position: min(favorites.position) })
    .from(favorites)
    .where(previousTarget ? matchFavorite(list, previousTarget) : undefined);
  if (!anchor || anchor.position === null) return;
  const position = previousTarget ? anchor.position + 1 : anchor.position;
  await database.batch([
    freePosition(database, { listId: list.listId, position }),
    database.update(favorites).set({ position }).where(matchFavorite(list, target)),
  ]);
}

/** Returns the rows of a `removeFavorite` call to their positions. */
export async function restoreFavorites(database: Database, rows: FavoriteRow[]): Promise<void> {
  for (const row of rows)
    await database.batch([freePosition(database, row), database.insert(favorites).values(row)]);
}

function freePosition(
  database: Database,
  { listId, position }: Pick<FavoriteRow, 'listId' | 'position'>
): BatchItem<'sqlite'> {
  return database
    .update(favorites)
    .set({ position: sql`${favorites.position} + 1` })
    .where(and(matchList(listId), gte(favorites.position, position)));
}
