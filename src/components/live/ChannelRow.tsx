import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';

import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { getPlayerHref } from '../navigation/hrefs';

export const CHANNEL_ROW_HEIGHT = 76;

export const ChannelRow = memo(function ChannelRow({ channel }: { channel: LiveChannel }) {
  return (
    <Pressable
      role="button"
      aria-label={channel.name}
      onPress={() => router.navigate(getPlayerHref('live', channel.id))}
      className="min-h-[76px] flex-row items-center gap-3 px-4 py-2 active:opacity-70">
      <ChannelLogo name={channel.name} logoUrl={channel.logoUrl} />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={1}>
          {channel.name}
        </AppText>
        {channel.categoryName !== null && (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {channel.categoryName}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});
