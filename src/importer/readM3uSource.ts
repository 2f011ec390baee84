import { createPasswordMasker, findUrlCredentials, type MaskPassword } from '~/iptv/credentials';
import { assertWithinLimit } from '~/iptv/limits';
import type { Attributes } from '~/iptv/m3u/attributes';
import { createM3uEntryMapper } from '~/iptv/m3u/entryMapper';
import { createM3uParser } from '~/iptv/m3u/parser';
import { getUserAgent } from '~/iptv/userAgents';
import { ImportError, UnexpectedBodyError } from '~/utils/errors';

import type { CatalogSourceContext, CatalogSourceResult } from './catalogSource';
import { withDownloadedFile, type DownloadedFile } from './download';
import { getPlaylistFileLocation } from './openedFiles';
import { CHUNK_BYTES, parseBody } from './parseBody';

/** A guide import selects a few of them. */
const MAX_GUIDE_COUNT = 300;

export async function readM3uSource(context: CatalogSourceContext): Promise<CatalogSourceResult> {
  const url = context.secrets.m3uUrl;
  if (url === null) throw new ImportError('credentials-missing', 'secrets.m3uUrl is null');

  const maskPassword = createPasswordMasker(findUrlCredentials(url));
  const download = {
    ...context,
    url,
    userAgent: getUserAgent(context.playlist),
    onProgress: context.onDownloadProgress,
  };
  return withDownloadedFile(context.files, download, (file) =>
    readM3uFile(context, file, maskPassword)
  );
}

export async function readFileSource(context: CatalogSourceContext): Promise<CatalogSourceResult> {
  const { files, playlist, secrets, limits } = context;
  const location = context.newFileLocation ?? getPlaylistFileLocation(playlist.id);
  const byteCount = await files.getFileSize(location);
  if (byteCount === 0) throw new ImportError('file-missing', 'File has byteCount=0');
  assertWithinLimit(limits, 'maxBodyBytes', byteCount);
  context.onDownloadProgress(byteCount);

  const password = secrets.loginPassword;
  const credentials = password ? { username: playlist.username ?? '', password } : null;
  const file = { location, userAgent: getUserAgent(playlist), hasDeclaredLength: true };
  return readM3uFile(context, file, createPasswordMasker(credentials));
}

async function readM3uFile(
  context: CatalogSourceContext,
  { location, userAgent, hasDeclaredLength }: DownloadedFile,
  maskPassword: MaskPassword
): Promise<CatalogSourceResult> {
  const { writer, limits } = context;
  const mapEntry = createM3uEntryMapper(maskPassword, context.findMoveTarget);
  let entryCount = 0;
  let unmappedCount = 0;

  const parser = createM3uParser(limits, (entry, headerAttributes) => {
    assertWithinLimit(limits, 'maxEntryCount', ++entryCount);
    const catalogEntry = mapEntry(entry, headerAttributes);
    if (catalogEntry) writer.addEntry(catalogEntry);
    else unmappedCount++;
  });
  const summary = await parseBody(context, location, parser, CHUNK_BYTES.m3u);
  if (entryCount === 0) throw new UnexpectedBodyError('empty-playlist', 'Body has entryCount=0');

  for (const guideUrl of getGuideUrls(summary.headerAttributes))
    writer.addGuideUrl(maskPassword(guideUrl));
  return {
    skippedCount: summary.skippedCount + unmappedCount,
    playlistChanges: { workingUserAgent: userAgent },
    bodyEnd: { isInsideEntry: summary.endsInsideEntry, hasDeclaredLength },
  };
}

function getGuideUrls(headerAttributes: Attributes): string[] {
  const urls = [headerAttributes['url-tvg'], headerAttributes['x-tvg-url']]
    .flatMap((value) => value?.split(',') ?? [])
    .map((url) => url.trim())
    .filter((url) => /^https?:\/\//i.test(url));
  return [...new Set(urls)].slice(0, MAX_GUIDE_COUNT);
}
