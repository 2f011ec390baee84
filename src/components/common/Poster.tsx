import { View } from 'react-native';

import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { Icon } from './Icon';

type Props = { title: string; posterUrl: string | null };

/** Fills the width of its parent at 2:3. */
export function Poster({ title, posterUrl }: Props) {
  return (
    <Artwork url={posterUrl} className="aspect-[2/3] w-full rounded-poster">
      {/* `PosterOverlay` covers the top with a badge, and the bottom with a progress bar. */}
      <View className="size-full justify-end gap-1 px-2.5 pb-4">
        <Icon name="film-outline" color="textMuted" />
        <AppText variant="tile" numberOfLines={3} allowFontScaling={false}>
          {title}
        </AppText>
      </View>
    </Artwork>
  );
}
