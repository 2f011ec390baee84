import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Movie, Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';
import { useTheme } from '~/theme/ThemeProvider';
import { joinCaption } from '~/utils/text';

import { DetailPoster, useDetailLayout } from './DetailSidebar';
import { TOP_BAR_HEIGHT } from './DetailTopBar';
import { getCaptionLabel } from '../catalog/formatItemCaption';
import { useCategoryName } from '../catalog/useCategoryName';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { useBreakpoint } from '../common/breakpoints';
import { Icon } from '../common/Icon';
import { useHasLargeText } from '../common/useTextScaleLayout';

type Props = {
  item: Movie | Series;
  details: TitleDetails | null;
  hasBackdrop: boolean;
  /** The running time or the season count. */
  lengthText: string | null;
};

const SIZES = {
  compact: { backdropHeight: 210, posterWidth: 104 },
  medium: { backdropHeight: 300, posterWidth: 160 },
  expanded: { backdropHeight: 250, posterWidth: 0 },
};
const BACKDROP_OVERLAP = 70;
const MAX_GENRE_COUNT = 3;

export function DetailHeading({ item, details, hasBackdrop, lengthText }: Props) {
  const { top } = useSafeAreaInsets();
  const breakpoint = useBreakpoint();
  const { backdropHeight, posterWidth } = SIZES[breakpoint];
  const { hasSidebar } = useDetailLayout();
  const hasLargeText = useHasLargeText();
  const posterUrl = item.posterUrl ?? details?.posterUrl ?? null;
  const categoryName = useCategoryName(item);
  const genreText = details?.genres.slice(0, MAX_GENRE_COUNT).join(', ') || categoryName;
  const caption = joinCaption([item.year ?? details?.year, lengthText]);
  const paddingTop = top + (hasBackdrop ? backdropHeight - BACKDROP_OVERLAP : TOP_BAR_HEIGHT + 8);

  return (
    <View style={{ paddingTop, paddingBottom: hasSidebar ? 12 : 0 }}>
      {hasBackdrop && (
        <Backdrop
          backdropUrl={details?.backdropUrl ?? null}
          posterUrl={posterUrl}
          height={top + backdropHeight}
        />
      )}
      <View className="flex-row gap-4 px-4">
        {!hasSidebar && <DetailPoster item={item} details={details} width={posterWidth} />}
        {/* The padding prevents a long title from overlapping the backdrop. */}
        <View className={`flex-1 justify-end gap-1 ${hasBackdrop ? 'pt-11' : 'pt-0'}`}>
          <AppText
            role="heading"
            variant={breakpoint === 'compact' ? 'title' : 'largeTitle'}
            maxFontSizeMultiplier={1.3}>
            {item.title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinCaption([genreText, getCaptionLabel(item)])}
          </AppText>
          <View className={`gap-1 ${hasLargeText ? 'flex-col' : 'flex-row'} items-start`}>
            {details?.rating ? <Rating rating={details.rating} /> : null}
            <AppText variant="secondary" color="textMuted" className="shrink">
              {details?.rating && caption && !hasLargeText ? `· ${caption}` : caption}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

function Rating({ rating }: { rating: number }) {
  const { t, formatRating } = useTranslator();
  const ratingText = formatRating(rating);
  return (
    <View
      accessible
      aria-label={t('details.rating', { rating: ratingText })}
      className="flex-row items-center gap-1">
      <Icon name="star" size={14} color="warning" />
      <AppText variant="label">{ratingText}</AppText>
    </View>
  );
}

type BackdropProps = { backdropUrl: string | null; posterUrl: string | null; height: number };

const POSTER_BLUR_RADIUS = 40;
const STATUS_BAR_SCRIM_COLORS = ['#00000099', '#00000000'] as const;

/** Fills the top of the screen. The blurred poster is displayed until `backdropUrl` has loaded. */
function Backdrop({ backdropUrl, posterUrl, height }: BackdropProps) {
  const { colors } = useTheme();
  const { paddingLeft, paddingRight } = useDetailLayout();
  return (
    <View className="absolute top-0" style={{ height, left: -paddingLeft, right: -paddingRight }}>
      <Artwork url={posterUrl} blurRadius={POSTER_BLUR_RADIUS} className="size-full">
        <View className="size-full bg-primary opacity-30" />
      </Artwork>
      <Artwork url={backdropUrl} className="absolute inset-0 !bg-transparent" />
      <LinearGradient
        colors={STATUS_BAR_SCRIM_COLORS}
        locations={[0, 0.35]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        // On iOS, a gradient from `transparent` passes through gray.
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.6, 0.96]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
