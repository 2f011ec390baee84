import { router } from 'expo-router';
import { Animated, Pressable, View } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';

import { CHANNEL_COLUMN_WIDTH, ROW_HEIGHT } from './guideLayout';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { useFavoriteToggle } from '../favorites/useFavoriteToggle';
import { getPlayerHref } from '../navigation/hrefs';

type Props = { channel: LiveChannel; scrollX: Animated.Value };

/**
 * Moves with the horizontal scroll offset, which pins it to the left edge. It is not memoized,
 * because a render is what commits the offset after a programmatic scroll.
 */
export function GuideChannelCell({ channel, scrollX }: Props) {
  const { actionLabel, toggleFavorite } = useFavoriteToggle(
    { itemType: 'live', itemId: channel.id },
    { showsConfirmation: true }
  );
  return (
    <Animated.View
      style={{
        width: CHANNEL_COLUMN_WIDTH,
        height: ROW_HEIGHT,
        zIndex: 1,
        transform: [{ translateX: scrollX }],
      }}>
      <View className="flex-1 bg-background">
        <Pressable
          role="button"
          aria-label={channel.name}
          accessibilityActions={[{ name: 'longpress', label: actionLabel }]}
          onAccessibilityAction={toggleFavorite}
          onPress={() => router.navigate(getPlayerHref('live', channel.id))}
          onLongPress={toggleFavorite}
          className="flex-1 items-center justify-center gap-0.5 px-1 active:opacity-70">
          <ChannelLogo
            name={channel.name}
            logoUrl={channel.logoUrl}
            className="size-11 rounded-still"
          />
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {channel.name}
          </AppText>
        </Pressable>
      </View>
    </Animated.View>
  );
}
