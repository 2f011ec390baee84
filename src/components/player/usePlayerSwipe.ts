import { usePanGesture } from 'react-native-gesture-handler';

import { usePlaybackController } from '~/data/usePlayback';
import type { PlaybackController } from '~/playback/createPlaybackController';
import { isLive } from '~/playback/playbackState';

import { usePlayerLayout } from './layout';
import { goBack } from '../navigation/goBack';

const ACTIVATION_DISTANCE = 16;
const SWIPE_MIN_DISTANCE = 60;
// In landscape, a swipe from the edge of the screen reveals the system bars.
const SYSTEM_GESTURE_MARGIN = 32;

export function dockPlayer(playback: PlaybackController): void {
  // A pane is docked already, and has no route to leave.
  if (playback.getState().isDocked) return;
  playback.dispatch({ type: 'set-docked', isDocked: true });
  goBack();
}

/** A downward swipe docks the Player, except for a channel in landscape. Others change the channel. */
export function usePlayerSwipe(isEnabled = true): ReturnType<typeof usePanGesture> {
  const playback = usePlaybackController();
  const { isLandscape } = usePlayerLayout();
  return usePanGesture({
    testID: 'video-swipe',
    disableReanimated: true,
    enabled: isEnabled,
    hitSlop: isLandscape ? -SYSTEM_GESTURE_MARGIN : 0,
    maxPointers: 1,
    minDistance: ACTIVATION_DISTANCE,
    onDeactivate({ translationX, translationY, canceled }) {
      const isVertical = Math.abs(translationY) >= Math.abs(translationX);
      const distance = isVertical ? translationY : translationX;
      if (canceled || Math.abs(distance) < SWIPE_MIN_DISTANCE) return;
      const isChannel = isLive(playback.getState());
      if (isVertical && distance > 0 && !(isChannel && isLandscape)) dockPlayer(playback);
      else if (isChannel) void playback.stepChannel(distance < 0 ? 1 : -1);
    },
  });
}
