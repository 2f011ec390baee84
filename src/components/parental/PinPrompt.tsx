import truncate from 'lodash/truncate';
import { useCallback, useSyncExternalStore } from 'react';

import { useVerifyPin } from '~/data/actions.parental';
import { lockPolicy } from '~/data/lockPolicy';
import { usePinAttempts } from '~/data/query.parental';
import { useTranslator } from '~/i18n/useTranslator';
import { MAX_ATTEMPT_COUNT, type PinAttempts } from '~/parental/pin';

import { ForgotPinButton } from './ForgotPinButton';
import { PinEntry } from './PinEntry';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

type Props = {
  /** The locked category that the viewer is opening. Only with it does the PIN start an unlock. */
  categoryName?: string;
  isModal?: boolean;
  onAccepted?: () => void;
};

// A longer name would push the keypad off a small phone.
const CATEGORY_NAME_TRUNCATION = { length: 32, omission: '…' };
const POLL_INTERVAL_MS = 250;

/** A whole screen that asks for the PIN. */
export function PinPrompt({ categoryName, isModal, onAccepted }: Props) {
  const { t } = useTranslator();
  const attempts = usePinAttempts();
  return (
    <Screen isModal={isModal} isFullWidth>
      <TitleBar leading="close" />
      {attempts.isSuccess && (
        <PinForm attempts={attempts.data} categoryName={categoryName} onAccepted={onAccepted} />
      )}
      {attempts.isError && (
        <ScrollingStatus>
          <StatusMessage
            icon="lock-closed-outline"
            tone="danger"
            title={t('parental.readErrorTitle')}
            hint={t('parental.readErrorHint')}>
            <PillButton icon="refresh" label={t('common.retry')} onPress={attempts.refetch} />
            <ForgotPinButton />
          </StatusMessage>
        </ScrollingStatus>
      )}
    </Screen>
  );
}

function PinForm({ attempts, categoryName, onAccepted }: Props & { attempts: PinAttempts }) {
  const { t } = useTranslator();
  const verifyPin = useVerifyPin();
  const lockoutSec = useRemainingSeconds(attempts.lockoutEndMs);
  const isLockedOut = lockoutSec > 0;

  function getErrorMessage(): string | undefined {
    if (isLockedOut) return t('parental.tryAgainIn', { seconds: lockoutSec });
    if (verifyPin.isError) return t('parental.checkFailed');
    if (attempts.remainingAttemptCount === MAX_ATTEMPT_COUNT) return undefined;
    return t('parental.wrongPin', { count: attempts.remainingAttemptCount });
  }

  function submitPin(pin: string): Promise<boolean> {
    // React Query omits this callback when the prompt has closed in the meantime.
    return verifyPin.mutateAsync(pin, {
      onSuccess(isCorrect) {
        if (!isCorrect) return;
        if (categoryName !== undefined) lockPolicy.startUnlock();
        onAccepted?.();
      },
    });
  }

  return (
    <PinEntry
      title={t(isLockedOut ? 'parental.tooManyAttempts' : 'parental.enterPin')}
      hint={
        categoryName
          ? t('parental.categoryLocked', { name: truncate(categoryName, CATEGORY_NAME_TRUNCATION) })
          : t('parental.pinRequired')
      }
      errorMessage={getErrorMessage()}
      isLockedOut={isLockedOut}
      onSubmit={submitPin}>
      <ForgotPinButton />
    </PinEntry>
  );
}

/** Counts the whole seconds until the Unix time `endMs` down to 0. */
function useRemainingSeconds(endMs: number): number {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= endMs) clearInterval(timer);
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [endMs]
  );
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((endMs - Date.now()) / 1000))
  );
}
