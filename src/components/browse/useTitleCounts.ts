import { useValue } from '@legendapp/state/react';

import { useAllCount, usePartlyLockedCounts } from '~/data/query.items';
import { useWatchedCount } from '~/data/query.watchStates';
import { hidesWatched$ } from '~/store/store-browsing';

import type { CategoryFilter } from '../categories/useCategoryFilter';

/** Only `totalCount` includes the titles that Unwatched only removes. */
type TitleCounts = { listedCount: number; totalCount: number };

/** Counts the titles of the selected category, or of All. Returns null until they are counted. */
export function useTitleCounts(
  kind: 'movie' | 'series',
  { categoryId, selectedCategory }: CategoryFilter,
  enabled = true
): TitleCounts | null {
  const hidesWatched = useValue(hidesWatched$[kind]);
  const allCount = useAllCount(kind, enabled && categoryId === null);
  const reducedCounts = usePartlyLockedCounts(kind, enabled && categoryId !== null);
  const watchedCount = useWatchedCount({ kind, categoryId }, enabled && hidesWatched);

  const totalCount = selectedCategory
    ? (reducedCounts?.[selectedCategory.id] ?? selectedCategory.rowCount)
    : allCount;
  const omittedCount = hidesWatched ? watchedCount : 0;
  if (totalCount === undefined || omittedCount === undefined) return null;
  return { listedCount: totalCount - omittedCount, totalCount };
}
