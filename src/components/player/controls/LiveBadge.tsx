import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../../common/AppText';

export function LiveBadge() {
  const { t } = useTranslator();
  return (
    <View className="rounded-full bg-live px-2 py-0.5">
      <AppText variant="badge" color="onPrimary">
        {t('player.liveBadge')}
      </AppText>
    </View>
  );
}
