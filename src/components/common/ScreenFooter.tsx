import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, ROW_MARGIN } from './breakpoints';
import { MiniPlayerInsetContext } from './MiniPlayerInsetContext';

/** Holds a screen's main buttons above the home indicator and the mini player. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const bottom = useSafeAreaInsets().bottom + use(MiniPlayerInsetContext);
  return (
    <View
      className="w-full gap-3 self-center px-4 pt-2"
      style={{
        maxWidth: MAX_COLUMN_WIDTH + 2 * ROW_MARGIN,
        paddingBottom: Math.max(bottom + 8, 16),
      }}>
      {children}
    </View>
  );
}
