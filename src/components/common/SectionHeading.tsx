import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = { title: string; detail?: string; children?: ReactNode };

export function SectionHeading({ title, detail, children }: Props) {
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <AppText role="heading" variant="section" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.5}>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}
