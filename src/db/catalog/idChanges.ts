import { and, eq, inArray } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';

import { createEpisodeId, parseEpisodeId } from '~/iptv/ids';
import { parseStreamUrl } from '~/iptv/m3u/streamUrls';
import { CONTENT_KINDS, type CategoryRecord, type ContentKind } from '~/iptv/types';

import { selectValues, type Database } from '../database';
import { listCategories } from './categories';
import { findEpisode } from './episodes';
import { findItemsByTitle } from './itemPages';
import { findItems, type CatalogScope, type ItemByKind } from './items';
import { items } from './schema';
import { episodes } from './schema.episodes';
import {
  listReferencedEpisodes,
  listReferencedItemIds,
  type EpisodeReference,
  type IdChange,
} from '../user/catalogReferences';

type Item = ItemByKind[ContentKind];
type CatalogPair = { previousCatalog: Database; newCatalog: Database };

/**
 * Ids change when a playlist moves between M3U and the API, or its provider renumbers or regroups.
 * An id that has another name in the new catalog counts as removed and added, because a renumbering
 * reuses ids. A removed id is paired with an added one only when exactly one has the same name.
 */
export async function findIdChanges(
  userDatabase: Database,
  playlistId: string,
  catalogs: CatalogPair
): Promise<IdChange[]> {
  const { previousCatalog, newCatalog } = catalogs;
  const idChanges = await findCategoryChanges(catalogs);
  const referencedIds = await listReferencedItemIds(userDatabase, playlistId);
  const removedIds = await listExclusiveIds(previousCatalog, newCatalog, referencedIds);

  for (const kind of CONTENT_KINDS) {
    for (const item of await findItems(getFullScope(previousCatalog), kind, removedIds)) {
      const newId = await findNewItemId(catalogs, item);
      if (newId === undefined) continue;
      idChanges.push({ type: kind, previousId: item.id, newId });
      if (kind !== 'series') continue;
      for (const episode of await listReferencedEpisodes(userDatabase, playlistId, item.id)) {
        idChanges.push(await findEpisodeChange(catalogs, episode, newId));
      }
    }
  }
  return idChanges;
}

async function findCategoryChanges(catalogs: CatalogPair): Promise<IdChange[]> {
  const previousCategories = await listCategories(catalogs.previousCatalog);
  const newCategories = await listCategories(catalogs.newCatalog);
  const getName = ({ kind, name }: CategoryRecord) => `${kind};${name}`;
  const getKey = ({ id, name }: CategoryRecord) => `${id};${name}`;
  const addedByName = groupBy(differenceBy(newCategories, previousCategories, getKey), getName);

  return differenceBy(previousCategories, newCategories, getKey).flatMap((category) => {
    const newId = getOnlyId(addedByName[getName(category)] ?? []);
    return newId === undefined ? [] : { type: 'category', previousId: category.id, newId };
  });
}

async function findNewItemId(catalogs: CatalogPair, item: Item): Promise<string | undefined> {
  const title = item.kind === 'live' ? item.name : item.title;
  const matches = await findItemsByTitle(getFullScope(catalogs.newCatalog), item.kind, title);
  const addedIds = await listExclusiveIds(
    catalogs.newCatalog,
    catalogs.previousCatalog,
    matches.map(({ id }) => id)
  );
  const candidates = matches.filter(
    (match) => addedIds.includes(match.id) && getFullName(match) === getFullName(item)
  );
  const sameCategory = candidates.filter(({ categoryName }) => categoryName === item.categoryName);
  return getOnlyId(sameCategory) ?? getOnlyId(candidates);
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
  const match = await findEpisode(getFullScope(catalog), episodeId);
  const streamId = match && parseStreamUrl(match.episode.streamUrl).streamId;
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

function getFullScope(database: Database): CatalogScope {
  return { database, excludedCategoryIds: [] };
}

function getFullName(item: Item): string {
  return item.kind === 'live' ? item.name : `${item.title};${item.year};${item.label}`;
}

function getOnlyId(candidates: { id: string }[]): string | undefined {
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}
