import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { SubtitleQuota } from '~/subtitles/quota';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

type Props = { resultCount: number | null; quota: SubtitleQuota };

export function SubtitleQuotaHeading({ resultCount, quota: { remaining, limit } }: Props) {
  const { t } = useTranslator();
  const color = remaining > 0 ? 'primary' : 'warning';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pl-4">
      <AppText role="heading" variant="label" color="textMuted">
        {resultCount === null
          ? t('subtitles.downloadsToday')
          : t('subtitles.resultCount', { count: resultCount })}
      </AppText>
      <View
        className={`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${remaining > 0 ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}>
        <Icon name="download-outline" size={16} color={color} />
        <AppText variant="label" color={color}>
          {t('subtitles.quotaLeft', { remaining, limit })}
        </AppText>
      </View>
    </View>
  );
}
