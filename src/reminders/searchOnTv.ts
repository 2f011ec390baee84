import differenceBy from 'lodash/differenceBy';

import type { LiveChannel } from '~/db/catalog/items';
import type { CatalogScope } from '~/db/catalog/scope';
import { searchEventChannels } from '~/db/catalog/search';
import type { EpgScope } from '~/db/epg/scope';
import { searchRanges, type ProgrammeMatch } from '~/db/epg/search';
import { GUIDE_DAY_COUNT } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { DAY_SEC } from '~/utils/clock';

import { getNightEndSec } from './periods';
import { getBroadcastKey } from './reminder';

export type OnTvResults = {
  matches: ProgrammeMatch[];
  eventChannels: LiveChannel[];
  /** True when a period, or `eventChannels`, was truncated. */
  hasMoreMatches: boolean;
};

/** Matches per period. Each search reads the preview; only the On TV filter reads the list. */
export const ON_TV_LIMITS = { preview: 5, list: 40 };

type OnTvQuery = { text: string; nowSec: number; limitPerPeriod: number };

export async function searchOnTv(
  epgScope: EpgScope | null,
  catalogScope: CatalogScope,
  query: OnTvQuery
): Promise<OnTvResults> {
  const { text, limitPerPeriod } = query;
  const limit = limitPerPeriod + 1;
  const periods = epgScope
    ? await searchPeriods(epgScope, catalogScope, { ...query, limitPerPeriod: limit })
    : [];
  const eventChannels = await searchEventChannels(catalogScope, text, limit);
  return {
    matches: periods.flatMap((matches) => matches.slice(0, limitPerPeriod)),
    eventChannels: eventChannels.slice(0, limitPerPeriod),
    hasMoreMatches: [...periods, eventChannels].some(({ length }) => length === limit),
  };
}

/** Counts the programmes that `searchOnTv` adds when it includes the hidden categories. */
export async function countHiddenProgrammes(
  epgScope: EpgScope | null,
  catalogScope: CatalogScope,
  query: OnTvQuery
): Promise<number> {
  const hiddenCategoryIds = new Set(catalogScope.hiddenCategoryIds);
  if (!epgScope || hiddenCategoryIds.size === 0) return 0;
  const periods = await searchPeriods(epgScope, { ...catalogScope, hiddenCategoryIds: [] }, query);
  const hiddenMatches = periods
    .flat()
    .filter(
      (match) => hiddenCategoryIds.has(match.channel.categoryId) && isWatchable(match, query.nowSec)
    );
  if (hiddenMatches.length === 0) return 0;
  // A hidden channel can have a visible version.
  const visibleMatches = (await searchPeriods(epgScope, catalogScope, query)).flat();
  return differenceBy(hiddenMatches, visibleMatches, getBroadcastKey).length;
}

/** Limits each period on its own, so that a title on many channels now does not hide later ones. */
function searchPeriods(
  epgScope: EpgScope,
  catalogScope: CatalogScope,
  { text, nowSec, limitPerPeriod: limit }: OnTvQuery
): Promise<ProgrammeMatch[][]> {
  const nightEndSec = getNightEndSec(nowSec);
  const guideEndSec = nowSec + GUIDE_DAY_COUNT * DAY_SEC;
  return searchRanges(epgScope, catalogScope, text, [
    { limit, range: { startSec: nowSec, endSec: nowSec + 1 } },
    { limit, range: { startSec: nowSec + 1, endSec: nightEndSec }, startsInRange: true },
    { limit, range: { startSec: nightEndSec, endSec: guideEndSec }, startsInRange: true },
    { limit, range: { startSec: 0, endSec: nowSec }, isReplay: true },
  ]);
}

/** False for a programme that has ended, and that no archive holds. */
export function isWatchable(
  { programme, archiveChannel }: ProgrammeMatch,
  nowSec: number
): boolean {
  if (programme.endSec > nowSec) return true;
  return archiveChannel !== null && isInArchive(archiveChannel, programme, nowSec);
}
