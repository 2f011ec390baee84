import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';

import { useFavoriteRemoval } from './useFavoriteRemoval';
import { IconButton } from '../common/IconButton';
import { ChannelButton } from '../live/ChannelButton';

type Props = { channel: LiveChannel };

export const FavoriteChannelCard = memo(function FavoriteChannelCard({ channel }: Props) {
  const { t } = useTranslator();
  const { fadeStyle, startRemoval } = useFavoriteRemoval(describeItem(channel));
  return (
    <Animated.View style={fadeStyle}>
      <View className="mx-4 my-1.5 flex-row items-center rounded-card bg-surface py-1 pr-3">
        <View className="flex-1">
          <ChannelButton channel={channel} />
        </View>
        <IconButton
          icon="heart"
          label={t('favorites.removeItem', { title: channel.name })}
          color="primary"
          background="soft"
          onPress={startRemoval}
        />
      </View>
    </Animated.View>
  );
});
