import { saveCountryChoice } from '~/db/user/countryChoices';
import { findPlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';

import { listGuideUrls } from './guideUrls';
import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { provider, serveBody } from '../../../test/testProvider';
import { addApiPlaylist, addM3uPlaylist, createTestStorage } from '../../../test/testStorage';
import { savePlaylist } from '../savePlaylist';

const LOGIN_QUERY = '?username=ada&password=a%26b';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

function addPlaylist(urlTvg, query = '') {
  const body = `#EXTM3U url-tvg="${urlTvg}"\n#EXTINF:-1,Kuzey\nhttp://a/1.ts\n`;
  return addM3uPlaylist(storage, serveBody(body, '/iptv/get.php') + query);
}

async function listUrls(playlistId, deviceCountries) {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  return listGuideUrls(
    storage,
    playlistId,
    await readPlaylistSecrets(storage.secrets, playlist),
    deviceCountries
  );
}

it('lists nothing for a plain playlist', async () => {
  expect(await listUrls(await addPlaylist(''))).toEqual([]);
});

it('lists the first three url-tvg guides', async () => {
  const playlistId = await addPlaylist('http://a/1,http://a/2,http://a/3,http://a/4');

  expect(await listUrls(playlistId)).toEqual(['http://a/1', 'http://a/2', 'http://a/3']);
});

it.each([
  ["the device's country while every country is kept", null, 'http://a/TR1'],
  ["a kept country, and not of the device's", ['DE', null], 'http://a/DE1'],
])('starts with the guide of %s', async (_, codes, expectedUrl) => {
  const otherUrls = Array.from({ length: 90 }, (_, index) => `http://a/${index}`);
  const playlistId = await addPlaylist([...otherUrls, 'http://a/TR1', 'http://a/DE1'].join(','));
  await saveCountryChoice(storage.userDatabase, { playlistId, codes });

  expect(await listUrls(playlistId, ['TR'])).toEqual([expectedUrl, 'http://a/0', 'http://a/1']);
});

it('lists the xmltv.php of a get.php link after url-tvg', async () => {
  const playlistId = await addPlaylist('http://a/1', LOGIN_QUERY);

  expect(await listUrls(playlistId)).toEqual([
    'http://a/1',
    `${provider.url}/iptv/xmltv.php${LOGIN_QUERY}`,
  ]);
});

it('lists xmltv.php once', async () => {
  const playlistId = await addPlaylist('http://a/xmltv.php?token=1', LOGIN_QUERY);

  expect(await listUrls(playlistId)).toEqual(['http://a/xmltv.php?token=1']);
});

it('lists only the entered guide URL', async () => {
  const playlistId = await addPlaylist('http://a/1');
  const form = { name: 'Home', type: 'm3u', m3uUrl: provider.url, epgUrl: 'http://b/1' };

  await savePlaylist(storage, form, playlistId);

  expect(await listUrls(playlistId)).toEqual(['http://b/1']);
});

it("sends the catalog's password only to its own provider after an edit", async () => {
  const playlistId = await addPlaylist('', LOGIN_QUERY);
  const m3uUrl = 'http://b/get.php?username=eve&password=other';

  await savePlaylist(storage, { name: 'Home', type: 'm3u', m3uUrl }, playlistId);

  expect(await listUrls(playlistId)).toEqual([`${provider.url}/iptv/xmltv.php${LOGIN_QUERY}`]);
});

it('lists the xmltv.php of an API playlist', async () => {
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);

  expect(await listUrls(playlistId)).toEqual([
    `${provider.url}/xmltv.php?username=demo&password=seyir-demo`,
  ]);
});
