import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { listCategories } from '~/db/catalog/categories';
import { countCatalog } from '~/db/catalog/counts';
import {
  listEpisodePage,
  listSeasons,
  type Episode,
  type EpisodeCursor,
} from '~/db/catalog/episodes';
import { listItemPage, type ItemCursor } from '~/db/catalog/itemPages';
import type { CatalogScope, ItemByKind, Series } from '~/db/catalog/items';
import { createFullScope } from '~/db/catalog/scope';
import { readAllPages } from '~/db/paging';
import type { Storage } from '~/db/storage';
import { checkSeriesEpisodes } from '~/importer/providerInfo';
import { parseCategoryName } from '~/iptv/names/categories';
import type { ContentKind } from '~/iptv/types';

import { createGuideReport, type GuideReport } from './guideReport';
import type { InspectedPlaylist } from './importSource';
import { listAllVersions, readItemStates, type GetItemState } from './itemStates';
import type { InspectOptions } from './options';

export async function createReport(
  storage: Storage,
  { playlistId, skippedCount }: InspectedPlaylist,
  { isSummary, search, now }: InspectOptions
): Promise<object> {
  const database = await storage.catalogs.getDatabase(playlistId);
  const scope = { ...createFullScope(database), mergesVersions: false };
  if (!isSummary) {
    for (const { id } of await listItems(scope, 'series'))
      await checkSeriesEpisodes(storage, playlistId, id);
  }

  const guide = await createGuideReport(storage, playlistId, now);
  const { live, movie, series, episode } = await countCatalog(database);
  const counts = {
    live,
    movies: movie,
    series,
    episodes: episode,
    epgEntries: guide.entryCount,
    skipped: skippedCount,
  };
  if (isSummary) return { counts };
  const getItemState = await readItemStates(storage, playlistId);
  return { counts, ...(await readLists(scope, guide, getItemState, search)) };
}

async function readLists(
  scope: CatalogScope,
  guide: GuideReport,
  getItemState: GetItemState,
  search?: string
): Promise<object> {
  const channels = await listItems(scope, 'live', search);
  const movies = await listItems(scope, 'movie', search);
  const seriesList = await listItems(scope, 'series', search);
  const currentTitles = await guide.getCurrentTitles(channels);
  return {
    categories: (await listCategories(scope.database))
      .filter(({ name }) => name !== null)
      .map(({ kind, name, isAdult }) => ({
        kind,
        name,
        isAdult,
        country: parseCategoryName(kind, name).country,
      })),
    live: channels.map((channel) => ({
      id: channel.id,
      name: channel.providerName,
      displayName: channel.cleanName,
      category: channel.categoryName,
      ...pick(channel, ['streamUrl', 'logoUrl', 'epgChannelId']),
      headers: channel.streamOptions?.headers ?? {},
      currentTitle: currentTitles.get(channel.id) ?? null,
      ...getItemState(channel),
    })),
    movies: movies.map((movie) => ({
      id: movie.id,
      title: movie.cleanName,
      year: movie.year,
      category: movie.categoryName,
      streamUrl: movie.streamUrl,
      ...getItemState(movie),
    })),
    series: seriesList.map((series) => ({
      id: series.id,
      title: series.cleanName,
      year: series.year,
      category: series.categoryName,
      ...getItemState(series),
    })),
    episodes: (await listEpisodes(scope, seriesList)).map((episode) =>
      pick(episode, ['id', 'seriesTitle', 'season', 'number', 'durationSec', 'streamUrl'])
    ),
    epgEntries: await guide.listEntries(),
  };
}

/** Returns every version in provider order, under the first category that lists it. */
async function listItems<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  search?: string
): Promise<ItemByKind[Kind][]> {
  const versions = uniqBy(await listAllVersions(scope, kind), 'id');
  if (!search) return versions;
  const matches = await readAllPages<ItemByKind[Kind], ItemCursor>((cursor) =>
    listItemPage(scope, { kind, categoryId: null, search }, cursor)
  );
  const matchedIds = new Set(matches.map(({ id }) => id));
  return versions.filter(({ id }) => matchedIds.has(id));
}

async function listEpisodes(
  scope: CatalogScope,
  seriesList: Series[]
): Promise<(Episode & { seriesTitle: string })[]> {
  const episodes = [];
  for (const { id: seriesId, cleanName: seriesTitle } of seriesList) {
    for (const { season } of await listSeasons(scope, seriesId)) {
      const seasonEpisodes = await readAllPages<Episode, EpisodeCursor>((cursor) =>
        listEpisodePage(scope, { seriesId, season }, cursor)
      );
      for (const episode of seasonEpisodes) episodes.push({ ...episode, seriesTitle });
    }
  }
  return sortBy(episodes, 'position');
}
