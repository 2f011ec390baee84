import uniqBy from 'lodash/uniqBy';

import { findListings, findListingsByNameKey, sampleChannelListings } from '~/db/catalog/listings';
import type { Database } from '~/db/database';

import { describeListing, type Description, type ReadPreviousCatalog } from './descriptions';
import { applyRules, IDENTITY_RULES, RENAME_RULE, type Matches } from './matchRules';

const SAMPLE_CHANNEL_COUNT = 200;

// A provider adds a few channels again under new ids every day, which is no renumbering.
const MAX_MOVED_RATIO = 0.1;

/**
 * Matches the channels of `descriptions` that kept only their id and category. `matches` and a
 * sample of the previous catalog show whether the provider has renumbered instead.
 */
export async function matchRenamedChannels(
  newCatalog: Database,
  readPreviousCatalog: ReadPreviousCatalog,
  descriptions: Description[],
  matches: Matches
): Promise<Matches> {
  const unmatched = descriptions.filter((description) => !matches.has(description));
  const renames = [...(await applyRules(newCatalog, [RENAME_RULE], unmatched))];
  if (renames.length === 0) return new Map();

  const newNames = renames.map(([, listing]) => listing.providerName);
  const newKeys = renames.map(([, listing]) => listing.nameKey);
  const samples = [
    ...(await readPreviousCatalog((catalog) =>
      sampleChannelListings(catalog, SAMPLE_CHANNEL_COUNT)
    )),
    // These show a renumbering of one category, which the random sample can miss.
    ...(await readPreviousCatalog((catalog) => findListings(catalog, 'providerName', newNames))),
    ...(await readPreviousCatalog((catalog) => findListingsByNameKey(catalog, newKeys))),
  ];
  const sampleMatches = await applyRules(
    newCatalog,
    IDENTITY_RULES,
    uniqBy(samples, 'id').map(describeListing)
  );

  const channelMatches = [...matches, ...sampleMatches].filter(
    ([{ kind, wasListed }]) => kind === 'live' && wasListed
  );
  // Without evidence, a renamed channel looks the same as another one that has taken its id.
  if (samples.length === 0 && channelMatches.length === 0) return new Map();
  const moves = channelMatches.filter(([description, listing]) => description.id !== listing.id);
  if (moves.length > channelMatches.length * MAX_MOVED_RATIO) return new Map();
  const reusedIds = new Set(moves.map(([, listing]) => listing.id));
  return new Map(renames.filter(([, listing]) => !reusedIds.has(listing.id)));
}
