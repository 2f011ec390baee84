import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useServices } from '~/data/useServices';
import { isCountingDown, isPlaying } from '~/playback/playbackState';

import { usePlayerHost } from './usePlayerHost';

const HIDE_DELAY_MS = 4000;

export type ControlsVisibility = {
  isVisible: boolean;
  toggleVisibility: () => void;
  restartTimeout: () => void;
  /** An `onStartShouldSetResponderCapture` handler that restarts the timeout and claims no touch. */
  observeTouch: () => boolean;
};

/** Hides the controls while a panel is open, and after 4 s of playback without a screen reader. */
export function useControlsVisibility(): ControlsVisibility {
  const isPanelOpen = usePlayerHost().panelName !== null;
  const { player } = useServices();
  const playback = usePlaybackController();
  const [isHidden, setIsHidden] = useState(false);
  const hasFinished = usePlayback((state) => state.status === 'ended' && !isCountingDown(state));
  // The countdown's buttons would move when the controls below them hide.
  const isPlayingWithoutCountdown = usePlayback(
    (state) => isPlaying(state) && !isCountingDown(state)
  );
  const canHide = !isHidden && isPlayingWithoutCountdown && !isPanelOpen;

  const hideAfterDelay = useMemo(
    () =>
      debounce(async () => {
        if (!(await player.isScreenReaderEnabled())) setIsHidden(true);
      }, HIDE_DELAY_MS),
    [player]
  );

  useEffect(() => {
    if (canHide) void hideAfterDelay();
    return hideAfterDelay.cancel;
  }, [canHide, hideAfterDelay]);

  // Neither a new item nor a pause by the system is apparent from the picture alone.
  useEffect(
    () =>
      playback.subscribe(({ item, isPaused }, previousState) => {
        if (item !== previousState.item || (isPaused && !previousState.isPaused))
          setIsHidden(false);
      }),
    [playback]
  );

  function restartTimeout(): void {
    if (canHide) void hideAfterDelay();
  }

  return {
    isVisible: !isPanelOpen && (!isHidden || hasFinished),
    toggleVisibility: () => setIsHidden(!isHidden),
    restartTimeout,
    observeTouch() {
      restartTimeout();
      return false;
    },
  };
}
