import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsInTabContext } from './IsInTabContext';
import { MiniPlayerInsetContext } from './MiniPlayerInsetContext';

const BOTTOM_MARGIN = 16;

/**
 * Returns the bottom padding of scrolling content that has
 * `contentInsetAdjustmentBehavior="automatic"`. That prop clears the home indicator and the tab bar
 * on iOS. On Android, a tab ends above the tab bar, and any other screen needs the inset.
 * Pass `isEdgeToEdge` for content without that prop.
 */
export function useScrollBottomPadding(isEdgeToEdge = false): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(IsInTabContext);
  const isInsetApplied = !isEdgeToEdge && (Platform.OS === 'ios' || isInTab);
  return BOTTOM_MARGIN + use(MiniPlayerInsetContext) + (isInsetApplied ? 0 : bottom);
}

/** Returns the distance from a screen's bottom edge at which a control clears every bar. */
export function usePinnedBottomOffset(): number {
  // iOS adjusts the insets of scroll views only.
  return useScrollBottomPadding(Platform.OS === 'ios');
}
