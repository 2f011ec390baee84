import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../common/AppText';

type Props = { title: string; caption: string | null; artwork?: ReactNode };

export function DetailsHeading({ title, caption, artwork }: Props) {
  return (
    <View className="flex-row items-center gap-3 px-4">
      {artwork}
      <View className="flex-1">
        <AppText role="heading" variant="section" numberOfLines={2}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
