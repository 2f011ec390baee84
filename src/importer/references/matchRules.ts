import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { findListings, findListingsByNameKey, type Listing } from '~/db/catalog/listings';
import type { Database } from '~/db/database';
import { parseCategoryName } from '~/iptv/names/categories';
import { areNameKeysCompatible, getNameKeyRange, hasQualifier } from '~/iptv/names/nameKeys';
import { toSearchText } from '~/iptv/searchText';

import type { Description } from './descriptions';

export type MatchRule = {
  /** The field that a listing must share with the description. A `nameKey` need only be compatible. */
  field: 'id' | 'tmdbId' | 'nameKey' | 'providerName' | 'epgChannelId';
  isMatch(description: Description, listing: Listing): boolean;
};

export type Matches = Map<Description, Listing>;

// Bounds the duration of one JavaScript task.
export const DESCRIPTIONS_PER_QUERY = 100;

/** The rules that identify an item whether or not the provider has renumbered, strongest first. */
export const IDENTITY_RULES: MatchRule[] = [
  { field: 'id', isMatch: isSameEntry },
  // A movie and a series can have the same TMDB id.
  { field: 'tmdbId', isMatch: ({ kind }, listing) => listing.kind === kind },
  // The provider has corrected the TMDB id.
  { field: 'id', isMatch: hasSameNameKey },
  {
    field: 'nameKey',
    isMatch: (description, listing) =>
      hasSameNameKey(description, listing) &&
      hasQualifier(listing.nameKey) &&
      !isConflict(description.tmdbId, listing.tmdbId),
  },
  { field: 'nameKey', isMatch: ({ tmdbId }, listing) => !isConflict(tmdbId, listing.tmdbId) },
  // The item was reclassified, or its name has no key.
  {
    field: 'providerName',
    isMatch: ({ kind, nameKey, categoryName }, listing) =>
      listing.categoryName === categoryName && (listing.kind !== kind || nameKey === ''),
  },
  { field: 'epgChannelId', isMatch: ({ hasOwnEpgChannelId }) => hasOwnEpgChannelId },
];

/** Valid only while ids are stable. An id that was absent in between has been reused. */
export const RENAME_RULE: MatchRule = {
  field: 'id',
  isMatch: (description, listing) =>
    description.kind === 'live' && description.wasListed && hasSameCategory(description, listing),
};

/** Gives each description the listing of the first of `rules` that finds exactly one group. */
export async function applyRules(
  catalog: Database,
  rules: MatchRule[],
  descriptions: Description[]
): Promise<Matches> {
  const matches: Matches = new Map();
  for (const { field, isMatch } of rules) {
    const unmatched = descriptions.filter((entry) => entry[field] && !matches.has(entry));
    for (const batch of chunk(unmatched, DESCRIPTIONS_PER_QUERY)) {
      const listCandidates = await loadCandidates(catalog, field, batch);
      for (const description of batch) {
        const listings = listCandidates(description).filter((entry) => isMatch(description, entry));
        const listing = chooseListing(description, listings);
        if (listing) matches.set(description, listing);
      }
    }
  }
  return matches;
}

/** Returns a function that lists the listings which share `field` with one of `descriptions`. */
async function loadCandidates(
  catalog: Database,
  field: MatchRule['field'],
  descriptions: Description[]
): Promise<(description: Description) => Listing[]> {
  if (field === 'nameKey') {
    const nameKeys = descriptions.map(({ nameKey }) => nameKey);
    const getBareKey = ({ nameKey }: Description | Listing) => getNameKeyRange(nameKey).start;
    const namesakes = groupBy(await findListingsByNameKey(catalog, nameKeys), getBareKey);
    return (description) =>
      (namesakes[getBareKey(description)] ?? []).filter(({ nameKey }) =>
        areNameKeysCompatible(nameKey, description.nameKey)
      );
  }
  const values = compact(descriptions.map((description) => description[field]));
  const listings = await findListings(catalog, field, values);
  return (description) => listings.filter((listing) => listing[field] === description[field]);
}

/** Of several groups, only one in the same category can be the item. */
function chooseListing(description: Description, listings: Listing[]): Listing | undefined {
  if (listings.length <= 1) return listings[0];
  const preferences: ((listing: Listing) => boolean)[] = [
    (listing) => listing.providerName === description.providerName,
    (listing) => listing.categoryName === description.categoryName,
    (listing) => listing.id === description.id,
  ];
  let candidates = isOneGroup(listings)
    ? listings
    : listings.filter((listing) => hasSameCategory(description, listing));
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }
  return isOneGroup(candidates) ? candidates[0] : undefined;
}

function isOneGroup(listings: Listing[]): boolean {
  return listings.every(({ groupKey }) => groupKey === listings[0]?.groupKey);
}

/** Compares a description with the listing that has its id. */
function isSameEntry(description: Description, listing: Listing): boolean {
  const { providerName, nameKey, tmdbId, year, isNamePartial } = description;
  if (providerName === null) return true;
  if (tmdbId !== null && listing.tmdbId !== null) return tmdbId === listing.tmdbId;
  if (isNamePartial) {
    const hasTitle = toSearchText(listing.providerName).includes(toSearchText(providerName));
    return hasTitle && nameKey !== '' && !isConflict(year, listing.year);
  }
  // A renamed category can add a code to the key of an unchanged name.
  const isUnchanged =
    providerName === listing.providerName && areNameKeysCompatible(nameKey, listing.nameKey);
  return isUnchanged || hasSameNameKey(description, listing);
}

function hasSameNameKey({ nameKey }: Description, listing: Listing): boolean {
  return nameKey !== '' && nameKey === listing.nameKey;
}

function hasSameCategory(description: Description, listing: Listing): boolean {
  const getKey = ({ kind, categoryName }: Description | Listing) =>
    parseCategoryName(kind, categoryName).nameKey;
  return (
    description.categoryName === listing.categoryName ||
    areNameKeysCompatible(getKey(description), getKey(listing))
  );
}

function isConflict(value: number | null, otherValue: number | null): boolean {
  return value !== null && otherValue !== null && value !== otherValue;
}
