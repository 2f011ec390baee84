import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Controller, useForm } from 'react-hook-form';

import { useSetFollowed } from '~/data/actions.reminders';
import { useFollowedNames } from '~/data/query.reminders';
import type { TextKey } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { ListFormErrorCode } from '~/iptv/listForm';
import { createFollowFormSchema } from '~/reminders/followForm';

import { useChangeCallbacks } from './useChangeCallbacks';
import { FormField } from '../common/FormField';
import { InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { TitleBar } from '../common/TitleBar';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { goBack } from '../navigation/goBack';

const ERROR_TEXT_KEYS: Record<ListFormErrorCode, TextKey> = {
  nameRequired: 'lists.nameRequired',
  nameTooLong: 'lists.nameTooLong',
  nameTaken: 'reminders.nameTaken',
};

export function FollowNameScreen() {
  const { t } = useTranslator();
  const { data: followedNames = [] } = useFollowedNames();
  const { mutate: setFollowed, isPending } = useSetFollowed(useChangeCallbacks());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(createFollowFormSchema(followedNames)),
  });
  const allowRemoval = useDiscardConfirmation(formState.isDirty);

  function closeScreen(): void {
    allowRemoval();
    goBack();
  }

  const submitForm = handleSubmit(
    ({ name }) => {
      if (!isPending) setFollowed({ name, isOn: true }, { onSuccess: closeScreen });
    },
    () => notificationAsync(NotificationFeedbackType.Error)
  );

  return (
    <Screen isModal>
      <TitleBar leading="close" title={t('reminders.followName')} />
      <ScrollBody>
        <Controller
          control={control}
          name="name"
          render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
            <FormField
              ref={ref}
              label={t('reminders.name')}
              value={value}
              errorMessage={error && t(ERROR_TEXT_KEYS[error.message as ListFormErrorCode])}
              autoFocus
              autoCapitalize="words"
              returnKeyType="done"
              onChangeText={onChange}
              onBlur={onBlur}
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
        <InlineNote icon="notifications-outline" message={t('reminders.nameHint')} />
        <PillButton label={t('reminders.follow')} isBusy={isPending} onPress={submitForm} />
      </ScrollBody>
    </Screen>
  );
}
