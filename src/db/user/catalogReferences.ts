import { and, eq, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';

import type { ItemType } from '~/iptv/types';

import type { Database } from '../database';
import type { NewPlaylist } from './playlists';
import { favorites } from './schema.favorites';
import { history } from './schema.history';
import { playlists } from './schema.playlists';
import { subtitleFiles } from './schema.subtitles';

export type EpisodeReference = { id: string; season: number; number: number };

export type IdChange = {
  type: ItemType;
  previousId: string;
  newId: string;
  /** Present for an episode. */
  newSeriesId?: string;
};

export type CatalogChanges = { idChanges: IdChange[] };

/** Lists the catalog items that favorites and history name. An episode names its series. */
export async function listReferencedItemIds(
  database: Database,
  playlistId: string
): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    SELECT coalesce(episode ->> 'seriesId', item_id) FROM ${favorites} WHERE playlist_id = ${playlistId}
    UNION SELECT coalesce(series_id, item_id) FROM ${history} WHERE playlist_id = ${playlistId}`);
  return rows.flat();
}

export async function listReferencedEpisodes(
  database: Database,
  playlistId: string,
  seriesId: string
): Promise<EpisodeReference[]> {
  const rows = await database.values<[string, number, number]>(sql`
    SELECT item_id, episode ->> 'season', episode ->> 'number' FROM ${favorites}
    WHERE playlist_id = ${playlistId} AND item_type = 'episode' AND episode ->> 'seriesId' = ${seriesId}
    UNION SELECT item_id, season, number FROM ${history}
    WHERE playlist_id = ${playlistId} AND series_id = ${seriesId}`);
  return rows.map(([id, season, number]) => ({ id, season, number }));
}

/** Updates the playlist's row and moves the viewer's data to the new ids, in one transaction. */
export async function activateCatalog(
  database: Database,
  playlistId: string,
  playlistChanges: Partial<NewPlaylist>,
  { idChanges }: CatalogChanges,
  categoryStatements: BatchItem<'sqlite'>[]
): Promise<void> {
  // Two items can exchange their ids, so every row moves to a temporary id first.
  const getTemporaryId = ({ previousId }: IdChange) => `temporary/${previousId}`;
  const steps = [
    ...idChanges.map((change) => ({ ...change, newId: getTemporaryId(change) })),
    ...idChanges.map((change) => ({ ...change, previousId: getTemporaryId(change) })),
  ];
  await database.batch([
    database.update(playlists).set(playlistChanges).where(eq(playlists.id, playlistId)),
    ...steps.flatMap((step) => createIdUpdates(database, playlistId, step)),
    ...categoryStatements,
  ]);
}

function createIdUpdates(
  database: Database,
  playlistId: string,
  { type, previousId, newId, newSeriesId }: IdChange
): BatchItem<'sqlite'>[] {
  // OR REPLACE, which Drizzle lacks, drops a row that an earlier catalog left under `newId`.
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
