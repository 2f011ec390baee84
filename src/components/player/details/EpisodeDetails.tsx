import keyBy from 'lodash/keyBy';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useTitleDetails } from '~/data/query.details';
import { useEpisodePages, useSeriesProgress } from '~/data/query.episodes';
import { useTmdbEpisodes } from '~/data/query.tmdb';
import { usePlaybackController } from '~/data/usePlayback';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { createSiblingRequest } from '~/playback/playbackRequest';
import { joinCaption } from '~/utils/text';

import { DetailsHeading } from './DetailsHeading';
import { formatEpisodeCode } from '../../catalog/formatEpisodeCode';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { EpisodeButton } from '../../details/EpisodeButton';
import { EPISODE_CELL_HEIGHT } from '../../details/EpisodeCell';
import { SeasonChips } from '../../details/SeasonPicker';
import { useHasBackdrop } from '../../details/useHasBackdrop';
import { PlayerActions } from '../controls/PlayerActions';
import { PlayerList } from '../lists/PlayerList';
import { usePlayerHost } from '../usePlayerHost';

/** The playing episode, and the episodes of its season. */
export function EpisodeDetails({ series, episode }: { series: Series; episode: Episode }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  // The list returns to the playing season when the episode changes.
  const [choice, setChoice] = useState<{ episodeId: string; season: number }>();
  const season = choice?.episodeId === episode.id ? choice.season : episode.season;

  const detailsState = useTitleDetails(series);
  const hasWideStill = useHasBackdrop(detailsState);
  const tmdbId = detailsState.details?.tmdbId;
  const tmdbEpisodes = useTmdbEpisodes(tmdbId, season);
  const tmdbTitle = useTmdbEpisodes(tmdbId, episode.season)?.[episode.number]?.title;
  const progress = useSeriesProgress(series).data;
  const statesById = useMemo(() => keyBy(progress?.episodes, 'id'), [progress]);
  const pages = useEpisodePages(series.id, season);

  // The list opens at the playing episode, which can be on a later page of a long season.
  const needsNextPage =
    season === episode.season && !pages.items.some(({ id }) => id === episode.id);
  useEffect(() => {
    if (needsNextPage && pages.status === 'success') pages.loadNextPage();
  }, [needsNextPage, pages]);

  const renderEpisode = useCallback(
    ({ item }: { item: Episode }) => {
      const isPlaying = item.id === request.itemId;
      return (
        <View
          className={`mx-2 min-h-20 flex-row items-center gap-2 rounded-poster px-2 ${isPlaying ? 'bg-primarySoft' : 'bg-background'}`}>
          <EpisodeButton
            episode={item}
            tmdbEpisode={tmdbEpisodes?.[item.number]}
            state={statesById[item.id]}
            hasWideStill={hasWideStill}
            isPlaying={isPlaying}
            onPress={() => playback.playRequest(createSiblingRequest(request, item.id))}
          />
          {isPlaying && <Icon name="volume-high" color="primary" />}
        </View>
      );
    },
    [playback, request, tmdbEpisodes, statesById, hasWideStill]
  );

  const { number } = episode;
  const header = (
    <View className="gap-3 py-1.5 pt-3">
      <DetailsHeading
        title={episode.title || tmdbTitle || t('details.episode', { number })}
        caption={joinCaption([formatEpisodeCode({ t }, episode), series.title])}
      />
      {episode.synopsis ? (
        <AppText variant="secondary" numberOfLines={2} className="px-4">
          {episode.synopsis}
        </AppText>
      ) : null}
      <PlayerActions />
      <View className="border-t border-surfaceRaised pt-1.5">
        <SeasonChips
          episodes={progress?.episodes ?? [{ season, isNew: false }]}
          selectedSeason={season}
          onSelect={(selectedSeason) =>
            setChoice({ episodeId: episode.id, season: selectedSeason })
          }
        />
      </View>
    </View>
  );
  return (
    <PlayerList
      header={header}
      listKey={[season, needsNextPage].join()}
      pages={pages}
      rowHeight={EPISODE_CELL_HEIGHT}
      renderItem={renderEpisode}
      emptyText={t('common.unavailableHint')}
    />
  );
}
