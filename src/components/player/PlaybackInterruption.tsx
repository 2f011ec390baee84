import { useAccountProblem } from '~/data/query.playback';
import { useTranslator } from '~/i18n/useTranslator';
import { getOtherEngine } from '~/playback/engineChoice';
import { canSwitchEngine, getCurrentAttempt } from '~/playback/playbackState';
import type { EngineName } from '~/services/player';

import { PlayerMessage } from './PlayerMessage';
import { usePlayback, usePlayer } from './usePlayback';
import { PillButton } from '../common/PillButton';

type Props = { isBesidePanel: boolean };

/** Replaces the controls while no stream is open and no attempt is pending. */
export function PlaybackInterruption({ isBesidePanel }: Props) {
  const { t } = useTranslator();
  const { store } = usePlayer();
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
          onPress={() => store.dispatch({ type: 'retry' })}
        />
      </PlayerMessage>
    );
  if (attempt) return <StreamFailure isBesidePanel={isBesidePanel} firstEngine={attempt.engine} />;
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

function StreamFailure({ isBesidePanel, firstEngine }: Props & { firstEngine: EngineName }) {
  const { t } = useTranslator();
  const { store } = usePlayer();
  const hasOtherEngine = usePlayback(canSwitchEngine);
  const accountProblem = useAccountProblem();
  const streamHint = t(hasOtherEngine ? 'player.failedHint' : 'player.unreachableHint');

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
        onPress={() => store.dispatch({ type: 'retry' })}
      />
      {hasOtherEngine && (
        <PillButton
          icon="swap-horizontal"
          variant="secondary"
          label={t('player.tryOtherEngine')}
          onPress={() =>
            store.dispatch({ type: 'switch-engine', engine: getOtherEngine(firstEngine) })
          }
        />
      )}
    </PlayerMessage>
  );
}
