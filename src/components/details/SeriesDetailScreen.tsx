import { selectionAsync } from 'expo-haptics';
import range from 'lodash/range';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMarkEpisodesWatched, type WatchedChange } from '~/data/actions.episodes';
import { useSeriesProgress } from '~/data/query.continueWatching';
import { useTitleDetails } from '~/data/query.details';
import { useEpisodePages } from '~/data/query.episodes';
import { useItem } from '~/data/query.items';
import { useTmdbEpisodes } from '~/data/query.tmdb';
import type { Episode, Season } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';
import { SPECIALS_SEASON, type SeriesProgress } from '~/playback/seriesProgress';
import { logError } from '~/utils/diagnostics';
import { ImportError } from '~/utils/errors';

import { DetailHeading } from './DetailHeading';
import { DetailSections } from './DetailSections';
import { DetailTopBar } from './DetailTopBar';
import { EPISODE_CELL_HEIGHT, EpisodeCell } from './EpisodeCell';
import { ItemFallback } from './ItemFallback';
import { PlayActions } from './PlayActions';
import { SeasonPicker } from './SeasonPicker';
import { Synopsis } from './Synopsis';
import { useHasBackdrop } from './useHasBackdrop';
import { useIsScrolled } from './useIsScrolled';
import { CatalogError } from '../catalog/CatalogError';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { showToast } from '../common/showToast';
import { Skeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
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

type SeriesSummaryProps = {
  series: Series;
  details: TitleDetails | null;
  hasBackdrop: boolean;
  seasons: Season[];
  /** Displayed between the heading and the synopsis. */
  children: ReactNode;
};

// Keeps the first episodes visible without scrolling.
const COLLAPSED_SYNOPSIS_LENGTH = 130;

/** Everything above the season picker. */
function SeriesSummary({ series, details, hasBackdrop, seasons, children }: SeriesSummaryProps) {
  const { t } = useTranslator();
  const seasonCount = seasons.filter(({ season }) => season !== SPECIALS_SEASON).length;
  return (
    <>
      <DetailHeading
        item={series}
        details={details}
        hasBackdrop={hasBackdrop}
        lengthText={seasonCount > 0 ? t('catalog.seasonCount', { count: seasonCount }) : null}
      />
      {children}
      <OfflineBanner />
      {details?.synopsis ? (
        <Synopsis text={details.synopsis} collapsedLength={COLLAPSED_SYNOPSIS_LENGTH} />
      ) : null}
    </>
  );
}

type SeriesPlayActionsProps = {
  /** Undefined while it loads. */
  seriesProgress: SeriesProgress | undefined;
  trailerKey: string | null | undefined;
};

function SeriesPlayActions({ seriesProgress, trailerKey }: SeriesPlayActionsProps) {
  const { t } = useTranslator();
  const episode = seriesProgress?.currentEpisode;
  const progress = (episode && seriesProgress.progressByEpisodeId.get(episode.id)) ?? null;
  const code =
    episode && t('common.episodeCode', { season: episode.season, number: episode.number });
  const labelKey = progress ? 'details.resumeEpisode' : 'details.playEpisode';
  return (
    <PlayActions
      label={code ? t(labelKey, { code }) : t('details.play')}
      itemType="episode"
      itemId={episode?.id}
      progress={progress}
      trailerKey={trailerKey}
    />
  );
}

type MissingEpisodesProps = {
  /** Null when the provider lists no episodes. */
  error: Error | null;
  onRetry: () => void;
};

function MissingEpisodes({ error, onRetry }: MissingEpisodesProps) {
  const translator = useTranslator();
  const { t } = translator;
  const retryButton = (
    <PillButton variant="soft" icon="refresh" label={t('common.retry')} onPress={onRetry} />
  );

  if (error instanceof ImportError) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('details.episodesErrorTitle')}
        hint={describeImportFailure(translator, error.failure).title}>
        {retryButton}
      </StatusMessage>
    );
  }
  if (error) return <CatalogError error={error} onRetry={onRetry} />;
  return (
    <StatusMessage
      icon="albums-outline"
      title={t('details.noEpisodesTitle')}
      hint={t('details.noEpisodesHint')}>
      {retryButton}
    </StatusMessage>
  );
}

const MAX_ROW_COUNT = 10;

/** Has its height from the first frame, so that a season change keeps the scroll position. */
function EpisodeSkeleton({ episodeCount = 4 }: { episodeCount?: number }) {
  const rowCount = Math.min(episodeCount, MAX_ROW_COUNT);
  return (
    <View style={{ height: rowCount * EPISODE_CELL_HEIGHT }}>
      <Skeleton>
        {range(rowCount).map((index) => (
          <View key={index} className="h-20 flex-row items-center gap-3 px-4">
            <View className="aspect-video w-28 rounded-still bg-surface" />
            <View className="h-3 w-2/5 rounded-full bg-surface" />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

/** Returns a stable function that saves a change, after passing its season to `onChangeStart`. */
function useWatchedToggle(
  series: Series,
  onChangeStart: (season: number) => void
): (change: WatchedChange) => void {
  const { t } = useTranslator();
  const markEpisodesWatched = useMarkEpisodesWatched(series).mutateAsync;
  return useCallback(
    (change) => {
      void selectionAsync();
      onChangeStart(change.season);
      markEpisodesWatched(change).catch((error: unknown) => {
        logError('markEpisodesWatched', error);
        showToast(t('details.markFailed'));
      });
    },
    [markEpisodesWatched, onChangeStart, t]
  );
}
