import { useNotificationPermission } from '~/data/query.reminders';
import { useRuntime } from '~/data/useRuntime';
import { useTranslator } from '~/i18n/useTranslator';
import { createErrorLogger } from '~/utils/diagnostics';

import { Banner } from '../common/Banner';
import { CompactButton } from '../common/CompactButton';

/** Renders nothing while notifications can arrive on time. */
export function PermissionBanner({ className }: { className?: string }) {
  const { t } = useTranslator();
  const { reminders } = useRuntime();
  const permission = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const problem = permission === 'inexact' ? 'inexact' : 'denied';
  return (
    <Banner
      icon={problem === 'inexact' ? 'alarm-outline' : 'notifications-off-outline'}
      title={t(`reminders.${problem}Title`)}
      hint={t(`reminders.${problem}Hint`)}
      className={className}>
      <CompactButton
        variant="soft"
        label={t('reminders.allow')}
        onPress={() => reminders.requestPermission().catch(createErrorLogger('requestPermission'))}
      />
    </Banner>
  );
}
