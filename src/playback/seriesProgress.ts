import keyBy from 'lodash/keyBy';

import type { EpisodeOutline } from '~/db/catalog/episodeOutlines';
import type { EpisodeNumbering } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import type { Progress } from '~/db/user/history';
import type { EpisodeEntry } from '~/db/user/seriesHistory';
import { SPECIALS_SEASON } from '~/iptv/types';

import { getResumableProgress } from './resume';

/** What is stored for one version of a series. */
export type SeriesRecord = {
  series: Series;
  /** In playing order. */
  episodes: EpisodeOutline[];
  /** Each `itemId` is the id that the entry's episode has in this version. */
  entries: EpisodeEntry[];
  /** The entry from which the series continues. */
  start: EpisodeEntry | undefined;
  /** Undefined for a series that has no entry and is no favorite. */
  followedAt: string | undefined;
};

export type EpisodeProgress = EpisodeOutline & {
  isWatched: boolean;
  /** It is unplayed, and was added since the series was last played or became a favorite. */
  isNew: boolean;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
};

export type SeriesProgress = {
  episodes: EpisodeProgress[];
  /** The unwatched episodes, from the one to continue with. */
  upcomingEpisodes: EpisodeProgress[];
  /** The first upcoming episode, or else the next one of a second viewing. */
  currentEpisode: EpisodeProgress | null;
};

const isSpecial = ({ season }: EpisodeNumbering) => season === SPECIALS_SEASON;

function compareNumbering(first: EpisodeNumbering, second: EpisodeNumbering): number {
  return first.season - second.season || first.number - second.number;
}

export function getSeriesProgress(record: SeriesRecord): SeriesProgress {
  const episodes = listEpisodeProgress(record);
  const { start } = record;
  const sequence = omitSpecials(episodes, start);
  const remainingEpisodes = sequence.filter(
    (episode) => !start || compareNumbering(episode, start) >= 0
  );
  const upcomingEpisodes = remainingEpisodes.filter(({ isWatched }) => !isWatched);
  const currentEpisode =
    upcomingEpisodes[0] ??
    remainingEpisodes.find((episode) => start && compareNumbering(episode, start) > 0) ??
    (sequence.every(({ isWatched }) => isWatched) ? sequence[0] : undefined);
  return { episodes, upcomingEpisodes, currentEpisode: currentEpisode ?? null };
}

/** Returns the time after which an added episode is new. */
export function getNewAfterSec({
  start,
  followedAt,
}: Pick<SeriesRecord, 'start' | 'followedAt'>): number {
  const playedAt = start?.viewedAt ?? followedAt;
  return playedAt ? Date.parse(playedAt) / 1000 : Infinity;
}

function listEpisodeProgress(record: SeriesRecord): EpisodeProgress[] {
  const entriesById = keyBy(record.entries, 'itemId');
  const newAfterSec = getNewAfterSec(record);
  return record.episodes.map((episode) => {
    const entry = entriesById[episode.id];
    return {
      ...episode,
      isWatched: entry?.finished ?? false,
      isNew: !entry && (episode.addedAtSec ?? 0) > newAfterSec,
      progress: getResumableProgress(entry),
    };
  });
}

/** Keeps the special that is `start`, and those of a series that has no other season. */
function omitSpecials(
  episodes: EpisodeProgress[],
  start: EpisodeEntry | undefined
): EpisodeProgress[] {
  if (episodes.every(isSpecial)) return episodes;
  return episodes.filter((episode) => !isSpecial(episode) || episode.id === start?.itemId);
}
