import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { findListings, type Listing } from '~/db/catalog/listings';
import type { Database } from '~/db/database';
import { isAdultGroup } from '~/iptv/keywords';
import { areNameKeysCompatible } from '~/iptv/names/nameKeys';

import type { Description, ReadPreviousCatalog } from './descriptions';
import { DESCRIPTIONS_PER_QUERY, type Matches } from './matchRules';

/**
 * Omits each uncertain match with a listing that the previous catalog had beside the item. While
 * the provider omits `Kum (1984)`, its reference would otherwise pass to another movie named `Kum`.
 */
export async function omitNamesakes(
  newCatalog: Database,
  readPreviousCatalog: ReadPreviousCatalog,
  matches: Matches
): Promise<Matches> {
  const remainingMatches = new Map(matches);
  const changedMatches = [...matches].filter(([description, listing]) =>
    hasChanged(description, listing)
  );
  for (const batch of chunk(changedMatches, DESCRIPTIONS_PER_QUERY)) {
    const uncertainMatches = batch.filter(([description, listing]) =>
      isUncertain(description, listing)
    );
    const nameKeys = uncertainMatches.map(([, { nameKey }]) => nameKey);
    const readNamesakes = (catalog: Database) => findListings(catalog, 'nameKey', nameKeys);
    const previousListings = groupBy(await readPreviousCatalog(readNamesakes), 'nameKey');
    const newListings = groupBy(await readNamesakes(newCatalog), 'nameKey');

    for (const [description, { nameKey }] of uncertainMatches) {
      const otherListings = (previousListings[nameKey] ?? []).filter(
        ({ id }) => !description.wasListed || id !== description.id
      );
      // A renamed or moved item adds a listing to those of the other items.
      if ((newListings[nameKey] ?? []).length <= otherListings.length)
        remainingMatches.delete(description);
    }
  }
  return remainingMatches;
}

function hasChanged(description: Description, listing: Listing): boolean {
  return (
    description.providerName !== listing.providerName ||
    description.categoryName !== listing.categoryName
  );
}

/** True when only one side has a year or code, or only `listing` is in an adult category. */
function isUncertain(description: Description, listing: Listing): boolean {
  if (description.tmdbId !== null && description.tmdbId === listing.tmdbId) return false;
  if (description.nameKey !== listing.nameKey)
    return areNameKeysCompatible(description.nameKey, listing.nameKey);
  return isAdultGroup(listing.categoryName ?? '') && !isAdultGroup(description.categoryName ?? '');
}
