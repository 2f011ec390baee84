import { listEpisodePage } from '~/db/catalog/episodes';
import { listQueuedDownloads } from '~/db/user/downloads';
import { describeEpisode, describeItem } from '~/db/user/itemTargets';
import { queueDownloads } from '~/downloads/queueDownloads';
import { runDownload } from '~/downloads/runDownload';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';

import { findByTitle } from './subscription';
import { openScope } from './testStorage';

/** Downloads `targets` without a runner. */
export async function saveDownloads({ storage, playlistId, services }, targets) {
  await queueDownloads(storage, playlistId, targets);
  const context = {
    storage,
    mediaTransfers: services.mediaTransfers,
    signal: new AbortController().signal,
    scheduler: { runTransfer: (transfer) => transfer() },
    onProgress() {},
  };
  for (const download of await listQueuedDownloads(storage.userDatabase))
    await runDownload(context, download);
}

export async function saveMovie(installation, title) {
  const movie = await findByTitle(installation.storage, installation.playlistId, 'movie', title);
  await saveDownloads(installation, [describeItem(movie)]);
  return movie;
}

/** Downloads the episodes of season 1 that have `numbers`. */
export async function saveEpisodes(installation, title, numbers) {
  const { storage, playlistId } = installation;
  const series = await findByTitle(storage, playlistId, 'series', title);
  await ensureSeriesEpisodes(storage, playlistId, series.id);
  const { items } = await listEpisodePage(
    await openScope(storage, playlistId),
    { seriesId: series.id, season: 1 },
    null
  );
  const episodes = items.filter(({ number }) => numbers.includes(number));
  await saveDownloads(
    installation,
    episodes.map((episode) => describeEpisode(series, episode))
  );
}
