import { getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import { countMissingTail } from '~/db/catalog/missingTail';
import type { Database } from '~/db/database';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { createErrorLogger } from '~/utils/diagnostics';
import { ImportError } from '~/utils/errors';

export type BodyEnd = { isInsideEntry: boolean; hasDeclaredLength: boolean };

export type Library = { database: Database; counts: CatalogCounts };

/** Providers remove entries every day, also from the end, so a shorter missing tail is no cut. */
const MIN_CUT_RATIO = 0.05;
/** With a declared length a cut is less likely, but a proxy can declare that of a cut body. */
const MIN_DECLARED_CUT_COUNT = 20;

/** A body without a declared length can be cut unnoticed, so a much smaller library is suspect. */
export class SmallerLibraryError extends ImportError {
  constructor(
    readonly counts: CatalogCounts,
    readonly emptiedKind?: ContentKind
  ) {
    super(
      'incomplete',
      `Catalog has itemCount=${getTotalItemCount(counts)}, emptiedKind=${emptiedKind}`
    );
  }
}

/**
 * Throws when `library` empties a kind, has at most half of the expected items, or was cut.
 * `acceptedCounts` replaces the counts of `activeLibrary` as the expected ones.
 */
export async function assertLibraryComplete(
  { database, counts, bodyEnd }: Library & { bodyEnd?: BodyEnd },
  activeLibrary: Library | undefined,
  acceptedCounts: CatalogCounts | undefined
): Promise<void> {
  const expectedCounts = acceptedCounts ?? activeLibrary?.counts;
  if (!expectedCounts) {
    // A hand-edited list can end with an entry that has no URL, but it has a declared length.
    if (bodyEnd?.isInsideEntry && !bodyEnd.hasDeclaredLength) throw new SmallerLibraryError(counts);
    return;
  }

  const expectedCount = getTotalItemCount(expectedCounts);
  const lostCount = expectedCount - getTotalItemCount(counts);
  const emptiedKind = CONTENT_KINDS.find((kind) => {
    // The entries of an M3U playlist can all be reclassified, which loses none of them.
    const isReclassified = bodyEnd && lostCount * 2 < expectedCounts[kind];
    return expectedCounts[kind] > 0 && counts[kind] === 0 && !isReclassified;
  });
  if (emptiedKind || lostCount * 2 >= expectedCount || (lostCount > 0 && bodyEnd?.isInsideEntry))
    throw new SmallerLibraryError(counts, emptiedKind);
  if (!bodyEnd || !activeLibrary) return;

  const minCutCount = Math.max(
    expectedCount * MIN_CUT_RATIO,
    bodyEnd.hasDeclaredLength ? MIN_DECLARED_CUT_COUNT : 0
  );
  if (lostCount < minCutCount) return;
  // A damaged catalog must not prevent its own replacement.
  const missingTailCount = await countMissingTail(activeLibrary.database, database).catch(
    createErrorLogger('countMissingTail')
  );
  if ((missingTailCount ?? 0) >= minCutCount) throw new SmallerLibraryError(counts);
}
