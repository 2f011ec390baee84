import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../common/AppText';

type Props = { title: string; hint?: string | null; children: ReactNode };

export function PanelSection({ title, hint = null, children }: Props) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" color="textMuted" className="px-4">
        {title}
      </AppText>
      {children}
      {hint !== null && (
        <AppText variant="caption" color="textMuted" className="px-4">
          {hint}
        </AppText>
      )}
    </View>
  );
}
