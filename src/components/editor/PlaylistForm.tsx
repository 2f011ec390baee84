import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { useSavePlaylist } from '~/data/actions.editor';
import { usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import {
  createPlaylistFormSchema,
  MAX_PLAYLIST_NAME_LENGTH,
  type PlaylistFormValues,
} from '~/iptv/playlistForm';

import { AdvancedSection } from './AdvancedSection';
import { EditorField } from './EditorField';
import { LinkField } from './LinkField';
import { LoginFields } from './LoginFields';
import { AppText } from '../common/AppText';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { SegmentPicker } from '../common/SegmentPicker';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { getLoadingHref } from '../navigation/hrefs';

type Props = {
  defaultValues: PlaylistFormValues;
  editedPlaylistId?: string;
  areSecretsMissing?: boolean;
};

export function PlaylistForm({ defaultValues, editedPlaylistId, areSecretsMissing }: Props) {
  const { t } = useTranslator();
  const takenNames = usePlaylists()
    .filter(({ id }) => id !== editedPlaylistId)
    .map(({ name }) => name);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createPlaylistFormSchema(takenNames)),
  });
  const [type, name] = useWatch({ control: form.control, name: ['type', 'name'] });
  const [isAdvancedExpanded, setIsAdvancedExpanded] = useState(
    Boolean(defaultValues.userAgent || defaultValues.epgUrl || defaultValues.epgOffsetMinutes)
  );
  const { mutate: savePlaylist, isPending, isSuccess, isError } = useSavePlaylist(editedPlaylistId);
  const isSaving = form.formState.isSubmitting || isPending || isSuccess;
  const allowRemoval = useDiscardConfirmation(form.formState.isDirty);

  function openLoading(playlistId: string): void {
    allowRemoval();
    router.replace(getLoadingHref(playlistId));
  }

  function revealErrors(errors: FieldErrors<PlaylistFormValues>): void {
    void notificationAsync(NotificationFeedbackType.Error);
    if (errors.userAgent || errors.epgUrl) setIsAdvancedExpanded(true);
  }

  function submitForm(): void {
    // The keyboard's Go key stays enabled while the Save button is busy.
    if (isSaving) return;
    void form.handleSubmit(
      (validForm) => savePlaylist(validForm, { onSuccess: openLoading }),
      revealErrors
    )();
  }

  return (
    <FormProvider {...form}>
      <ScrollBody>
        {areSecretsMissing && <InlineNote icon="key" message={t('editor.secretsMissing')} />}
        <SegmentPicker
          label={t('editor.type')}
          options={[
            { value: 'api', label: t('editor.api') },
            { value: 'm3u', label: t('editor.m3u') },
          ]}
          value={type}
          onChange={(newType) => form.setValue('type', newType)}
        />
        <EditorField
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(type === 'api' ? 'serverUrl' : 'm3uUrl')}
          accessory={
            <AppText
              variant="caption"
              color="textMuted">{`${[...name.trim()].length}/${MAX_PLAYLIST_NAME_LENGTH}`}</AppText>
          }
        />
        {type === 'api' ? (
          <LoginFields onSubmit={submitForm} />
        ) : (
          <LinkField onSubmit={submitForm} />
        )}
        <AdvancedSection
          isExpanded={isAdvancedExpanded}
          onToggle={() => setIsAdvancedExpanded(!isAdvancedExpanded)}
        />
      </ScrollBody>
      <ScreenFooter>
        {isError && <InlineError message={t('editor.saveFailed')} />}
        <PillButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
      </ScreenFooter>
    </FormProvider>
  );
}
