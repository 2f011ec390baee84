import { and, eq, inArray, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { PlayableType } from '~/iptv/types';

import type { Episode } from '../catalog/episodes';
import { selectValues, type Database } from '../database';
import { history } from './schema.history';

export type HistoryEntry = typeof history.$inferSelect;

export type Progress = Pick<HistoryEntry, 'positionSec' | 'durationSec'>;

type EpisodeFields = Pick<Episode, 'seriesId' | 'season' | 'number' | 'title'>;

/** The item that a history entry refers to. */
export type HistoryTarget =
  | { itemType: 'live' | 'movie'; itemId: string }
  | ({ itemType: 'episode'; itemId: string } & EpisodeFields);

const PRIMARY_KEY = [history.playlistId, history.itemType, history.itemId];

// Keeps one statement below SQLite's limit of 32,766 bound parameters.
const ROWS_PER_STATEMENT = 500;

export function getEpisodeTarget(episode: Pick<Episode, 'id'> & EpisodeFields): HistoryTarget {
  const { id, seriesId, season, number, title } = episode;
  return { itemType: 'episode', itemId: id, seriesId, season, number, title };
}

export async function findHistoryEntry(
  database: Database,
  playlistId: string,
  itemType: PlayableType,
  itemId: string
): Promise<HistoryEntry | null> {
  const entry = await database
    .select()
    .from(history)
    .where(
      and(
        eq(history.playlistId, playlistId),
        eq(history.itemType, itemType),
        eq(history.itemId, itemId)
      )
    )
    .get();
  return entry ?? null;
}

/** Creates or updates the entry of `target`. A field that `changes` omits keeps its value. */
export async function saveHistoryEntry(
  database: Database,
  playlistId: string,
  target: HistoryTarget,
  changes: Partial<Progress & Pick<HistoryEntry, 'finished' | 'updatedAt'>> = {}
): Promise<void> {
  const columns = { ...target, updatedAt: new Date().toISOString(), ...changes };
  await database
    .insert(history)
    .values({ playlistId, ...columns })
    .onConflictDoUpdate({ target: PRIMARY_KEY, set: columns });
}

export async function markWatched(
  database: Database,
  playlistId: string,
  targets: HistoryTarget[]
): Promise<void> {
  const columns = { finished: true, updatedAt: new Date().toISOString() };
  for (const targetChunk of chunk(targets, ROWS_PER_STATEMENT)) {
    await database
      .insert(history)
      .values(targetChunk.map((target) => ({ playlistId, ...target, ...columns })))
      .onConflictDoUpdate({
        target: PRIMARY_KEY,
        set: { ...columns, positionSec: sql`${history.durationSec}` },
      });
  }
}

export async function deleteHistoryEntries(
  database: Database,
  playlistId: string,
  itemIds: string[]
): Promise<void> {
  await database
    .delete(history)
    .where(and(eq(history.playlistId, playlistId), inArray(history.itemId, selectValues(itemIds))));
}

export async function clearHistory(database: Database, playlistId: string): Promise<void> {
  await database.delete(history).where(eq(history.playlistId, playlistId));
}
