import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { useResetPin } from '~/data/actions.parental';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { showToast } from '../common/showToast';
import { Spinner } from '../common/Spinner';

export function ForgotPinButton() {
  const { t } = useTranslator();
  const { dialogs } = useServices();
  const resetPin = useResetPin();

  async function confirmReset(): Promise<void> {
    void notificationAsync(NotificationFeedbackType.Warning);
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('parental.resetTitle'),
      message: t('parental.resetMessage'),
      confirmLabel: t('parental.resetConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    try {
      await resetPin.mutateAsync();
      router.dismissTo('/');
    } catch {
      showToast(t('parental.resetFailed'));
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t('parental.forgotPin')}
      aria-busy={resetPin.isPending}
      disabled={resetPin.isPending}
      hitSlop={2}
      onPress={confirmReset}
      className="min-h-11 flex-row items-center justify-center gap-2 px-4 active:opacity-70">
      {resetPin.isPending && <Spinner />}
      <AppText variant="label" color="primary">
        {t('parental.forgotPin')}
      </AppText>
    </Pressable>
  );
}
