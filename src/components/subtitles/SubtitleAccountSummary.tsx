import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import {
  SIGNED_IN_DAILY_LIMIT,
  SIGNED_OUT_DAILY_LIMIT,
  type SubtitleQuota,
} from '~/playback/subtitles/quota';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

const DAILY_LIMITS = {
  signedOutLimit: SIGNED_OUT_DAILY_LIMIT,
  signedInLimit: SIGNED_IN_DAILY_LIMIT,
};

export function SubtitleAccountSummary({ quota }: { quota: SubtitleQuota }) {
  const { t } = useTranslator();
  const { username, remaining, limit } = quota;
  return (
    <>
      <View className="items-center gap-2 px-4 pb-2">
        <View className="mb-2 size-[72px] items-center justify-center rounded-full bg-primarySoft">
          <Icon name="chatbox-ellipses-outline" size={34} color="primary" />
        </View>
        <AppText role="heading" variant="title" className="text-center">
          {username ? t('subtitles.signedInTitle', { username }) : t('subtitles.signInTitle')}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {username ? t('subtitles.signedInHint') : t('subtitles.signInHint', DAILY_LIMITS)}
        </AppText>
      </View>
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
