import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';

const TAB_PATHS = { live: '/', movie: '/movies', series: '/series' } as const;

export function FavoritesEmpty({ kind }: { kind: ContentKind }) {
  const { t } = useTranslator();
  return (
    <ScrollingStatus>
      <View className="grow items-center justify-center gap-2 px-8 py-4">
        <View aria-hidden className="mb-3 flex-row items-end gap-3">
          <View className="h-[132px] w-16 -rotate-12 rounded-poster bg-surface" />
          <View className="h-[162px] w-[108px] items-center justify-center rounded-poster bg-primarySoft">
            <Icon name="heart" size={44} color="primary" />
          </View>
          <View className="h-[132px] w-16 rotate-12 rounded-poster bg-surface" />
        </View>
        <AppText role="heading" variant="title" className="text-center">
          {t('favorites.emptyTitle')}
        </AppText>
        <AppText color="textMuted" className="mb-4 text-center">
          {t(`favorites.emptyHint-${kind}`)}
        </AppText>
        <PillButton
          label={t(`favorites.browse-${kind}`)}
          onPress={() => router.navigate(TAB_PATHS[kind])}
        />
      </View>
    </ScrollingStatus>
  );
}
