import { router } from 'expo-router';
import { createContext, use, useCallback } from 'react';

import { useActivePlaylistId } from '~/data/query.playlists';
import { usePlaybackController } from '~/data/usePlayback';
import { ALL_CHANNELS, type ChannelList } from '~/playback/channelLists';
import type { PlaybackLink } from '~/playback/playbackRequest';

import { getPlayerHref } from './hrefs';

type PlayInPane = (link: PlaybackLink) => void;

/** Names the list that the rows below belong to. Provide a memoized value. */
export const ChannelListContext = createContext<ChannelList>(ALL_CHANNELS);

/** Null on a screen without a video pane. */
export const PlayInPaneContext = createContext<PlayInPane | null>(null);

/** Returns a function that starts playback without opening the `player` route. */
export function usePlayInPane(): PlayInPane {
  const playback = usePlaybackController();
  const playlistId = useActivePlaylistId();
  return useCallback(
    (link) => {
      void playback.playRequest({ ...link, playlistId });
      playback.dispatch({ type: 'set-docked', isDocked: true });
    },
    [playback, playlistId]
  );
}

/** Returns a function that plays the channel. Next and Previous then follow the row's list. */
export function usePlayChannel(channelId: string): () => void {
  const channelList = use(ChannelListContext);
  const playInPane = use(PlayInPaneContext);
  return () => {
    if (playInPane) playInPane({ itemType: 'live', itemId: channelId, channelList });
    else router.navigate(getPlayerHref('live', channelId, { channelList }));
  };
}
