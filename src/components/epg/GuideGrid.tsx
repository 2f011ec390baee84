import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import inRange from 'lodash/inRange';
import range from 'lodash/range';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';

import type { PagedItems } from '~/data/useCatalogQuery';
import { useClock } from '~/data/useClock';
import type { LiveChannel } from '~/db/catalog/items';
import type { OwnList } from '~/db/user/ownChannels';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime } from '~/iptv/xmltv/programmes';
import { getNowSec } from '~/utils/clock';

import { EpgPageProvider } from './EpgPageProvider';
import { formatClockTime, formatDay } from './formatGuideTime';
import {
  convertToPoints,
  getTimeX,
  getTonightSec,
  SLOT_SEC,
  type GuideGeometry,
  type GuideLayout,
} from './guideLayout';
import { GuideRow } from './GuideRow';
import { SelectedProgramme, SelectionContext, type ProgrammeSelection } from './SelectedProgramme';
import { useGuideScroll, type GuideViewport } from './useGuideScroll';
import { CatalogEmpty } from '../browse/CatalogEmpty';
import { OwnListEmpty } from '../browse/OwnListEmpty';
import { useChannelRows } from '../browse/useChannelRows';
import { CatalogError } from '../catalog/CatalogError';
import { ChannelCodesProvider } from '../catalog/ChannelBadges';
import { CategoryChips } from '../categories/CategoryChips';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { useOwnListFilter } from '../categories/useOwnListFilter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { GUIDE_HEADER_HEIGHT, useBreakpoint } from '../common/breakpoints';
import { CompactButton } from '../common/CompactButton';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { TitleBar } from '../common/TitleBar';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';
import { goBack } from '../navigation/goBack';
import { ChannelListContext, PlayInPaneContext, usePlayInPane } from '../navigation/usePlayChannel';

/** A vertical list inside a horizontal scroll view. Both scroll natively. */
export function GuideGrid({ geometry }: { geometry: GuideGeometry }) {
  const { layout, timeline } = geometry;
  const { t } = useTranslator();
  const { nowSec } = useClock();
  const filter = useCategoryFilter('live');
  const ownLists = useOwnListFilter();
  const channels = useChannelRows(filter, ownLists);
  const { viewport, slotStartSec, isNowVisible, scrollViewProps, scrollToTime } =
    useGuideScroll(geometry);
  const tonightSec = getTonightSec(nowSec);
  const offersTonight =
    isNowVisible && includesTime(viewport.renderedRange, nowSec) && nowSec < tonightSec;
  const hasRows = channels.pages.items.length > 0;
  const isExpanded = useBreakpoint() === 'expanded';
  const playInPane = usePlayInPane();
  const [selection, setSelection] = useState<ProgrammeSelection | null>(null);
  const selectionState = useMemo(() => ({ selection, setSelection }), [selection]);

  return (
    <ChannelListContext value={channels.channelList}>
      <GuideHeader chips={<CategoryChips filter={filter} ownLists={ownLists} />}>
        <CompactButton
          variant="soft"
          label={t(offersTonight ? 'epg.tonight' : 'epg.now')}
          onPress={() => scrollToTime(offersTonight ? tonightSec : getNowSec())}
        />
      </GuideHeader>
      {isExpanded && <SelectedProgramme channels={channels.pages.items} selection={selection} />}
      <OfflineBanner />
      <View className="flex-1">
        <Animated.ScrollView
          {...scrollViewProps}
          horizontal
          bounces={false}
          overScrollMode="never"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={1}>
          <View style={{ width: getTimeX(geometry, timeline.endSec) }}>
            {/* A value that loses its last view drops its native node, and with it the scroll events. */}
            <Animated.View style={{ transform: [{ translateX: viewport.scrollX }] }} />
            <TimeRuler viewport={viewport} nowSec={nowSec} />
            {hasRows && (
              <ChannelCodesProvider channels={channels.pages.items}>
                <PlayInPaneContext value={isExpanded ? playInPane : null}>
                  <SelectionContext value={isExpanded ? selectionState : null}>
                    <GuideRows
                      key={channels.listKey}
                      pages={channels.pages}
                      viewport={viewport}
                      nowSec={nowSec}
                    />
                  </SelectionContext>
                </PlayInPaneContext>
              </ChannelCodesProvider>
            )}
          </View>
        </Animated.ScrollView>
        <DayButton layout={layout} timeSec={slotStartSec} nowSec={nowSec} />
        {!hasRows && (
          <View className="absolute inset-x-0 bottom-0" style={{ top: layout.rulerHeight }}>
            <GuideStatus pages={channels.pages} ownList={ownLists.selectedOption?.list} />
          </View>
        )}
      </View>
    </ChannelListContext>
  );
}

