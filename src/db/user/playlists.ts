import { asc, eq } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';

import { ImportError } from '~/utils/errors';

import type { Database } from '../database';
import { playlists } from './schema.playlists';
import { tmdbCache, tmdbMatches } from './schema.tmdbCache';

export type Playlist = typeof playlists.$inferSelect;
export type NewPlaylist = typeof playlists.$inferInsert;

/** An unknown limit counts as one, the most common limit. */
export function getConnectionLimit({
  maxConnectionCount,
}: Pick<Playlist, 'maxConnectionCount'>): number {
  return maxConnectionCount ?? 1;
}

/** Compares only usernames, because a provider has several host names, and a file has none. */
export function isSameAccount(
  allPlaylists: Pick<Playlist, 'id' | 'username'>[],
  playlistId: string,
  otherPlaylistId: string
): boolean {
  const getAccountKey = (id: string) =>
    allPlaylists.find((playlist) => playlist.id === id)?.username || id;
  return getAccountKey(playlistId) === getAccountKey(otherPlaylistId);
}

/** Falls back to the oldest playlist when `storedId` names none that exists. */
export function selectActivePlaylist(
  allPlaylists: Playlist[],
  storedId: string | null
): Playlist | undefined {
  return allPlaylists.find(({ id }) => id === storedId) ?? allPlaylists[0];
}

export function listPlaylists(database: Database): Promise<Playlist[]> {
  return database.select().from(playlists).orderBy(asc(playlists.createdAt)).all();
}

export function findPlaylist(
  database: Database,
  playlistId: string
): Promise<Playlist | undefined> {
  return database.select().from(playlists).where(eq(playlists.id, playlistId)).get();
}

/** Rejects as `cancelled` when the playlist has been deleted. */
export async function getPlaylist(database: Database, playlistId: string): Promise<Playlist> {
  const playlist = await findPlaylist(database, playlistId);
  if (!playlist) throw new ImportError('cancelled', `No playlist has playlistId=${playlistId}`);
  return playlist;
}

export async function insertPlaylist(database: Database, playlist: NewPlaylist): Promise<void> {
  await database.insert(playlists).values(playlist);
}

export async function updatePlaylist(
  database: Database,
  playlistId: string,
  changes: Partial<NewPlaylist>
): Promise<void> {
  await database.update(playlists).set(changes).where(eq(playlists.id, playlistId));
}

/** Updates the playlist's row in one transaction with the `statements` that move the viewer's data. */
export async function activateCatalog(
  database: Database,
  playlistId: string,
  changes: Partial<NewPlaylist>,
  statements: BatchItem<'sqlite'>[]
): Promise<void> {
  await database.batch([
    database.update(playlists).set(changes).where(eq(playlists.id, playlistId)),
    ...statements,
  ]);
}

/** Foreign keys delete the playlist's rows in every other table. */
export async function deletePlaylistRow(database: Database, playlistId: string): Promise<void> {
  await database.batch([
    database.delete(playlists).where(eq(playlists.id, playlistId)),
    // The TMDB cache names the titles that the viewer opened, without their playlist.
    database.delete(tmdbCache),
    database.delete(tmdbMatches),
  ]);
}
