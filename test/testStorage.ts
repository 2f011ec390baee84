import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFullScope } from '~/db/catalog/scope';
import { openStorage } from '~/db/storage';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';

import { createTestStorageServices } from './createTestStorageServices';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'seyir-test-'));

afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

export function createDataDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'data-'));
}

export function createTestStorage(dataDirectory = createDataDirectory()) {
  return openStorage(createTestStorageServices(dataDirectory));
}

/** Saves and imports an M3U playlist, and returns its id. */
export async function addM3uPlaylist(storage, m3uUrl, name = 'Home') {
  const playlistId = await savePlaylist(storage, { name, type: 'm3u', m3uUrl });
  await importPlaylist(storage, playlistId);
  return playlistId;
}

/** Saves an API playlist without importing it, and returns its id. */
export function saveApiPlaylist(storage, serverUrl, { username, password }, name = 'Home') {
  return savePlaylist(storage, { name, type: 'api', serverUrl, username, password });
}

/** Saves and imports an API playlist, and returns its id. */
export async function addApiPlaylist(storage, serverUrl, credentials, name = 'Home') {
  const playlistId = await saveApiPlaylist(storage, serverUrl, credentials, name);
  await importPlaylist(storage, playlistId);
  return playlistId;
}

export async function openScope(storage, playlistId, lockedCategoryIds = []) {
  return { ...createFullScope(await storage.catalogs.getDatabase(playlistId)), lockedCategoryIds };
}

/** Deletes the catalog, as iOS does when storage runs low. */
export async function purgeCatalog(storage, playlistId) {
  await storage.catalogs.closeDatabase(playlistId);
  for (const name of await storage.files.listFileNames('catalogs'))
    await storage.files.deleteFile({ directory: 'catalogs', name });
}
