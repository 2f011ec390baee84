import { useUnlock } from '~/data/actions.parental';
import { usePinAttempts } from '~/data/query.parental';
import { MAX_ATTEMPT_COUNT, type PinAttempts } from '~/db/user/pin';
import { useTranslator } from '~/i18n/useTranslator';

import { ForgotPinButton } from './ForgotPinButton';
import { PinEntry } from './PinEntry';
import { useRemainingSeconds } from './useRemainingSeconds';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

type Props = {
  /** Names what is locked. */
  subjectName?: string;
  isModal?: boolean;
  onUnlocked?: () => void;
};

/** A whole screen that asks for the PIN, and unlocks when it is correct. */
export function PinPrompt({ subjectName, isModal, onUnlocked }: Props) {
  const { t } = useTranslator();
  const attempts = usePinAttempts();
  return (
    <Screen isModal={isModal}>
      <TitleBar leading="close" />
      {attempts.isSuccess && (
        <UnlockForm attempts={attempts.data} subjectName={subjectName} onUnlocked={onUnlocked} />
      )}
      {attempts.isError && (
        <ScrollBody>
          <StatusMessage
            icon="lock-closed-outline"
            tone="danger"
            title={t('parental.readErrorTitle')}
            hint={t('parental.readErrorHint')}>
            <PillButton icon="refresh" label={t('common.retry')} onPress={attempts.refetch} />
            <ForgotPinButton />
          </StatusMessage>
        </ScrollBody>
      )}
    </Screen>
  );
}

function UnlockForm({ attempts, subjectName, onUnlocked }: Props & { attempts: PinAttempts }) {
  const { t } = useTranslator();
  const unlock = useUnlock();
  const lockoutSec = useRemainingSeconds(attempts.lockoutEndMs);
  const isLockedOut = lockoutSec > 0;

  function getErrorMessage(): string | undefined {
    if (isLockedOut) return t('parental.tryAgainIn', { seconds: lockoutSec });
    if (unlock.isError) return t('parental.checkFailed');
    if (attempts.remainingAttemptCount === MAX_ATTEMPT_COUNT) return undefined;
    return t('parental.wrongPin', { count: attempts.remainingAttemptCount });
  }

  function submitPin(pin: string): Promise<boolean> {
    // React Query omits this callback when the prompt has closed in the meantime.
    return unlock.mutateAsync(pin, {
      onSuccess(isCorrect) {
        if (isCorrect) onUnlocked?.();
      },
    });
  }

  return (
    <PinEntry
      title={t(isLockedOut ? 'parental.tooManyAttempts' : 'parental.enterPin')}
      hint={
        subjectName ? t('parental.subjectLocked', { name: subjectName }) : t('parental.pinRequired')
      }
      errorMessage={getErrorMessage()}
      isLockedOut={isLockedOut}
      onSubmit={submitPin}>
      <ForgotPinButton />
    </PinEntry>
  );
}
