import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useSetReminder } from '~/data/actions.reminders';
import { useChannelReminders } from '~/data/query.reminders';
import { useTranslator } from '~/i18n/useTranslator';
import { getNotifyAtSec, LEAD_TIME_SEC, type Broadcast } from '~/reminders/reminder';
import { joinCaption } from '~/utils/text';

import { PermissionBanner } from './PermissionBanner';
import { useChangeCallbacks } from './useChangeCallbacks';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import type { UndoOffer } from '../common/UndoBar';

export type OfferUndo = (offer: UndoOffer) => void;

export function useReminderToggle(broadcast: Broadcast, offerUndo?: OfferUndo) {
  const { t } = useTranslator();
  const { mutate, mutateAsync } = useSetReminder(useChangeCallbacks());
  const reminder = useChannelReminders(broadcast.channel.groupKey).find(
    ({ programme }) => programme.startSec === broadcast.programme.startSec
  );

  function toggleReminder(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    mutate({ broadcast, isOn: !reminder });
    const undo = () => mutateAsync({ broadcast, isOn: true });
    if (reminder) offerUndo?.({ message: t('reminders.removed'), undo });
  }

  return {
    reminder,
    toggleReminder,
    label: t(reminder ? 'reminders.remove' : 'reminders.remind'),
    icon: reminder ? 'notifications' : 'notifications-outline',
  } as const;
}

type IconButtonProps = {
  broadcast: Broadcast;
  /** Names the programme for screen readers. */
  description: string;
  offerUndo?: OfferUndo;
};

export function ReminderIconButton({ broadcast, description, offerUndo }: IconButtonProps) {
  const { reminder, toggleReminder, label, icon } = useReminderToggle(broadcast, offerUndo);
  return (
    <IconButton
      icon={icon}
      label={joinCaption([label, description])}
      color={reminder ? 'primary' : 'textMuted'}
      background={reminder ? 'soft' : 'none'}
      onPress={toggleReminder}
    />
  );
}

/** States the time of the notification below the button. */
export function ReminderPillButton({
  broadcast,
  nowSec,
}: {
  broadcast: Broadcast;
  nowSec: number;
}) {
  const { t, formatDate } = useTranslator();
  const { reminder, toggleReminder, label, icon } = useReminderToggle(broadcast);
  const { startSec } = broadcast.programme;
  const notifyAtSec = reminder?.notifyAtSec ?? getNotifyAtSec(startSec, nowSec);
  const hasLeadTime = startSec - notifyAtSec === LEAD_TIME_SEC;
  return (
    <>
      <PillButton
        variant={reminder ? 'secondary' : 'primary'}
        icon={icon}
        label={label}
        onPress={toggleReminder}
      />
      <AppText variant="secondary" color="textMuted" className="text-center">
        {t(hasLeadTime ? 'reminders.notifiesAhead' : 'reminders.notifiesAt', {
          time: formatDate(notifyAtSec * 1000, 'HH:mm'),
        })}
      </AppText>
      {reminder && <PermissionBanner className="" />}
    </>
  );
}
