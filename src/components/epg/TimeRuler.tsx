import range from 'lodash/range';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { includesTime } from '~/iptv/xmltv/programmes';

import { formatClockTime } from './formatGuideTime';
import { getTimeX, RULER_HEIGHT, SLOT_SEC } from './guideLayout';
import type { GuideViewport } from './useGuideScroll';
import { AppText } from '../common/AppText';

type Props = { viewport: GuideViewport; nowSec: number };

/** At the largest font scale, the now badge covers the label of a mark at this distance from it. */
const BADGE_OVERLAP = { startSec: -19 * 60, endSec: 7 * 60 };

export function TimeRuler({ viewport: { timeline, renderedRange }, nowSec }: Props) {
  const translator = useTranslator();
  const markTimes = range(renderedRange.startSec, renderedRange.endSec, SLOT_SEC).filter(
    (timeSec) => includesTime(timeline, timeSec)
  );

  return (
    <View aria-hidden style={{ height: RULER_HEIGHT }}>
      {markTimes.map((timeSec) => (
        <View
          key={timeSec}
          className="absolute bottom-1 top-2.5 border-l border-border pl-1 pt-1"
          style={{ left: getTimeX(timeline, timeSec) }}>
          {!includesTime(BADGE_OVERLAP, timeSec - nowSec) && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {formatClockTime(translator, timeSec)}
            </AppText>
          )}
        </View>
      ))}
      <View
        className="absolute bottom-0 top-2.5 -ml-10 w-20 items-center"
        style={{ left: getTimeX(timeline, nowSec) }}>
        <View className="rounded-full bg-live px-2 py-1">
          <AppText variant="badge" color="onPrimary" numberOfLines={1}>
            {formatClockTime(translator, nowSec)}
          </AppText>
        </View>
        <View className="w-0.5 flex-1 bg-live opacity-60" />
      </View>
    </View>
  );
}
