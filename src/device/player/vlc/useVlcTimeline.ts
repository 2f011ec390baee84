import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { VLCPlayerProps } from 'react-native-vlc-media-player';

import type { PlayerEngineProps } from '~/services/player';

import { createStartChecker, createTimeline, type Timeline } from '../timeline';

type TimelineProps = Pick<
  VLCPlayerProps,
  'seek' | 'onProgress' | 'onEnd' | 'onStopped' | 'onError'
>;

// The library ignores a fraction above 1.
const MAX_SEEK_FRACTION = 0.9999;
// An unchanged prop is not sent to the native view, so a repeated seek differs by this amount.
const SEEK_FRACTION_EPSILON = 1e-7;

/** Follows one stream from its start position to its end, and seeks in it. */
export function useVlcTimeline({ startPositionSec, seekRequest, onEvent }: PlayerEngineProps): {
  hasStarted: boolean;
  timelineProps: TimelineProps;
} {
  const [checkStart] = useState(() => createStartChecker(startPositionSec));
  const [hasStarted, setHasStarted] = useState(false);
  const [seekFraction, setSeekFraction] = useState<number>();
  // Several native events can arrive between two renders.
  const phaseRef = useRef<'starting' | 'started' | 'finished'>('starting');
  const timelineRef = useRef<Timeline>({ positionSec: 0, durationSec: null });

  // The `seek()` method is not used: Android repeats it with every later prop update.
  function seekTo(positionSec: number): void {
    const { durationSec } = timelineRef.current;
    if (durationSec === null) return;
    timelineRef.current = { positionSec, durationSec };
    const fraction = clamp(positionSec / durationSec, 0, MAX_SEEK_FRACTION);
    setSeekFraction((previous) => fraction + (previous === fraction ? SEEK_FRACTION_EPSILON : 0));
  }

  const handleSeekRequest = useEffectEvent(seekTo);
  useEffect(() => {
    if (seekRequest) handleSeekRequest(seekRequest.positionSec);
  }, [seekRequest]);

  // Both values are milliseconds, although the typings say seconds.
  function handleProgress({ currentTime, duration }: { currentTime: number; duration: number }) {
    // Android also emits progress while the stream opens and after it closes.
    if (currentTime <= 0 || phaseRef.current === 'finished') return;
    const timeline = createTimeline(currentTime / 1000, duration / 1000);
    timelineRef.current = timeline;

    if (phaseRef.current === 'starting') {
      const startCheck = checkStart(timeline);
      if (startCheck === 'seek-needed') seekTo(startPositionSec);
      if (startCheck !== 'reached') return;
      phaseRef.current = 'started';
      setHasStarted(true);
      onEvent({ type: 'started' });
    }
    onEvent({ type: 'progress', ...timeline });
  }

  function finishStream(type: 'ended' | 'failed'): void {
    if (phaseRef.current === 'finished') return;
    phaseRef.current = 'finished';
    onEvent({ type });
  }

  // VLC also ends or stops a stream that it could not open.
  const handleEnd = () => finishStream(phaseRef.current === 'started' ? 'ended' : 'failed');

  return {
    hasStarted,
    timelineProps: {
      seek: seekFraction,
      onProgress: handleProgress,
      onEnd: handleEnd,
      onStopped: handleEnd,
      onError: () => finishStream('failed'),
    },
  };
}
