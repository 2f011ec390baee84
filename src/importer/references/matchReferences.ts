import type { BatchItem } from 'drizzle-orm/batch';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { Listing } from '~/db/catalog/listings';
import type { Database } from '~/db/database';
import {
  createReferenceUpdate,
  readReferenceBatches,
  type ItemReference,
} from '~/db/user/itemReferences';
import { createEpisodeId, parseEpisodeId } from '~/iptv/ids';
import { createErrorLogger } from '~/utils/diagnostics';

import {
  describeReferences,
  NAME_FIELDS,
  type Description,
  type ReadPreviousCatalog,
} from './descriptions';
import { applyRules, IDENTITY_RULES } from './matchRules';
import { omitNamesakes } from './namesakes';
import { matchRenamedChannels } from './renamedChannels';

/**
 * Returns the statements that point the playlist's references at their items in `newCatalog`, and
 * unlist the others. They belong in the transaction that activates it. `previousCatalog` only adds
 * evidence: every reference describes its own item.
 */
export async function matchReferences(
  userDatabase: Database,
  playlistId: string,
  newCatalog: Database,
  previousCatalog: Database | null
): Promise<BatchItem<'sqlite'>[]> {
  const readPreviousCatalog: ReadPreviousCatalog = async (readRows) => {
    if (!previousCatalog) return [];
    return (await readRows(previousCatalog).catch(createErrorLogger('readPreviousCatalog'))) ?? [];
  };

  const descriptionsById = new Map<number, Description | null>();
  for await (const references of readReferenceBatches(userDatabase, playlistId)) {
    for (const [id, description] of await describeReferences(references, readPreviousCatalog))
      descriptionsById.set(id, description);
  }

  const descriptions = compact([...descriptionsById.values()]);
  const ruleMatches = await applyRules(newCatalog, IDENTITY_RULES, descriptions);
  const matches = await omitNamesakes(newCatalog, readPreviousCatalog, ruleMatches);
  const renames = await matchRenamedChannels(
    newCatalog,
    readPreviousCatalog,
    descriptions,
    matches
  );

  const statements: BatchItem<'sqlite'>[] = [];
  for await (const references of readReferenceBatches(userDatabase, playlistId)) {
    const changedReferences = references.flatMap((reference) => {
      const description = descriptionsById.get(reference.id);
      if (description === undefined) return [];
      if (description === null) return { ...reference, groupKey: null };
      const listing = matches.get(description) ?? renames.get(description);
      const newReference = updateReference(reference, description, listing);
      return isEqual(newReference, reference) ? [] : newReference;
    });
    if (changedReferences.length > 0)
      statements.push(createReferenceUpdate(userDatabase, changedReferences));
  }
  return statements;
}

export function updateReference(
  reference: ItemReference,
  description: Description,
  listing: Listing | undefined
): ItemReference {
  const { hasOwnEpgChannelId, epgChannelId } = description;
  const { episodeKey } = reference;
  if (!listing || (episodeKey !== null && listing.kind !== 'series'))
    return { ...reference, ...pick(description, NAME_FIELDS), hasOwnEpgChannelId, groupKey: null };

  return {
    ...reference,
    ...pick(listing, NAME_FIELDS),
    // A year or TMDB id that the provider stops sending still tells the title from a remake.
    year: listing.year ?? description.year,
    tmdbId: listing.tmdbId ?? description.tmdbId,
    hasOwnEpgChannelId: hasOwnEpgChannelId && listing.epgChannelId === epgChannelId,
    groupKey: listing.groupKey,
    ...(episodeKey === null
      ? { itemType: listing.kind, itemId: listing.id }
      : {
          seriesId: listing.id,
          itemId: createEpisodeId(listing.id, parseEpisodeId(reference.itemId).key),
        }),
  };
}
