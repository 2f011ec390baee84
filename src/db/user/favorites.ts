import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';
import minBy from 'lodash/minBy';
import uniqBy from 'lodash/uniqBy';

import type { ContentKind, ItemType } from '~/iptv/types';

import type { Database } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { createPage, PAGE_SIZE, type Page } from '../paging';
import { saveReferences, selectGroupReferenceIds } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { favorites } from './schema.favorites';
import { itemReferences } from './schema.itemReferences';

export type FavoriteRow = typeof favorites.$inferSelect;
export type FavoriteCursor = Pick<FavoriteRow, 'position'>;
export type Favorite = ItemTarget & Pick<FavoriteRow, 'referenceId' | 'position'>;

/** The id of a named list, or null for Favorites. */
export type ListId = FavoriteRow['listId'];

/** With `mergesVersions`, the versions of an item are one favorite. */
export type FavoriteList = { playlistId: string; listId: ListId; mergesVersions: boolean };

export const matchList = (listId: ListId): SQL => sql`${favorites.listId} IS ${listId}`;

/** Equal for the targets that `list` treats as one favorite. */
export function getFavoriteKey(
  { mergesVersions }: FavoriteList,
  { itemId, groupKey, episodeKey }: Pick<ItemTarget, 'itemId' | 'groupKey' | 'episodeKey'>
): string {
  return mergesVersions ? `${groupKey};${episodeKey ?? ''}` : itemId;
}

export function matchFavorite(list: FavoriteList, target: ItemTarget): SQL | undefined {
  const isSameVersion = sql`(SELECT item_id FROM item_references WHERE id = reference_id) = ${target.itemId}`;
  return and(
    matchList(list.listId),
    inArray(favorites.referenceId, selectGroupReferenceIds(list.playlistId, [target])),
    list.mergesVersions ? undefined : isSameVersion
  );
}

function joinListedReferences(playlistId: string): SQL | undefined {
  return and(
    eq(itemReferences.id, favorites.referenceId),
    eq(itemReferences.playlistId, playlistId),
    isNotNull(itemReferences.groupKey)
  );
}

/** Appends `targets` in their order. A version that the list already has keeps its position. */
export async function addFavorites(
  database: Database,
  playlistId: string,
  targets: ItemTarget[],
  listId: ListId = null
): Promise<void> {
  const referenceIds = await saveReferences(database, playlistId, uniqBy(targets, 'itemId'));
  await database.run(sql`
    INSERT INTO favorites (reference_id, list_id, position, added_at)
    SELECT value, ${listId}, (SELECT coalesce(max(position), 0) FROM favorites) + key + 1,
      ${new Date().toISOString()}
    FROM json_each(${JSON.stringify(referenceIds)})
    WHERE NOT EXISTS (SELECT 1 FROM favorites WHERE reference_id = value AND ${matchList(listId)})`);
}

/** Returns the deleted rows, for `restoreFavorites`. */
export function removeFavorite(
  database: Database,
  list: FavoriteList,
  target: ItemTarget
): Promise<FavoriteRow[]> {
  return database.delete(favorites).where(matchFavorite(list, target)).returning().all();
}

/** Returns the `getFavoriteKey` of each listed favorite, including those that are locked. */
export async function listFavoriteKeys(
  database: Database,
  list: FavoriteList,
  itemType: ItemType
): Promise<string[]> {
  const target = sql`json_object('itemId', item_id, 'groupKey', group_key, 'episodeKey', episode_key)`;
  // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
  const rows = await database
    .select({ json: sql<string>`json_group_array(${target})` })
    .from(favorites)
    .innerJoin(itemReferences, joinListedReferences(list.playlistId))
    .where(and(matchList(list.listId), eq(itemReferences.itemType, itemType)));
  return rows
    .flatMap(({ json }): ItemTarget[] => JSON.parse(json))
    .map((favorite) => getFavoriteKey(list, favorite));
}

/** A list can have one favorite twice, because a refresh can merge two items. */
function excludeRepeats({ mergesVersions }: FavoriteList): SQL {
  return sql`NOT EXISTS (
    SELECT 1 FROM item_references AS version
    CROSS JOIN favorites AS earlier ON earlier.reference_id = version.id
    WHERE version.playlist_id = item_references.playlist_id
      AND version.group_key = item_references.group_key
      AND version.episode_key IS item_references.episode_key
      AND (${Number(mergesVersions)} OR version.item_id = item_references.item_id)
      AND earlier.list_id IS favorites.list_id
      AND (earlier.position, earlier.rowid) < (favorites.position, favorites.rowid)
  )`;
}

/** Returns null when `list` does not have `target`. */
export async function findFavoriteCursor(
  database: Database,
  list: FavoriteList,
  target: ItemTarget
): Promise<FavoriteCursor | null> {
  const rows = await database
    .select({ position: favorites.position })
    .from(favorites)
    .where(matchFavorite(list, target));
  return minBy(rows, 'position') ?? null;
}

const FAVORITE_SELECTION = createJsonSelection<Favorite>({
  ...getTableColumns(itemReferences),
  ...getTableColumns(favorites),
});

/** Returns the listed favorites in the viewer's order, or its reverse. `series` includes episodes. */
export async function listFavoritePage(
  database: Database,
  list: FavoriteList,
  kind: ContentKind,
  cursor: FavoriteCursor | null,
  direction: 1 | -1 = 1
): Promise<Page<Favorite, FavoriteCursor>> {
  const [compare, order] = direction === 1 ? [gt, asc] : [lt, desc];
  const query = database
    .select(FAVORITE_SELECTION)
    .from(favorites)
    // CROSS JOIN keeps `favorites` as the outer loop, so that its index provides the order.
    .crossJoin(itemReferences)
    .where(
      and(
        joinListedReferences(list.playlistId),
        matchList(list.listId),
        inArray(itemReferences.itemType, kind === 'series' ? ['series', 'episode'] : [kind]),
        cursor ? compare(favorites.position, cursor.position) : undefined,
        excludeRepeats(list)
      )
    )
    .orderBy(order(favorites.position))
    .limit(PAGE_SIZE);
  return createPage(await readJsonRows(query), ({ position }) => ({ position }));
}
