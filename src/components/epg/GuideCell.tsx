import { useMemo, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps } from 'react-native';

import type { TimeRange } from '~/iptv/xmltv/programmes';

import { CELL_GAP, CHANNEL_COLUMN_WIDTH, getTimeX } from './guideLayout';

type Props = Omit<PressableProps, 'children'> & {
  range: TimeRange;
  timeline: TimeRange;
  scrollX: Animated.Value;
  isHighlighted: boolean;
  children: ReactNode;
};

// `maxWidth` bounds the bitmap that iOS allocates for the text of a day-long programme.
const CONTENT_STYLE = { gap: 2, paddingHorizontal: 10, maxWidth: 400 };

/** A button that spans `range`. Its content stays beside the channel column while it scrolls under it. */
export function GuideCell({
  range,
  timeline,
  scrollX,
  isHighlighted,
  children,
  ...pressableProps
}: Props) {
  const left = getTimeX(timeline, Math.max(range.startSec, timeline.startSec));
  const right = getTimeX(timeline, Math.min(range.endSec, timeline.endSec));
  const width = Math.max(1, right - left - CELL_GAP);
  const translateX = useMemo(() => {
    const startOffset = left - CHANNEL_COLUMN_WIDTH;
    return scrollX.interpolate({
      inputRange: [startOffset, startOffset + width],
      outputRange: [0, width],
      extrapolate: 'clamp',
    });
  }, [scrollX, left, width]);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={{ left, width }}
      className={`absolute bottom-0.5 top-0.5 justify-center overflow-hidden rounded-still active:opacity-70 ${isHighlighted ? 'bg-primarySoft' : 'bg-surface'}`}>
      <Animated.View style={{ ...CONTENT_STYLE, transform: [{ translateX }] }}>
        {children}
      </Animated.View>
    </Pressable>
  );
}
