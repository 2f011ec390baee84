import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSubmitPlaylistForm } from '~/data/actions.editor';
import { useStartImport } from '~/data/actions.imports';
import { usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import type { Submission } from '~/importer/savePlaylist';
import {
  createPlaylistFormSchema,
  MAX_PLAYLIST_NAME_LENGTH,
  type PlaylistFormValues,
} from '~/iptv/playlistForm';

import { AdvancedSection, hasAdvancedSettings } from './AdvancedSection';
import { EditorField } from './EditorField';
import { LoginFields } from './LoginFields';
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
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {`${[...name.trim()].length}/${MAX_PLAYLIST_NAME_LENGTH}`}
            </AppText>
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
