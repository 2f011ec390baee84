import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import type { Confirmation } from '~/services/dialogs';
import { logError } from '~/utils/diagnostics';

import { showToast } from './showToast';

type ConfirmAndDelete = (
  confirmation: Omit<Confirmation, 'cancelLabel'>,
  runDeletion: () => Promise<void>
) => Promise<void>;

/** Returns a function that asks for confirmation, calls `runDeletion`, and reports its result. */
export function useConfirmedDeletion(): ConfirmAndDelete {
  const { t } = useTranslator();
  const { dialogs } = useServices();

  return async (confirmation, runDeletion) => {
    void notificationAsync(NotificationFeedbackType.Warning);
    const cancelLabel = t('common.cancel');
    if (!(await dialogs.requestConfirmation({ ...confirmation, cancelLabel }))) return;
    try {
      await runDeletion();
      void notificationAsync(NotificationFeedbackType.Success);
    } catch (error) {
      logError('runDeletion', error);
      showToast(t('playlists.deleteFailed'));
    }
  };
}
