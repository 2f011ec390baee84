import { incrementUsedDownloadCount, saveQuotaReport } from '~/db/user/subtitleQuota';
import {
  SubtitleError,
  type QuotaReport,
  type SubtitleLink,
  type SubtitlePage,
  type SubtitleQuery,
} from '~/services/subtitles';

import { getQuotaDate, readSubtitleQuota } from './quota';
import { requestWithSession, type SubtitleContext } from './session';

/** `nextQuery` is null on the last page. */
type SubtitleSearchPage = SubtitlePage & { nextQuery: SubtitleQuery | null };

/** Searches by title when `query.tmdbId` finds nothing: providers also supply wrong ids. */
export async function searchSubtitlePage(
  context: SubtitleContext,
  query: SubtitleQuery
): Promise<SubtitleSearchPage> {
  const page = await requestWithSession(context, (session) =>
    context.client.searchSubtitles(query, session)
  );
  if (page.totalCount === 0 && query.tmdbId !== null)
    return searchSubtitlePage(context, { ...query, tmdbId: null });
  const hasNextPage = query.page < page.pageCount;
  return { ...page, nextQuery: hasNextPage ? { ...query, page: query.page + 1 } : null };
}

/** Spends one download. A failed request leaves the app's count unchanged. */
export async function requestSubtitleLink(
  context: SubtitleContext,
  fileId: number
): Promise<SubtitleLink> {
  const { storage, client } = context;
  const { remaining, limit } = await readSubtitleQuota(storage);
  if (remaining === 0) throw new SubtitleError('quota-exhausted', `limit=${limit} is reached`);

  return requestWithSession(context, async (session) => {
    async function saveReport(report: QuotaReport | undefined): Promise<void> {
      if (!report) return;
      await saveQuotaReport(storage.userDatabase, { ...report, signedIn: session !== null });
    }

    try {
      const link = await client.requestLink(fileId, session);
      await incrementUsedDownloadCount(storage.userDatabase, getQuotaDate(new Date()));
      await saveReport(link.quotaReport);
      return link;
    } catch (error) {
      if (error instanceof SubtitleError) await saveReport(error.details.quotaReport);
      throw error;
    }
  });
}
