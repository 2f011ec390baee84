import { useValue } from '@legendapp/state/react';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayback } from '~/data/usePlayback';
import { isInterrupted } from '~/playback/playbackState';
import { livePaneTop$, tabBarTop$ } from '~/store/store-layout';

import { getGuidePaneFrame, getLivePaneFrame } from './frames';
import type { Frame } from './layout';
import { useBreakpoint, useSidePadding } from '../common/breakpoints';
import { useVisibleScreen } from '../navigation/useVisibleScreen';

/** Returns null where the visible screen has no video pane that can display the playback's state. */
export function usePaneFrame(): Frame | null {
  const { screenName, isLiveTab } = useVisibleScreen();
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const { paddingLeft: left, paddingRight } = useSidePadding();
  const right = width - paddingRight;
  const isExpanded = useBreakpoint() === 'expanded';
  const livePaneTop = useValue(livePaneTop$);
  const tabBarTop = useValue(tabBarTop$) ?? height;
  const hasRequestFailed = usePlayback((state) => state.requestFailure !== null);
  const hasVideo = usePlayback((state) => !state.isRadio && !isInterrupted(state));
  const allowsPane = isExpanded && !hasRequestFailed;
  const hasLivePane = allowsPane && isLiveTab;
  const hasGuidePane = allowsPane && screenName === 'guide' && hasVideo;

  return useMemo(() => {
    if (hasLivePane) return getLivePaneFrame({ top: livePaneTop, bottom: tabBarTop, left, right });
    return hasGuidePane ? getGuidePaneFrame({ top: topInset, right }) : null;
  }, [hasLivePane, hasGuidePane, left, right, livePaneTop, tabBarTop, topInset]);
}
