import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Movie } from '~/db/catalog/items';
import { joinCaption } from '~/utils/text';

import { TOP_BAR_HEIGHT } from './DetailTopBar';
import { AppText } from '../common/AppText';
import { Poster } from '../common/Poster';
import { useIsCompactHeight } from '../common/useTextScaleLayout';

// Both widths keep Play visible without scrolling.
const POSTER_WIDTH_PER_WINDOW_HEIGHT = 0.3;
const SMALL_POSTER_WIDTH = 104;

/** The heading of a movie that has no details. */
export function PosterHeading({ movie }: { movie: Movie }) {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isSmall = useIsCompactHeight() || movie.posterUrl === null;
  const width = isSmall ? SMALL_POSTER_WIDTH : height * POSTER_WIDTH_PER_WINDOW_HEIGHT;
  return (
    <View className="items-center gap-1 px-4 pb-2" style={{ paddingTop: top + TOP_BAR_HEIGHT }}>
      <View className="my-4" style={{ width }}>
        <Poster title={movie.title} posterUrl={movie.posterUrl} />
      </View>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} className="text-center">
        {movie.title}
      </AppText>
      <AppText variant="secondary" color="textMuted" className="text-center">
        {joinCaption([movie.year, movie.categoryName, movie.label])}
      </AppText>
    </View>
  );
}
