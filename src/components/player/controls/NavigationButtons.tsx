import { router } from 'expo-router';

import { useTranslator } from '~/i18n/useTranslator';
import { isLiveRequest } from '~/playback/playbackRequest';

import { OverlayButton } from './OverlayButton';
import { Icon } from '../../common/Icon';
import { goBack } from '../../navigation/goBack';
import { usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

/** Points down for a channel, which continues in the mini player. */
export function BackButton() {
  const { t } = useTranslator();
  const { request } = usePlayerHost();
  return (
    <OverlayButton label={t('common.back')} onPress={goBack}>
      <Icon name={isLiveRequest(request) ? 'chevron-down' : 'chevron-back'} size={22} />
    </OverlayButton>
  );
}

/** The screen follows the device until this is pressed, which also overrides a rotation lock. */
export function FullScreenButton() {
  const { t } = useTranslator();
  const { isLandscape } = usePlayerLayout();
  return (
    <OverlayButton
      label={t(isLandscape ? 'player.exitFullScreen' : 'player.fullScreen')}
      onPress={() => router.setParams({ orientation: isLandscape ? 'portrait_up' : 'landscape' })}>
      <Icon name={isLandscape ? 'contract-outline' : 'expand-outline'} />
    </OverlayButton>
  );
}
