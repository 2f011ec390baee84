import { useLocalSearchParams } from 'expo-router';

import { SeriesDetailScreen } from '~/components/details/SeriesDetailScreen';

export default function SeriesDetailRoute() {
  const { itemId = '' } = useLocalSearchParams<{ itemId?: string }>();
  return <SeriesDetailScreen seriesId={itemId} />;
}
