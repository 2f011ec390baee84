import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { getCurrentAttempt } from '~/playback/playbackState';
import { playerStore$ } from '~/store/store-player';
import { logError } from '~/utils/diagnostics';

import { PanelButton } from './PanelButton';
import { useRequirePin } from '../../parental/useRequirePin';
import { useShowPlayerToast } from '../PlayerToast';

export function OtherAppButton() {
  const { t } = useTranslator();
  const { dialogs, player } = useServices();
  const playback = usePlaybackController();
  const requirePin = useRequirePin();
  const showToast = useShowPlayerToast();
  // No other app can read a file in this app's storage.
  const hasUrl = usePlayback((state) => getCurrentAttempt(state)?.stream.isLocal === false);
  if (!hasUrl) return null;

  async function confirmOnce(): Promise<boolean> {
    if (playerStore$.allowsOtherApps.peek()) return true;
    return dialogs.requestConfirmation({
      title: t('player.openInAnotherApp'),
      message: t('player.otherAppWarning'),
      confirmLabel: t('player.otherAppConfirm'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function openInAnotherApp(): Promise<void> {
    if (!(await confirmOnce()) || !(await requirePin())) return;
    playerStore$.allowsOtherApps.set(true);
    const uri = await playback.releaseStream();
    if (!uri) return;
    const hasOpened = await player.openInAnotherApp(uri).catch((error: unknown) => {
      logError('openInAnotherApp', error);
      showToast({ messageKey: 'player.otherAppMissing' });
    });
    if (!hasOpened && playback.getState().status === 'stopped')
      playback.dispatch({ type: 'retry' });
  }

  return (
    <PanelButton
      label={t('player.openInAnotherApp')}
      icon="open-outline"
      onPress={() => void openInAnotherApp()}
    />
  );
}
