import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';

import { useReplaceUserDatabase } from '~/data/actions.recovery';
import { lockPolicy } from '~/data/lockPolicy';
import type { Snapshot } from '~/db/snapshots';
import { UserDatabaseCorruptError } from '~/db/storage';
import { useTranslator } from '~/i18n/useTranslator';
import { isStorageFullError } from '~/utils/storageFull';

import { CopyDiagnosticsButton } from '../about/CopyDiagnosticsButton';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';

type Props = { error: Error | null; onRetry: () => void };

export function LaunchFailureScreen({ error, onRetry }: Props) {
  const { t } = useTranslator();
  if (error instanceof UserDatabaseCorruptError)
    return <RecoveryScreen snapshot={error.snapshot} />;
  return (
    <Screen>
      <ScrollingStatus>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t(isStorageFullError(error) ? 'importError.storage-full' : 'storage.errorTitle')}
          hint={t('storage.errorHint')}>
          <PillButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <CopyDiagnosticsButton />
        </StatusMessage>
      </ScrollingStatus>
    </Screen>
  );
}

/** Offers to restore `snapshot`, or without one to reset user.db, and lists what that loses. */
function RecoveryScreen({ snapshot }: { snapshot: Snapshot | null }) {
  const { t, formatDate } = useTranslator();
  const isLockEnabled = useValue(lockPolicy.isEnabled);
  const mode = snapshot ? 'restore' : 'reset';
  const time = snapshot ? formatDate(snapshot.createdAtMs, 'D MMMM, HH:mm') : '';

  return (
    <Screen>
      <ScrollingStatus>
        <StatusMessage
          icon="construct-outline"
          tone="warning"
          title={t('storage.corruptTitle')}
          hint={t(`storage.${mode}Hint`, { time })}
        />
        <View className="mx-4 gap-3 rounded-card bg-surface px-3 py-4">
          <InlineNote icon="close-circle-outline" message={t(`storage.${mode}Lost`)} />
          <InlineNote icon="checkmark-circle-outline" message={t(`storage.${mode}Kept`)} />
          {isLockEnabled && (
            <InlineNote icon="lock-closed-outline" message={t(`storage.${mode}Locks`)} />
          )}
        </View>
      </ScrollingStatus>
      <ScreenFooter>
        {snapshot ? <RestoreButton snapshot={snapshot} /> : <ResetButton />}
        <CopyDiagnosticsButton />
      </ScreenFooter>
    </Screen>
  );
}

function RestoreButton({ snapshot }: { snapshot: Snapshot }) {
  const { t } = useTranslator();
  const { mutate: replaceDatabase, isPending, isError } = useReplaceUserDatabase();
  return (
    <>
      {isError && <InlineError message={t('storage.restoreFailed')} />}
      <PillButton
        label={t('storage.restore')}
        isBusy={isPending}
        onPress={() => replaceDatabase(snapshot)}
      />
    </>
  );
}

function ResetButton() {
  const { t } = useTranslator();
  const confirmAndDelete = useConfirmedDeletion();
  const { mutateAsync: replaceDatabase, isPending } = useReplaceUserDatabase();
  const confirmation = {
    title: t('storage.resetTitle'),
    message: t('storage.resetLost'),
    confirmLabel: t('storage.reset'),
  };
  return (
    <PillButton
      label={t('storage.reset')}
      isBusy={isPending}
      onPress={() => confirmAndDelete(confirmation, () => replaceDatabase(null))}
    />
  );
}
