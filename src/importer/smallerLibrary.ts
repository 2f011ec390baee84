import { countCatalog, getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import type { Storage } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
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

/** Returns null when the active catalog is missing or damaged, and so has nothing to lose. */
export async function countActiveCatalog(
  { catalogs }: Storage,
  playlist: Playlist
): Promise<CatalogCounts | null> {
  try {
    const counts = await countCatalog(await catalogs.getDatabase(playlist.id));
    // An API import lists no episodes; those in the active catalog were fetched on demand.
    return playlist.type === 'api' ? { ...counts, episode: 0 } : counts;
  } catch {
    return null;
  }
}
