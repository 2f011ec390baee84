import type { GuideChoices } from '~/iptv/xmltv/matchKeys';

import type { Database } from '../database';
import { findEpgDatabase, type Storage } from '../storage';
import { listGuideChoices } from '../user/channelPreferences';
import { findPlaylist } from '../user/playlists';

/** A guide with the settings that apply when it is read, so that changing them needs no import. */
export type EpgScope = {
  database: Database;
  /** The playlist's correction for a shifted guide. */
  offsetMinutes: number;
  /** Selects among the translations of a title or description. */
  language: string;
  choices: GuideChoices;
};

/** Resolves to null when the playlist has no XMLTV guide. */
export async function openEpgScope(
  storage: Storage,
  playlistId: string,
  language: string
): Promise<EpgScope | null> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  if (!playlist?.epgGeneration) return null;
  const choices = await listGuideChoices(storage.userDatabase, playlistId);
  const database = await findEpgDatabase(storage, playlistId);
  return database && { database, offsetMinutes: playlist.epgOffsetMinutes, language, choices };
}
