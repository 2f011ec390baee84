import { View } from 'react-native';

import { usePickFile } from '~/data/query.files';
import { useServices } from '~/data/useServices';
import { describeFileError } from '~/i18n/describeFileError';
import { useTranslator } from '~/i18n/useTranslator';
import type { OpenedFile } from '~/importer/openedFiles';
import { parseMessage } from '~/iptv/messages/parseMessage';
import { createErrorLogger } from '~/utils/diagnostics';

import type { FormFilling, PasteResult } from './useFormFilling';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { Spinner } from '../common/Spinner';
import { useAnnouncement } from '../common/useAnnouncement';

type Props = { filling: FormFilling; onBackupOpen: (fileId: string) => void };

export function FillButtons({ filling, onBackupOpen }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { clipboard } = useServices();
  const picker = usePickFile();
  const fileError = picker.error && describeFileError(translator, picker.error);

  async function pasteMessage(): Promise<void> {
    picker.reset();
    const text = await clipboard.readText().catch(createErrorLogger('readClipboard'));
    filling.fillFromMessage(parseMessage(text ?? ''));
  }

  function handleFileOpen(opened: OpenedFile | null): void {
    if (opened?.type === 'playlist') filling.fillFromFile(opened);
    else if (opened) onBackupOpen(opened.fileId);
  }

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <FillButton
          icon="clipboard-outline"
          label={t('editor.paste')}
          onPress={() => void pasteMessage()}
        />
        <FillButton
          icon="document-outline"
          label={t('files.open')}
          isBusy={picker.isPending}
          onPress={() => picker.mutate(undefined, { onSuccess: handleFileOpen })}
        />
      </View>
      {fileError ? (
        <InlineError message={`${fileError.title}. ${fileError.hint}`} />
      ) : (
        filling.pasteResult && <PasteNote result={filling.pasteResult} />
      )}
    </View>
  );
}

type FillButtonProps = { icon: IconName; label: string; isBusy?: boolean; onPress: () => void };

function FillButton({ icon, label, isBusy = false, onPress }: FillButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="min-h-11 min-w-[48%] grow flex-row items-center justify-center gap-2 rounded-full bg-surface px-3 py-2">
      {isBusy ? <Spinner /> : <Icon name={icon} size={18} color="primary" />}
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </AppPressable>
  );
}

function PasteNote({ result }: { result: PasteResult }) {
  const message = useTranslator().t(`editor.${result}`);
  const hasFilled = result === 'pasteFilled' || result === 'pastePartial';
  useAnnouncement(hasFilled ? message : undefined);
  return hasFilled ? (
    <InlineNote icon="checkmark-circle" message={message} />
  ) : (
    <InlineError message={message} />
  );
}
