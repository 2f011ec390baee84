import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';

import { useTranslator } from '~/i18n/useTranslator';
import { backupStore$ } from '~/store/store-backup';

import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { getRestoreHref } from '../navigation/hrefs';

export function BackupSection() {
  const { t, formatDate } = useTranslator();
  const lastSharedAt = useValue(backupStore$.lastSharedAt);
  return (
    <ListSection>
      <ListRow
        icon="share-outline"
        title={t('backup.backUp')}
        value={
          lastSharedAt ? t('backup.lastOn', { date: formatDate(lastSharedAt, 'D MMM') }) : undefined
        }
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        icon="document-outline"
        title={t('backup.restore')}
        onPress={() => router.navigate(getRestoreHref())}
      />
    </ListSection>
  );
}
