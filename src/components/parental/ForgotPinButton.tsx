import { router } from 'expo-router';

import { useResetPin } from '~/data/actions.parental';
import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Spinner } from '../common/Spinner';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';

export function ForgotPinButton() {
  const { t } = useTranslator();
  const confirmAndDelete = useConfirmedDeletion();
  const resetPin = useResetPin();

  function confirmReset(): Promise<void> {
    const confirmation = {
      title: t('parental.resetTitle'),
      message: t('parental.resetMessage'),
      confirmLabel: t('parental.resetConfirm'),
    };
    return confirmAndDelete(confirmation, async () => {
      await resetPin.mutateAsync();
      router.dismissTo('/');
    });
  }

  return (
    <AppPressable
      aria-label={t('parental.forgotPin')}
      aria-busy={resetPin.isPending}
      disabled={resetPin.isPending}
      hitSlop={2}
      onPress={confirmReset}
      className="min-h-11 flex-row items-center justify-center gap-2 px-4">
      {resetPin.isPending && <Spinner />}
      <AppText variant="label" color="primary">
        {t('parental.forgotPin')}
      </AppText>
    </AppPressable>
  );
}
