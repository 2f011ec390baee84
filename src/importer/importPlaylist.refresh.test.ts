import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { findHistoryEntry } from '~/db/user/history';

import { importPlaylist } from './importPlaylist';
import { savePlaylist } from './savePlaylist';
import {
  DEMO_CHANNELS,
  DEMO_MOVIES,
  DEMO_SERIES,
  demoLibrary,
} from '../../dev/provider/demoLibrary';
import { startProvider } from '../../dev/provider/startProvider';
import {
  createPlaylistForm,
  createSubscription,
  describeFirstEpisode,
  findFirstEpisode,
  listFilesContaining,
  PLAYLIST_TYPES,
  readViewerData,
  VIEWER_DATA,
} from '../../test/subscription';
import { provider } from '../../test/testProvider';

/** Drops the last item, reverses the rest, and puts `newItem` first. */
function rearrangeItems(items, newItem) {
  return [{ ...items[0], ...newItem, group: 'New' }, ...items.slice(0, -1).reverse()];
}

const REARRANGED_LIBRARY = {
  listChannels: () => [
    ...rearrangeItems(DEMO_CHANNELS.slice(0, -1), { streamId: 901, name: 'New TV' }),
    DEMO_CHANNELS.at(-1),
  ],
  listMovies: () => rearrangeItems(DEMO_MOVIES, { streamId: 902, name: 'New Movie' }),
  listSeries: () =>
    rearrangeItems(DEMO_SERIES, {
      seriesId: 903,
      name: 'New Series',
      episodes: [{ streamId: 904, season: 1, number: 1, title: '' }],
    }),
};

describe.each(PLAYLIST_TYPES)('refresh of an %s playlist', (type) => {
  it('keeps favorites, progress and locks when items are reordered, added and removed', async () => {
    const { storage, playlistId, account } = await createSubscription(type);
    account.library = REARRANGED_LIBRARY;

    await importPlaylist(storage, playlistId);

    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it("keeps an episode's id, and with it its position", async () => {
    const { storage, playlistId, account } = await createSubscription(type);
    account.library = REARRANGED_LIBRARY;

    await importPlaylist(storage, playlistId);

    const target = await describeFirstEpisode(storage, playlistId, 'Ninety Pines');
    expect(await findHistoryEntry(storage.userDatabase, playlistId, target)).toMatchObject({
      positionSec: 120,
    });
  });

  it('keeps favorites, progress and locks after an edit of the host and password', async () => {
    const { storage, playlistId, account } = await createSubscription(type);
    const newAccount = { ...account, password: 'new-password' };
    const newProvider = await startProvider();
    newProvider.accounts.push(newAccount);

    await savePlaylist(storage, createPlaylistForm(type, newProvider.url, newAccount), playlistId);
    await importPlaylist(storage, playlistId).finally(newProvider.close);

    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it('restores the favorite and the progress of a movie that returns', async () => {
    const { storage, playlistId, account } = await createSubscription(type);
    const listMovies = () => DEMO_MOVIES.filter(({ name }) => !name.startsWith('Deep Hush'));
    account.library = { ...demoLibrary, listMovies };
    await importPlaylist(storage, playlistId);
    account.library = demoLibrary;

    await importPlaylist(storage, playlistId);

    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it('fails as incomplete when it empties a kind', async () => {
    const { storage, playlistId, account } = await createSubscription(type);
    account.library = { ...demoLibrary, listMovies: () => [] };

    await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({
      code: 'incomplete',
      emptiedKind: 'movie',
    });
  });

  it('tries the custom user-agent again after the provider has refused it once', async () => {
    const { storage, playlistId, account } = await createSubscription(type);
    const form = { ...createPlaylistForm(type, provider.url, account), userAgent: 'Box/1.0' };
    await savePlaylist(storage, form, playlistId);
    provider.faults.push('403');
    await importPlaylist(storage, playlistId);

    await importPlaylist(storage, playlistId);

    expect(provider.requests.at(-1).userAgent).toBe('Box/1.0');
  });

  // Every percent-encoding of these passwords contains "Zx9".
  it.each(['Zx9-secret', 'Zx9 &=/?#%+ş'])('writes the password %j to no file', async (password) => {
    const { storage, playlistId, dataDirectory } = await createSubscription(type, password);

    await importPlaylist(storage, playlistId);
    await findFirstEpisode(storage, playlistId, 'Ninety Pines');

    expect(listFilesContaining(dataDirectory, 'deniz')).toHaveLength(2);
    expect(listFilesContaining(dataDirectory, 'Zx9')).toEqual([]);
  });
});

it('replaces a damaged catalog', async () => {
  const { storage, playlistId, dataDirectory } = await createSubscription('m3u');
  await storage.catalogs.closeDatabase(playlistId);
  const [fileName] = await storage.files.listFileNames('catalogs');
  writeFileSync(path.join(dataDirectory, 'catalogs', fileName), 'not a database'.repeat(100));

  await importPlaylist(storage, playlistId);

  expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
});
