import type { VideoPlayer } from 'expo-video';

import { createErrorLogger } from '~/utils/diagnostics';

const PROGRESS_INTERVAL_SEC = 0.5;

export function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
  // Android's default is false, contrary to the typings.
  player.preservesPitch = true;
}

export function setLockScreenControls(player: VideoPlayer, isEnabled: boolean): void {
  player.staysActiveInBackground = isEnabled;
  player.showNowPlayingNotification = isEnabled;
}

/**
 * Closes the connection: iOS would load the next source while the previous one still plays. Then
 * calls `onCleared`, unless the returned function was called.
 */
export function clearPlayer(player: VideoPlayer, onCleared: () => void): () => void {
  let isSubscribed = true;
  void player
    .replaceAsync(null)
    .catch(createErrorLogger('clearPlayer'))
    .then(() => isSubscribed && onCleared());
  return () => {
    isSubscribed = false;
  };
}
