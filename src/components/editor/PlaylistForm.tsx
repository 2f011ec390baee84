import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { useSavePlaylist } from '~/data/actions.editor';
import { usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import {
  createPlaylistFormSchema,
  MAX_PLAYLIST_NAME_LENGTH,
  type PlaylistForm as FormValues,
} from '~/iptv/playlistForm';

import { EditorField } from './EditorField';
import { AppText } from '../common/AppText';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { getLoadingHref } from '../navigation/hrefs';

type Props = { editedPlaylistId: string | undefined; defaultValues: FormValues };

export function PlaylistForm({ editedPlaylistId, defaultValues }: Props) {
  const { t } = useTranslator();
  const takenNames = usePlaylists()
    .filter(({ id }) => id !== editedPlaylistId)
    .map(({ name }) => name);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({ defaultValues, resolver: zodResolver(createPlaylistFormSchema(takenNames)) });
  const name = useWatch({ control, name: 'name' });
  const { mutate: savePlaylist, isPending, isSuccess, isError } = useSavePlaylist(editedPlaylistId);

  const allowRemoval = useDiscardConfirmation(isDirty);

  function openLoading(playlistId: string): void {
    allowRemoval();
    router.replace(getLoadingHref(playlistId));
  }

  const submitForm = handleSubmit(
    (form) => savePlaylist(form, { onSuccess: openLoading }),
    () => notificationAsync(NotificationFeedbackType.Error)
  );

  return (
    <>
      <ScrollBody>
        <EditorField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('m3uUrl')}
          accessory={
            <AppText
              variant="caption"
              color="textMuted">{`${[...name.trim()].length}/${MAX_PLAYLIST_NAME_LENGTH}`}</AppText>
          }
        />
        <EditorField
          control={control}
          name="m3uUrl"
          label={t('editor.m3uUrl')}
          placeholder="http://"
          inputMode="url"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <InlineNote icon="lock-closed" message={t('editor.linkNote')} />
      </ScrollBody>
      <ScreenFooter>
        {isError && <InlineError message={t('editor.saveFailed')} />}
        <PillButton label={t('common.save')} isBusy={isPending || isSuccess} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}
