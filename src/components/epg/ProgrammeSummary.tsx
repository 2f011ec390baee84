import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { Programme } from '~/iptv/xmltv/programmes';

import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { useHasLargeText } from '../common/useTextScaleLayout';

type Props = { programme: Programme; nowSec: number };

/** The current programme of a channel row. */
export function ProgrammeSummary({ programme: { title, startSec, endSec }, nowSec }: Props) {
  const { t, formatDuration } = useTranslator();
  const hasLargeText = useHasLargeText();
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <AppText variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        {!hasLargeText && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="max-w-[50%]">
            {t('common.timeLeft', { duration: formatDuration(endSec - nowSec) })}
          </AppText>
        )}
      </View>
      <ProgressBar ratio={(nowSec - startSec) / (endSec - startSec)} />
    </View>
  );
}
