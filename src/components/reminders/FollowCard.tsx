import { router } from 'expo-router';
import { View } from 'react-native';

import { useSetFollowed } from '~/data/actions.reminders';
import { useFollowedNames } from '~/data/query.reminders';
import { useTranslator } from '~/i18n/useTranslator';
import { createFollowFormSchema } from '~/reminders/followForm';
import { foldText } from '~/utils/text';

import { useChangeCallbacks } from './useChangeCallbacks';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Follows the text of a search. Once that is followed, it opens Reminders. */
export function FollowCard({ search }: { search: string }) {
  const { t } = useTranslator();
  const { data: followedNames = [] } = useFollowedNames();
  const { mutate: setFollowed, isPending } = useSetFollowed(useChangeCallbacks());
  const name = createFollowFormSchema([]).safeParse({ name: search }).data?.name;
  if (name === undefined) return null;

  const isFollowed = isPending || followedNames.map(foldText).includes(foldText(name));
  const textName = isFollowed ? 'followedSearch' : 'followSearch';
  const title = t(`reminders.${textName}`, { name });
  const hint = t(`reminders.${textName}Hint`);
  return (
    <AppPressable
      aria-label={title}
      accessibilityHint={hint}
      onPress={() =>
        isFollowed ? router.navigate('/reminders') : setFollowed({ name, isOn: true })
      }
      className="mx-4 mt-2 min-h-16 flex-row items-center gap-3 rounded-card bg-surface px-4 py-2.5">
      <Icon
        name={isFollowed ? 'checkmark-circle' : 'add-circle-outline'}
        size={24}
        color="primary"
      />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      </View>
      {isFollowed && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </AppPressable>
  );
}
