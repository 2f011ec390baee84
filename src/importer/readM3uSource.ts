import { createPasswordMasker, findUrlCredentials } from '~/iptv/credentials';
import { assertWithinLimit } from '~/iptv/limits';
import type { Attributes } from '~/iptv/m3u/attributes';
import { createM3uEntryMapper } from '~/iptv/m3u/entryMapper';
import { createM3uParser } from '~/iptv/m3u/parser';
import { getUserAgent } from '~/iptv/userAgents';
import { decodeChunks } from '~/utils/decodeChunks';
import { ImportError } from '~/utils/errors';

import type { CatalogSourceContext, CatalogSourceResult } from './catalogSource';
import { withDownloadedFile } from './download';

const MAX_GUIDE_COUNT = 3;

export async function readM3uSource(context: CatalogSourceContext): Promise<CatalogSourceResult> {
  const { files, playlist, writer, limits, timeoutMs, signal, scheduler } = context;
  const url = context.secrets.m3uUrl;
  if (url === null) throw new ImportError('credentials-missing', 'secrets.m3uUrl is null');

  const maskPassword = createPasswordMasker(findUrlCredentials(url));
  const mapEntry = createM3uEntryMapper(maskPassword);
  let entryCount = 0;
  let unmappedCount = 0;

  const parser = createM3uParser(limits, (entry, headerAttributes) => {
    assertWithinLimit(limits, 'maxEntryCount', ++entryCount);
    const catalogEntry = mapEntry(entry, headerAttributes);
    if (catalogEntry) writer.addEntry(catalogEntry);
    else unmappedCount++;
  });

  const download = {
    url,
    userAgent: getUserAgent(playlist),
    limits,
    timeoutMs,
    signal,
    scheduler,
    onProgress: context.onDownloadProgress,
  };
  return withDownloadedFile(files, download, async ({ location, userAgent }) => {
    for await (const text of decodeChunks(files.readChunks(location))) {
      parser.write(text);
      await context.onChunkProcessed();
    }
    const { headerAttributes, skippedCount } = parser.end();
    for (const guideUrl of getGuideUrls(headerAttributes))
      writer.addGuideUrl(maskPassword(guideUrl));
    return {
      skippedCount: skippedCount + unmappedCount,
      playlistChanges: { workingUserAgent: userAgent },
    };
  });
}

function getGuideUrls(headerAttributes: Attributes): string[] {
  const urls = [headerAttributes['url-tvg'], headerAttributes['x-tvg-url']]
    .flatMap((value) => value?.split(',') ?? [])
    .map((url) => url.trim())
    .filter((url) => /^https?:\/\//i.test(url));
  return [...new Set(urls)].slice(0, MAX_GUIDE_COUNT);
}
