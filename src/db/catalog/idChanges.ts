import { and, eq, inArray } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';

import { createEpisodeId, parseEpisodeId } from '~/iptv/ids';
import { findStreamId, parseStreamUrl } from '~/iptv/m3u/streamUrls';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';

import { selectValues, type Database } from '../database';
import { findEpisode } from './episodes';
import { findItemsByTitle } from './itemPages';
import { findItems, type ItemByKind } from './items';
import { items } from './schema';
import { episodes } from './schema.episodes';
import { createFullScope } from './scope';
import {
  listReferencedEpisodes,
  listReferencedItemIds,
  type CatalogChanges,
  type EpisodeReference,
  type IdChange,
} from '../user/catalogReferences';

type CatalogPair = { previousCatalog: Database; newCatalog: Database };
type Item = ItemByKind[ContentKind];

/**
 * Ids change when a playlist moves between M3U and the API, or its provider renumbers or regroups.
 * An id that has another name in the new catalog counts as removed and added, because a renumbering
 * reuses ids. A removed id is paired with an added one only when exactly one has the same name.
 */
export async function findCatalogChanges(
  userDatabase: Database,
  playlistId: string,
  catalogs: CatalogPair
): Promise<CatalogChanges> {
  const idChanges: IdChange[] = [];
  const referencedIds = await listReferencedItemIds(userDatabase, playlistId);
  const removedItems = await listRemovedItems(catalogs, referencedIds);

  for (const item of removedItems) {
    const newId = await findAddedItemId(catalogs, item, null);
    if (newId === undefined) continue;
    idChanges.push({ type: item.kind, previousId: item.id, newId });
    if (item.kind !== 'series') continue;
    for (const episode of await listReferencedEpisodes(userDatabase, playlistId, item.id)) {
      idChanges.push(await findEpisodeChange(catalogs, episode, newId));
    }
  }
  return { idChanges };
}

async function listRemovedItems(
  { previousCatalog, newCatalog }: CatalogPair,
  itemIds: string[]
): Promise<Item[]> {
  const removedIds = await listExclusiveIds(previousCatalog, newCatalog, itemIds);
  const itemLists = await Promise.all(
    CONTENT_KINDS.map((kind) => findItems(createFullScope(previousCatalog), kind, removedIds))
  );
  return itemLists.flat();
}

async function findAddedItemId(
  catalogs: CatalogPair,
  item: Item,
  categoryId: string | null
): Promise<string | undefined> {
  const title = item.kind === 'live' ? item.name : item.title;
  const matches = await findItemsByTitle(
    createFullScope(catalogs.newCatalog),
    item.kind,
    title,
    categoryId
  );
  const addedIds = await listExclusiveIds(
    catalogs.newCatalog,
    catalogs.previousCatalog,
    matches.map(({ id }) => id)
  );
  const candidates = matches.filter(
    (match) => addedIds.includes(match.id) && getFullName(match) === getFullName(item)
  );
  const sameCategory = candidates.filter(({ categoryName }) => categoryName === item.categoryName);
  const sameStream = candidates.filter((match) => getStreamUrl(match) === getStreamUrl(item));
  return getOnlyId(sameCategory) ?? getOnlyId(sameStream) ?? getOnlyId(candidates);
}

async function findEpisodeChange(
  { previousCatalog, newCatalog }: CatalogPair,
  { id, season, number }: EpisodeReference,
  newSeriesId: string
): Promise<IdChange> {
  const listedEpisode = await newCatalog
    .select({ key: episodes.key })
    .from(episodes)
    .where(
      and(
        eq(episodes.seriesId, newSeriesId),
        eq(episodes.season, season),
        eq(episodes.number, number)
      )
    )
    .get();
  // A new API catalog lists no episodes. Their keys will be their stream ids.
  const key = listedEpisode?.key ?? (await findEpisodeStreamId(previousCatalog, id));
  return { type: 'episode', previousId: id, newId: createEpisodeId(newSeriesId, key), newSeriesId };
}

async function findEpisodeStreamId(catalog: Database, episodeId: string): Promise<string> {
  const match = await findEpisode(createFullScope(catalog), episodeId);
  const streamId = match && findStreamId(parseStreamUrl(match.episode.streamUrl));
  return streamId ?? parseEpisodeId(episodeId).key;
}

/** Lists the `itemIds` of `catalog` that `otherCatalog` lacks, or has under another title. */
async function listExclusiveIds(
  catalog: Database,
  otherCatalog: Database,
  itemIds: string[]
): Promise<string[]> {
  const listTitles = (database: Database) =>
    database
      .select({ id: items.id, title: items.title })
      .from(items)
      .where(inArray(items.id, selectValues(itemIds)));
  const rows = differenceBy(
    await listTitles(catalog),
    await listTitles(otherCatalog),
    ({ id, title }) => `${id};${title}`
  );
  return rows.map(({ id }) => id);
}

function getFullName(item: Item): string {
  return item.kind === 'live' ? item.name : `${item.title};${item.year};${item.label}`;
}

function getStreamUrl(item: Item): string | null {
  return item.kind === 'series' ? null : item.streamUrl;
}

function getOnlyId(candidates: { id: string }[]): string | undefined {
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}
