import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith } from '~/playback/engineCapabilities';

import type { PlayerAction } from './ActionButton';
import { useFavoriteToggle } from '../../catalog/useFavoriteToggle';
import { usePlayerHost } from '../usePlayerHost';

export function useFavoriteAction(channel: LiveChannel): PlayerAction {
  const { t } = useTranslator();
  const { isFavorite, actionLabel, toggleFavorite } = useFavoriteToggle(describeItem(channel));
  return {
    icon: isFavorite ? 'heart' : 'heart-outline',
    label: t('favorites.favorite'),
    accessibilityLabel: actionLabel,
    isActive: isFavorite,
    onPress: toggleFavorite,
  };
}

/** Opens the Playback panel. Its icon shows a running sleep timer. */
export function useOptionsAction(): PlayerAction {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  const hasSleepTimer = usePlayback((state) => state.sleepTimer !== null && !state.isRadio);
  return {
    icon: hasSleepTimer ? 'moon' : 'ellipsis-horizontal',
    label: t('player.more'),
    accessibilityLabel: t('player.playbackOptions'),
    isActive: hasSleepTimer,
    onPress: () => setPanelName('playback'),
  };
}

export function useOpenSubtitleSearch(): () => void {
  const playback = usePlaybackController();
  const { setPanelName } = usePlayerHost();
  return () => {
    playback.dispatch({ type: 'switch-engine', engine: getEngineWith('subtitleFiles') });
    setPanelName('subtitles');
  };
}
