import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import { findListings, listExclusiveEpgChannelIds, type Listing } from '~/db/catalog/listings';
import type { Database } from '~/db/database';
import type { ItemReference } from '~/db/user/itemReferences';
import { getCatalogItemId, getTargetKind } from '~/db/user/itemTargets';
import { parseCategoryName } from '~/iptv/names/categories';
import { parseChannelName } from '~/iptv/names/channels';
import { normalizeName } from '~/iptv/names/normalizeName';
import { parseTitleName } from '~/iptv/names/titles';
import { logError } from '~/utils/diagnostics';

/** What is known of an item before a refresh. */
export type Description = Omit<Listing, 'groupKey' | 'providerName'> & {
  /** Null when only the id is known. */
  providerName: string | null;
  hasOwnEpgChannelId: boolean;
  /** True when the previous catalog listed the item. */
  wasListed: boolean;
  /** True when `providerName` is from a catalog of version 1.0, which kept only the clean title. */
  isNamePartial: boolean;
};

/** Runs `readRows`. Returns no rows when the previous catalog is missing or damaged. */
export type ReadPreviousCatalog = <Row>(
  readRows: (catalog: Database) => Promise<Row[]>
) => Promise<Row[]>;

/** The fields that a listing, a description and a reference share. */
export const NAME_FIELDS = [
  'providerName',
  'categoryName',
  'year',
  'tmdbId',
  'epgChannelId',
] as const;

/** The key is not stored, so that the naming rules can change without a migration. */
function addNameKey(description: Omit<Description, 'nameKey'>): Description {
  const { kind, providerName, categoryName, epgChannelId, year } = description;
  if (providerName === null) return { ...description, nameKey: '' };
  const name = normalizeName(providerName);
  const category = parseCategoryName(kind, categoryName);
  const { nameKey } =
    kind === 'live'
      ? parseChannelName(name, category, epgChannelId)
      : parseTitleName(name, category, year);
  return { ...description, nameKey: nameKey ?? '' };
}

export function describeListing(listing: Listing): Description {
  return addNameKey({
    ...listing,
    hasOwnEpgChannelId: false,
    wasListed: true,
    isNamePartial: false,
  });
}

/**
 * Completes `references` with what the previous catalog knows of their items. An invalid row gets
 * null, so that it cannot fail every refresh.
 */
export async function describeReferences(
  references: ItemReference[],
  readPreviousCatalog: ReadPreviousCatalog
): Promise<[referenceId: number, Description | null][]> {
  const listings = await readPreviousCatalog((catalog) =>
    findListings(catalog, 'id', references.map(getCatalogItemId))
  );
  const epgChannelIds = compact(listings.map(({ epgChannelId }) => epgChannelId));
  const exclusiveIds = await readPreviousCatalog(async (catalog) =>
    epgChannelIds.length > 0 ? listExclusiveEpgChannelIds(catalog, epgChannelIds) : []
  );

  const listingsById = groupBy(listings, 'id');

  function describeReference(reference: ItemReference): Description {
    const id = getCatalogItemId(reference);
    const wasListed = reference.groupKey !== null;
    const listing = wasListed ? listingsById[id]?.[0] : undefined;
    const names = reference.providerName === null && listing ? listing : reference;
    return addNameKey({
      ...pick(names, NAME_FIELDS),
      id,
      kind: getTargetKind(reference),
      wasListed,
      isNamePartial: listing?.nameKey === '' && listing.kind !== 'live',
      hasOwnEpgChannelId: listing
        ? exclusiveIds.includes(names.epgChannelId)
        : reference.hasOwnEpgChannelId,
    });
  }

  return references.map((reference) => {
    try {
      return [reference.id, describeReference(reference)];
    } catch (error) {
      logError('describeReference', error);
      return [reference.id, null];
    }
  });
}
