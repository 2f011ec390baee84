import { getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { ImportError } from '~/utils/errors';

/** A body without a declared length can be cut unnoticed, so a much smaller library is suspect. */
export class SmallerLibraryError extends ImportError {
  constructor(
    readonly counts: CatalogCounts,
    readonly emptiedKind: ContentKind | undefined
  ) {
    super(
      'incomplete',
      `Catalog has itemCount=${getTotalItemCount(counts)}, emptiedKind=${emptiedKind}`
    );
  }
}

/** Throws when `counts` empties a kind of `expectedCounts`, or has at most half of its items. */
export function assertLibraryComplete(counts: CatalogCounts, expectedCounts: CatalogCounts): void {
  const emptiedKind = CONTENT_KINDS.find((kind) => expectedCounts[kind] > 0 && counts[kind] === 0);
  const isHalved = getTotalItemCount(counts) * 2 <= getTotalItemCount(expectedCounts);
  if (emptiedKind || isHalved) throw new SmallerLibraryError(counts, emptiedKind);
}
