import { listEpisodeOutlines } from '~/db/catalog/episodeOutlines';
import { findItemsByTitle } from '~/db/catalog/itemPages';
import { saveHistoryEntry } from '~/db/user/history';
import { describeEpisode, describeItem } from '~/db/user/itemTargets';
import { saveWatchedMarks } from '~/db/user/watchedMarks';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { isFinished, saveProgress } from '~/playback/resume';

import { openScope } from './testStorage';

const DURATION_SEC = 3600;

/** Records playback by title. Every item lasts one hour, and is played to its end by default. */
export async function openWatchHistory({ storage, playlistId }) {
  const { userDatabase } = storage;
  const scope = await openScope(storage, playlistId);
  let timeMs = Date.UTC(2020, 0);

  async function findByTitle(kind, title) {
    const [item] = await findItemsByTitle(scope, kind, title);
    return item;
  }

  async function listEpisodeTargets(title, season) {
    const series = await findByTitle('series', title);
    await ensureSeriesEpisodes(storage, playlistId, series.id);
    const outlines = await listEpisodeOutlines({ ...scope, mergesVersions: false }, [series]);
    const episodes = outlines.get(series.id).filter((episode) => episode.season === season);
    return episodes.map((episode) => describeEpisode(series, episode));
  }

  function savePosition(target, positionSec = DURATION_SEC) {
    const progress = { positionSec, durationSec: DURATION_SEC };
    const updatedAt = new Date(++timeMs).toISOString();
    return saveHistoryEntry(userDatabase, playlistId, target, {
      ...progress,
      finished: isFinished(progress),
      updatedAt,
      viewedAt: updatedAt,
    });
  }

  return {
    context: { scope, userDatabase, playlistId },
    findByTitle,
    async playMovie(title, positionSec) {
      const movie = await findByTitle('movie', title);
      await savePosition(describeItem(movie), positionSec);
    },
    async playEpisode(title, { season, number, positionSec }) {
      const targets = await listEpisodeTargets(title, season);
      await savePosition(
        targets.findLast((target) => target.number === number),
        positionSec
      );
    },
    /** Plays one second, from `startPositionSec`. */
    async openEpisode(title, { season, number, startPositionSec = 0 }) {
      const targets = await listEpisodeTargets(title, season);
      const target = targets.find((candidate) => candidate.number === number);
      const progress = { positionSec: startPositionSec + 1, durationSec: DURATION_SEC };
      await saveProgress(userDatabase, playlistId, target, progress, { startPositionSec });
    },
    async markSeasonWatched(title, season, isWatched = true) {
      const targets = await listEpisodeTargets(title, season);
      await saveWatchedMarks(userDatabase, playlistId, {
        targets,
        isWatched,
        mergesVersions: true,
      });
    },
    listEpisodeTargets,
  };
}
