import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';

/**
 * Asks before Back, Close or a swipe removes a form that has unsaved text. Returns a function to
 * call before navigating away from a saved form.
 */
export function useDiscardConfirmation(hasUnsavedText: boolean, message?: string): () => void {
  const { t } = useTranslator();
  const { dialogs } = useServices();
  const [isRemovalAllowed, setIsRemovalAllowed] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedText && !isRemovalAllowed,
    async ({ repeat }) => {
      const isConfirmed = await dialogs.requestConfirmation({
        title: t('common.discardTitle'),
        message: message ?? t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      });
      if (!isConfirmed) return;
      setIsRemovalAllowed(true);
      repeat();
    }
  );

  return () => {
    setIsRemovalAllowed(true);
    disablePrevention();
  };
}