/** `children` is the trailing control. A wide window has room for `chips` in the title's row. */
function GuideHeader({ chips, children }: { chips: ReactNode; children: ReactNode }) {
  const { t } = useTranslator();
  if (useBreakpoint() === 'compact')
    return (
      <>
        <TitleBar title={t('epg.guide')}>{children}</TitleBar>
        {chips}
      </>
    );
  return (
    <View className="flex-row items-center gap-3 px-4" style={{ height: GUIDE_HEADER_HEIGHT }}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <AppText role="heading" variant="title">
        {t('epg.guide')}
      </AppText>
      <View className="flex-1">{chips}</View>
      {children}
    </View>
  );
}

type DayButtonProps = { layout: GuideLayout; timeSec: number; nowSec: number };

/** The corner of the grid. It names the day of `timeSec`, and opens the day picker. */
function DayButton({ layout, timeSec, nowSec }: DayButtonProps) {
  const translator = useTranslator();
  const dayText = formatDay(translator, timeSec, nowSec);
  return (
    <AppPressable
      aria-label={translator.t('epg.chooseDay')}
      aria-valuetext={dayText}
      onPress={() => router.navigate({ pathname: '/sheets/guide-day', params: { timeSec } })}
      style={{ width: layout.channelColumnWidth, height: layout.rulerHeight }}
      pressedClassName="active:bg-surface"
      className="absolute left-0 top-0 flex-row items-center justify-center gap-1 bg-background px-1">
      <AppText variant="label" className="shrink" numberOfLines={1} adjustsFontSizeToFit>
        {dayText}
      </AppText>
      <Icon name="chevron-down" size={14} color="textMuted" />
    </AppPressable>
  );
}

type GuideRowsProps = { pages: PagedItems<LiveChannel>; viewport: GuideViewport; nowSec: number };

// Android's stretch effect draws the list into a texture, which cannot be this wide.
const OVERSCROLL_PROPS = Platform.select({ android: { overScrollMode: 'never' } as const });

const getChannelKey = ({ id }: LiveChannel) => id;

/** The vertical list of the grid. It is as wide as the timeline. */
function GuideRows({ pages, viewport, nowSec }: GuideRowsProps) {
  const paddingBottom = useScrollBottomPadding(true);
  const { rowHeight } = viewport.geometry.layout;
  const getRowHeight = useCallback(() => rowHeight, [rowHeight]);
  const rowProps = useMemo(() => ({ viewport, nowSec }), [viewport, nowSec]);
  return (
    <LegendList
      data={pages.items}
      extraData={rowProps}
      renderItem={({ item, index }) => (
        <EpgPageProvider channels={pages.items} rowIndex={index}>
          <GuideRow channel={item} {...rowProps} />
        </EpgPageProvider>
      )}
      keyExtractor={getChannelKey}
      getFixedItemSize={getRowHeight}
      estimatedItemSize={rowHeight}
      recycleItems
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
      {...OVERSCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

/** Explains why the grid has no rows. */
function GuideStatus({ pages, ownList }: { pages: PagedItems<LiveChannel>; ownList?: OwnList }) {
  if (pages.status === 'pending') return <RowSkeleton />;
  if (pages.status === 'error') {
    return (
      <ScrollingStatus>
        <CatalogError error={pages.error} onRetry={pages.refetch} />
      </ScrollingStatus>
    );
  }
  return ownList ? <OwnListEmpty list={ownList} /> : <CatalogEmpty kind="live" />;
}

type TimeRulerProps = { viewport: GuideViewport; nowSec: number };

/** At the largest font scale, the now badge covers the label of a mark this many points from it. */
const BADGE_OVERLAP = [-76, 28] as const;

function TimeRuler({ viewport: { geometry, renderedRange }, nowSec }: TimeRulerProps) {
  const { layout, timeline } = geometry;
  const translator = useTranslator();
  const markTimes = range(renderedRange.startSec, renderedRange.endSec, SLOT_SEC).filter(
    (timeSec) => includesTime(timeline, timeSec)
  );

  return (
    <View aria-hidden style={{ height: layout.rulerHeight }}>
      {markTimes.map((timeSec) => (
        <View
          key={timeSec}
          className="absolute bottom-1 top-2.5 border-l border-border pl-1 pt-1"
          style={{ left: getTimeX(geometry, timeSec) }}>
          {!inRange(convertToPoints(layout, timeSec - nowSec), ...BADGE_OVERLAP) && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {formatClockTime(translator, timeSec)}
            </AppText>
          )}
        </View>
      ))}
      <View
        className="absolute bottom-0 top-2.5 -ml-10 w-20 items-center"
        style={{ left: getTimeX(geometry, nowSec) }}>
        <View className="rounded-full bg-live px-2 py-1">
          <AppText variant="badge" color="onPrimary" numberOfLines={1}>
            {formatClockTime(translator, nowSec)}
          </AppText>
        </View>
        <View className="w-0.5 flex-1 bg-live" />
      </View>
    </View>
  );
}
