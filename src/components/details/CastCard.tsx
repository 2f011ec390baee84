import { useWindowDimensions, View } from 'react-native';

import type { CastMember } from '~/services/tmdb';

import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';

const CARD_WIDTH = 68;

export function CastCard({ member }: { member: CastMember }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="items-center gap-1.5" style={{ width: CARD_WIDTH * Math.max(1, fontScale) }}>
      <Artwork url={member.photoUrl} className="size-16 rounded-full">
        <Icon name="person" size={28} color="textMuted" />
      </Artwork>
      <AppText variant="caption" numberOfLines={3} className="text-center">
        {member.name}
      </AppText>
    </View>
  );
}
