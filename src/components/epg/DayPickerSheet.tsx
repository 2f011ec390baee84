import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useGuideRange } from '~/data/query.epg';
import { useClock } from '~/data/useClock';
import { useTranslator } from '~/i18n/useTranslator';
import { countCalendarDays } from '~/utils/countCalendarDays';
import { joinCaption } from '~/utils/text';

import { formatDay } from './formatGuideTime';
import { getTimeline, listDayTimes } from './guideLayout';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { PickerSheet } from '../common/PickerSheet';
import { ScrollBody } from '../common/ScrollBody';
import { useHasLargeText } from '../common/useTextScaleLayout';

/** Moves the Guide to the time of day of `selectedSec` on another day. */
export function DayPickerSheet({ selectedSec }: { selectedSec: number }) {
  const { t } = useTranslator();
  const { nowSec } = useClock();
  const guideRange = useGuideRange().data ?? null;
  const timeline = getTimeline(guideRange, nowSec);
  return (
    <PickerSheet title={t('epg.chooseDay')}>
      <ScrollBody>
        <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
          {listDayTimes(timeline, selectedSec, guideRange).map((timeSec) => (
            <DayOption
              key={timeSec}
              timeSec={timeSec}
              nowSec={nowSec}
              isSelected={countCalendarDays(selectedSec * 1000, timeSec * 1000) === 0}
            />
          ))}
        </View>
      </ScrollBody>
    </PickerSheet>
  );
}

type DayOptionProps = { timeSec: number; nowSec: number; isSelected: boolean };

function DayOption({ timeSec, nowSec, isSelected }: DayOptionProps) {
  const translator = useTranslator();
  const hasLargeText = useHasLargeText();
  const dayText = formatDay(translator, timeSec, nowSec, 'dddd');
  const dateText = translator.formatDate(timeSec * 1000, 'D MMM');

  function selectDay(): void {
    void selectionAsync();
    router.dismissTo({ pathname: '/guide', params: { timeSec } });
  }

  return (
    <View className={`p-1 ${hasLargeText ? 'w-full' : 'min-w-[33.3%]'}`}>
      <AppPressable
        role="radio"
        aria-label={joinCaption([dayText, dateText])}
        aria-checked={isSelected}
        onPress={selectDay}
        className={`items-center rounded-poster px-2 py-3 ${isSelected ? 'bg-primary' : 'bg-surface'}`}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {dayText}
        </AppText>
        <AppText variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {dateText}
        </AppText>
      </AppPressable>
    </View>
  );
}
