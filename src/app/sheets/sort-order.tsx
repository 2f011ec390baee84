import { useLocalSearchParams } from 'expo-router';

import { SortOrderSheet } from '~/components/catalog/SortOrderSheet';

export default function SortOrderRoute() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <SortOrderSheet kind={kind === 'series' ? 'series' : 'movie'} />;
}
