import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';

export function NewBadge({ label }: { label?: string }) {
  const { t } = useTranslator();
  return (
    <View className="rounded-full bg-primary px-1.5 py-px">
      <AppText variant="badge" color="onPrimary">
        {label ?? t('details.new')}
      </AppText>
    </View>
  );
}
