import { useWindowDimensions, View } from 'react-native';

import type { Episode } from '~/db/catalog/episodes';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { EpisodeProgress } from '~/playback/seriesProgress';
import type { TmdbEpisode } from '~/services/tmdb';
import { DarkScope } from '~/theme/ThemeProvider';
import { joinCaption } from '~/utils/text';

import { describeProgress } from '../catalog/describeProgress';
import { NewBadge } from '../catalog/NewBadge';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

export type EpisodeDisplay = {
  episode: Episode;
  tmdbEpisode: TmdbEpisode | undefined;
  /** Undefined while the progress of the series loads. */
  state: EpisodeProgress | undefined;
  /** A series without details has no stills, and displays square number tiles. */
  hasWideStill: boolean;
};

type Props = EpisodeDisplay &
  Pick<AppPressableProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'> & {
    isPlaying?: boolean;
    isFavorite?: boolean;
    onPress: () => void;
  };

// With larger text, the title needs the width of the still.
const MAX_FONT_SCALE_WITH_STILL = 1.5;

export function formatEpisodeTitle(
  { t }: Translator,
  { episode: { number, title }, tmdbEpisode }: Pick<EpisodeDisplay, 'episode' | 'tmdbEpisode'>
): string {
  const name = title || tmdbEpisode?.title;
  return name ? `${number}. ${name}` : t('details.episode', { number });
}

/** An episode's still, title, date and status. It fills the row of its parent. */
export function EpisodeButton({
  episode,
  tmdbEpisode,
  state,
  hasWideStill,
  isPlaying,
  isFavorite,
  onPress,
  ...pressableProps
}: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { fontScale } = useWindowDimensions();
  const display = { episode, tmdbEpisode, state, hasWideStill };
  const title = formatEpisodeTitle(translator, display);
  const airDate = formatAirDate(translator, episode.airDate ?? tmdbEpisode?.airDate);
  const timeLeft = state?.progress && describeProgress(translator, state.progress).timeLeft;
  const status = timeLeft ?? (isPlaying ? t('player.playing') : getStatusText(translator, display));

  return (
    <AppPressable
      {...pressableProps}
      aria-label={joinCaption([title, state?.isNew && t('details.new'), airDate, status])}
      aria-selected={isPlaying}
      onPress={() => onPress()}
      className="flex-1 flex-row items-center gap-3 py-2">
      {fontScale <= MAX_FONT_SCALE_WITH_STILL && <Still {...display} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <AppText
            variant="rowTitle"
            color={isPlaying ? 'primary' : 'text'}
            numberOfLines={3}
            className="shrink">
            {title}
          </AppText>
          {state?.isNew && <NewBadge />}
          {isFavorite && <Icon name="heart" size={14} color="primary" />}
        </View>
        <AppText variant="secondary" color="textMuted">
          {airDate && `${airDate} · `}
          <AppText variant="secondary" color={timeLeft ? 'primary' : 'textMuted'}>
            {status}
          </AppText>
        </AppText>
      </View>
    </AppPressable>
  );
}

function Still({ episode, tmdbEpisode, state, hasWideStill }: EpisodeDisplay) {
  const progress = state?.progress;
  return (
    <View className={hasWideStill ? 'aspect-video w-2/5 max-w-28' : 'size-[63px]'}>
      <Artwork url={tmdbEpisode?.stillUrl ?? episode.imageUrl} className="size-full rounded-still">
        <AppText variant="headline" color="textMuted" allowFontScaling={false}>
          {episode.number}
        </AppText>
      </Artwork>
      {state?.isWatched && (
        <DarkScope className="absolute left-1 top-1 size-[22px] items-center justify-center rounded-full bg-scrim">
          <Icon name="checkmark" size={15} />
        </DarkScope>
      )}
      {progress && (
        <DarkScope className="absolute inset-x-1.5 bottom-1.5 rounded-full bg-scrim p-0.5">
          <ProgressBar ratio={progress.positionSec / progress.durationSec} />
        </DarkScope>
      )}
    </View>
  );
}

function formatAirDate(
  { formatDate }: Translator,
  airDate: string | null | undefined
): string | null {
  if (!airDate) return null;
  const isInCurrentYear = airDate.startsWith(String(new Date().getFullYear()));
  return formatDate(airDate, isInCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

function getStatusText(
  { t, formatDuration }: Translator,
  { episode, tmdbEpisode, state }: EpisodeDisplay
): string {
  if (state?.isWatched) return t('details.watched');
  const durationSec = episode.durationSec ?? tmdbEpisode?.durationSec;
  return durationSec ? formatDuration(durationSec) : t('details.notWatched');
}
