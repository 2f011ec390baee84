import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { EpisodeOutline } from '~/db/catalog/episodeOutlines';
import type { EpisodeNumbering } from '~/db/catalog/episodes';
import type { Progress } from '~/db/user/history';
import type { EpisodeEntry } from '~/db/user/seriesHistory';
import { SPECIALS_SEASON } from '~/iptv/types';

import { getResumableProgress, isMarkedUnwatched } from './resume';

/** What is stored for one version of a series. */
export type SeriesRecord = {
  /** In playing order. */
  episodes: EpisodeOutline[];
  /** Each `itemId` is the id that the entry's episode has in this version. */
  entries: EpisodeEntry[];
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
  isStarted: boolean;
};

const isSpecial = ({ season }: EpisodeNumbering) => season === SPECIALS_SEASON;

function compareNumbering(first: EpisodeNumbering, second: EpisodeNumbering): number {
  return first.season - second.season || first.number - second.number;
}

export function getSeriesProgress(record: SeriesRecord): SeriesProgress {
  const episodes = listEpisodeProgress(record);
  const entries = record.entries.filter((entry) => !isMarkedUnwatched(entry));
  const start = findStartEntry(entries);
  const sequence = omitSpecials(episodes, start);
  const remainingEpisodes = sequence.filter(
    (episode) => !start || compareNumbering(episode, start) >= 0
  );
  const upcomingEpisodes = remainingEpisodes.filter(({ isWatched }) => !isWatched);
  const currentEpisode =
    upcomingEpisodes[0] ??
    remainingEpisodes.find((episode) => start && compareNumbering(episode, start) > 0) ??
    (sequence.every(({ isWatched }) => isWatched) ? sequence[0] : undefined);
  return {
    episodes,
    upcomingEpisodes,
    currentEpisode: currentEpisode ?? null,
    isStarted: entries.length > 0,
  };
}

function listEpisodeProgress({ episodes, entries, followedAt }: SeriesRecord): EpisodeProgress[] {
  const entriesById = keyBy(entries, 'itemId');
  const playedAt = max(entries.map(({ viewedAt }) => viewedAt)) ?? followedAt;
  const playedAtSec = playedAt ? Date.parse(playedAt) / 1000 : Infinity;
  return episodes.map((episode) => {
    const entry = entriesById[episode.id];
    return {
      ...episode,
      isWatched: entry?.finished ?? false,
      isNew: !entry && (episode.addedAtSec ?? 0) > playedAtSec,
      progress: getResumableProgress(entry),
    };
  });
}

/**
 * Returns the entry from which the series continues: the one that was viewed last. Marks and brief
 * playbacks count only where there is none, and a finished special never does.
 */
function findStartEntry(entries: EpisodeEntry[]): EpisodeEntry | undefined {
  const candidates = entries.filter((entry) => !(isSpecial(entry) && entry.finished));
  const finishedEntries = candidates.filter(({ finished }) => finished);
  return (
    maxBy(candidates, 'viewedAt') ??
    sortBy(finishedEntries, ['season', 'number']).at(-1) ??
    maxBy(candidates, 'updatedAt')
  );
}

/** Keeps the special that is in progress, and those of a series that has no other season. */
function omitSpecials(
  episodes: EpisodeProgress[],
  start: EpisodeEntry | undefined
): EpisodeProgress[] {
  if (episodes.every(isSpecial)) return episodes;
  return episodes.filter((episode) => !isSpecial(episode) || episode.id === start?.itemId);
}
