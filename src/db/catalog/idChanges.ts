import { and, eq, sql } from 'drizzle-orm';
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
 * A removed id is paired with an added one only when exactly one of those has the same name.
 */
export async function findIdChanges(
  userDatabase: Database,
  playlistId: string,
  catalogs: CatalogPair
): Promise<IdChange[]> {
  const idChanges = await findCategoryChanges(catalogs);
  const referencedIds = await listReferencedItemIds(userDatabase, playlistId);
  const removedIds = await listAbsentIds(catalogs.newCatalog, referencedIds);

  for (const kind of CONTENT_KINDS) {
    for (const item of await findItems(getFullScope(catalogs.previousCatalog), kind, removedIds)) {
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
  const addedByName = groupBy(differenceBy(newCategories, previousCategories, 'id'), getName);

  return differenceBy(previousCategories, newCategories, 'id').flatMap((category) => {
    const newId = getOnlyId(addedByName[getName(category)] ?? []);
    return newId === undefined ? [] : { type: 'category', previousId: category.id, newId };
  });
}

async function findNewItemId(catalogs: CatalogPair, item: Item): Promise<string | undefined> {
  const title = item.kind === 'live' ? item.name : item.title;
  const matches = await findItemsByTitle(getFullScope(catalogs.newCatalog), item.kind, title);
  const addedIds = await listAbsentIds(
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

async function listAbsentIds(catalog: Database, itemIds: string[]): Promise<string[]> {
  const rows = await catalog.values<[string]>(
    sql`SELECT value FROM ${selectValues(itemIds)} WHERE value NOT IN (SELECT id FROM ${items})`
  );
  return rows.flat();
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
