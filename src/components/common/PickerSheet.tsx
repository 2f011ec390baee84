import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { MAX_COLUMN_WIDTH } from './breakpoints';
import { IconButton } from './IconButton';
import { goBack } from '../navigation/goBack';

type Props = {
  title: string;
  subtitle?: string;
  /** Defaults to going back, which closes a route under `app/sheets`. */
  onClose?: () => void;
  children: ReactNode;
};

export function PickerSheet({ title, subtitle, onClose = goBack, children }: Props) {
  const { t } = useTranslator();
  return (
    <View
      collapsable={false}
      className="w-full flex-1 self-center bg-background"
      style={{ maxWidth: MAX_COLUMN_WIDTH }}>
      <View collapsable={false} className="flex-row items-center gap-3 px-4 pb-2 pt-6">
        <View className="flex-1">
          <AppText role="heading" variant="section" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        <View className="self-start">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
      {children}
    </View>
  );
}
