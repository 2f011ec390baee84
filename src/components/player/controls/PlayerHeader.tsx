import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { goBack } from '../../navigation/goBack';
import { describeItem } from '../describeItem';

/** `children` are the trailing buttons. */
export function PlayerHeader({ children }: { children?: ReactNode }) {
  const translator = useTranslator();
  const item = usePlayback((state) => state.item);
  const description = item && describeItem(translator, item);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="chevron-back" label={translator.t('common.back')} onPress={goBack} />
      <View className="flex-1 px-1">
        {description && (
          <AppText role="heading" variant="headline" numberOfLines={1}>
            {description.title}
          </AppText>
        )}
        {description?.subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {description.subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
