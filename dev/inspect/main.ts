import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openStorage } from '~/db/storage';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { createTranslator } from '~/i18n/translator';
import { recoverStorage } from '~/importer/recoverStorage';
import { ImportError } from '~/utils/errors';

import { GuideImportError, importGuide } from './importGuide';
import { importSource } from './importSource';
import { parseOptions, UsageError, type InspectOptions } from './options';
import { createReport } from './report';
import { createNodeStorageServices } from '../node/createNodeStorageServices';

async function inspectPlaylist(options: InspectOptions): Promise<object> {
  const dataDirectory =
    options.dataDirectory ?? (await mkdtemp(path.join(tmpdir(), 'seyir-inspect-')));
  try {
    const storage = await openStorage(createNodeStorageServices(dataDirectory));
    await recoverStorage(storage);
    const playlist = await importSource(storage, options);
    await importGuide(storage, playlist.playlistId, options);
    return await createReport(storage, playlist, options);
  } finally {
    if (!options.dataDirectory) await rm(dataDirectory, { recursive: true });
  }
}

function describeError(error: unknown): { error: string; message: string } {
  if (error instanceof UsageError) return { error: 'invalid-format', message: error.message };
  if (error instanceof GuideImportError) return { error: error.code, message: error.message };
  if (!(error instanceof ImportError)) throw error;
  return {
    error: error.code,
    message: describeImportFailure(createTranslator('en'), error.failure).title,
  };
}

async function main(): Promise<void> {
  try {
    console.log(
      JSON.stringify(await inspectPlaylist(parseOptions(process.argv.slice(2))), null, 2)
    );
  } catch (error) {
    console.log(JSON.stringify(describeError(error)));
    process.exitCode = 1;
  }
}

void main();
