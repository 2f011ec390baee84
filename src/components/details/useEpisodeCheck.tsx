import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSeriesCheck } from '~/data/actions.episodes';
import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';
import { useTheme } from '~/theme/ThemeProvider';

import type { MenuAction } from './ActionMenu';
import { TOP_BAR_HEIGHT } from './DetailTopBar';
import { showToast } from '../common/showToast';

type EpisodeCheck = {
  refreshControl?: ReactElement<RefreshControlProps>;
  /** For a viewer who cannot pull, or has scrolled far. */
  menuActions: MenuAction[];
};

/** Checks an API series for new episodes when its screen opens, on a reconnect and on request. */
export function useEpisodeCheck(seriesId: string): EpisodeCheck {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isConnected } = useNetworkState();
  const startCheck = useSeriesCheck([seriesId]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshEpisodes(): Promise<void> {
    setIsRefreshing(true);
    const outcome = await startCheck?.();
    setIsRefreshing(false);
    if (outcome === 'failed')
      showToast(t(isConnected ? 'details.checkFailed' : 'common.offlineTitle'));
  }

  if (!startCheck) return { menuActions: [] };
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshEpisodes}
      progressViewOffset={top + TOP_BAR_HEIGHT}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
  return {
    refreshControl,
    menuActions: [{ icon: 'refresh', labelKey: 'details.checkEpisodes', run: refreshEpisodes }],
  };
}
