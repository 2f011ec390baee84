import { memo } from 'react';
import type { Animated } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';

import { CHANNEL_COLUMN_WIDTH } from './guideLayout';
import { PinnedButton } from './PinnedButton';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { usePlayChannel } from '../navigation/usePlayChannel';

type Props = { channel: LiveChannel; scrollX: Animated.Value };

export const GuideChannelCell = memo(function GuideChannelCell({ channel, scrollX }: Props) {
  const { actionLabel, toggleFavorite } = useFavoriteToggle(describeItem(channel), {
    showsConfirmation: true,
  });
  const playChannel = usePlayChannel(channel.id);
  return (
    <PinnedButton
      scrollX={scrollX}
      style={{ left: 0, width: CHANNEL_COLUMN_WIDTH, zIndex: 1 }}
      aria-label={channel.name}
      accessibilityActions={[{ name: 'longpress', label: actionLabel }]}
      onAccessibilityAction={toggleFavorite}
      onPress={playChannel}
      onLongPress={toggleFavorite}
      pressedClassName="active:bg-surface"
      className="flex-1 items-center justify-center gap-0.5 bg-background px-1">
      <ChannelLogo
        name={channel.name}
        logoUrl={channel.logoUrl}
        className="size-11 rounded-still"
      />
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {channel.name}
      </AppText>
    </PinnedButton>
  );
});
