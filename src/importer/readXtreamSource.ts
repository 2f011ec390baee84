import { createXtreamClient } from '~/api/xtreamClient';
import { getTotalItemCount } from '~/db/catalog/counts';
import { findApiLogin } from '~/db/user/playlistSecrets';
import type { KindFailures } from '~/db/user/schema.playlists';
import { assertWithinLimit } from '~/iptv/limits';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { getUserAgent } from '~/iptv/userAgents';
import {
  assertAccountActive,
  assertNoAccountError,
  type XtreamAccount,
} from '~/iptv/xtream/account';
import { createCategoryIndex } from '~/iptv/xtream/categories';
import { createItemMapper } from '~/iptv/xtream/itemMapper';
import { createListParser } from '~/iptv/xtream/listParser';
import { getApiUrl, getMaskedGuideUrl, type XtreamLogin } from '~/iptv/xtream/urls';
import { logError } from '~/utils/diagnostics';
import { ImportError, type ImportErrorCode } from '~/utils/errors';

import type { CatalogSourceContext, CatalogSourceResult } from './catalogSource';
import { withDownloadedFile } from './download';
import { CHUNK_BYTES, parseBody } from './parseBody';
import { runTransfer } from './scheduler';

export const LIST_ACTIONS: Record<ContentKind, { categories: string; items: string }> = {
  live: { categories: 'get_live_categories', items: 'get_live_streams' },
  movie: { categories: 'get_vod_categories', items: 'get_vod_streams' },
  series: { categories: 'get_series_categories', items: 'get_series' },
};

/** The failures that concern one list, and not the account or the connection. */
const LIST_ERROR_CODES: ImportErrorCode[] = ['refused', 'provider-unavailable', 'invalid-format'];

/** The state that the requests of one import share. */
type XtreamImport = {
  context: CatalogSourceContext;
  login: XtreamLogin;
  /** The user-agent that the provider accepted last. */
  userAgent: string;
  receivedBytes: number;
  entryCount: number;
  skippedCount: number;
};

class FalseListError extends ImportError {}

/** Signs in, then reads the categories and items of each kind. Episodes are fetched on demand. */
export async function readXtreamSource(
  context: CatalogSourceContext
): Promise<CatalogSourceResult> {
  const { playlist, writer } = context;
  const login = findApiLogin(playlist, context.secrets);
  if (!login) throw new ImportError('credentials-missing', 'secrets hold no API login');
  const userAgent = getUserAgent(playlist);
  const state = { context, login, userAgent, receivedBytes: 0, entryCount: 0, skippedCount: 0 };

  const account = await fetchAccount(state);
  assertAccountActive(account);

  const kindFailures: KindFailures = {};
  let hasChannelsOnly = false;
  for (const kind of CONTENT_KINDS) {
    context.onKindStart(kind);
    try {
      await readKind(state, kind, account);
    } catch (error) {
      if (!(error instanceof ImportError && canOmitKind(context, kind, error))) throw error;
      logError('readKind', error);
      kindFailures[kind] = error.failure;
    }
    hasChannelsOnly = Boolean(context.channelsOnly) && writer.getCounts().live > 0;
    if (hasChannelsOnly) break;
  }

  const [firstFailure] = Object.values(kindFailures);
  if (firstFailure && getTotalItemCount(writer.getCounts()) === 0)
    throw new ImportError(firstFailure.code, 'Every list is empty or failed', firstFailure);

  writer.addGuideUrl(getMaskedGuideUrl(login));
  return {
    skippedCount: state.skippedCount,
    playlistChanges: {
      hasChannelsOnly,
      kindFailures,
      workingUserAgent: state.userAgent,
      accountExpiresAt: account.expiresAt,
      maxConnectionCount: account.maxConnectionCount,
      serverTimeZone: account.serverTimeZone,
      serverUtcOffsetMinutes: account.serverUtcOffsetMinutes,
    },
  };
}

function fetchAccount(state: XtreamImport): Promise<XtreamAccount> {
  return runTransfer(state.context, (signal) =>
    createXtreamClient({
      login: state.login,
      userAgent: state.userAgent,
      onUserAgentChange(acceptedUserAgent) {
        state.userAgent = acceptedUserAgent;
      },
      timeoutMs: state.context.timeoutMs,
      signal,
    }).getAccount()
  );
}

/** An import continues without a kind that the library lacks, or that the provider has removed. */
function canOmitKind(
  { writer, activeCategories }: CatalogSourceContext,
  kind: ContentKind,
  error: ImportError
): boolean {
  if (!LIST_ERROR_CODES.includes(error.code) || writer.getCounts()[kind] > 0) return false;
  // `assertLibraryComplete` then lets the viewer decide.
  const isRemoved = error instanceof FalseListError || error.failure.httpStatus === 404;
  return isRemoved || !activeCategories.some((category) => category.kind === kind);
}

async function readKind(
  state: XtreamImport,
  kind: ContentKind,
  { liveExtension }: XtreamAccount
): Promise<void> {
  const { writer, limits, activeCategories, categorizedKinds } = state.context;

  const categoryIndex = createCategoryIndex(kind, activeCategories);
  let categoryRowCount = 0;
  const categoryCount = await readList(state, kind, 'categories', (row) => {
    assertWithinLimit(limits, 'maxEntryCount', ++categoryRowCount);
    const category = categoryIndex.addCategoryRow(row);
    if (category) writer.addCategory(category);
    return category !== null;
  });

  const mapRow = createItemMapper({ kind, login: state.login, liveExtension, categoryIndex });
  const previousEntryCount = state.entryCount;
  const itemCount = await readList(state, kind, 'items', (row) => {
    assertWithinLimit(limits, 'maxEntryCount', ++state.entryCount);
    const item = mapRow(row);
    if (item) writer.addEntry({ item });
    return item !== null;
  });
  state.skippedCount += state.entryCount - previousEntryCount - itemCount;

  // Locks apply to categories, so items without theirs would all be open.
  if (categorizedKinds.includes(kind) && categoryCount === 0 && itemCount > 0)
    throw new ImportError('incomplete', `Provider lists no categories of kind=${kind}`);
}

/** `addRow` returns false for a row that it skips. Resolves to the number of added rows. */
async function readList(
  state: XtreamImport,
  kind: ContentKind,
  list: 'categories' | 'items',
  addRow: (row: unknown) => boolean
): Promise<number> {
  const { context, login, userAgent, receivedBytes } = state;
  const action = LIST_ACTIONS[kind][list];
  let addedCount = 0;
  let hasSkippedRow = false;
  function readRow(row: unknown): void {
    if (addRow(row)) {
      addedCount++;
      return;
    }
    assertNoAccountError(row);
    hasSkippedRow = true;
  }

  const download = {
    ...context,
    url: getApiUrl(login, { action }),
    userAgent,
    onProgress(listBytes: number) {
      state.receivedBytes = receivedBytes + listBytes;
      context.onDownloadProgress(state.receivedBytes);
    },
  };
  const listType = await withDownloadedFile(context.files, download, async (file) => {
    const parser = createListParser(context.limits, readRow);
    const type = await parseBody(context, file.location, parser, CHUNK_BYTES[list]);
    state.userAgent = file.userAgent;
    return type;
  });

  if (listType === 'false')
    throw new FalseListError('provider-unavailable', `action=${action} returned false`);
  // An object without a valid row is a message such as `{"error":"Too many requests"}`.
  if (listType === 'object' && hasSkippedRow && addedCount === 0)
    throw new ImportError('provider-unavailable', `action=${action} returned an error object`);
  return addedCount;
}
