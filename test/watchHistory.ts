import { listSeasonEpisodes } from '~/db/catalog/episodeProgress';
import { findItemsByTitle } from '~/db/catalog/itemPages';
import { markWatched, saveHistoryEntry } from '~/db/user/history';
import { describeEpisode, describeItem } from '~/db/user/itemTargets';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { isFinished } from '~/playback/resume';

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
    const episodes = await listSeasonEpisodes(scope, series, season);
    return episodes.map((episode) => describeEpisode(series, episode));
  }

  function savePosition(target, positionSec = DURATION_SEC) {
    const progress = { positionSec, durationSec: DURATION_SEC };
    return saveHistoryEntry(userDatabase, playlistId, target, {
      ...progress,
      finished: isFinished(progress),
      updatedAt: new Date(++timeMs).toISOString(),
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
    async markSeasonWatched(title, season) {
      await markWatched(userDatabase, playlistId, await listEpisodeTargets(title, season));
    },
  };
}
