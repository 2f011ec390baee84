import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect } from 'react';

import type { LiveChannel } from '~/db/catalog/items';
import { listGuideCandidates, type GuideCandidates } from '~/db/epg/guideChannels';
import {
  findGuideRange,
  findProgrammeDetails,
  listProgrammes,
  type GuideRange,
} from '~/db/epg/programmes';
import {
  findNowNext,
  floorTime,
  GUIDE_DAY_COUNT,
  removeOverlaps,
  type NowNext,
  type Programme,
  type ProgrammeDetails,
  type TimeRange,
} from '~/iptv/xmltv/programmes';
import { DAY_SEC, getNowSec } from '~/utils/clock';

import { getCachedShortEpg, useHasShortEpg, useShortEpg } from './query.shortEpg';
import { useCatalogAccess } from './useCatalogAccess';
import { useClock } from './useClock';
import { useEpgAccess, type EpgAccess } from './useEpgAccess';

/** `key` identifies `channels` in a query key. */
export type EpgPage = { key: string; channels: LiveChannel[] };

/** The rows of one page share one query. */
export const EpgPageContext = createContext<EpgPage | null>(null);

const NOW_NEXT_WINDOW_SEC = 30 * 60;
const NO_PROGRAMMES: Programme[] = [];

function getGuideRangeQuery({ getUntranslatedKey, openScope }: EpgAccess) {
  return queryOptions({
    queryKey: getUntranslatedKey('range'),
    async queryFn() {
      const scope = await openScope();
      return scope && findGuideRange(scope);
    },
  });
}

/** The first and the last start time of the XMLTV guide. The result is null without one. */
export function useGuideRange(): UseQueryResult<GuideRange | null> {
  return useQuery(getGuideRangeQuery(useEpgAccess()));
}

export function useHasGuide(): boolean {
  const { nowSec } = useClock();
  const guideEndSec = useGuideRange().data?.endSec ?? 0;
  return useHasShortEpg(useEpgAccess()) || guideEndSec > nowSec - GUIDE_DAY_COUNT * DAY_SEC;
}

/** True while XMLTV or the short EPG has programmes ahead. Undefined while loading. */
export function useHasCurrentGuide(): boolean | undefined {
  const { nowSec } = useClock();
  const { data: guideRange, isPending } = useGuideRange();
  const hasShortEpg = useHasShortEpg(useEpgAccess());
  return isPending ? undefined : hasShortEpg || (guideRange?.matchedEndSec ?? 0) > nowSec;
}

/** True when there is an XMLTV guide to choose a channel from. */
export function useHasGuideChannels(): boolean {
  return Boolean(useGuideRange().data);
}

/** The result is null without an XMLTV guide. */
export function useGuideCandidates(
  channel: LiveChannel,
  search: string
): UseQueryResult<GuideCandidates | null> {
  const epgAccess = useEpgAccess();
  const catalogAccess = useCatalogAccess();
  return useQuery({
    ...catalogAccess.getQueryOptions('epg', ['candidates', channel.id, search]),
    // The current programmes are read again for each opening.
    gcTime: 0,
    async queryFn() {
      const epgScope = await epgAccess.openScope();
      const query = { channel, search, nowSec: getNowSec() };
      return epgScope && listGuideCandidates(epgScope, await catalogAccess.openScope(), query);
    },
  });
}

/** Returns the programmes that overlap `range` and the one after them, or undefined while loading. */
export function useProgrammes(
  channel: LiveChannel,
  range: TimeRange,
  nowSec: number
): Programme[] | undefined {
  const access = useEpgAccess();
  const { programmes: storedProgrammes, hasChoice } = useStoredProgrammes(access, channel, range);
  const { data: guideRange, isPending } = useQuery(getGuideRangeQuery(access));
  // A failed refresh keeps the previous guide, also after its last programme.
  const needsShortEpg =
    access.isApiPlaylist && !isPending && !hasChoice && (guideRange?.matchedEndSec ?? 0) < nowSec;
  const shortEpg = useShortEpg(access, channel, needsShortEpg, nowSec);

  if (!needsShortEpg) return storedProgrammes;
  return storedProgrammes && shortEpg && removeOverlaps([...storedProgrammes, ...shortEpg]);
}

function useStoredProgrammes(
  access: EpgAccess,
  channel: LiveChannel,
  range: TimeRange
): { programmes: Programme[] | undefined; hasChoice: boolean } {
  const page = use(EpgPageContext) ?? { key: channel.id, channels: [channel] };
  const { data, isError } = useQuery({
    queryKey: access.getQueryKey('programmes', range, page.key),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    async queryFn() {
      const scope = await access.openScope();
      if (!scope) return null;
      const byChannelId = await listProgrammes(scope, page.channels, range);
      return { range, byChannelId, chosenGroupKeys: [...scope.choices.keys()] };
    },
  });

  if (isError || data === null) return { programmes: NO_PROGRAMMES, hasChoice: false };
  // The previous result is a placeholder only for a `range` that overlaps or adjoins its own.
  const isAdjacent =
    data && data.range.startSec <= range.endSec && data.range.endSec >= range.startSec;
  return {
    programmes: isAdjacent ? data.byChannelId[channel.id] : undefined,
    hasChoice: data?.chosenGroupKeys.includes(channel.groupKey) ?? false,
  };
}

/** Re-renders on each minute, and when the programme changes. */
export function useNowNext(
  channel: LiveChannel
): NowNext & { nowSec: number; hasNoGuide: boolean } {
  const { nowSec, scheduleTick } = useClock();
  const startSec = floorTime(nowSec, NOW_NEXT_WINDOW_SEC);
  const endSec = startSec + NOW_NEXT_WINDOW_SEC;
  const programmes = useProgrammes(channel, { startSec, endSec }, nowSec);
  const { current, next } = findNowNext(programmes ?? NO_PROGRAMMES, nowSec);

  const changeSec = Math.min(current?.endSec ?? next?.startSec ?? endSec, endSec);
  useEffect(() => scheduleTick(changeSec), [scheduleTick, changeSec]);

  return { current, next, nowSec, hasNoGuide: programmes?.length === 0 };
}

export function useProgrammeDetails(
  channel: LiveChannel,
  startSec: number
): UseQueryResult<ProgrammeDetails | null> {
  const access = useEpgAccess();
  return useQuery({
    queryKey: access.getQueryKey('details', channel.id, startSec),
    async queryFn({ client }) {
      const scope = await access.openScope();
      const storedProgramme = scope && (await findProgrammeDetails(scope, channel, startSec));
      const listings = getCachedShortEpg(client, access, channel.id);
      return storedProgramme ?? listings.find((listing) => listing.startSec === startSec) ?? null;
    },
  });
}
