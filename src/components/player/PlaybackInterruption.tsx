import { useAccountProblem } from '~/data/query.playback';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getCurrentAttempt, getOtherEngine } from '~/playback/playbackState';

import { ControlPill } from './controls/ControlPill';
import { PlayerMessage } from './PlayerMessage';

/** Replaces the controls while no stream is open and no attempt is pending. */
export function PlaybackInterruption() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const status = usePlayback((state) => state.status);
  const attempt = usePlayback(getCurrentAttempt);

  if (status === 'offline')
    return (
      <PlayerMessage
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        hint={t('player.offlineHint')}
      />
    );
  if (status === 'stopped')
    return (
      <PlayerMessage icon="moon-outline" tone="primary" title={t('player.stoppedTitle')}>
        <ControlPill
          isPrimary
          icon="play"
          label={t('player.keepWatching')}
          onPress={() => playback.dispatch({ type: 'retry' })}
        />
      </PlayerMessage>
    );
  if (attempt) return <StreamFailure />;
  // Only DRM leaves an item without attempts.
  return (
    <PlayerMessage
      icon="shield-outline"
      tone="warning"
      title={t('player.protectedTitle')}
      hint={t('player.protectedHint')}
    />
  );
}

function StreamFailure() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const otherEngine = usePlayback(getOtherEngine);
  const accountProblem = useAccountProblem();
  const streamHint = t(otherEngine ? 'player.failedHint' : 'player.unreachableHint');

  return (
    <PlayerMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t(accountProblem ? `player.${accountProblem}` : 'player.failedTitle')}
      hint={accountProblem ? t(`player.${accountProblem}-hint`) : streamHint}>
      <ControlPill
        isPrimary
        icon="refresh"
        label={t('common.retry')}
        onPress={() => playback.dispatch({ type: 'retry' })}
      />
      {otherEngine && (
        <ControlPill
          icon="swap-horizontal"
          label={t('player.tryOtherEngine')}
          onPress={() => playback.dispatch({ type: 'switch-engine', engine: otherEngine })}
        />
      )}
    </PlayerMessage>
  );
}
