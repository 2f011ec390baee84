import { useAccountProblem } from '~/data/query.playback';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getCurrentAttempt, getOtherEngine } from '~/playback/playbackState';

import { PlayerMessage } from './PlayerMessage';
import { PillButton } from '../common/PillButton';

type Props = { isBesidePanel: boolean };

/** Replaces the controls while no stream is open and no attempt is pending. */
export function PlaybackInterruption({ isBesidePanel }: Props) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const status = usePlayback((state) => state.status);
  const attempt = usePlayback(getCurrentAttempt);

  if (status === 'offline')
    return (
      <PlayerMessage
        isBesidePanel={isBesidePanel}
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        hint={t('player.offlineHint')}
      />
    );
  if (status === 'stopped')
    return (
      <PlayerMessage
        isBesidePanel={isBesidePanel}
        icon="moon-outline"
        tone="primary"
        title={t('player.stoppedTitle')}>
        <PillButton
          icon="play"
          label={t('player.keepWatching')}
          onPress={() => playback.dispatch({ type: 'retry' })}
        />
      </PlayerMessage>
    );
  if (attempt) return <StreamFailure isBesidePanel={isBesidePanel} />;
  // Only DRM leaves an item without attempts.
  return (
    <PlayerMessage
      isBesidePanel={isBesidePanel}
      icon="shield-outline"
      tone="warning"
      title={t('player.protectedTitle')}
      hint={t('player.protectedHint')}
    />
  );
}

function StreamFailure({ isBesidePanel }: Props) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const otherEngine = usePlayback(getOtherEngine);
  const accountProblem = useAccountProblem();
  const streamHint = t(otherEngine ? 'player.failedHint' : 'player.unreachableHint');

  return (
    <PlayerMessage
      isBesidePanel={isBesidePanel}
      icon="alert-circle-outline"
      tone="danger"
      title={t(accountProblem ? `player.${accountProblem}` : 'player.failedTitle')}
      hint={accountProblem ? t(`player.${accountProblem}-hint`) : streamHint}>
      <PillButton
        icon="refresh"
        label={t('common.retry')}
        onPress={() => playback.dispatch({ type: 'retry' })}
      />
      {otherEngine && (
        <PillButton
          icon="swap-horizontal"
          variant="secondary"
          label={t('player.tryOtherEngine')}
          onPress={() => playback.dispatch({ type: 'switch-engine', engine: otherEngine })}
        />
      )}
    </PlayerMessage>
  );
}
