import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import type { Series } from '~/db/catalog/items';
import { describeEpisode } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';

import type { Menu, MenuAction } from './ActionMenu';
import { EpisodeButton, formatEpisodeTitle, type EpisodeDisplay } from './EpisodeButton';
import type { SetWatched } from './useWatchedMarks';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { AppText } from '../common/AppText';
import { EpisodeDownloadButton } from '../downloads/DownloadButtons';
import { getPlayerHref } from '../navigation/hrefs';

type Props = EpisodeDisplay & {
  series: Series;
  onSetWatched: SetWatched;
  onOpenMenu: (menu: Menu) => void;
};

/** Without a synopsis. */
export const EPISODE_CELL_HEIGHT = 80;

export const EpisodeCell = memo(function EpisodeCell(props: Props) {
  const { series, onSetWatched, onOpenMenu, ...display } = props;
  const { episode, tmdbEpisode, state } = display;
  const translator = useTranslator();
  const { t } = translator;
  const { isFavorite, toggleFavorite } = useFavoriteToggle(describeEpisode(series, episode));
  const synopsis = episode.synopsis ?? tmdbEpisode?.synopsis;
  const isWatched = state?.isWatched ?? false;
  const actions: MenuAction[] = [
    {
      icon: isFavorite ? 'heart' : 'heart-outline',
      labelKey: isFavorite ? 'favorites.remove' : 'favorites.add',
      run: toggleFavorite,
    },
    {
      icon: isWatched ? 'close-circle-outline' : 'checkmark-circle-outline',
      labelKey: isWatched ? 'details.markUnwatched' : 'details.markWatched',
      run: () => onSetWatched([{ ...episode, isWatched }], !isWatched),
    },
  ];

  function openMenu(): void {
    void selectionAsync();
    onOpenMenu({ title: formatEpisodeTitle(translator, display), actions });
  }

  return (
    <View className="ml-4 border-b border-surfaceRaised py-0.5">
      <View className="min-h-20 flex-row items-center pr-1.5">
        <EpisodeButton
          {...display}
          isFavorite={isFavorite}
          accessibilityActions={actions.map(({ labelKey }) => ({
            name: labelKey,
            label: t(labelKey),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ labelKey }) => labelKey === nativeEvent.actionName)?.run()
          }
          onLongPress={openMenu}
          onPress={() => router.navigate(getPlayerHref('episode', episode.id))}
        />
        <EpisodeDownloadButton series={series} episode={episode} />
      </View>
      {synopsis ? (
        <AppText variant="secondary" color="textMuted" numberOfLines={2} className="mb-2 pr-4">
          {synopsis}
        </AppText>
      ) : null}
    </View>
  );
});
