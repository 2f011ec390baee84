import { useMemo } from 'react';

import { usePlayableItem } from '~/data/query.playback';
import { useActivePlaylist, usePlaylistSecrets } from '~/data/query.playlists';
import type { PlayableType } from '~/iptv/types';
import { createStreamSource } from '~/playback/streamSource';
import { DarkScope } from '~/theme/ThemeProvider';

import { StreamPlayer } from './StreamPlayer';
import { ItemFallback } from '../common/ItemFallback';

export function PlayerScreen({ itemType, itemId }: { itemType: PlayableType; itemId: string }) {
  const playlist = useActivePlaylist();
  const secrets = usePlaylistSecrets(playlist?.id);
  const item = usePlayableItem(itemType, itemId);
  const source = useMemo(
    () =>
      item.data &&
      playlist &&
      secrets.data &&
      createStreamSource(item.data, playlist, secrets.data.password),
    [item.data, playlist, secrets.data]
  );

  return (
    <DarkScope className="flex-1">
      {item.data && source ? (
        <StreamPlayer title={item.data.title} source={source} />
      ) : (
        <ItemFallback query={item.data ? secrets : item} />
      )}
    </DarkScope>
  );
}
