import sortBy from 'lodash/sortBy';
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
import type { Storage } from '~/db/storage';
import type { ContentKind } from '~/iptv/types';

import type { InspectedPlaylist } from './importSource';
import type { InspectOptions } from './options';
import { readAllPages } from './readAllPages';

export async function createReport(
  storage: Storage,
  { playlistId, skippedCount }: InspectedPlaylist,
  options: InspectOptions
): Promise<object> {
  const database = await storage.catalogs.getDatabase(playlistId);
  const lists = options.isSummary
    ? {}
    : await readLists({ database, excludedCategoryIds: [] }, options);
  const { live, movie, series, episode } = await countCatalog(database);
  return {
    counts: {
      live,
      movies: movie,
      series,
      episodes: episode,
      epgEntries: 0,
      skipped: skippedCount,
    },
    ...lists,
  };
}

async function readLists(scope: CatalogScope, { search = '' }: InspectOptions): Promise<object> {
  const listItems = <Kind extends ContentKind>(kind: Kind) =>
    readAllPages<ItemByKind[Kind], ItemCursor>((cursor) =>
      listItemPage(scope, { kind, categoryId: null, search }, cursor)
    ).then((items) => sortBy(items, 'position'));

  const seriesList = await listItems('series');
  return {
    categories: (await listCategories(scope.database))
      .filter(({ name }) => name !== null)
      .map(({ kind, name, isAdult }) => ({ kind, name, isAdult })),
    live: (await listItems('live')).map(
      ({ id, name, categoryName, streamUrl, logoUrl, epgChannelId, streamOptions }) => ({
        id,
        name,
        category: categoryName,
        streamUrl,
        logoUrl,
        epgChannelId,
        headers: streamOptions?.headers ?? {},
        currentTitle: null,
      })
    ),
    movies: (await listItems('movie')).map(({ id, title, year, categoryName, streamUrl }) => ({
      id,
      title,
      year,
      category: categoryName,
      streamUrl,
    })),
    series: seriesList.map(({ id, title, year, categoryName }) => ({
      id,
      title,
      year,
      category: categoryName,
    })),
    episodes: (await listEpisodes(scope, seriesList)).map(
      ({ id, seriesTitle, season, number, durationSec, streamUrl }) => ({
        id,
        seriesTitle,
        season,
        number,
        durationSec,
        streamUrl,
      })
    ),
    epgEntries: [],
  };
}

async function listEpisodes(
  scope: CatalogScope,
  seriesList: Series[]
): Promise<(Episode & { seriesTitle: string })[]> {
  const episodes = [];
  for (const { id: seriesId, title: seriesTitle } of seriesList) {
    for (const { season } of await listSeasons(scope, seriesId)) {
      const seasonEpisodes = await readAllPages<Episode, EpisodeCursor>((cursor) =>
        listEpisodePage(scope, { seriesId, season }, cursor)
      );
      for (const episode of seasonEpisodes) episodes.push({ ...episode, seriesTitle });
    }
  }
  return sortBy(episodes, 'position');
}
