import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStartEpisodeCheck } from '~/data/actions.episodes';
import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';
import { useTheme } from '~/theme/ThemeProvider';

import { TOP_BAR_HEIGHT } from './DetailTopBar';
import { showToast } from '../common/showToast';

/**
 * Checks an API series for new episodes when its screen opens and when the connection returns.
 * Returns the list's control for pull to refresh, or undefined for an M3U series.
 */
export function useEpisodeCheck(seriesId: string): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isConnected } = useNetworkState();
  const startCheck = useStartEpisodeCheck(seriesId);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const checkSilently = useEffectEvent(() => void startCheck?.());
  useEffect(() => {
    if (isConnected) checkSilently();
  }, [seriesId, isConnected]);

  async function refreshEpisodes(): Promise<void> {
    setIsRefreshing(true);
    const outcome = await startCheck?.();
    setIsRefreshing(false);
    if (outcome === 'failed')
      showToast(t(isConnected ? 'details.checkFailed' : 'common.offlineTitle'));
  }

  if (!startCheck) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshEpisodes}
      progressViewOffset={top + TOP_BAR_HEIGHT}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
