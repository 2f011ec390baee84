import { useState } from 'react';

import { useSavePin } from '~/data/actions.parental';
import { useTranslator } from '~/i18n/useTranslator';

import { PinEntry } from './PinEntry';

type Props = { hint: string; onSaved?: () => void };

/** Asks for a new PIN twice, and saves it. */
export function PinSetup({ hint, onSaved }: Props) {
  const { t } = useTranslator();
  const savePin = useSavePin();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function submitPin(pin: string): Promise<boolean> {
    if (firstPin === null) {
      savePin.reset();
      setHasMismatch(false);
      setFirstPin(pin);
      return true;
    }
    if (pin !== firstPin) {
      setHasMismatch(true);
      setFirstPin(null);
      return false;
    }
    await savePin.mutateAsync(pin, { onSuccess: onSaved, onError: () => setFirstPin(null) });
    return true;
  }

  function getErrorMessage(): string | undefined {
    if (hasMismatch) return t('parental.pinMismatch');
    return savePin.isError ? t('parental.pinSaveFailed') : undefined;
  }

  return (
    <PinEntry
      title={t(firstPin === null ? 'parental.choosePin' : 'parental.repeatPin')}
      hint={hint}
      errorMessage={getErrorMessage()}
      onSubmit={submitPin}
    />
  );
}
