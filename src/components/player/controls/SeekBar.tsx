import clamp from 'lodash/clamp';
import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { formatTimecode } from '~/utils/formatTimecode';

import { AppText } from '../../common/AppText';

const DRAG_MIN_DISTANCE = 2;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The only component that a progress event re-renders. A drag seeks once, on release. */
export function SeekBar({ onInteraction }: { onInteraction: () => void }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const playedSec = usePlayback((state) => Math.floor(state.positionSec));
  const durationSec = usePlayback((state) => Math.floor(state.durationSec ?? 0));
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec = draggedSec ?? playedSec;
  const hasDuration = durationSec > 0;

  const getPositionSec = (x: number) => Math.round(clamp(x / trackWidth, 0, 1) * durationSec);

  function seekToTouch({ x }: { x: number }): void {
    onInteraction();
    playback.dispatch({ type: 'seek', positionSec: getPositionSec(x) });
  }

  const drag = usePanGesture({
    disableReanimated: true,
    enabled: hasDuration,
    minDistance: DRAG_MIN_DISTANCE,
    onUpdate({ x }) {
      onInteraction();
      setDraggedSec(getPositionSec(x));
    },
    onDeactivate(event) {
      if (!event.canceled) seekToTouch(event);
      setDraggedSec(null);
    },
  });
  const tap = useTapGesture({
    disableReanimated: true,
    enabled: hasDuration,
    onActivate: seekToTouch,
  });
  const gesture = useCompetingGestures(drag, tap);

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    playback.dispatch({ type: 'skip', direction: nativeEvent.actionName === 'increment' ? 1 : -1 });
  }

  const percentage = hasDuration ? Math.min(100, (positionSec / durationSec) * 100) : 0;
  return (
    <View className="mb-1 flex-row items-center gap-4">
      <Timecode text={formatTimecode(positionSec)} isHighlighted={draggedSec !== null} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS maps role="slider" to no trait, and VoiceOver could then not adjust it.
          accessibilityRole="adjustable"
          aria-label={t('player.position')}
          aria-valuetext={t('player.positionValue', {
            position: formatTimecode(positionSec),
            duration: formatTimecode(durationSec),
          })}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={adjustPosition}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          className="h-11 flex-1 justify-center">
          <View className="h-1 rounded-full bg-textMuted opacity-40" />
          <View
            className="absolute h-1 rounded-full bg-primary"
            style={{ width: `${percentage}%` }}
          />
          {hasDuration && (
            <View
              className="absolute -ml-2 size-4 rounded-full bg-primary"
              style={{
                left: `${percentage}%`,
                transform: [{ scale: draggedSec === null ? 1 : 1.5 }],
              }}
            />
          )}
        </View>
      </GestureDetector>
      {hasDuration && <Timecode text={`−${formatTimecode(durationSec - positionSec)}`} />}
    </View>
  );
}

function Timecode({ text, isHighlighted = false }: { text: string; isHighlighted?: boolean }) {
  return (
    <AppText
      variant="label"
      color={isHighlighted ? 'primary' : 'text'}
      style={{ fontVariant: ['tabular-nums'] }}>
      {text}
    </AppText>
  );
}
