import { useMemo, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps } from 'react-native';

import type { TimeRange } from '~/iptv/xmltv/programmes';

import { CHANNEL_COLUMN_WIDTH, convertToPoints } from './guideLayout';

type Props = Omit<PressableProps, 'children'> & {
  range: TimeRange;
  timeline: TimeRange;
  scrollX: Animated.Value;
  isHighlighted?: boolean;
  children: ReactNode;
};

const CELL_GAP = 4;
// `maxWidth` bounds the bitmap that iOS allocates for the text of a day-long programme.
const CONTENT_STYLE = { gap: 2, paddingHorizontal: 10, maxWidth: 400 };

/** A button that spans `range`. Its content stays beside the channel column while it scrolls under it. */
export function GuideCell({
  range,
  timeline,
  scrollX,
  isHighlighted = false,
  children,
  ...pressableProps
}: Props) {
  const startSec = Math.max(range.startSec, timeline.startSec);
  const endSec = Math.min(range.endSec, timeline.endSec);
  const offset = convertToPoints(startSec - timeline.startSec);
  const width = Math.max(1, convertToPoints(endSec - startSec) - CELL_GAP);
  const translateX = useMemo(
    () =>
      scrollX.interpolate({
        inputRange: [offset, offset + width],
        outputRange: [0, width],
        extrapolate: 'clamp',
      }),
    [scrollX, offset, width]
  );

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={{ left: CHANNEL_COLUMN_WIDTH + offset, width }}
      className={`absolute bottom-0.5 top-0.5 justify-center overflow-hidden rounded-still active:opacity-70 ${isHighlighted ? 'bg-primarySoft' : 'bg-surface'}`}>
      <Animated.View style={{ ...CONTENT_STYLE, transform: [{ translateX }] }}>
        {children}
      </Animated.View>
    </Pressable>
  );
}
