import uuid from 'react-native-uuid';

import { createFullScope } from '~/db/catalog/scope';
import type { Storage } from '~/db/storage';
import { saveReference } from '~/db/user/itemReferences';
import { findItemTarget } from '~/db/user/itemTargets';
import {
  listSubtitleFiles,
  updateSubtitleOffset,
  upsertSubtitleFile,
  type SubtitledItem,
  type SubtitleFile,
} from '~/db/user/subtitleFiles';
import type { SubtitleLanguage } from '~/i18n/subtitleLanguages';
import { parseUnlistedItemId } from '~/iptv/ids';
import type { FileLocation, FileService } from '~/services/files';
import { SubtitleError, type SubtitleLink } from '~/services/subtitles';
import { decodeAllChunks } from '~/utils/decodeChunks';
import { logError } from '~/utils/diagnostics';
import { HttpStatusError } from '~/utils/errors';

import { hasSrtCues, restoreTurkishLetters, shiftSrt } from './srt';

export type SubtitleChoice = Pick<SubtitleFile, 'fileId' | 'releaseName'>;

const DOWNLOAD_TIMEOUT_MS = 30_000;
const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Returns the download itself for an `offsetMs` of 0, and its shifted copy otherwise. */
export function getSubtitleLocation({
  baseName,
  offsetMs,
}: Pick<SubtitleFile, 'baseName' | 'offsetMs'>): FileLocation {
  return { directory: 'subtitles', name: `${baseName}_${offsetMs}.srt` };
}

/** Omits a row whose file is missing, so that the viewer can download it again. */
export async function listSavedSubtitles(
  { userDatabase, files }: Storage,
  item: SubtitledItem
): Promise<SubtitleFile[]> {
  const rows = await listSubtitleFiles(userDatabase, item);
  if (rows.length === 0) return [];
  const fileNames = await files.listFileNames('subtitles');
  return rows.filter((row) => fileNames.includes(getSubtitleLocation(row).name));
}

export async function findAppliedSubtitle(
  storage: Storage,
  item: SubtitledItem
): Promise<SubtitleFile | undefined> {
  return (await listSavedSubtitles(storage, item)).find(({ isApplied }) => isApplied);
}

/** A download of a title that the provider has removed has only its stored reference. */
async function saveItemReference(
  { userDatabase, catalogs }: Storage,
  { playlistId, itemType, itemId }: SubtitledItem
): Promise<number> {
  const unlistedReferenceId = parseUnlistedItemId(itemId);
  if (unlistedReferenceId !== null) return unlistedReferenceId;
  const scope = createFullScope(await catalogs.getDatabase(playlistId));
  const target = await findItemTarget(scope, itemType, itemId);
  if (!target) throw new Error(`The catalog has no itemId=${itemId}`);
  return saveReference(userDatabase, playlistId, target);
}

export async function downloadSubtitle(
  storage: Storage,
  {
    fileId,
    releaseName,
    language,
    ...item
  }: SubtitledItem & SubtitleChoice & { language: SubtitleLanguage },
  link: SubtitleLink
): Promise<void> {
  const { userDatabase, files } = storage;
  // Deleting a playlist deletes the files whose names start with its id.
  const baseName = `${item.playlistId}-${uuid.v4()}`;
  const file = { fileId, releaseName, language, baseName, offsetMs: 0, isApplied: false };
  const location = getSubtitleLocation(file);
  try {
    await fetchLink(files, link, location);
    const text = await decodeAllChunks(files.readChunks(location));
    if (!hasSrtCues(text))
      throw new SubtitleError('invalid-file', `The file of fileId=${file.fileId} has no cue`);
    // Writing also removes invalid UTF-8, after which libVLC would decode the rest as Windows-1252.
    await files.writeText(location, language === 'tr' ? restoreTurkishLetters(text) : text);
    const referenceId = await saveItemReference(storage, item);
    await upsertSubtitleFile(userDatabase, { ...file, referenceId });
  } catch (error) {
    await files.deleteFile(location);
    throw error;
  }
}

/** The VLC library has no delay property, so the engine loads a copy with shifted times. */
export async function shiftAppliedSubtitle(
  storage: Storage,
  item: SubtitledItem,
  stepMs: number
): Promise<void> {
  const { userDatabase, files } = storage;
  const file = await findAppliedSubtitle(storage, item);
  if (!file) return;

  const shiftedFile = { ...file, offsetMs: file.offsetMs + stepMs };
  if (shiftedFile.offsetMs !== 0) {
    const originalLocation = getSubtitleLocation({ ...file, offsetMs: 0 });
    const originalText = await decodeAllChunks(files.readChunks(originalLocation));
    const shiftedText = shiftSrt(originalText, shiftedFile.offsetMs);
    await files.writeText(getSubtitleLocation(shiftedFile), shiftedText);
  }
  await updateSubtitleOffset(userDatabase, shiftedFile);
  if (file.offsetMs !== 0) await files.deleteFile(getSubtitleLocation(file));
}

async function fetchLink(
  files: FileService,
  { url, headers }: SubtitleLink,
  destination: FileLocation
): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  let isTooLarge = false;

  function handleProgress(receivedBytes: number): void {
    isTooLarge = receivedBytes > MAX_FILE_BYTES;
    if (isTooLarge) controller.abort();
  }

  try {
    const { signal } = controller;
    await files.downloadFile({ url, headers, destination, signal, onProgress: handleProgress });
  } catch (error) {
    logError('fetchSubtitleLink', error);
    if (error instanceof HttpStatusError)
      throw new SubtitleError('refused', error.message, { httpStatus: error.status });
    throw isTooLarge
      ? new SubtitleError('invalid-file', `The file exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`)
      : new SubtitleError('unreachable', 'The download of link.url failed');
  } finally {
    clearTimeout(timer);
  }
}
