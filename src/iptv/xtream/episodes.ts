import uniqBy from 'lodash/uniqBy';

import { createPasswordMasker } from '../credentials';
import { parseEpisodeName, parseEpisodeRemainder } from '../episodeNames';
import { createEpisodeKey } from '../ids';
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
  readText,
  readTimeSec,
  type JsonObject,
} from './fields';
import { getMaskedStreamUrlPrefix, type XtreamLogin } from './urls';

export type XtreamEpisode = Omit<EpisodeRecord, 'seriesId' | 'streamOptions'> & {
  imageUrl: string | null;
  synopsis: string | null;
  /** `YYYY-MM-DD`. */
  airDate: string | null;
  /** Unix time. */
  addedAtSec: number | null;
};

type UnkeyedEpisode = Omit<XtreamEpisode, 'key'>;

/** `groupSeason` and `index` are the row's position in `episodes`. */
type PositionedRow = { row: JsonObject; groupSeason: number | null; index: number };

const DATE_PATTERN = /^(?:19|20)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;

/** Reads a `get_series_info` response. Drops rows that have no id or repeat one. */
export function parseEpisodes(response: unknown, login: XtreamLogin): XtreamEpisode[] {
  const maskPassword = createPasswordMasker(login);
  const urlPrefix = getMaskedStreamUrlPrefix(login, 'series');

  function mapRow({ row, groupSeason, index }: PositionedRow): UnkeyedEpisode | null {
    const streamId = readId(row.id);
    if (streamId === null) return null;
    const info = readObject(row.info);
    const title = maskPassword(readName(row.title) ?? '');
    // Most titles repeat the series name and the episode code.
    const episodeName = parseEpisodeName(title, 'videoFile');
    return {
      season: readNonNegativeInteger(row.season) ?? groupSeason ?? episodeName?.season ?? 1,
      number: readNonNegativeInteger(row.episode_num) ?? episodeName?.number ?? index + 1,
      title: episodeName ? parseEpisodeRemainder(episodeName.remainder).title : title,
      streamUrl: `${urlPrefix}${streamId}.${readExtension(row.container_extension)}`,
      durationSec: readPositiveInteger(info.duration_secs),
      imageUrl: readImageUrl(info.movie_image, maskPassword),
      synopsis: readName(maskPassword(readText(info.plot) ?? readText(info.overview) ?? '')),
      airDate: readAirDate(info),
      addedAtSec: readPastTimeSec(row.added),
    };
  }

  const rows = uniqBy(listEpisodeRows(readObject(response).episodes), ({ row }) => readId(row.id));
  return addKeys(rows.map(mapRow).filter((episode) => episode !== null));
}

function readAirDate(info: JsonObject): string | null {
  const date = readText(info.air_date || info.releasedate || info.release_date || info.releaseDate);
  return DATE_PATTERN.exec(date ?? '')?.[0] ?? null;
}

/** A time in the future would keep an episode new. */
function readPastTimeSec(value: unknown): number | null {
  const timeSec = readTimeSec(value);
  return timeSec !== null && timeSec * 1000 <= Date.now() ? timeSec : null;
}

function addKeys(episodes: UnkeyedEpisode[]): XtreamEpisode[] {
  const copyCounts = new Map<string, number>();
  return episodes.map((episode) => {
    const firstKey = createEpisodeKey(episode.season, episode.number);
    const ordinal = (copyCounts.get(firstKey) ?? 0) + 1;
    copyCounts.set(firstKey, ordinal);
    return { ...episode, key: createEpisodeKey(episode.season, episode.number, ordinal) };
  });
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
