import clamp from 'lodash/clamp';
import { useMemo, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';

import { floorTime, getNowSec, type TimeRange } from '~/iptv/xmltv/programmes';

import {
  CHANNEL_COLUMN_WIDTH,
  convertToPoints,
  convertToSeconds,
  getRenderedRange,
  SLOT_SEC,
} from './guideLayout';

/** The horizontal state that the ruler and every row share. */
export type GuideViewport = {
  timeline: TimeRange;
  renderedRange: TimeRange;
  scrollX: Animated.Value;
};

export type GuideScroll = {
  viewport: GuideViewport;
  /** The start of the slot at the left edge. */
  slotStartSec: number;
  scrollViewRef: RefObject<ScrollViewInstance | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToTime: (timeSec: number) => void;
  scrollToNow: () => void;
};

/** The distance of the now line from the channel column. */
const NOW_INSET_SEC = 20 * 60;

/** The native driver moves the pinned views, so JavaScript renders only when the slot changes. */
export function useGuideScroll(timeline: TimeRange): GuideScroll {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const maxOffset =
    convertToPoints(timeline.endSec - timeline.startSec) + CHANNEL_COLUMN_WIDTH - width;
  const getOffset = (timeSec: number) =>
    clamp(convertToPoints(timeSec - timeline.startSec), 0, maxOffset);
  const [scrollX] = useState(() => new Animated.Value(getOffset(getNowSec() - NOW_INSET_SEC)));
  const [slotStartSec, setSlotStartSec] = useState(() =>
    getSlotStartSec(timeline, getNowSec() - NOW_INSET_SEC)
  );

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
          // Android rounds an offset to pixels, which can put it just before the requested slot.
          const offsetSec = convertToSeconds(Math.ceil(nativeEvent.contentOffset.x));
          setSlotStartSec(getSlotStartSec(timeline, timeline.startSec + offsetSec));
        },
      }),
    [scrollX, timeline]
  );

  const viewport = useMemo(
    () => ({ timeline, scrollX, renderedRange: getRenderedRange(slotStartSec, width) }),
    [timeline, scrollX, slotStartSec, width]
  );

  function scrollToTime(timeSec: number): void {
    const x = getOffset(timeSec);
    // Android reports no end of a programmatic scroll. Without the new value in the next render,
    // Pressable would measure the pinned cells at their previous position and cancel a tap.
    scrollX.setValue(x);
    setSlotStartSec(getSlotStartSec(timeline, timeSec));
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const scrollToNow = () => scrollToTime(getNowSec() - NOW_INSET_SEC);
  return { viewport, slotStartSec, scrollViewRef, handleScroll, scrollToTime, scrollToNow };
}

function getSlotStartSec({ startSec }: TimeRange, timeSec: number): number {
  return startSec + floorTime(Math.max(0, timeSec - startSec), SLOT_SEC);
}
