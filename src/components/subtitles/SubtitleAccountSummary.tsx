import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import {
  SIGNED_IN_DAILY_LIMIT,
  SIGNED_OUT_DAILY_LIMIT,
  type SubtitleQuota,
} from '~/subtitles/quota';

import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { StatusMessage } from '../common/StatusMessage';

const DAILY_LIMITS = {
  signedOutLimit: SIGNED_OUT_DAILY_LIMIT,
  signedInLimit: SIGNED_IN_DAILY_LIMIT,
};

export function SubtitleAccountSummary({ quota }: { quota: SubtitleQuota }) {
  const { t } = useTranslator();
  const { username, remaining, limit } = quota;
  return (
    <>
      <StatusMessage
        icon="chatbox-ellipses-outline"
        title={username ? t('subtitles.signedInTitle', { username }) : t('subtitles.signInTitle')}
        hint={username ? t('subtitles.signedInHint') : t('subtitles.signInHint', DAILY_LIMITS)}
      />
      <View accessible className="gap-2.5 rounded-card bg-surface p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText>{t('subtitles.downloadsToday')}</AppText>
          <AppText variant="label" color={remaining > 0 ? 'primary' : 'warning'}>
            {t('subtitles.quotaLeft', { remaining, limit })}
          </AppText>
        </View>
        <ProgressBar ratio={remaining / limit} />
      </View>
    </>
  );
}
