import { memo } from 'react';

import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';

import { ChannelButton } from './ChannelButton';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';

type Props = { channel: LiveChannel; search: string };

/** A long press toggles the channel's favorite. */
export const ChannelRow = memo(function ChannelRow({ channel, search }: Props) {
  const { isFavorite, actionLabel, toggleFavorite } = useFavoriteToggle(describeItem(channel), {
    showsConfirmation: true,
  });
  return (
    <ChannelButton
      channel={channel}
      search={search}
      hasFavoriteMark={isFavorite}
      onLongPress={toggleFavorite}
      accessibilityActions={[{ name: 'longpress', label: actionLabel }]}
      onAccessibilityAction={toggleFavorite}
    />
  );
});
