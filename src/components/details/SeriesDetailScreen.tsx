import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useSeriesProgress } from '~/data/query.continueWatching';
import { useTitleDetails } from '~/data/query.details';
import { useEpisodePages, useSeasons } from '~/data/query.episodes';
import { useItem } from '~/data/query.items';
import { useTmdbEpisodes } from '~/data/query.tmdb';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';

import { DetailSections } from './DetailSections';
import { DetailTopBar } from './DetailTopBar';
import { EPISODE_CELL_HEIGHT, EpisodeCell } from './EpisodeCell';
import { EpisodeListStatus } from './EpisodeListStatus';
import { SeasonPicker } from './SeasonPicker';
import { SeriesSummary } from './SeriesSummary';
import { useIsScrolled } from './useIsScrolled';
import { useWatchedToggle } from './useWatchedToggle';
import { ItemFallback } from '../common/ItemFallback';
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
  const { details, isLoading, refetch: refetchDetails } = useTitleDetails(series);
  const seasonsQuery = useSeasons(series.id);
  const progressQuery = useSeriesProgress(series);
  const seasons = seasonsQuery.data ?? [];
  const progress = progressQuery.data;

  const [chosenSeason, setChosenSeason] = useState<number>();
  const selectedSeason =
    seasons.find(({ season }) => season === chosenSeason) ??
    seasons.find(({ season }) => season === progress?.currentEpisode?.season);
  const pages = useEpisodePages(series.id, selectedSeason?.season);
  const tmdbEpisodes = useTmdbEpisodes(details?.tmdbId, selectedSeason?.season);
  // Marking can move the current episode to another season, and the list must not follow it.
  const setWatched = useWatchedToggle(series, setChosenSeason);
  const { isScrolled, onScroll } = useIsScrolled();
  const hasBackdrop = details !== null || isLoading;

  const renderEpisode = useCallback(
    ({ item }: { item: Episode }) => (
      <EpisodeCell
        episode={item}
        tmdbEpisode={tmdbEpisodes?.[item.number]}
        entry={progress?.entriesByEpisodeId[item.id]}
        hasWideStill={hasBackdrop}
        onSetWatched={setWatched}
      />
    ),
    [tmdbEpisodes, progress, hasBackdrop, setWatched]
  );

  function refetchSeries(): void {
    refetchDetails();
    void seasonsQuery.refetch();
    void progressQuery.refetch();
    if (selectedSeason) pages.refetch();
  }

  const header = (
    <View>
      <SeriesSummary
        series={series}
        details={details}
        hasBackdrop={hasBackdrop}
        seasons={seasons}
        progressQuery={progressQuery}
      />
      {selectedSeason && (
        <SeasonPicker
          seasons={seasons}
          selectedSeason={selectedSeason}
          watchedCount={progress?.watchedCountsBySeason[selectedSeason.season] ?? 0}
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
          <EpisodeListStatus
            error={seasonsQuery.error ?? progressQuery.error ?? pages.error}
            isEmpty={seasons.length === 0 && !seasonsQuery.isFetching}
            episodeCount={selectedSeason?.episodeCount}
            onRetry={refetchSeries}
          />
        }
        ListFooterComponent={details && <DetailSections item={series} details={details} />}
      />
    </View>
  );
}
