import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** The header of a tab: a large title, and `children` as trailing controls. */
export function ScreenHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
