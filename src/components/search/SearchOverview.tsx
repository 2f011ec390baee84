import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { SearchPreviews } from '~/db/catalog/search';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';

import { ResultSection } from './ResultSection';
import { SeriesResultRow } from './SeriesResultRow';
import { CatalogError } from '../catalog/CatalogError';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { NoResults } from '../common/NoResults';
import { LIST_SCROLL_PROPS } from '../common/PagedList';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';
import { useColumnCount } from '../common/useTextScaleLayout';
import { EpgPageProvider } from '../epg/EpgPageProvider';
import { ChannelRow } from '../live/ChannelRow';

type Props = {
  search: string;
  previews: UseQueryResult<SearchPreviews>;
  /** Offers the matches of hidden categories. */
  hiddenRow: ReactElement | undefined;
  onShowAll: (kind: ContentKind) => void;
};

/** The best matches of each kind. */
export function SearchOverview({ search, previews, hiddenRow, onShowAll }: Props) {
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
  if (CONTENT_KINDS.every((kind) => previews.data[kind].matchCount === 0)) {
    return (
      <>
        {hiddenRow}
        <NoResults />
      </>
    );
  }

  const { live, movie, series } = previews.data;
  return (
    <ScrollView
      {...LIST_SCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom }}>
      <EpgPageProvider channels={live.items} rowIndex={0}>
        <ResultSection kind="live" matches={live} onShowAll={onShowAll}>
          {live.items.map((channel) => (
            <ChannelRow key={channel.id} channel={channel} search={search} />
          ))}
        </ResultSection>
      </EpgPageProvider>
      <ResultSection kind="movie" matches={movie} onShowAll={onShowAll} className="flex-row px-2.5">
        {movie.items.slice(0, columnCount).map((item) => (
          <View key={item.id} className="px-1.5" style={{ width: `${100 / columnCount}%` }}>
            <CatalogPoster item={item} search={search} />
          </View>
        ))}
      </ResultSection>
      <ResultSection kind="series" matches={series} onShowAll={onShowAll}>
        {series.items.map((item) => (
          <SeriesResultRow key={item.id} series={item} search={search} />
        ))}
      </ResultSection>
      {hiddenRow}
    </ScrollView>
  );
}
