import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayerInsetContext } from './MiniPlayerInsetContext';

/** Holds a screen's main buttons above the home indicator and the mini player. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const bottom = useSafeAreaInsets().bottom + use(MiniPlayerInsetContext);
  return (
    <View className="gap-3 px-4 pt-2" style={{ paddingBottom: Math.max(bottom + 8, 16) }}>
      {children}
    </View>
  );
}
