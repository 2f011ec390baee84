import { useValue } from '@legendapp/state/react';
import { useState } from 'react';

import { hasLocks } from '~/backup/format';
import { useOpenedBackup, usePickBackup } from '~/data/actions.backup';
import { lockPolicy } from '~/data/lockPolicy';
import { describeFileError } from '~/i18n/describeFileError';
import { useTranslator } from '~/i18n/useTranslator';

import { RestoreForm } from './RestoreForm';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { PinGate } from '../parental/PinGate';
import { PinSetup } from '../parental/PinSetup';

type Props = {
  /** A staged file. Without it, the screen asks for one. */
  initialFileId?: string;
};

export function RestoreScreen(props: Props) {
  const { t } = useTranslator();
  return (
    <PinGate isModal>
      <Screen isModal>
        <TitleBar leading="close" title={t('backup.restore')} />
        <RestoreContent {...props} />
      </Screen>
    </PinGate>
  );
}

function RestoreContent({ initialFileId }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const [fileId, setFileId] = useState(initialFileId);
  const hasPin = useValue(lockPolicy.isEnabled);
  const picker = usePickBackup();
  const { data: opened, error: readError, isPending } = useOpenedBackup(fileId);

  if (opened && hasLocks(opened.backup) && !hasPin) return <PinSetup hint={t('backup.pinHint')} />;
  if (opened) return <RestoreForm {...opened} />;
  if (fileId && isPending) return <RowSkeleton />;

  const error = picker.error ?? readError;
  const pickButton = (
    <PillButton
      icon="document-outline"
      label={t('files.open')}
      isBusy={picker.isPending}
      onPress={() => picker.mutate(undefined, { onSuccess: (id) => setFileId(id ?? fileId) })}
    />
  );
  return (
    <ScrollingStatus>
      {error ? (
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          {...describeFileError(translator, error)}>
          {pickButton}
        </StatusMessage>
      ) : (
        <StatusMessage
          icon="document-outline"
          title={t('backup.chooseTitle')}
          hint={t('backup.chooseHint')}>
          {pickButton}
        </StatusMessage>
      )}
    </ScrollingStatus>
  );
}
