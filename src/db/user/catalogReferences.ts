import { and, eq, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';

import type { ContentKind, ItemType } from '~/iptv/types';

import type { Database } from '../database';
import type { NewPlaylist } from './playlists';
import { categoryPreferences } from './schema.categoryPreferences';
import { favorites } from './schema.favorites';
import { history } from './schema.history';
import { playlists } from './schema.playlists';
import { subtitleFiles } from './schema.subtitles';

/** A catalog item that a favorite or a history entry names. An episode names its series. */
export type ItemReference = { kind: ContentKind; itemId: string; episode?: EpisodeReference };
export type EpisodeReference = { id: string; season: number; number: number };

export type IdChange = {
  type: ItemType | 'category';
  previousId: string;
  newId: string;
  /** Present for an episode. */
  newSeriesId?: string;
};

export async function listItemReferences(
  database: Database,
  playlistId: string
): Promise<ItemReference[]> {
  const favoriteRows = database
    .select({
      itemType: favorites.itemType,
      itemId: favorites.itemId,
      seriesId: sql<string>`${favorites.episode} ->> 'seriesId'`,
      season: sql<number>`${favorites.episode} ->> 'season'`,
      number: sql<number>`${favorites.episode} ->> 'number'`,
    })
    .from(favorites)
    .where(eq(favorites.playlistId, playlistId));
  const historyRows = database
    .select({
      itemType: history.itemType,
      itemId: history.itemId,
      seriesId: sql<string>`${history.seriesId}`,
      season: sql<number>`${history.season}`,
      number: sql<number>`${history.number}`,
    })
    .from(history)
    .where(eq(history.playlistId, playlistId));

  const rows = await favoriteRows.union(historyRows);
  return rows.map(({ itemType, itemId, seriesId, season, number }) =>
    itemType === 'episode'
      ? { kind: 'series', itemId: seriesId, episode: { id: itemId, season, number } }
      : { kind: itemType, itemId }
  );
}

/** Updates the playlist's row and moves the viewer's data to the new ids, in one transaction. */
export async function activateCatalog(
  database: Database,
  playlistId: string,
  playlistChanges: Partial<NewPlaylist>,
  idChanges: IdChange[]
): Promise<void> {
  await database.batch([
    database.update(playlists).set(playlistChanges).where(eq(playlists.id, playlistId)),
    ...idChanges.flatMap((idChange) => createIdUpdates(database, playlistId, idChange)),
  ]);
}

function createIdUpdates(
  database: Database,
  playlistId: string,
  { type, previousId, newId, newSeriesId }: IdChange
): BatchItem<'sqlite'>[] {
  // OR REPLACE, which Drizzle lacks, drops a row that an earlier catalog left under `newId`.
  if (type === 'category') {
    return [
      database.run(sql`
        UPDATE OR REPLACE ${categoryPreferences} SET category_id = ${newId}
        WHERE playlist_id = ${playlistId} AND category_id = ${previousId}`),
    ];
  }
  const itemUpdates = [favorites, history, subtitleFiles].map((table) =>
    database.run(sql`
      UPDATE OR REPLACE ${table} SET item_id = ${newId}
      WHERE playlist_id = ${playlistId} AND item_type = ${type} AND item_id = ${previousId}`)
  );
  if (newSeriesId === undefined) return itemUpdates;

  const matchEpisode = (table: typeof favorites | typeof history) =>
    and(eq(table.playlistId, playlistId), eq(table.itemType, 'episode'), eq(table.itemId, newId));
  return [
    ...itemUpdates,
    database.update(history).set({ seriesId: newSeriesId }).where(matchEpisode(history)),
    database
      .update(favorites)
      .set({ episode: sql`json_set(${favorites.episode}, '$.seriesId', ${newSeriesId})` })
      .where(matchEpisode(favorites)),
  ];
}
