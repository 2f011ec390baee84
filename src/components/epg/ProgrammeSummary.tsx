import { useWindowDimensions, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { Programme } from '~/iptv/xmltv/programmes';

import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

type Props = { programme: Programme; nowSec: number };

// In points at 100% text size. Below it, the title needs the whole row.
const MIN_WINDOW_WIDTH_FOR_TIME = 330;

/** The current programme of a channel row. */
export function ProgrammeSummary({ programme: { title, startSec, endSec }, nowSec }: Props) {
  const { t, formatDuration } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <AppText variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        {width / fontScale >= MIN_WINDOW_WIDTH_FOR_TIME && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="max-w-[50%]">
            {t('common.timeLeft', { duration: formatDuration(endSec - nowSec) })}
          </AppText>
        )}
      </View>
      <ProgressBar ratio={(nowSec - startSec) / (endSec - startSec)} />
    </View>
  );
}
