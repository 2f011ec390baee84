import { updatePlaylist } from '~/db/user/playlists';

import { deleteFiles } from './deleteFiles';
import { isRefreshDue } from './isRefreshDue';
import { savePlaylist } from './savePlaylist';
import { getDemoPlaylistUrl } from '../../test/testProvider';
import { addM3uPlaylist, createTestStorage } from '../../test/testStorage';

const HOUR_MS = 60 * 60 * 1000;

it.each([
  { ageHours: 23, isMetered: false, expected: false },
  { ageHours: 25, isMetered: false, expected: true },
  { ageHours: 25, isMetered: true, expected: false },
  { ageHours: -25, isMetered: false, expected: true },
])(
  'is $expected for ageHours=$ageHours, isMetered=$isMetered',
  async ({ ageHours, isMetered, expected }) => {
    const storage = await createTestStorage();
    const playlistId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
    const lastRefreshedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    await updatePlaylist(storage.userDatabase, playlistId, { lastRefreshedAt });

    expect(await isRefreshDue(storage, playlistId, { isMetered })).toBe(expected);
  }
);

it('is true for a purged catalog on a metered connection', async () => {
  const storage = await createTestStorage();
  const playlistId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
  await deleteFiles(storage.files, 'catalogs', () => true);

  expect(await isRefreshDue(storage, playlistId, { isMetered: true })).toBe(true);
});

it('is false for a playlist that was never imported', async () => {
  const storage = await createTestStorage();
  const playlistId = await savePlaylist(storage, {
    name: 'Home',
    type: 'm3u',
    m3uUrl: getDemoPlaylistUrl(),
  });

  expect(await isRefreshDue(storage, playlistId, { isMetered: false })).toBe(false);
});
