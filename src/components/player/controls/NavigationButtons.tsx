import { router } from 'expo-router';

import { usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { isLiveRequest } from '~/playback/playbackRequest';

import { OverlayButton } from './OverlayButton';
import { useBreakpoint } from '../../common/breakpoints';
import { Icon } from '../../common/Icon';
import { goBack } from '../../navigation/goBack';
import { useHasFullScreen, usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';
import { dockPlayer } from '../usePlayerSwipe';

/** Points down for a channel, which continues in the mini player. In a pane, it stops playback. */
export function BackButton() {
  const { t } = useTranslator();
  const { request } = usePlayerHost();
  const playback = usePlaybackController();
  const { pane } = usePlayerLayout();
  if (pane)
    return (
      <OverlayButton label={t('player.stop')} onPress={playback.stopPlayback}>
        <Icon name="close" size={22} />
      </OverlayButton>
    );
  return (
    <OverlayButton label={t('common.back')} onPress={goBack}>
      <Icon name={isLiveRequest(request) ? 'chevron-down' : 'chevron-back'} size={22} />
    </OverlayButton>
  );
}

/** The screen follows the device until this is pressed, which also overrides a rotation lock. */
export function FullScreenButton() {
  const { t } = useTranslator();
  const { pane, isLandscape } = usePlayerLayout();
  const { request } = usePlayerHost();
  const playback = usePlaybackController();
  const docksOnExit = useBreakpoint() === 'expanded' && request.itemType === 'live';
  if (!useHasFullScreen()) return null;

  function toggleFullScreen(): void {
    if (pane) router.navigate({ pathname: '/player', params: { orientation: 'landscape' } });
    else if (isLandscape && docksOnExit) dockPlayer(playback);
    else router.setParams({ orientation: isLandscape ? 'portrait_up' : 'landscape' });
  }

  return (
    <OverlayButton
      label={t(isLandscape ? 'player.exitFullScreen' : 'player.fullScreen')}
      onPress={toggleFullScreen}>
      <Icon name={isLandscape ? 'contract-outline' : 'expand-outline'} />
    </OverlayButton>
  );
}
