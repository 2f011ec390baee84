import { useWindowDimensions, View } from 'react-native';

import type { Episode } from '~/db/catalog/episodes';
import type { Progress } from '~/db/user/history';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { TmdbEpisode } from '~/services/tmdb';
import { DarkScope } from '~/theme/ThemeProvider';
import { joinCaption } from '~/utils/text';

import { describeProgress } from '../catalog/describeProgress';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { ProgressBar } from '../common/ProgressBar';

export type EpisodeDisplay = {
  episode: Episode;
  tmdbEpisode: TmdbEpisode | undefined;
  isWatched: boolean;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
  /** A series without details has no stills, and displays square number tiles. */
  hasWideStill: boolean;
};

type Props = EpisodeDisplay & { isPlaying?: boolean; onPress: () => void };

// With larger text, the title needs the width of the still.
const MAX_FONT_SCALE_WITH_STILL = 1.5;

/** An episode's still, title and status. It fills the row of its parent. */
export function EpisodeButton(props: Props) {
  const { episode, tmdbEpisode, isWatched, progress, hasWideStill, isPlaying, onPress } = props;
  const translator = useTranslator();
  const { t } = translator;
  const { fontScale } = useWindowDimensions();
  const { number } = episode;
  const name = episode.title || tmdbEpisode?.title;
  const title = name ? `${number}. ${name}` : t('details.episode', { number });
  const description = progress && describeProgress(translator, progress);
  const durationSec = episode.durationSec ?? tmdbEpisode?.durationSec ?? null;
  const status =
    description?.timeLeft ??
    (isPlaying ? t('player.playing') : getStatusText(translator, isWatched, durationSec));

  return (
    <AppPressable
      aria-label={joinCaption([title, status])}
      aria-selected={isPlaying}
      onPress={() => onPress()}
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
        <AppText variant="rowTitle" color={isPlaying ? 'primary' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="secondary" color={description ? 'primary' : 'textMuted'}>
          {status}
        </AppText>
      </View>
    </AppPressable>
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
