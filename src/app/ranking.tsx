import { useLocalSearchParams } from 'expo-router';

import { RankingScreen } from '~/components/browse/RankingScreen';

export default function RankingRoute() {
  const { kind, sortOrder } = useLocalSearchParams<{ kind?: string; sortOrder?: string }>();
  return (
    <RankingScreen
      kind={kind === 'series' ? 'series' : 'movie'}
      sortOrder={sortOrder === 'rating' ? 'rating' : 'added'}
    />
  );
}
