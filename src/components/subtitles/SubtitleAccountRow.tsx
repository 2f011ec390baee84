import { router } from 'expo-router';

import { useSubtitleQuota } from '~/data/query.subtitles';
import { useTranslator } from '~/i18n/useTranslator';

import { ListRow } from '../common/ListRow';

export function SubtitleAccountRow() {
  const { t } = useTranslator();
  const quota = useSubtitleQuota().data;
  return (
    <ListRow
      icon="chatbox-ellipses-outline"
      title={t('subtitles.serviceName')}
      value={quota && (quota.username ?? t('subtitles.signedOut'))}
      onPress={() => router.navigate('/subtitle-account')}
    />
  );
}
