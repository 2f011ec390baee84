import { createXtreamClient } from '~/api/xtreamClient';
import { findApiLogin } from '~/db/user/playlistSecrets';
import { assertWithinLimit } from '~/iptv/limits';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { getUserAgent } from '~/iptv/userAgents';
import { assertAccountActive, assertNoAccountError } from '~/iptv/xtream/account';
import { createCategoryIndex } from '~/iptv/xtream/categories';
import { createItemMapper } from '~/iptv/xtream/itemMapper';
import { createListParser } from '~/iptv/xtream/listParser';
import { getApiUrl, getMaskedGuideUrl } from '~/iptv/xtream/urls';
import { decodeChunks } from '~/utils/decodeChunks';
import { ImportError } from '~/utils/errors';

import type { CatalogSourceContext, CatalogSourceResult } from './catalogSource';
import { withDownloadedFile } from './download';
import { runTransfer } from './scheduler';

export const LIST_ACTIONS: Record<ContentKind, { categories: string; items: string }> = {
  live: { categories: 'get_live_categories', items: 'get_live_streams' },
  movie: { categories: 'get_vod_categories', items: 'get_vod_streams' },
  series: { categories: 'get_series_categories', items: 'get_series' },
};

/** Signs in, then reads the categories and items of each kind. Episodes are fetched on demand. */
export async function readXtreamSource(
  context: CatalogSourceContext
): Promise<CatalogSourceResult> {
  const { files, playlist, writer, limits, timeoutMs, signal, scheduler } = context;
  const login = findApiLogin(playlist, context.secrets);
  if (!login) throw new ImportError('credentials-missing', 'secrets hold no API login');
  let userAgent = getUserAgent(playlist);
  let receivedBytes = 0;
  let entryCount = 0;
  let skippedCount = 0;

  async function readList(url: string, onRow: (row: unknown) => void): Promise<void> {
    const previousBytes = receivedBytes;
    const onProgress = (listBytes: number) => {
      receivedBytes = previousBytes + listBytes;
      context.onDownloadProgress(receivedBytes);
    };
    const download = { url, userAgent, limits, timeoutMs, signal, scheduler, onProgress };
    await withDownloadedFile(files, download, async (file) => {
      userAgent = file.userAgent;
      const parser = createListParser(limits, onRow);
      for await (const text of decodeChunks(files.readChunks(file.location))) {
        parser.write(text);
        await context.onChunkProcessed();
      }
      parser.end();
    });
  }

  const account = await runTransfer(context, (transferSignal) =>
    createXtreamClient({
      login,
      userAgent,
      onUserAgentChange(acceptedUserAgent) {
        userAgent = acceptedUserAgent;
      },
      timeoutMs,
      signal: transferSignal,
    }).getAccount()
  );
  assertAccountActive(account);

  let hasChannelsOnly = false;
  for (const kind of CONTENT_KINDS) {
    context.onKindStart(kind);
    const categoryIndex = createCategoryIndex(kind);
    let categoryCount = 0;
    await readList(getApiUrl(login, { action: LIST_ACTIONS[kind].categories }), (row) => {
      assertWithinLimit(limits, 'maxEntryCount', ++categoryCount);
      const category = categoryIndex.addCategoryRow(row);
      if (category) writer.addCategory(category);
    });

    const { liveExtension } = account;
    const mapRow = createItemMapper({ kind, login, liveExtension, categoryIndex });
    await readList(getApiUrl(login, { action: LIST_ACTIONS[kind].items }), (row) => {
      assertWithinLimit(limits, 'maxEntryCount', ++entryCount);
      const item = mapRow(row);
      if (item) return writer.addEntry({ item });
      assertNoAccountError(row);
      skippedCount++;
    });

    hasChannelsOnly = Boolean(context.channelsOnly) && writer.getCounts().live > 0;
    if (hasChannelsOnly) break;
  }

  writer.addGuideUrl(getMaskedGuideUrl(login));
  return {
    skippedCount,
    playlistChanges: {
      hasChannelsOnly,
      workingUserAgent: userAgent,
      accountExpiresAt: account.expiresAt,
      maxConnectionCount: account.maxConnectionCount,
      serverTimeZone: account.serverTimeZone,
      serverUtcOffsetMinutes: account.serverUtcOffsetMinutes,
    },
  };
}
