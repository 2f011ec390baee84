import { useLocalSearchParams } from 'expo-router';

import { DayPickerSheet } from '~/components/epg/DayPickerSheet';

export default function GuideDayRoute() {
  const { timeSec } = useLocalSearchParams<{ timeSec?: string }>();
  return <DayPickerSheet selectedSec={Number(timeSec) || 0} />;
}
