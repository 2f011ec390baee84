import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WatchedChange } from '~/data/actions.episodes';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import type { Progress } from '~/db/user/history';
import { describeEpisode } from '~/db/user/itemTargets';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { TmdbEpisode } from '~/services/tmdb';
import { DarkScope } from '~/theme/ThemeProvider';
import { joinCaption } from '~/utils/text';

import { describeProgress } from '../catalog/describeProgress';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { getPlayerHref } from '../navigation/hrefs';

type Props = {
  series: Series;
  episode: Episode;
  tmdbEpisode: TmdbEpisode | undefined;
  isWatched: boolean;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
  /** A series without details has no stills, and displays square number tiles. */
  hasWideStill: boolean;
  onSetWatched: (change: WatchedChange) => void;
};

export const EPISODE_CELL_HEIGHT = 80;
// With larger text, the title needs the width of the still.
const MAX_FONT_SCALE_WITH_STILL = 1.5;

export const EpisodeCell = memo(function EpisodeCell(props: Props) {
  const { series, episode, tmdbEpisode, isWatched, progress, hasWideStill, onSetWatched } = props;
  const translator = useTranslator();
  const { t } = translator;
  const { fontScale } = useWindowDimensions();
  const { season, number } = episode;
  const name = episode.title || tmdbEpisode?.title;
  const title = name ? `${number}. ${name}` : t('details.episode', { number });
  const description = progress && describeProgress(translator, progress);
  const durationSec = episode.durationSec ?? tmdbEpisode?.durationSec ?? null;
  const status = description?.timeLeft ?? getStatusText(translator, isWatched, durationSec);

  return (
    <View className="ml-4 min-h-20 flex-row items-center border-b border-surfaceRaised pr-1.5">
      <AppPressable
        aria-label={joinCaption([title, status])}
        onPress={() => router.navigate(getPlayerHref('episode', episode.id))}
        className="flex-1 flex-row items-center gap-3 py-2">
        {fontScale <= MAX_FONT_SCALE_WITH_STILL && (
          <View className={hasWideStill ? 'aspect-video w-2/5 max-w-28' : 'size-[63px]'}>
            <Artwork
              url={tmdbEpisode?.stillUrl ?? episode.imageUrl}
              className="size-full rounded-still">
              <AppText variant="headline" color="textMuted" allowFontScaling={false}>
                {number}
              </AppText>
            </Artwork>
            {description && (
              <DarkScope className="absolute inset-x-1.5 bottom-1.5 rounded-full bg-scrim p-0.5">
                <ProgressBar ratio={description.ratio} />
              </DarkScope>
            )}
          </View>
        )}
        <View className="flex-1">
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="secondary" color={description ? 'primary' : 'textMuted'}>
            {status}
          </AppText>
        </View>
      </AppPressable>
      <EpisodeHeart series={series} episode={episode} />
      <IconButton
        icon={isWatched ? 'checkmark-circle' : 'checkmark-circle-outline'}
        label={t(isWatched ? 'details.markEpisodeUnwatched' : 'details.markEpisodeWatched', {
          number,
        })}
        color={isWatched ? 'primary' : 'textMuted'}
        background="none"
        onPress={() => onSetWatched({ season, episode, isWatched: !isWatched })}
      />
    </View>
  );
});

function EpisodeHeart({ series, episode }: Pick<Props, 'series' | 'episode'>) {
  const { t } = useTranslator();
  const { isFavorite, actionLabel, toggleFavorite } = useFavoriteToggle(
    describeEpisode(series, episode)
  );
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={joinCaption([actionLabel, t('details.episode', { number: episode.number })])}
      color={isFavorite ? 'primary' : 'textMuted'}
      background="none"
      onPress={toggleFavorite}
    />
  );
}

function getStatusText(
  { t, formatDuration }: Translator,
  isWatched: boolean,
  durationSec: number | null
): string {
  const watchedText = isWatched && t('details.watched');
  const durationText = durationSec && formatDuration(durationSec);
  return joinCaption([watchedText, durationText]) || t('details.notWatched');
}
