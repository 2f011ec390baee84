import { listEpisodePage } from '~/db/catalog/episodes';
import { listContinueWatching } from '~/playback/continueWatching';

import { importPlaylist } from './importPlaylist';
import { checkSeriesEpisodes } from './providerInfo';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { startProvider } from '../../dev/provider/startProvider';
import { importApiRows } from '../../test/importApiRows';
import { importEntries } from '../../test/importEntries';
import { serveEpisodes } from '../../test/serveEpisodes';
import { countLibrary, createPlaylistForm, createSubscription } from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { openScope } from '../../test/testStorage';
import { openWatchHistory } from '../../test/watchHistory';

describe('an API refresh', () => {
  it.each([
    ['Liman (2021)', 2],
    ['LIMAN (2021)', 2],
    ['Liman (2021) Dublaj', 0],
    ['Poyraz (2021)', 0],
  ])('that lists the id of Liman (2021) as %j keeps %d episodes', async (name, expectedCount) => {
    const { storage, playlistId, refreshRows } = await importApiRows([
      { id: 7, kind: 'series', name: 'Liman (2021)' },
    ]);
    serveEpisodes([1, 2]);
    await checkSeriesEpisodes(storage, playlistId, 'series:7');

    await refreshRows([{ id: 7, kind: 'series', name }]);

    const scope = await openScope(storage, playlistId);
    const page = await listEpisodePage(scope, { seriesId: 'series:7', season: 1 }, null);
    expect(page.items).toHaveLength(expectedCount);
  });

  async function countEpisodesAfterEdit(server, loginChanges) {
    const { storage, playlistId, account } = await createSubscription('api');
    const newAccount = { ...DEMO_ACCOUNT, ...account, ...loginChanges };
    server.accounts.unshift(newAccount);
    const editedForm = createPlaylistForm('api', server.url, newAccount);
    await importPlaylist(storage, playlistId, { editedForm });
    return (await countLibrary(storage, playlistId)).episode;
  }

  it('keeps the episodes after a change of the password', async () => {
    expect(await countEpisodesAfterEdit(provider, { password: 'new-secret' })).toBe(12);
  });

  it('drops the episodes of another username', async () => {
    expect(await countEpisodesAfterEdit(provider, { username: 'ada' })).toBe(0);
  });

  it('drops the episodes of another server', async () => {
    const otherProvider = await startProvider();

    const episodeCount = await countEpisodesAfterEdit(otherProvider).finally(otherProvider.close);

    expect(episodeCount).toBe(0);
  });
});

describe('an M3U refresh', () => {
  const createEntries = (numbers, group = 'Dizi') =>
    numbers.map((number) => ({ name: `Liman (2021) S01E0${number}`, kind: 'series', group }));

  async function listItemsAfterRefreshes(...entryLists) {
    const library = await importEntries(createEntries([1, 2]));
    await (await openWatchHistory(library)).playEpisode('Liman', { season: 1, number: 1 });
    for (const entries of entryLists) await library.refreshEntries(entries);
    return listContinueWatching((await openWatchHistory(library)).context, 'series');
  }

  it('makes only the added episode new', async () => {
    expect(await listItemsAfterRefreshes(createEntries([1, 2, 3]))).toMatchObject([
      { episode: { number: 2, isNew: false }, newEpisodeCount: 1 },
    ]);
  });

  it('keeps an episode new when it renames the category', async () => {
    const entryLists = [createEntries([1, 2, 3]), createEntries([1, 2, 3], 'Yerli Dizi')];

    expect(await listItemsAfterRefreshes(...entryLists)).toMatchObject([{ newEpisodeCount: 1 }]);
  });
});
