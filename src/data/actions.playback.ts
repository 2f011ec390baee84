import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LiveChannel } from '~/db/catalog/items';
import { saveChosenVersion, savePictureMode } from '~/db/user/channelPreferences';
import type { PictureMode } from '~/services/player';

import { useActivePlaylistId } from './query.playlists';
import { useStorage } from './useStorage';

type PreferenceChange = { channel: LiveChannel } & (
  { version: LiveChannel | null } | { pictureMode: PictureMode }
);

export function useSaveChannelPreference(
  onError: () => void
): UseMutationResult<void, Error, PreferenceChange> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useMutation({
    // Mutations of one scope run in order.
    scope: { id: 'channelPreferences' },
    mutationFn: (change) =>
      'version' in change
        ? saveChosenVersion(userDatabase, playlistId, change.channel, change.version)
        : savePictureMode(userDatabase, playlistId, change.channel, change.pictureMode),
    onError,
  });
}
