import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '~/components/search/SearchScreen';

export default function SearchRoute() {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  return <SearchScreen initialQuery={query} />;
}
