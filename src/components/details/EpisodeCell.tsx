import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import type { WatchedChange } from '~/data/actions.episodes';
import type { Series } from '~/db/catalog/items';
import { describeEpisode } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { EpisodeButton, type EpisodeDisplay } from './EpisodeButton';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { IconButton } from '../common/IconButton';
import { getPlayerHref } from '../navigation/hrefs';

type Props = EpisodeDisplay & {
  series: Series;
  onSetWatched: (change: WatchedChange) => void;
};

export const EPISODE_CELL_HEIGHT = 80;

export const EpisodeCell = memo(function EpisodeCell(props: Props) {
  const { series, episode, isWatched, onSetWatched } = props;
  const { t } = useTranslator();
  const { season, number } = episode;

  return (
    <View className="ml-4 min-h-20 flex-row items-center border-b border-surfaceRaised pr-1.5">
      <EpisodeButton
        {...props}
        onPress={() => router.navigate(getPlayerHref('episode', episode.id))}
      />
      <EpisodeFavoriteButton series={series} episode={episode} />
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

function EpisodeFavoriteButton({ series, episode }: Pick<Props, 'series' | 'episode'>) {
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
