import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openStorage } from '~/db/storage';
import { recoverStorage } from '~/importer/recoverStorage';

import { importGuide } from './importGuide';
import { importSource } from './importSource';
import type { InspectOptions } from './options';
import { createReport } from './report';
import { saveViewerData } from './viewerData';
import { createNodeStorageServices } from '../node/createNodeStorageServices';

export async function inspectPlaylist(options: InspectOptions): Promise<object> {
  const dataDirectory =
    options.dataDirectory ?? (await mkdtemp(path.join(tmpdir(), 'seyir-inspect-')));
  try {
    const storage = await openStorage(createNodeStorageServices(dataDirectory));
    await recoverStorage(storage);
    const playlist = await importSource(storage, options);
    await importGuide(storage, playlist.playlistId, options);
    await saveViewerData(storage, playlist.playlistId, options);
    return await createReport(storage, playlist, options);
  } finally {
    if (!options.dataDirectory) await rm(dataDirectory, { recursive: true });
  }
}
