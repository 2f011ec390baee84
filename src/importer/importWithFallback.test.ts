import { findPlaylist } from '~/db/user/playlists';

import { importWithFallback } from './importWithFallback';
import { savePlaylist } from './savePlaylist';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { getPlaylistUrl } from '../../dev/provider/urls';
import { createPlaylistForm } from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { createTestStorage } from '../../test/testStorage';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

function createPastedForm(account = DEMO_ACCOUNT) {
  return {
    ...createPlaylistForm('api', provider.url, account),
    m3uUrl: getPlaylistUrl(provider.url, account),
  };
}

it.each([
  [[], 'api'],
  [['503'], 'm3u'],
  [['403', '403'], 'm3u'],
  [['html', 'html'], 'm3u'],
])('imports a pasted link after the API faults %j as %s', async (faults, type) => {
  const playlistId = await savePlaylist(storage, createPastedForm());
  provider.faults.push(...faults);

  await importWithFallback(storage, playlistId);

  expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({
    type,
    status: 'ready',
    lastError: null,
  });
});

it('reports the failure of the API when the link fails too', async () => {
  const playlistId = await savePlaylist(
    storage,
    createPastedForm({ ...DEMO_ACCOUNT, password: 'wrong' })
  );

  await expect(importWithFallback(storage, playlistId)).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

it('keeps an API that has served the library', async () => {
  const playlistId = await savePlaylist(storage, createPastedForm());
  await importWithFallback(storage, playlistId);
  provider.faults.push('503');

  await expect(importWithFallback(storage, playlistId)).rejects.toMatchObject({
    code: 'provider-unavailable',
  });
});
