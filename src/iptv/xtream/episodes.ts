import uniqBy from 'lodash/uniqBy';

import { createPasswordMasker } from '../credentials';
import { parseEpisodeName, parseEpisodeRemainder } from '../episodeNames';
import type { EpisodeRecord } from '../types';
import { readImageUrl } from './details';
import {
  isJsonObject,
  readExtension,
  readId,
  readName,
  readNonNegativeInteger,
  readObject,
  readPositiveInteger,
  type JsonObject,
} from './fields';
import { getMaskedStreamUrlPrefix, type XtreamLogin } from './urls';

/** `key` is the episode's stream id. */
export type XtreamEpisode = Omit<EpisodeRecord, 'seriesId' | 'streamOptions'> & {
  imageUrl: string | null;
};

/** `groupSeason` and `index` are the row's position in `episodes`. */
type PositionedRow = { row: JsonObject; groupSeason: number | null; index: number };

/** Reads a `get_series_info` response. Drops rows that have no id or repeat one. */
export function parseEpisodes(response: unknown, login: XtreamLogin): XtreamEpisode[] {
  const maskPassword = createPasswordMasker(login);
  const urlPrefix = getMaskedStreamUrlPrefix(login, 'series');

  function mapRow({ row, groupSeason, index }: PositionedRow): XtreamEpisode | null {
    const streamId = readId(row.id);
    if (streamId === null) return null;
    const info = readObject(row.info);
    const title = maskPassword(readName(row.title) ?? '');
    // Most titles repeat the series name and the episode code.
    const episodeName = parseEpisodeName(title, 'videoFile');
    return {
      key: streamId,
      season: readNonNegativeInteger(row.season) ?? groupSeason ?? episodeName?.season ?? 1,
      number: readNonNegativeInteger(row.episode_num) ?? episodeName?.number ?? index + 1,
      title: episodeName ? parseEpisodeRemainder(episodeName.remainder).title : title,
      streamUrl: `${urlPrefix}${streamId}.${readExtension(row.container_extension)}`,
      durationSec: readPositiveInteger(info.duration_secs),
      imageUrl: readImageUrl(info.movie_image, maskPassword),
    };
  }

  const episodes = listEpisodeRows(readObject(response).episodes)
    .map(mapRow)
    .filter((episode) => episode !== null);
  return uniqBy(episodes, 'key');
}

/** `episodes` is an object keyed by season, an array of seasons, or a flat array of rows. */
function listEpisodeRows(episodes: unknown): PositionedRow[] {
  return listEntries(episodes).flatMap(([key, value], valueIndex) => {
    if (isJsonObject(value) && 'id' in value)
      return { row: value, groupSeason: null, index: valueIndex };
    const groupSeason = readNonNegativeInteger(key);
    return listEntries(value).map(([, row], index) => ({
      row: readObject(row),
      groupSeason,
      index,
    }));
  });
}

function listEntries(value: unknown): [string, unknown][] {
  return typeof value === 'object' && value !== null ? Object.entries(value) : [];
}
