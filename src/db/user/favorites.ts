import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import pick from 'lodash/pick';

import type { ContentKind, ItemType } from '~/iptv/types';

import type { Database } from '../database';
import { createPage, PAGE_SIZE, type Page } from '../paging';
import { favorites, type FavoriteEpisode } from './schema.favorites';

export type Favorite = typeof favorites.$inferSelect;
export type FavoriteCursor = Pick<Favorite, 'position'>;

export type FavoriteTarget =
  | { itemType: ContentKind; itemId: string; episode?: undefined }
  | { itemType: 'episode'; itemId: string; episode: FavoriteEpisode };

export async function addFavorite(
  database: Database,
  playlistId: string,
  { itemType, itemId, episode }: FavoriteTarget
): Promise<void> {
  await database
    .insert(favorites)
    .values({
      playlistId,
      itemType,
      itemId,
      addedAt: new Date().toISOString(),
      // A catalog episode also has a stream URL, which must stay out of user.db and its backups.
      episode: episode && pick(episode, ['seriesId', 'season', 'number', 'title']),
    })
    .onConflictDoNothing();
}

export async function removeFavorite(
  database: Database,
  playlistId: string,
  { itemType, itemId }: FavoriteTarget
): Promise<void> {
  await database
    .delete(favorites)
    .where(
      and(
        eq(favorites.playlistId, playlistId),
        eq(favorites.itemType, itemType),
        eq(favorites.itemId, itemId)
      )
    );
}

/** Returns the ids in no particular order, including those whose item is absent or locked. */
export async function listFavoriteIds(
  database: Database,
  playlistId: string,
  itemType: ItemType
): Promise<string[]> {
  // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
  const rows = await database
    .select({ json: sql<string>`json_group_array(${favorites.itemId})` })
    .from(favorites)
    .where(and(eq(favorites.playlistId, playlistId), eq(favorites.itemType, itemType)));
  return rows.flatMap(({ json }): string[] => JSON.parse(json));
}

/** Returns the newest first. The kind `series` includes episodes. */
export async function listFavoritePage(
  database: Database,
  playlistId: string,
  kind: ContentKind,
  cursor: FavoriteCursor | null
): Promise<Page<Favorite, FavoriteCursor>> {
  const rows = await database
    .select()
    .from(favorites)
    .where(
      and(
        eq(favorites.playlistId, playlistId),
        inArray(favorites.itemType, kind === 'series' ? ['series', 'episode'] : [kind]),
        cursor ? lt(favorites.position, cursor.position) : undefined
      )
    )
    .orderBy(desc(favorites.position))
    .limit(PAGE_SIZE);
  return createPage(rows, ({ position }) => ({ position }));
}
