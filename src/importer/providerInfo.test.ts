import { findEpisode, listSeasons } from '~/db/catalog/episodes';
import { updatePlaylist } from '~/db/user/playlists';

import { importPlaylist } from './importPlaylist';
import { ensureSeriesEpisodes, loadProviderDetails } from './providerInfo';
import { savePlaylist } from './savePlaylist';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { createPlaylistForm } from '../../test/subscription';
import { getDemoPlaylistUrl, provider } from '../../test/testProvider';
import {
  addApiPlaylist,
  addM3uPlaylist,
  createTestStorage,
  openScope,
} from '../../test/testStorage';

const SERIES_ID = 'series:302';
const SEASONS = [
  { season: 1, episodeCount: 6 },
  { season: 2, episodeCount: 6 },
];
const MOVIE = { kind: 'movie', itemId: 'movie:201' };

let storage;
let playlistId;

beforeEach(async () => {
  storage = await createTestStorage();
  playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  provider.requests.length = 0;
});

async function openSeries() {
  await ensureSeriesEpisodes(storage, playlistId, SERIES_ID);
  return listSeasons(await openScope(storage, playlistId), SERIES_ID);
}

it('fetches the episodes of a series when it opens', async () => {
  expect(await openSeries()).toEqual(SEASONS);
});

it('lists cached episodes while the provider is unreachable', async () => {
  await openSeries();
  await provider.close();

  expect(await openSeries()).toEqual(SEASONS);
});

it('sends one request for concurrent reads of episodes and details', async () => {
  await Promise.all([
    openSeries(),
    openSeries(),
    loadProviderDetails(storage, playlistId, { kind: 'series', itemId: SERIES_ID }),
  ]);

  expect(provider.requests).toHaveLength(1);
});

it('fetches the episodes again after a failure', async () => {
  provider.faults.push('403', '403');
  await expect(openSeries()).rejects.toMatchObject({ code: 'refused' });

  expect(await openSeries()).toEqual(SEASONS);
});

it('fetches the episodes again after an empty response', async () => {
  provider.bodiesByAction.set('get_series_info', '[]');
  await openSeries();
  provider.bodiesByAction.clear();

  expect(await openSeries()).toEqual(SEASONS);
});

it('reports an account that has expired since the import', async () => {
  provider.bodiesByAction.set('get_series_info', '{"user_info":{"auth":1,"status":"Expired"}}');

  await expect(openSeries()).rejects.toMatchObject({ code: 'expired' });
});

it("keeps an episode's id across a refresh", async () => {
  await openSeries();
  await importPlaylist(storage, playlistId);
  await openSeries();

  const match = await findEpisode(await openScope(storage, playlistId), 'series:302;s1e2');

  expect(match.episode).toMatchObject({ season: 1, number: 2, title: 'Fog Signal' });
});

it('stores the episodes in a catalog that became active during their fetch', async () => {
  // A fetch reads the login after it has opened the catalog.
  jest.spyOn(storage.secrets, 'getSecret').mockImplementationOnce(async (key) => {
    await importPlaylist(storage, playlistId);
    return storage.secrets.getSecret(key);
  });

  expect(await openSeries()).toEqual(SEASONS);
  expect(provider.requests.filter(({ url }) => url.includes('get_series_info'))).toHaveLength(2);
});

it("fetches episodes with the catalog's login after an edit that imported nothing", async () => {
  const otherAccount = { username: 'ada', password: 'other' };
  await savePlaylist(storage, createPlaylistForm('api', provider.url, otherAccount), playlistId);

  expect(await openSeries()).toEqual(SEASONS);
});

it('fetches episodes after a change to an M3U link that imported nothing', async () => {
  const form = { name: 'Home', type: 'm3u', m3uUrl: 'http://other.example/a.m3u' };
  await savePlaylist(storage, form, playlistId);

  expect(await openSeries()).toEqual(SEASONS);
});

it('returns cached movie details while the provider is unreachable', async () => {
  await loadProviderDetails(storage, playlistId, MOVIE);
  await provider.close();

  expect(await loadProviderDetails(storage, playlistId, MOVIE)).toMatchObject({
    genres: ['Drama'],
    rating: 7.4,
  });
});

it('returns no details for an M3U playlist', async () => {
  const m3uPlaylistId = await addM3uPlaylist(storage, getDemoPlaylistUrl(), 'Link');

  expect(await loadProviderDetails(storage, m3uPlaylistId, MOVIE)).toBeNull();
});

it("decodes details with the playlist's text encoding", async () => {
  await updatePlaylist(storage.userDatabase, playlistId, { textEncoding: 'windows-1254' });
  const body = Buffer.from('{"info":{"genre":"Sava\xfe"}}', 'latin1');
  provider.bodiesByPath.set('/player_api.php', body);

  expect(await loadProviderDetails(storage, playlistId, MOVIE)).toMatchObject({
    genres: ['Savaş'],
  });
});
