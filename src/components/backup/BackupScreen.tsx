import { useShareBackup } from '~/data/actions.backup';
import { useTranslator } from '~/i18n/useTranslator';
import { isStorageFullError } from '~/utils/storageFull';

import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { PinGate } from '../parental/PinGate';

export function BackupScreen() {
  const { t } = useTranslator();
  const { mutate: shareBackup, isPending, error } = useShareBackup();
  return (
    <PinGate>
      <Screen>
        <TitleBar title={t('backup.backUp')} />
        <ScrollBody>
          <StatusMessage
            icon="share-outline"
            title={t('backup.backUpTitle')}
            hint={t('backup.backUpHint')}
          />
          <InlineNote icon="lock-closed" message={t('backup.secretsNote')} />
          <InlineNote icon="phone-portrait" message={t('backup.newDeviceNote')} />
        </ScrollBody>
        <ScreenFooter>
          {error && (
            <InlineError
              message={t(
                isStorageFullError(error) ? 'importError.storage-full' : 'backup.saveFailed'
              )}
            />
          )}
          <PillButton label={t('backup.saveFile')} isBusy={isPending} onPress={shareBackup} />
        </ScreenFooter>
      </Screen>
    </PinGate>
  );
}
