import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useSeriesProgress } from '~/data/query.continueWatching';
import { useTitleDetails } from '~/data/query.details';
import { useEpisodePages } from '~/data/query.episodes';
import { useItem } from '~/data/query.items';
import { useTmdbEpisodes } from '~/data/query.tmdb';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';

import { DetailSections } from './DetailSections';
import { DetailTopBar } from './DetailTopBar';
import { EPISODE_CELL_HEIGHT, EpisodeCell } from './EpisodeCell';
import { EpisodeSkeleton } from './EpisodeSkeleton';
import { ItemFallback } from './ItemFallback';
import { MissingEpisodes } from './MissingEpisodes';
import { SeasonPicker } from './SeasonPicker';
import { SeriesPlayActions } from './SeriesPlayActions';
import { SeriesSummary } from './SeriesSummary';
import { useHasBackdrop } from './useHasBackdrop';
import { useIsScrolled } from './useIsScrolled';
import { useWatchedToggle } from './useWatchedToggle';
import { PagedList } from '../common/PagedList';
import { ItemLockGate } from '../parental/ItemLockGate';

export function SeriesDetailScreen({ seriesId }: { seriesId: string }) {
  const series = useItem('series', seriesId);
  return (
    <ItemLockGate itemType="series" itemId={seriesId}>
      {series.data ? (
        <SeriesDetail key={seriesId} series={series.data} />
      ) : (
        <ItemFallback query={series} />
      )}
    </ItemLockGate>
  );
}

function SeriesDetail({ series }: { series: Series }) {
  const detailsState = useTitleDetails(series);
  const { details } = detailsState;
  const hasBackdrop = useHasBackdrop(detailsState);
  const progressQuery = useSeriesProgress(series);
  const progress = progressQuery.data;
  const seasons = progress?.seasons ?? [];

  const [chosenSeason, setChosenSeason] = useState<number>();
  const selectedSeason =
    seasons.find(({ season }) => season === chosenSeason) ??
    seasons.find(({ season }) => season === progress?.currentEpisode?.season);
  const pages = useEpisodePages(series.id, selectedSeason?.season);
  const tmdbEpisodes = useTmdbEpisodes(details?.tmdbId, selectedSeason?.season);
  // Marking can move the current episode to another season, and the list must not follow it.
  const setWatched = useWatchedToggle(series, setChosenSeason);
  const { isScrolled, onScroll } = useIsScrolled();

  const renderEpisode = useCallback(
    ({ item }: { item: Episode }) => (
      <EpisodeCell
        series={series}
        episode={item}
        tmdbEpisode={tmdbEpisodes?.[item.number]}
        isWatched={progress?.watchedEpisodeIds.has(item.id) ?? false}
        progress={progress?.progressByEpisodeId.get(item.id) ?? null}
        hasWideStill={hasBackdrop}
        onSetWatched={setWatched}
      />
    ),
    [series, tmdbEpisodes, progress, hasBackdrop, setWatched]
  );

  function refetchSeries(): void {
    detailsState.refetch();
    void progressQuery.refetch();
    if (selectedSeason) pages.refetch();
  }

  const error = progressQuery.error ?? pages.error;
  const hasNoEpisodes =
    !progressQuery.isFetching && (error !== null || progress?.seasons.length === 0);
  const header = (
    <View>
      <SeriesSummary series={series} details={details} hasBackdrop={hasBackdrop} seasons={seasons}>
        {hasNoEpisodes ? (
          <MissingEpisodes error={error} onRetry={refetchSeries} />
        ) : (
          <SeriesPlayActions seriesProgress={progress} trailerKey={details?.trailerKey} />
        )}
      </SeriesSummary>
      {selectedSeason && (
        <SeasonPicker
          seasons={seasons}
          selectedSeason={selectedSeason}
          onSelect={setChosenSeason}
          onSetWatched={setWatched}
        />
      )}
    </View>
  );
  return (
    <View className="flex-1 bg-background">
      <DetailTopBar item={series} hasBackdrop={hasBackdrop} isScrolled={isScrolled} />
      <PagedList
        isEdgeToEdge
        pages={pages}
        estimatedItemSize={EPISODE_CELL_HEIGHT}
        renderItem={renderEpisode}
        extraData={renderEpisode}
        onScroll={onScroll}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasNoEpisodes ? null : <EpisodeSkeleton episodeCount={selectedSeason?.episodeCount} />
        }
        ListFooterComponent={details && <DetailSections item={series} details={details} />}
      />
    </View>
  );
}
