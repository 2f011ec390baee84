import { Link, useFocusEffect, useRoute, type Href } from 'expo-router';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { usePrefetchDetails } from '~/data/query.tmdb';
import type { Movie, Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { DarkScope } from '~/theme/ThemeProvider';
import { joinCaption } from '~/utils/text';

import { formatItemCaption } from './formatItemCaption';
import { PosterOverlay, type PosterOverlayProps } from './PosterOverlay';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { HighlightedText } from '../common/HighlightedText';
import { Poster } from '../common/Poster';
import { getDetailHref } from '../navigation/hrefs';

export type PosterCardProps = PosterOverlayProps & {
  item: Movie | Series;
  /** Defaults to the year, the language label and the season count. */
  caption?: string;
  /** Defaults to the width of the parent. */
  width?: number;
  /** Defaults to the item's details, which iOS opens with a zoom. */
  href?: Href;
  /** A button in the poster's top right corner. */
  cornerButton?: ReactNode;
  /** The query whose matches are highlighted in the title. */
  search?: string;
  /** Omits the title and the caption below the poster. */
  isCompact?: boolean;
};

export const PosterCard = memo(function PosterCard(props: PosterCardProps) {
  const { item, badge, progressRatio, rating, width, href, cornerButton, search, isCompact } =
    props;
  const translator = useTranslator();
  const prefetchDetails = usePrefetchDetails();
  const caption = props.caption ?? formatItemCaption(translator, item);
  const ratingLabel = rating
    ? translator.t('details.rating', { rating: translator.formatRating(rating) })
    : null;
  const opensDetails = href === undefined;
  // Without `push`, a similar title would replace its screen. With it, each tap opens one.
  const isOnDetailScreen = useRoute().name.endsWith('-detail');
  const CardPressable = isOnDetailScreen ? OneShotPressable : AppPressable;
  const poster = (
    // The zoom source takes exactly one native child.
    <View collapsable={false}>
      <Poster title={item.title} posterUrl={item.posterUrl} />
      <PosterOverlay badge={badge} progressRatio={progressRatio} rating={rating} />
    </View>
  );

  return (
    <View style={{ width }}>
      <Link asChild push={isOnDetailScreen} href={href ?? getDetailHref(item.kind, item.id)}>
        <CardPressable
          role="button"
          aria-label={joinCaption([item.title, caption, ratingLabel, badge?.label])}
          onPressIn={opensDetails ? () => prefetchDetails(item) : undefined}>
          {opensDetails ? <Link.AppleZoom>{poster}</Link.AppleZoom> : poster}
          {!isCompact && (
            <>
              <HighlightedText
                variant="label"
                text={item.title}
                search={search}
                className="mt-1.5"
              />
              <AppText variant="caption" color="textMuted" numberOfLines={1} className="min-h-4">
                {caption}
              </AppText>
            </>
          )}
        </CardPressable>
      </Link>
      {cornerButton && <DarkScope className="absolute right-0 top-0">{cornerButton}</DarkScope>}
    </View>
  );
});

/** Opens another screen. A press disables it until its own screen is focused again. */
function OneShotPressable({ onPress, ...props }: AppPressableProps) {
  const [wasPressed, setWasPressed] = useState(false);
  useFocusEffect(useCallback(() => setWasPressed(false), []));

  function handlePress(event: GestureResponderEvent): void {
    setWasPressed(true);
    onPress?.(event);
  }

  return <AppPressable {...props} disabled={wasPressed} onPress={handlePress} />;
}
