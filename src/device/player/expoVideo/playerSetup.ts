import type { VideoPlayer } from 'expo-video';

import type { PlayerEngineEvent } from '~/services/player';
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
 * Closes the connection: iOS would load the next source while the previous one still plays. Emits
 * `released` and `tick` events until the returned function is called.
 */
export function clearPlayer(
  player: VideoPlayer,
  onEvent: (event: PlayerEngineEvent) => void
): () => void {
  let isSubscribed = true;
  const subscription = player.addListener('timeUpdate', () => onEvent({ type: 'tick' }));

  function reportRelease(): void {
    if (isSubscribed) onEvent({ type: 'released' });
  }
  void player.replaceAsync(null).catch(createErrorLogger('clearPlayer')).then(reportRelease);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
