import { router, useLocalSearchParams } from 'expo-router';
import debounce from 'lodash/debounce';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  Animated,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

import type { TimeRange } from '~/iptv/xmltv/programmes';
import { getNowSec } from '~/utils/clock';

import {
  getAnchorSec,
  getRenderedRange,
  getScrollOffset,
  getSlotStartSec,
  isTimeVisible,
  type GuideGeometry,
} from './guideLayout';
import { useSidePadding } from '../common/breakpoints';

/** The horizontal state that the ruler and every row share. */
export type GuideViewport = {
  geometry: GuideGeometry;
  renderedRange: TimeRange;
  scrollX: Animated.Value;
  /** The scroll offset, or null during a scroll. */
  idleOffset: number | null;
};

type GuideScroll = {
  viewport: GuideViewport;
  slotStartSec: number;
  /** As of the last scroll. */
  isNowVisible: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollViewInstance | null>;
  };
  scrollToTime: (timeSec: number) => void;
};

const IDLE_DELAY_MS = 150;

/** Returns the width that `Screen` leaves the grid, between the side safe areas. */
export function useGridWidth(): number {
  const { paddingLeft, paddingRight } = useSidePadding();
  return useWindowDimensions().width - paddingLeft - paddingRight;
}

/**
 * Starts at the current time, and scrolls to each new `timeSec`. The native driver moves the pinned
 * views in the frame of the scroll, which Reanimated does not while React commits new cells.
 */
export function useGuideScroll(geometry: GuideGeometry): GuideScroll {
  const width = useGridWidth();
  const ref = useRef<ScrollViewInstance>(null);
  const [initialOffset] = useState(() => getScrollOffset(geometry, getNowSec()));
  const pendingOffsetRef = useRef<number | null>(null);
  const [scrollX] = useState(() => new Animated.Value(initialOffset));
  const [slotStartSec, setSlotStartSec] = useState(getSlotStartSec(geometry, initialOffset));
  const [isNowVisible, setIsNowVisible] = useState(true);
  const { idleAnchorSec, isScrolling, reportScroll } = useIdleAnchor(
    getAnchorSec(geometry, initialOffset)
  );
  const idleOffset = isScrolling ? null : getScrollOffset(geometry, idleAnchorSec);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
          const scrollOffset = nativeEvent.contentOffset.x;
          reportScroll(getAnchorSec(geometry, scrollOffset));
          setSlotStartSec(getSlotStartSec(geometry, scrollOffset));
          setIsNowVisible(
            isTimeVisible(geometry, getNowSec(), { scrollOffset, screenWidth: width })
          );
        },
      }),
    [scrollX, geometry, width, reportScroll]
  );

  const viewport = useMemo(
    () => ({
      geometry,
      scrollX,
      idleOffset,
      renderedRange: getRenderedRange(geometry.layout, slotStartSec, width),
    }),
    [geometry, scrollX, idleOffset, slotStartSec, width]
  );

  const scrollToOffset = (x: number) => ref.current?.scrollTo({ x, animated: false });
  const scrollToTime = (timeSec: number) => scrollToOffset(getScrollOffset(geometry, timeSec));
  useRequestedTime(scrollToTime);

  // Each layout has its own scale, so the same time needs another offset.
  const requestAnchorOffset = useEffectEvent(() => {
    pendingOffsetRef.current = getScrollOffset(geometry, idleAnchorSec);
  });
  useLayoutEffect(() => requestAnchorOffset(), [geometry.layout]);

  function onContentSizeChange(): void {
    if (pendingOffsetRef.current !== null) scrollToOffset(pendingOffsetRef.current);
    pendingOffsetRef.current = null;
  }

  return {
    viewport,
    slotStartSec,
    isNowVisible,
    scrollViewProps: { ref, onScroll, onContentSizeChange },
    scrollToTime,
  };
}

/** `idleAnchorSec` is the time at the anchor when the last scroll ended. */
function useIdleAnchor(initialSec: number) {
  const [idleAnchorSec, setIdleAnchorSec] = useState(initialSec);
  const [isScrolling, setIsScrolling] = useState(false);
  const [scheduleIdle] = useState(() =>
    debounce((anchorSec: number) => {
      setIdleAnchorSec(anchorSec);
      setIsScrolling(false);
    }, IDLE_DELAY_MS)
  );
  useEffect(() => scheduleIdle.cancel, [scheduleIdle]);

  const reportScroll = useCallback(
    (anchorSec: number) => {
      setIsScrolling(true);
      scheduleIdle(anchorSec);
    },
    [scheduleIdle]
  );
  return { idleAnchorSec, isScrolling, reportScroll };
}

/** Clears `timeSec` after each call, so that the day picker can request the same time again. */
function useRequestedTime(onRequest: (timeSec: number) => void): void {
  const timeSec = Number(useLocalSearchParams<{ timeSec?: string }>().timeSec);
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (!timeSec) return;
    handleRequest(timeSec);
    router.setParams({ timeSec: undefined });
  }, [timeSec]);
}
