import type { ChangeCallbacks } from '~/data/actions.reminders';
import { useRuntime } from '~/data/useRuntime';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { reminderStore$ } from '~/store/store-reminders';
import { createErrorLogger } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';

/** Reports a failed write. After an addition, requests the permission or explains its absence. */
export function useChangeCallbacks(): ChangeCallbacks {
  const { t } = useTranslator();
  const { notifications, dialogs } = useServices();
  const { reminders } = useRuntime();

  async function ensurePermission(): Promise<void> {
    if ((await notifications.getPermission()) === 'requestable')
      await reminders.requestPermission();
    const permission = await notifications.getPermission();
    if (permission === 'granted') return;
    // An inexact reminder still arrives, so after one dialog only `PermissionBanner` mentions it.
    if (permission === 'inexact') {
      if (reminderStore$.hasExplainedInexactAlarms.peek()) return;
      reminderStore$.hasExplainedInexactAlarms.set(true);
    }

    const problem = permission === 'inexact' ? 'inexact' : 'denied';
    const isAccepted = await dialogs.requestConfirmation({
      title: t(`reminders.${problem}Title`),
      message: t(`reminders.${problem}Hint`),
      confirmLabel: t('reminders.allow'),
      cancelLabel: t('reminders.notNow'),
      isDestructive: false,
    });
    if (isAccepted) await reminders.requestPermission();
  }

  return {
    onSuccess(_, { isOn }) {
      if (isOn) ensurePermission().catch(createErrorLogger('ensurePermission'));
    },
    onError: () => showToast(t('reminders.saveFailed')),
  };
}
