import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';

import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { getAddChannelsHref } from '../navigation/hrefs';

const TAB_PATHS = { live: '/', movie: '/movies', series: '/series' } as const;

const ILLUSTRATION = (
  <View aria-hidden className="mb-3 flex-row items-end gap-3">
    <View className="h-[132px] w-16 -rotate-12 rounded-poster bg-surface" />
    <View className="h-[162px] w-[108px] items-center justify-center rounded-poster bg-primarySoft">
      <Icon name="heart" size={44} color="primary" />
    </View>
    <View className="h-[132px] w-16 rotate-12 rounded-poster bg-surface" />
  </View>
);

export function FavoritesEmpty({ kind }: { kind: ContentKind }) {
  const { t } = useTranslator();
  return (
    <ScrollingStatus>
      <StatusMessage
        icon="heart"
        illustration={ILLUSTRATION}
        title={t('favorites.emptyTitle')}
        hint={t(`favorites.emptyHint-${kind}`)}>
        <PillButton
          label={t(`favorites.browse-${kind}`)}
          onPress={() => router.navigate(TAB_PATHS[kind])}
        />
        {kind === 'live' && (
          <PillButton
            variant="soft"
            icon="add"
            label={t('lists.addChannels')}
            onPress={() => router.navigate(getAddChannelsHref())}
          />
        )}
      </StatusMessage>
    </ScrollingStatus>
  );
}
