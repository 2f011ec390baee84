import { useLocalSearchParams } from 'expo-router';

import { SortOrderSheet } from '~/components/browse/SortOrderSheet';

export default function SortOrderRoute() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <SortOrderSheet kind={kind === 'series' ? 'series' : 'movie'} />;
}
