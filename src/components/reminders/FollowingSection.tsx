import { router } from 'expo-router';
import { View } from 'react-native';

import { useSetFollowed } from '~/data/actions.reminders';
import { useTranslator } from '~/i18n/useTranslator';
import { getSearchWords } from '~/iptv/searchText';
import type { Reminder } from '~/reminders/listReminders';
import { joinCaption } from '~/utils/text';

import type { OfferUndo } from './ReminderButtons';
import { useChangeCallbacks } from './useChangeCallbacks';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';

type Props = { names: string[]; upcomingReminders: Reminder[]; offerUndo: OfferUndo };

/** Also true for a reminder that the viewer, or another name, added first. */
function isReminderOfName({ followedName, programme }: Reminder, name: string): boolean {
  const titleWords = getSearchWords(programme.title);
  const isInTitle = (prefix: string) => titleWords.some((word) => word.startsWith(prefix));
  return followedName === name || getSearchWords(name).every(isInTitle);
}

export function FollowingSection({ names, upcomingReminders, offerUndo }: Props) {
  const { t } = useTranslator();
  const { mutate, mutateAsync } = useSetFollowed(useChangeCallbacks());

  function unfollowName(name: string): void {
    mutate({ name, isOn: false });
    offerUndo({
      message: t('reminders.unfollowed'),
      undo: () => mutateAsync({ name, isOn: true }),
    });
  }

  function describeName(name: string): string {
    const count = upcomingReminders.filter((reminder) => isReminderOfName(reminder, name)).length;
    return count > 0 ? t('reminders.upcomingCount', { count }) : t('reminders.nothingUpcoming');
  }

  return (
    <View className="px-4 pt-4">
      <SectionHeading title={t('reminders.following')} />
      <AppText variant="secondary" color="textMuted">
        {t('reminders.followingHint')}
      </AppText>
      <View className="mt-3 overflow-hidden rounded-card bg-surface">
        {names.map((name) => (
          <View key={name} className="ml-4 flex-row items-center border-b border-border">
            <View className="flex-1 py-2.5">
              <AppText variant="rowTitle" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {describeName(name)}
              </AppText>
            </View>
            <AppPressable
              aria-label={joinCaption([t('reminders.unfollow'), name])}
              onPress={() => unfollowName(name)}
              className="min-h-[52px] justify-center px-4">
              <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
                {t('reminders.unfollow')}
              </AppText>
            </AppPressable>
          </View>
        ))}
        <AppPressable
          aria-label={t('reminders.followName')}
          onPress={() => router.navigate('/modals/follow-name')}
          className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
          <Icon name="add" color="primary" />
          <AppText variant="rowTitle" color="primary" className="flex-1">
            {t('reminders.followName')}
          </AppText>
        </AppPressable>
      </View>
    </View>
  );
}
