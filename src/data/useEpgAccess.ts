import { useValue } from '@legendapp/state/react';
import type { QueryKey } from '@tanstack/react-query';

import { openEpgScope, type EpgScope } from '~/db/epg/scope';
import { settingsStore$ } from '~/store/store-settings';

import { useActivePlaylistId, usePlaylist } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export type EpgAccess = {
  playlistId: string;
  isApiPlaylist: boolean;
  offsetMinutes: number;
  getQueryKey(...keyParts: unknown[]): QueryKey;
  /** For a result that does not depend on the language. */
  getUntranslatedKey(...keyParts: unknown[]): QueryKey;
  /** Resolves to null when the playlist has no XMLTV guide. */
  openScope(): Promise<EpgScope | null>;
};

/** The guide of the active playlist. Its queries take channels that a `CatalogScope` has returned. */
export function useEpgAccess(): EpgAccess {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const playlist = usePlaylist(playlistId);
  const offsetMinutes = playlist?.epgOffsetMinutes ?? 0;
  const language = useValue(settingsStore$.language);
  const getUntranslatedKey = (...keyParts: unknown[]) =>
    queryKeys.getAreaKey(playlistId, 'epg', offsetMinutes, ...keyParts);
  return {
    playlistId,
    isApiPlaylist: playlist?.type === 'api',
    offsetMinutes,
    getQueryKey: (...keyParts) => getUntranslatedKey(language, ...keyParts),
    getUntranslatedKey,
    openScope: () => openEpgScope(storage, playlistId, language),
  };
}
