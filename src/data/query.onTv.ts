import type { LiveChannel } from '~/db/catalog/items';
import type { MatchCount } from '~/db/catalog/search';
import { floorTime } from '~/iptv/xmltv/programmes';
import { groupByPeriod, type PeriodGroup } from '~/reminders/periods';
import {
  countHiddenProgrammes,
  isWatchable,
  ON_TV_LIMITS,
  searchOnTv,
} from '~/reminders/searchOnTv';
import { HOUR_SEC } from '~/utils/clock';

import { applyListOptions, type ListOptions } from './query.items';
import { useCatalogQuery } from './useCatalogQuery';
import { useClock } from './useClock';
import { useEpgAccess } from './useEpgAccess';

export type OnTv = MatchCount & {
  isPending: boolean;
  error: Error | null;
  refetch: () => void;
  /** False without an XMLTV guide. */
  hasGuide: boolean;
  groups: PeriodGroup[];
  eventChannels: LiveChannel[];
};

/** Regroups its results on each minute, and searches again on each hour. */
export function useOnTv(
  search: string,
  options: ListOptions & { limitPerPeriod: number },
  enabled = true
): OnTv {
  const epgAccess = useEpgAccess();
  const { nowSec } = useClock();
  const { data, isPending, error, refetch } = useCatalogQuery({
    area: 'epg',
    keyParts: ['onTv', epgAccess.getQueryKey(), search, options, floorTime(nowSec, HOUR_SEC)],
    enabled,
    async read(scope) {
      const epgScope = await epgAccess.openScope();
      const results = await searchOnTv(epgScope, applyListOptions(scope, options), {
        text: search,
        nowSec,
        limitPerPeriod: options.limitPerPeriod,
      });
      return { ...results, hasGuide: epgScope !== null };
    },
  });

  const { eventChannels = [], hasMoreMatches = false, hasGuide = false } = data ?? {};
  const matches = data?.matches.filter((match) => isWatchable(match, nowSec)) ?? [];
  return {
    isPending,
    error,
    refetch: () => void refetch(),
    hasGuide,
    groups: groupByPeriod(matches, nowSec),
    eventChannels,
    matchCount: matches.length + eventChannels.length,
    hasMoreMatches,
  };
}

/** Returns 0 until the programmes have been counted. */
export function useHiddenProgrammeCount(search: string, enabled: boolean): number {
  const epgAccess = useEpgAccess();
  const { nowSec } = useClock();
  const query = { text: search, nowSec, limitPerPeriod: ON_TV_LIMITS.preview };
  const { data = 0 } = useCatalogQuery({
    area: 'epg',
    keyParts: [
      'hiddenProgrammeCount',
      epgAccess.getQueryKey(),
      search,
      floorTime(nowSec, HOUR_SEC),
    ],
    enabled,
    read: async (scope) => countHiddenProgrammes(await epgAccess.openScope(), scope, query),
  });
  return data;
}
