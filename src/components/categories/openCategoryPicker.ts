import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { ContentKind } from '~/iptv/types';

export function openCategoryPicker(kind: ContentKind): void {
  // The tab's search box stays mounted under a sheet, and would keep the keyboard open.
  Keyboard.dismiss();
  router.navigate({ pathname: '/sheets/categories', params: { kind } });
}
