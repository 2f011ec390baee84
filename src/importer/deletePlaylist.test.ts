import { findPlaylist } from '~/db/user/playlists';
import { favorites } from '~/db/user/schema.favorites';
import { history } from '~/db/user/schema.history';
import { getMatchEntry } from '~/db/user/tmdbCache';

import { deletePlaylist } from './deletePlaylist';
import { importEpg } from './epg/importEpg';
import { recoverStorage } from './recoverStorage';
import {
  createSubscription,
  listFiles,
  readViewerData,
  VIEWER_DATA,
} from '../../test/subscription';
import { getDemoPlaylistUrl } from '../../test/testProvider';
import { addM3uPlaylist } from '../../test/testStorage';

function addSubtitleFile({ files }, playlistId) {
  return files.writeText({ directory: 'subtitles', name: `${playlistId}-1.srt` }, '1\n');
}

it('deletes the catalog, the guide and the subtitle files', async () => {
  const { storage, playlistId, dataDirectory } = await createSubscription('api');
  await importEpg(storage, playlistId);
  await addSubtitleFile(storage, playlistId);
  expect(listFiles(dataDirectory)).toHaveLength(4);

  await deletePlaylist(storage, playlistId);

  expect(listFiles(dataDirectory)).toEqual(['user/user.db']);
});

it('deletes favorites and history', async () => {
  const { storage, playlistId } = await createSubscription('api');

  await deletePlaylist(storage, playlistId);

  expect(await storage.userDatabase.select().from(favorites)).toEqual([]);
  expect(await storage.userDatabase.select().from(history)).toEqual([]);
});

it('deletes the TMDB lookups of opened titles', async () => {
  const { storage, playlistId } = await createSubscription('api');
  const entry = getMatchEntry(storage.userDatabase, 'Deep Hush');
  await entry.write(7);

  await deletePlaylist(storage, playlistId);

  expect(await entry.read()).toBeUndefined();
});

it('deletes the secrets', async () => {
  const { storage, playlistId } = await createSubscription('api');
  const { passwordRef } = await findPlaylist(storage.userDatabase, playlistId);

  await deletePlaylist(storage, playlistId);

  expect(await storage.secrets.getSecret(passwordRef)).toBeNull();
});

it("keeps another playlist's data and files", async () => {
  const { storage, playlistId, dataDirectory } = await createSubscription('m3u');
  await addSubtitleFile(storage, playlistId);
  const previousFiles = listFiles(dataDirectory);

  await deletePlaylist(storage, await addM3uPlaylist(storage, getDemoPlaylistUrl(), 'Travel'));

  expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  expect(listFiles(dataDirectory)).toEqual(previousFiles);
});

it('leaves no file after an interrupted deletion and a launch', async () => {
  const { storage, playlistId, dataDirectory } = await createSubscription('m3u');
  await addSubtitleFile(storage, playlistId);
  jest.spyOn(storage.files, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deletePlaylist(storage, playlistId);

  await recoverStorage(storage);

  expect(listFiles(dataDirectory)).toEqual(['user/user.db']);
});
