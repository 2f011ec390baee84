import { useKeepAwake } from 'expo-keep-awake';

import { isCountingDown, isPlaying, isWaitingForVideo } from '~/playback/playbackState';

import { usePlayback } from './usePlayback';

/** Lets the screen lock after a pause, a failure, the last episode or the sleep timer. */
export function KeepAwake() {
  const isWatching = usePlayback(
    (state) => isPlaying(state) || isWaitingForVideo(state) || isCountingDown(state)
  );
  return isWatching && <WakeLock />;
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
