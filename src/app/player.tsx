import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '~/components/player/PlayerScreen';
import type { PlayableType } from '~/iptv/types';

export default function PlayerRoute() {
  const { itemType = 'live', itemId = '' } = useLocalSearchParams<{
    itemType?: PlayableType;
    itemId?: string;
  }>();
  return <PlayerScreen itemType={itemType} itemId={itemId} />;
}
