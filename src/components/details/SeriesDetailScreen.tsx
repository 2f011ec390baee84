import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useTitleDetails } from '~/data/query.details';
import { useEpisodePages, useSeriesProgress } from '~/data/query.episodes';
import { useTmdbEpisodes } from '~/data/query.tmdb';
import { useTitleVersions } from '~/data/query.versions';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { SPECIALS_SEASON } from '~/iptv/types';
import type { SeriesProgress } from '~/playback/seriesProgress';

import { ActionMenu, type Menu } from './ActionMenu';
import { DetailHeading } from './DetailHeading';
import { DetailSections } from './DetailSections';
import { DetailSidebar, useDetailLayout } from './DetailSidebar';
import { DetailTopBar } from './DetailTopBar';
import { EPISODE_CELL_HEIGHT, EpisodeCell } from './EpisodeCell';
import { ItemFallback } from './ItemFallback';
import { MissingEpisodes } from './MissingEpisodes';
import { OtherVersionButton } from './OtherVersionButton';
import { PlayActions } from './PlayActions';
import { SeasonPicker } from './SeasonPicker';
import { Synopsis } from './Synopsis';
import { useEpisodeCheck } from './useEpisodeCheck';
import { useHasBackdrop } from './useHasBackdrop';
import { useIsScrolled } from './useIsScrolled';
import { useSeasonSelection } from './useSeasonSelection';
import { useWatchedMarks, type SetWatched } from './useWatchedMarks';
import { VersionChips } from './VersionChips';
import { formatEpisodeCode } from '../catalog/formatEpisodeCode';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedList } from '../common/PagedList';
import { Skeleton } from '../common/Skeleton';
import { UndoBar, useUndoState } from '../common/UndoBar';
import { DownloadNextButton } from '../downloads/DownloadButtons';
import { ItemLockGate } from '../parental/ItemLockGate';

// Keeps the first episodes visible without scrolling.
const COLLAPSED_SYNOPSIS_LENGTH = 90;

export function SeriesDetailScreen({ seriesId }: { seriesId: string }) {
  const { query, versions, selectedVersion } = useTitleVersions('series', seriesId);
  return (
    <ItemLockGate itemType="series" itemId={seriesId}>
      {selectedVersion ? (
        <SeriesDetail key={seriesId} series={selectedVersion} versions={versions} />
      ) : (
        <ItemFallback query={query} />
      )}
    </ItemLockGate>
  );
}

