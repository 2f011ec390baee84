import { Stack, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useActivePlaylistId } from '~/data/query.playlists';
import { usePlaybackController } from '~/data/usePlayback';
import type { PlaybackLink } from '~/playback/playbackRequest';

import { useIsLandscape } from './layout';
import { useIsTablet } from '../common/breakpoints';
import { goBack } from '../navigation/goBack';

type Props = {
  /** Null displays what is already playing. */
  link: PlaybackLink | null;
  /** Overrides a phone's orientation and its rotation lock. */
  orientation?: string;
};

const FIXED_ORIENTATIONS = ['portrait_up', 'landscape'] as const;

/** The `player` route. `PlayerHost` renders the Player above it, so the stream can outlive it. */
export function PlayerScreen({ link, orientation }: Props) {
  const playback = usePlaybackController();
  const playlistId = useActivePlaylistId();
  const isLandscape = useIsLandscape(orientation);
  const isTablet = useIsTablet();

  const linkKey = JSON.stringify(link);
  const openLink = useEffectEvent(() => {
    playback.dispatch({ type: 'set-docked', isDocked: false });
    if (link) void playback.playRequest({ ...link, playlistId });
  });
  useEffect(() => openLink(), [linkKey]);
  // A passive effect would let the mini player appear for one frame before a movie stops.
  useLayoutEffect(() => playback.leavePlayer, [playback]);
  useFocusEffect(
    useCallback(() => {
      // Playback can be stopped from a screen that a link has opened above this one.
      if (!playback.getState().request) goBack();
    }, [playback])
  );

  return (
    <View className="flex-1 bg-black">
      <Stack.Screen
        options={{
          ...(!isTablet && {
            orientation: FIXED_ORIENTATIONS.find((name) => name === orientation) ?? 'default',
          }),
          statusBarStyle: 'light',
          statusBarHidden: isLandscape,
        }}
      />
    </View>
  );
}
