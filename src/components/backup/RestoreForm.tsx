import { router } from 'expo-router';
import { useController, useForm, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { PlannedPlaylist } from '~/backup/planRestore';
import { parseSecret } from '~/backup/secretForm';
import { useRestoreBackup, type OpenedBackup } from '~/data/actions.backup';
import { useTranslator } from '~/i18n/useTranslator';
import { findPastedMessage, getFormChanges } from '~/iptv/messages/formChanges';
import type { PlaylistForm, PlaylistFormErrorCode } from '~/iptv/playlistForm';
import { hasLock } from '~/parental/categoryMatching';
import { isStorageFullError } from '~/utils/storageFull';
import { joinCaption } from '~/utils/text';

import { AppText } from '../common/AppText';
import { FormField } from '../common/FormField';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { showToast } from '../common/showToast';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { goBack } from '../navigation/goBack';
import { getLoadingHref } from '../navigation/hrefs';

/** The password or link of each planned playlist. An empty one is asked for later. */
type Values = { secrets: string[] };

type PlaylistProps = { planned: PlannedPlaylist; index: number; control: Control<Values> };

/** Shows what a backup holds, and asks for the secrets that it lacks. */
export function RestoreForm({ backup, plan }: OpenedBackup) {
  const { t, formatDate } = useTranslator();
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: { secrets: plan.map(() => '') },
  });
  const { mutate: restoreBackup, isPending, isSuccess, error } = useRestoreBackup();
  const allowRemoval = useDiscardConfirmation(formState.isDirty);

  function closeScreen(importedPlaylistId: string | null): void {
    allowRemoval();
    if (importedPlaylistId) return router.replace(getLoadingHref(importedPlaylistId));
    showToast(t('backup.restored'));
    goBack();
  }

  function submitSecrets({ secrets }: Values): void {
    const forms = new Map<string, PlaylistForm>();
    plan.forEach((planned, index) => {
      const { form } = parseSecret(planned, secrets[index] ?? '');
      if (form) forms.set(planned.target.id, form);
    });
    Keyboard.dismiss();
    restoreBackup({ backup, forms }, { onSuccess: closeScreen });
  }

  return (
    <>
      <ScrollBody>
        <View className="gap-1 px-1">
          <AppText role="heading" variant="section">
            {t('backup.createdOn', { date: formatDate(backup.createdAt, 'D MMM YYYY') })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t('backup.contents', { count: plan.length })}
          </AppText>
        </View>
        {plan.map((planned, index) => (
          <View key={planned.target.id} className="gap-3 rounded-card bg-surface p-3.5">
            <PlaylistSummary planned={planned} countsLocks={backup.hasParentalControls} />
            <SecretRequest planned={planned} index={index} control={control} />
            {planned.needsSecrets && planned.source.hasCustomGuide && (
              <InlineNote icon="information-circle" message={t('backup.guideNote')} />
            )}
          </View>
        ))}
        {plan.some(({ needsSecrets, target }) => needsSecrets && target.type !== 'file') && (
          <InlineNote icon="key" message={t('backup.enterLaterNote')} />
        )}
      </ScrollBody>
      <ScreenFooter>
        {error && (
          <InlineError
            message={t(
              isStorageFullError(error) ? 'importError.storage-full' : 'backup.restoreFailed'
            )}
          />
        )}
        <PillButton
          label={t('backup.restoreThis')}
          isBusy={formState.isSubmitting || isPending || isSuccess}
          onPress={() => void handleSubmit(submitSecrets)()}
        />
      </ScreenFooter>
    </>
  );
}

function PlaylistSummary({
  planned,
  countsLocks,
}: {
  planned: PlannedPlaylist;
  countsLocks: boolean;
}) {
  const { t } = useTranslator();
  const { name, type, serverUrl, m3uUrl, username } = planned.target;
  const { sections, categories } = planned.source;
  const counts = [
    ['favoriteCount', sections.favorites.filter(({ listName }) => listName === null).length],
    ['listCount', sections.lists.length],
    ['historyCount', sections.history.length],
    ['hiddenCount', categories.filter(({ hidden }) => hidden).length],
    ['lockCount', categories.filter((row) => (countsLocks ? hasLock(row) : row.locked)).length],
  ] as const;
  const summary = joinCaption(
    counts.map(([key, count]) => count > 0 && t(`backup.${key}`, { count }))
  );
  return (
    <View className="gap-1 px-1">
      <AppText role="heading" variant="headline">
        {name}
      </AppText>
      {/* The address shows where the password will be sent. */}
      <AppText variant="secondary" color="textMuted">
        {joinCaption([serverUrl ?? m3uUrl ?? t(`editor.${type}`), username])}
      </AppText>
      {summary !== '' && <AppText variant="secondary">{summary}</AppText>}
    </View>
  );
}

function SecretRequest(props: PlaylistProps) {
  const { t } = useTranslator();
  const { needsSecrets, target } = props.planned;
  if (!needsSecrets) return <InlineNote icon="checkmark-circle" message={t('backup.mergeNote')} />;
  if (target.type === 'file') return <InlineNote icon="document" message={t('backup.fileNote')} />;
  return <SecretField {...props} />;
}

function SecretField({ planned, index, control }: PlaylistProps) {
  const { t } = useTranslator();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: `secrets.${index}`,
    rules: { validate: (text) => text.trim() === '' || parseSecret(planned, text).errorCode },
  });
  const fieldName = planned.target.type === 'api' ? 'password' : 'm3uUrl';

  function handleChangeText(text: string): void {
    const message = findPastedMessage(fieldName, value, text);
    const pastedValue = message && getFormChanges(message, { keepsLinkType: true })[fieldName];
    onChange(pastedValue ?? text);
  }

  return (
    <FormField
      ref={ref}
      label={t(`editor.${fieldName}`)}
      accessibilityHint={planned.target.name}
      isPassword={fieldName === 'password'}
      inputMode={fieldName === 'password' ? 'text' : 'url'}
      returnKeyType="done"
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      errorMessage={error && t(`editor.${error.message as PlaylistFormErrorCode}`)}
    />
  );
}
