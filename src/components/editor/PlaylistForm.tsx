import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSubmitPlaylistForm } from '~/data/actions.editor';
import { useStartImport } from '~/data/actions.imports';
import { useStagedFileCleanup } from '~/data/query.files';
import { usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import type { Submission } from '~/importer/savePlaylist';
import { createPlaylistFormSchema, type PlaylistFormValues } from '~/iptv/playlistForm';
import { MAX_PLAYLIST_NAME_LENGTH } from '~/iptv/playlistNames';

import { AdvancedSection, hasAdvancedSettings } from './AdvancedSection';
import { EditorField } from './EditorField';
import { FileField } from './FileField';
import { FillButtons } from './FillButtons';
import { LoginFields } from './LoginFields';
import { FillFromMessageContext, useFormFilling } from './useFormFilling';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { SegmentPicker } from '../common/SegmentPicker';
import { TitleBar } from '../common/TitleBar';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useIsKeyboardVisible } from '../common/useIsKeyboardVisible';
import { goBack } from '../navigation/goBack';
import { getLoadingHref, getRestoreHref } from '../navigation/hrefs';

type Props = {
  defaultValues: PlaylistFormValues;
  editedPlaylistId?: string;
  areSecretsMissing?: boolean;
};

const REMOTE_TYPES = ['api', 'm3u'] as const;
const ALL_TYPES = [...REMOTE_TYPES, 'file'] as const;

export function PlaylistForm({ defaultValues, editedPlaylistId, areSecretsMissing }: Props) {
  const { t } = useTranslator();
  const takenNames = usePlaylists()
    .filter(({ id }) => id !== editedPlaylistId)
    .map(({ name }) => name);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createPlaylistFormSchema(takenNames)),
  });
  const [type, name, file] = useWatch({ control: form.control, name: ['type', 'name', 'file'] });
  const [isAdvancedExpanded, setIsAdvancedExpanded] = useState(hasAdvancedSettings(defaultValues));
  const {
    mutate: savePlaylist,
    isPending,
    isSuccess,
    isError,
  } = useSubmitPlaylistForm(editedPlaylistId);
  const isSaving = form.formState.isSubmitting || isPending || isSuccess;
  const allowRemoval = useDiscardConfirmation(form.formState.isDirty);
  const startImport = useStartImport();
  const isKeyboardVisible = useIsKeyboardVisible();
  const filling = useFormFilling(form, takenNames, () => setIsAdvancedExpanded(true));
  const hasFileType = file !== null || defaultValues.type === 'file';
  useStagedFileCleanup(file?.location, { isSubmitted: isSaving && type === 'file' });

  function openRestore(fileId: string): void {
    allowRemoval();
    router.replace(getRestoreHref(fileId));
  }

  function closeEditor({ playlistId, needsImport, editedForm }: Submission): void {
    allowRemoval();
    if (!needsImport) return goBack();
    startImport(playlistId, { editedForm });
    router.replace(getLoadingHref(playlistId));
  }

  function revealErrors(errors: FieldErrors<PlaylistFormValues>): void {
    void notificationAsync(NotificationFeedbackType.Error);
    if (errors.userAgent || errors.epgUrl) setIsAdvancedExpanded(true);
  }

  function submitForm(): void {
    // The keyboard's Go key stays enabled while the Save button is busy.
    if (isSaving) return;
    void form.handleSubmit((validForm) => {
      // The keyboard would cover the message of a failed save.
      Keyboard.dismiss();
      savePlaylist(validForm, { onSuccess: closeEditor });
    }, revealErrors)();
  }

  return (
    <FormProvider {...form}>
      <TitleBar
        leading="close"
        title={t(editedPlaylistId ? 'editor.editTitle' : 'editor.newTitle')}>
        {/* The keyboard covers the footer's button. */}
        {isKeyboardVisible && (
          <IconButton
            icon="checkmark"
            label={t('common.save')}
            color="primary"
            background="soft"
            onPress={submitForm}
          />
        )}
      </TitleBar>
      <FillFromMessageContext value={filling.fillFromMessage}>
        <ScrollBody>
          <FillButtons filling={filling} onBackupOpen={openRestore} />
          {areSecretsMissing && type !== 'file' && (
            <InlineNote icon="key" message={t('editor.secretsMissing')} />
          )}
          <SegmentPicker
            label={t('editor.type')}
            options={
              hasFileType
                ? ALL_TYPES.map((value) => ({ value, label: t(`editor.short-${value}`) }))
                : REMOTE_TYPES.map((value) => ({ value, label: t(`editor.${value}`) }))
            }
            value={type}
            onChange={filling.chooseType}
          />
          <EditorField
            name="name"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            autoCapitalize="sentences"
            returnKeyType={type === 'file' ? 'done' : 'next'}
            submitBehavior={type === 'file' ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => form.setFocus(type === 'api' ? 'serverUrl' : 'm3uUrl')}
            accessory={
              <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
                {`${[...name.trim()].length}/${MAX_PLAYLIST_NAME_LENGTH}`}
              </AppText>
            }
          />
          {type === 'api' && <LoginFields onSubmit={submitForm} />}
          {type === 'm3u' && <LinkField onSubmit={submitForm} />}
          {type === 'file' && <FileField />}
          <AdvancedSection
            isExpanded={isAdvancedExpanded}
            onToggle={() => setIsAdvancedExpanded(!isAdvancedExpanded)}
          />
        </ScrollBody>
      </FillFromMessageContext>
      <ScreenFooter>
        {isError && <InlineError message={t('editor.saveFailed')} />}
        <PillButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
      </ScreenFooter>
    </FormProvider>
  );
}

function LinkField({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslator();
  return (
    <>
      <EditorField
        name="m3uUrl"
        label={t('editor.m3uUrl')}
        placeholder="http://…"
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <InlineNote icon="lock-closed" message={t('editor.linkNote')} />
    </>
  );
}
