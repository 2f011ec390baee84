import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { TimeRange } from '~/iptv/xmltv/programmes';

import { formatDay } from './formatGuideTime';
import { listDayTimes } from './guideLayout';
import { Chip } from '../common/Chip';

type Props = {
  timeline: TimeRange;
  selectedSec: number;
  nowSec: number;
  /** Receives the time of day of `selectedSec`, on the chosen day. */
  onSelect: (timeSec: number) => void;
};

export function DayPicker({ timeline, selectedSec, nowSec, onSelect }: Props) {
  const translator = useTranslator();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3 rounded-b-card bg-background px-4 pb-4 pt-2">
      {listDayTimes(timeline, selectedSec).map((timeSec) => (
        <Chip
          key={timeSec}
          label={formatDay(translator, timeSec, nowSec)}
          isSelected={timeSec === selectedSec}
          onPress={() => onSelect(timeSec)}
        />
      ))}
    </View>
  );
}
