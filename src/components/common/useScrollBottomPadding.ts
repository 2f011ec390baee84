import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsInTabContext } from './IsInTabContext';

const BOTTOM_MARGIN = 16;

/**
 * Returns the bottom padding of scrolling content that has
 * `contentInsetAdjustmentBehavior="automatic"`. That prop clears the home indicator and the tab bar
 * on iOS. On Android, a tab ends above the tab bar, and any other screen needs the inset.
 */
export function useScrollBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(IsInTabContext);
  return BOTTOM_MARGIN + (Platform.OS === 'ios' || isInTab ? 0 : bottom);
}
