import type { Storage } from '~/db/storage';
import { listPlaylists, type Playlist } from '~/db/user/playlists';
import { getProviderOrigin, readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { createUniqueName } from '~/iptv/playlistNames';
import { foldText } from '~/utils/text';

import type { Backup, PlaylistBackup } from './format';

type PlaylistFields = PlaylistBackup['playlist'];

export type PlannedPlaylist = {
  source: PlaylistBackup;
  /** The stored playlist that receives `source`, or the one to create. */
  target: PlaylistFields;
  isNew: boolean;
  needsSecrets: boolean;
};

type MatchRule = (stored: Playlist, restored: PlaylistFields) => boolean;

const hasSameName: MatchRule = (stored, restored) =>
  foldText(stored.name) === foldText(restored.name);

const isSameAccount: MatchRule = (stored, restored) => {
  const origin = getProviderOrigin(stored);
  if (origin !== getProviderOrigin(restored)) return false;
  // Files, and the links of one host that show no login, differ only by name.
  const hasLogin = origin !== null && Boolean(stored.username || restored.username);
  return hasLogin ? stored.username === restored.username : hasSameName(stored, restored);
};

const MATCH_RULES: MatchRule[] = [
  (stored, restored) => stored.id === restored.id,
  (stored, restored) => isSameAccount(stored, restored) && hasSameName(stored, restored),
  isSameAccount,
];

/** Pairs each playlist of `backup` with at most one stored playlist. It changes nothing. */
export async function planRestore(
  { userDatabase, secrets }: Storage,
  backup: Backup
): Promise<PlannedPlaylist[]> {
  const storedPlaylists = await listPlaylists(userDatabase);
  const matches = matchPlaylists(storedPlaylists, backup.playlists);
  const takenNames = storedPlaylists.map(({ name }) => name);

  const plan: PlannedPlaylist[] = [];
  for (const source of backup.playlists) {
    const stored = matches.get(source);
    if (stored) {
      const needsSecrets = (await readPlaylistSecrets(secrets, stored)) === null;
      plan.push({ source, target: stored, isNew: false, needsSecrets });
    } else {
      const name = createUniqueName(source.playlist.name, takenNames);
      takenNames.push(name);
      plan.push({ source, target: { ...source.playlist, name }, isNew: true, needsSecrets: true });
    }
  }
  return plan;
}

function matchPlaylists(
  storedPlaylists: Playlist[],
  sources: PlaylistBackup[]
): Map<PlaylistBackup, Playlist> {
  const matches = new Map<PlaylistBackup, Playlist>();
  const isUnmatched = (stored: Playlist) => ![...matches.values()].includes(stored);
  for (const isMatch of MATCH_RULES) {
    for (const source of sources.filter((candidate) => !matches.has(candidate))) {
      const match = storedPlaylists.find(
        (stored) => isUnmatched(stored) && isMatch(stored, source.playlist)
      );
      if (match) matches.set(source, match);
    }
  }
  return matches;
}
