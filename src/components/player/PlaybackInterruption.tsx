import { router } from 'expo-router';

import { useAccountProblem } from '~/data/query.playback';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getCurrentAttempt, getOtherEngine } from '~/playback/playbackState';

import { ControlPill } from './controls/ControlPill';
import { usePlayerLayout } from './layout';
import { PlayerMessage } from './PlayerMessage';
import { usePlayerHost } from './usePlayerHost';
import { getEditorHref } from '../navigation/hrefs';

const STOP_MESSAGES = {
  'sleep-timer': {
    icon: 'moon-outline',
    titleKey: 'player.stoppedTitle',
    labelKey: 'player.keepWatching',
  },
  'other-app': {
    icon: 'open-outline',
    titleKey: 'player.otherAppTitle',
    labelKey: 'player.watchHere',
  },
} as const;

/** Replaces the controls while no stream is open and no attempt is pending. */
export function PlaybackInterruption() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const status = usePlayback((state) => state.status);
  const stopMessage = usePlayback(({ stopReason }) => stopReason && STOP_MESSAGES[stopReason]);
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
  if (status === 'stopped' && stopMessage)
    return (
      <PlayerMessage icon={stopMessage.icon} tone="primary" title={t(stopMessage.titleKey)}>
        <ControlPill
          isPrimary
          icon="play"
          label={t(stopMessage.labelKey)}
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
  const { playlistId } = usePlayerHost().request;
  const openRoute = usePlayerLayout().pane ? router.navigate : router.replace;
  const isLoginRejected = accountProblem === 'rejected';
  const streamHint = t(otherEngine ? 'player.failedHint' : 'player.unreachableHint');

  return (
    <PlayerMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t(accountProblem ? `player.${accountProblem}` : 'player.failedTitle')}
      hint={accountProblem ? t(`player.${accountProblem}-hint`) : streamHint}>
      {isLoginRejected && (
        <ControlPill
          isPrimary
          icon="create-outline"
          label={t('editor.editTitle')}
          onPress={() => openRoute(getEditorHref(playlistId))}
        />
      )}
      <ControlPill
        isPrimary={!isLoginRejected}
        icon="refresh"
        label={t('common.retry')}
        onPress={() => playback.dispatch({ type: 'retry' })}
      />
      {otherEngine && !isLoginRejected && (
        <ControlPill
          icon="swap-horizontal"
          label={t('player.tryOtherEngine')}
          onPress={() => playback.dispatch({ type: 'switch-engine', engine: otherEngine })}
        />
      )}
    </PlayerMessage>
  );
}
