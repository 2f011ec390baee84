import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useServices } from '~/data/useServices';
import { isCountingDown, isPlaying } from '~/playback/playbackState';

const HIDE_DELAY_MS = 4000;

type ControlsVisibility = {
  isVisible: boolean;
  toggleVisibility: () => void;
  restartTimeout: () => void;
};

/** Hides the controls after 4 s of playback, except with a screen reader or an open panel. */
export function useControlsVisibility(isPanelOpen: boolean): ControlsVisibility {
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

  return {
    isVisible: !isHidden || hasFinished,
    toggleVisibility: () => setIsHidden(!isHidden),
    restartTimeout() {
      if (canHide) void hideAfterDelay();
    },
  };
}
