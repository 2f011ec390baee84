import type { UseQueryResult } from '@tanstack/react-query';
import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { OnTv } from '~/data/query.onTv';
import { usePrefetchDetails } from '~/data/query.tmdb';
import type { Series } from '~/db/catalog/items';
import type { MatchCount, SearchPreviews } from '~/db/catalog/search';
import { useTranslator } from '~/i18n/useTranslator';
import { isEventName } from '~/iptv/names/channels';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { joinCaption } from '~/utils/text';

import { formatMatchCount } from './formatMatchCount';
import { listOnTvEntries, OnTvRow } from './OnTvResults';
import { CatalogError } from '../catalog/CatalogError';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { ChannelCodesProvider } from '../catalog/ChannelBadges';
import { formatItemCaption } from '../catalog/formatItemCaption';
import { useCategoryName } from '../catalog/useCategoryName';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { HighlightedText } from '../common/HighlightedText';
import { Icon } from '../common/Icon';
import { NoResults } from '../common/NoResults';
import { LIST_SCROLL_PROPS } from '../common/PagedList';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { RowSkeleton } from '../common/Skeleton';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';
import { useColumnCount } from '../common/useTextScaleLayout';
import { EpgPageProvider } from '../epg/EpgPageProvider';
import { ChannelRow } from '../live/ChannelRow';
import { getDetailHref } from '../navigation/hrefs';
import { FollowCard } from '../reminders/FollowCard';

export type ResultType = ContentKind | 'onTv';

type Props = {
  search: string;
  previews: UseQueryResult<SearchPreviews>;
  onTv: OnTv;
  /** Offers the matches of hidden categories. */
  hiddenRow: ReactElement | undefined;
  onShowAll: (type: ResultType) => void;
};

const ON_TV_ROWS_PER_GROUP = 2;

/** The best matches of each type. */
export function SearchOverview({ search, previews, onTv, hiddenRow, onShowAll }: Props) {
  const paddingBottom = useScrollBottomPadding();
  const columnCount = useColumnCount();

  if (previews.isPending) return <RowSkeleton />;
  if (previews.isError) {
    return (
      <ScrollingStatus isAboveKeyboard>
        <CatalogError error={previews.error} onRetry={previews.refetch} />
      </ScrollingStatus>
    );
  }
  const followCard = onTv.hasGuide && <FollowCard search={search} />;
  if (
    onTv.matchCount === 0 &&
    CONTENT_KINDS.every((kind) => previews.data[kind].matchCount === 0)
  ) {
    if (onTv.isPending) return <RowSkeleton />;
    return (
      <>
        {followCard}
        {hiddenRow}
        <NoResults />
      </>
    );
  }

  const { live, movie, series } = previews.data;
  const onTvEntries = listOnTvEntries(onTv, ON_TV_ROWS_PER_GROUP);
  const isLiveCoveredByOnTv =
    onTv.eventChannels.length > 0 && live.items.every(({ cleanName }) => isEventName(cleanName));
  return (
    <ScrollView
      {...LIST_SCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom }}>
      {!isLiveCoveredByOnTv && (
        <EpgPageProvider channels={live.items} rowIndex={0}>
          <ChannelCodesProvider channels={live.items}>
            <ResultSection type="live" matches={live} onShowAll={onShowAll}>
              {live.items.map((channel) => (
                <ChannelRow key={channel.id} channel={channel} search={search} />
              ))}
            </ResultSection>
          </ChannelCodesProvider>
        </EpgPageProvider>
      )}
      {onTv.matchCount > 0 && followCard}
      <ChannelCodesProvider channels={onTvEntries.map(({ channel }) => channel)}>
        <ResultSection type="onTv" matches={onTv} onShowAll={onShowAll}>
          {onTvEntries.map((entry) => (
            <OnTvRow key={entry.id} entry={entry} search={search} />
          ))}
        </ResultSection>
      </ChannelCodesProvider>
      <ResultSection type="movie" matches={movie} onShowAll={onShowAll} className="flex-row px-2.5">
        {movie.items.slice(0, columnCount).map((item) => (
          <View key={item.id} className="px-1.5" style={{ width: `${100 / columnCount}%` }}>
            <CatalogPoster item={item} search={search} />
          </View>
        ))}
      </ResultSection>
      <ResultSection type="series" matches={series} onShowAll={onShowAll}>
        {series.items.map((item) => (
          <SeriesResultRow key={item.id} series={item} search={search} />
        ))}
      </ResultSection>
      {hiddenRow}
    </ScrollView>
  );
}

type ResultSectionProps = {
  type: ResultType;
  matches: MatchCount;
  onShowAll: (type: ResultType) => void;
  /** Lays out `children`. */
  className?: string;
  /** One element per displayed match. */
  children: ReactElement[];
};

/** Its heading is a button while there are more matches than `children`. */
function ResultSection({ type, matches, onShowAll, className, children }: ResultSectionProps) {
  const { t } = useTranslator();
  const { matchCount } = matches;
  if (matchCount === 0) return null;

  const title = t(type === 'onTv' ? 'search.onTv' : `common.${type}`);
  const results = t(`search.count-${type}`, {
    count: matchCount,
    total: formatMatchCount(matches),
  });
  return (
    <View className="pt-2">
      {matchCount > children.length ? (
        <AppPressable
          aria-label={t('search.showAll', { results })}
          onPress={() => onShowAll(type)}
          className="px-4">
          <SectionHeading title={title} detail={results}>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </SectionHeading>
        </AppPressable>
      ) : (
        <View className="px-4">
          <SectionHeading title={title} detail={results} />
        </View>
      )}
      <View className={className}>{children}</View>
    </View>
  );
}

function SeriesResultRow({ series, search }: { series: Series; search: string }) {
  const prefetchDetails = usePrefetchDetails();
  const caption = joinCaption([
    formatItemCaption(useTranslator(), series),
    useCategoryName(series),
  ]);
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
