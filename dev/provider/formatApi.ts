import { createHash } from 'node:crypto';

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import {
  EPISODE_DURATION_SEC,
  formatEpisodeName,
  type ProviderChannel,
  type ProviderEpisode,
  type ProviderLibrary,
  type ProviderMovie,
  type ProviderSeries,
  type ProviderTitle,
} from './library';
import { getArtworkUrl } from './urls';

type ApiSource = { origin: string; library: ProviderLibrary };

type ListedItem = { name: string; group: string; artwork: string | null };

/** Yields the JSON array of a list action, one row at a time. An unknown action has no rows. */
export function* formatList(source: ApiSource, action: string): Generator<string> {
  let separator = '';
  yield '[';
  for (const row of listRows(source, action)) {
    yield separator + JSON.stringify(row);
    separator = ',';
  }
  yield ']';
}

export function getMovieInfo({ origin, library }: ApiSource, streamId: number): object {
  const movie = [...library.listMovies()].find((item) => item.streamId === streamId);
  if (!movie) return { info: [] };
  return { info: getInfo(origin, movie), movie_data: getMovieFields(origin, movie) };
}

export function getSeriesInfo({ origin, library }: ApiSource, seriesId: number): object {
  const series = [...library.listSeries()].find((item) => item.seriesId === seriesId);
  if (!series) return [];
  const episodes = series.episodes.map((episode) => getEpisodeRow(origin, series, episode));
  return { seasons: [], info: getInfo(origin, series), episodes: groupBy(episodes, 'season') };
}

function listRows({ origin, library }: ApiSource, action: string): Iterable<object> {
  switch (action) {
    case 'get_live_categories':
      return listCategoryRows(library.listChannels());
    case 'get_vod_categories':
      return listCategoryRows(library.listMovies());
    case 'get_series_categories':
      return listCategoryRows(library.listSeries());
    case 'get_live_streams':
      return listItemRows(library.listChannels(), (item) => getChannelFields(origin, item));
    case 'get_vod_streams':
      return listItemRows(library.listMovies(), (item) => getMovieFields(origin, item));
    case 'get_series':
      return listItemRows(library.listSeries(), (item) => getSeriesFields(origin, item));
    default:
      return [];
  }
}

/** Depends on the name alone, so that a category keeps its id when the library changes. */
function getCategoryId(group: string): string {
  return String(createHash('sha256').update(group).digest().readUInt32BE());
}

function listCategoryRows(items: Iterable<ListedItem>): object[] {
  const groups = new Set<string>();
  for (const { group } of items) groups.add(group);
  return [...groups].map((group) => ({
    category_id: getCategoryId(group),
    category_name: group,
    parent_id: 0,
  }));
}

function* listItemRows<Item extends ListedItem>(
  items: Iterable<Item>,
  getFields: (item: Item) => object
): Generator<object> {
  const getCachedCategoryId = memoize(getCategoryId);
  let rowNumber = 0;
  for (const item of items) {
    yield {
      num: ++rowNumber,
      name: item.name,
      category_id: getCachedCategoryId(item.group),
      ...getFields(item),
    };
  }
}

function getChannelFields(origin: string, channel: ProviderChannel): object {
  return {
    stream_type: channel.isRadio ? 'radio_streams' : 'live',
    stream_id: channel.streamId,
    stream_icon: getArtworkUrl(origin, channel.artwork),
    epg_channel_id: channel.epgChannelId,
    tv_archive: channel.archiveDays > 0 ? 1 : 0,
    tv_archive_duration: String(channel.archiveDays),
  };
}

function getMovieFields(origin: string, movie: ProviderMovie): object {
  return {
    stream_type: 'movie',
    stream_id: movie.streamId,
    stream_icon: getArtworkUrl(origin, movie.artwork),
    added: movie.addedAtSec?.toString(),
    rating: movie.rating?.toString(),
    container_extension: 'mp4',
  };
}

function getSeriesFields(origin: string, series: ProviderSeries): object {
  return {
    series_id: series.seriesId,
    cover: getArtworkUrl(origin, series.artwork),
    last_modified: series.addedAtSec?.toString(),
    rating: series.rating?.toString(),
  };
}

function getBackdropUrl(origin: string, { artwork }: ListedItem): string {
  return getArtworkUrl(origin, artwork?.replace('poster-', 'backdrop-') ?? null);
}

function getInfo(origin: string, item: ProviderTitle): object {
  return {
    plot: 'A stranger arrives on the last ferry with a letter that was posted thirty years ago.',
    genre: item.group,
    cast: 'Defne Aral, Tomas Reed, Mina Okur',
    rating: String(item.rating ?? 7.4),
    backdrop_path: [getBackdropUrl(origin, item)],
  };
}

function getEpisodeRow(origin: string, series: ProviderSeries, episode: ProviderEpisode) {
  return {
    id: String(episode.streamId),
    season: episode.season,
    episode_num: episode.number,
    title: formatEpisodeName(series, episode),
    container_extension: 'mp4',
    info: {
      movie_image: getBackdropUrl(origin, series),
      duration_secs: EPISODE_DURATION_SEC,
      plot: episode.plot,
      releasedate: episode.airDate,
    },
  };
}
