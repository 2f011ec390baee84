import { router } from 'expo-router';

import type { ContentKind } from '~/iptv/types';

export function openCategoryPicker(kind: ContentKind): void {
  router.navigate({ pathname: '/sheets/categories', params: { kind } });
}
