import { Link } from 'expo-router';
import { View } from 'react-native';

import { usePrefetchDetails } from '~/data/query.tmdb';
import type { Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { formatItemCaption } from '../catalog/formatItemCaption';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { HighlightedText } from '../common/HighlightedText';
import { Icon } from '../common/Icon';
import { getDetailHref } from '../navigation/hrefs';

export function SeriesResultRow({ series, search }: { series: Series; search: string }) {
  const prefetchDetails = usePrefetchDetails();
  const caption = joinCaption([formatItemCaption(useTranslator(), series), series.categoryName]);
  return (
    <Link asChild href={getDetailHref('series', series.id)}>
      <AppPressable
        role="button"
        aria-label={joinCaption([series.title, caption])}
        onPressIn={() => prefetchDetails(series)}
        className="flex-row items-center gap-3 px-4 py-1.5">
        <Link.AppleZoom>
          <View collapsable={false}>
            <Artwork url={series.posterUrl} className="h-[72px] w-12 rounded-thumbnail">
              <Icon name="albums-outline" color="textMuted" />
            </Artwork>
          </View>
        </Link.AppleZoom>
        <View className="flex-1">
          <HighlightedText variant="rowTitle" text={series.title} search={search} />
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </AppPressable>
    </Link>
  );
}
