import { useValue } from '@legendapp/state/react';

import type { Movie, Series } from '~/db/catalog/items';
import { parseCategoryName } from '~/iptv/names/categories';
import { settingsStore$ } from '~/store/store-settings';

/** Returns the name without its prefix and tags, unless Merge duplicates is off. */
export function useCategoryName({ kind, categoryName }: Movie | Series): string | null {
  const mergesVersions = useValue(settingsStore$.mergesVersions);
  return mergesVersions && categoryName
    ? parseCategoryName(kind, categoryName).displayName
    : categoryName;
}
