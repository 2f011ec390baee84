import { router } from 'expo-router';

export function openSearch(query = ''): void {
  // expo-router encodes a parameter once and decodes it twice.
  router.navigate({ pathname: '/search', params: { query: encodeURIComponent(query) } });
}