function SeriesDetail({ series, versions }: { series: Series; versions: Series[] }) {
  const translator = useTranslator();
  const detailsState = useTitleDetails(series);
  const { details } = detailsState;
  const hasBackdrop = useHasBackdrop(detailsState);
  const { refreshControl, menuActions } = useEpisodeCheck(series.id);
  const progressQuery = useSeriesProgress(series);
  const progress = progressQuery.data;
  const statesById = useMemo(() => keyBy(progress?.episodes, 'id'), [progress]);

  const { selection, setSelection, selectSeason } = useSeasonSelection(progress);
  const pages = useEpisodePages(series.id, selection?.season, selection?.startNumber);
  const tmdbEpisodes = useTmdbEpisodes(details?.tmdbId, selection?.season);
  const { isScrolled, onScroll } = useIsScrolled();
  const { hasSidebar, paddingLeft, paddingRight } = useDetailLayout();
  const [menu, setMenu] = useState<Menu | null>(null);
  const undoState = useUndoState();
  const saveMarks = useWatchedMarks(series, undoState.setOffer);
  const setWatched = useCallback<SetWatched>(
    (episodes, isWatched) => {
      // A mark can move the current episode, and the list must not follow it.
      setSelection(selection);
      return saveMarks(episodes, isWatched);
    },
    [saveMarks, selection, setSelection]
  );

  const renderEpisode = useCallback(
    ({ item }: { item: Episode }) => (
      <EpisodeCell
        series={series}
        episode={item}
        tmdbEpisode={tmdbEpisodes?.[item.number]}
        state={statesById[item.id]}
        hasWideStill={hasBackdrop}
        onSetWatched={setWatched}
        onOpenMenu={setMenu}
      />
    ),
    [series, tmdbEpisodes, statesById, hasBackdrop, setWatched]
  );

  function refetchSeries(): void {
    detailsState.refetch();
    void progressQuery.refetch();
    if (selection) pages.refetch();
  }

  const error = progressQuery.error ?? pages.error;
  const hasNoEpisodes =
    !progressQuery.isFetching && (error !== null || progress?.episodes.length === 0);
  const actions = (
    <>
      <VersionChips versions={versions} selectedId={series.id} />
      {!hasNoEpisodes && (
        <PlayActions
          label={getPlayLabel(translator, progress)}
          itemType="episode"
          itemId={progress && (progress.currentEpisode?.id ?? null)}
          progress={progress?.currentEpisode?.progress ?? null}
          trailerKey={details?.trailerKey}
        />
      )}
      {progress?.upcomingEpisodes.length === 0 && (
        <OtherVersionButton series={series} versions={versions} />
      )}
    </>
  );
  const header = (
    <View>
      <DetailHeading
        item={series}
        details={details}
        hasBackdrop={hasBackdrop}
        lengthText={formatSeasonCount(translator, progress)}
      />
      {!hasSidebar && actions}
      {hasNoEpisodes ? (
        <MissingEpisodes error={error} onRetry={refetchSeries} />
      ) : (
        <OfflineBanner />
      )}
      {details?.synopsis ? (
        <Synopsis text={details.synopsis} collapsedLength={COLLAPSED_SYNOPSIS_LENGTH} />
      ) : null}
      {progress && selection && (
        <SeasonPicker
          episodes={progress.episodes}
          selection={selection}
          onSelectSeason={selectSeason}
          onSelectStart={(startNumber) => setSelection({ ...selection, startNumber })}
          onSetWatched={setWatched}
          onOpenMenu={({ title, actions }) =>
            setMenu({ title, actions: [...actions, ...menuActions] })
          }>
          <DownloadNextButton
            series={series}
            unwatchedEpisodes={progress.upcomingEpisodes.filter(
              ({ season }) => season >= selection.season
            )}
          />
        </SeasonPicker>
      )}
    </View>
  );
  return (
    <View className="flex-1 bg-background">
      <DetailTopBar item={series} hasBackdrop={hasBackdrop} isScrolled={isScrolled} />
      <PagedList
        isEdgeToEdge
        horizontalPadding={paddingRight}
        leftPadding={paddingLeft}
        pages={pages}
        estimatedItemSize={EPISODE_CELL_HEIGHT}
        renderItem={renderEpisode}
        extraData={renderEpisode}
        onScroll={onScroll}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={hasNoEpisodes ? null : <EpisodeSkeleton />}
        ListFooterComponent={details && <DetailSections item={series} details={details} />}
      />
      {hasSidebar && (
        <DetailSidebar item={series} details={details}>
          {actions}
        </DetailSidebar>
      )}
      <UndoBar {...undoState} />
      {menu && <ActionMenu menu={menu} onClose={() => setMenu(null)} />}
    </View>
  );
}

function formatSeasonCount({ t }: Translator, progress: SeriesProgress | undefined): string | null {
  const count = uniqBy(progress?.episodes, 'season').filter(
    ({ season }) => season !== SPECIALS_SEASON
  ).length;
  return count > 0 ? t('catalog.seasonCount', { count }) : null;
}

function getPlayLabel(translator: Translator, progress: SeriesProgress | undefined): string {
  const { t } = translator;
  if (!progress) return t('details.play');
  const episode = progress.currentEpisode;
  if (!episode) return t('details.noNextEpisode');
  const code = formatEpisodeCode(translator, episode);
  if (episode.isWatched) return t('details.replayEpisode', { code });
  return t(episode.progress ? 'details.resumeEpisode' : 'details.playEpisode', { code });
}

const SKELETON_ROW_COUNT = 10;

/** Has its height from the first frame, so that a season change keeps the scroll position. */
function EpisodeSkeleton() {
  return (
    <View style={{ height: SKELETON_ROW_COUNT * EPISODE_CELL_HEIGHT }}>
      <Skeleton>
        {range(SKELETON_ROW_COUNT).map((index) => (
          <View key={index} className="h-20 flex-row items-center gap-3 px-4">
            <View className="aspect-video w-28 rounded-still bg-surface" />
            <View className="h-3 w-2/5 rounded-full bg-surface" />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
