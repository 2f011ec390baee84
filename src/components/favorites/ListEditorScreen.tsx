import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Controller, useForm } from 'react-hook-form';

import { useSaveNamedList } from '~/data/actions.favorites';
import { useNamedLists } from '~/data/query.favorites';
import type { ListId } from '~/db/user/favorites';
import type { NamedList } from '~/db/user/namedLists';
import { useTranslator } from '~/i18n/useTranslator';
import { createListFormSchema, type ListFormErrorCode } from '~/iptv/listForm';

import { useSelectedNamedList } from './useSelectedNamedList';
import { FormField } from '../common/FormField';
import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { TitleBar } from '../common/TitleBar';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { goBack } from '../navigation/goBack';

/** Renames the list that has `listId`, or else creates one. */
export function ListEditorScreen({ listId }: { listId: ListId }) {
  const { t } = useTranslator();
  const { data: namedLists, isError, refetch } = useNamedLists();
  const editedList = namedLists?.find(({ id }) => id === listId);
  return (
    <Screen isModal>
      <TitleBar leading="close" title={t(editedList ? 'lists.renameTitle' : 'lists.new')} />
      <ScrollBody>
        {isError && <ReadError onRetry={refetch} />}
        {namedLists && <ListNameForm namedLists={namedLists} editedList={editedList} />}
      </ScrollBody>
    </Screen>
  );
}

type FormProps = { namedLists: NamedList[]; editedList: NamedList | undefined };

function ListNameForm({ namedLists, editedList }: FormProps) {
  const { t } = useTranslator();
  const { selectList } = useSelectedNamedList();
  const { mutate: saveList, isPending, isError } = useSaveNamedList();
  // A list's chip is displayed beside those of Favorites, Recent and All.
  const takenNames = [
    ...namedLists.filter((list) => list !== editedList).map(({ name }) => name),
    t('common.favorites'),
    t('lists.allFavorites'),
    t('lists.recent'),
    t('catalog.all'),
  ];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: editedList?.name ?? '' },
    resolver: zodResolver(createListFormSchema(takenNames)),
  });
  const allowRemoval = useDiscardConfirmation(formState.isDirty);

  function showList({ id }: NamedList): void {
    selectList(id);
    allowRemoval();
    goBack();
  }

  const submitForm = handleSubmit(
    ({ name }) => {
      if (!isPending) saveList({ id: editedList?.id, name }, { onSuccess: showList });
    },
    () => notificationAsync(NotificationFeedbackType.Error)
  );

  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
          <FormField
            ref={ref}
            label={t('lists.name')}
            placeholder={t('lists.namePlaceholder')}
            value={value}
            errorMessage={error && t(`lists.${error.message as ListFormErrorCode}`)}
            autoFocus
            autoCapitalize="sentences"
            returnKeyType="done"
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      {isError && <InlineError message={t('lists.saveFailed')} />}
      <PillButton label={t('common.save')} isBusy={isPending} onPress={submitForm} />
    </>
  );
}
