import { Animated, View } from 'react-native';

import { useClock } from '~/data/useClock';
import { useTranslator } from '~/i18n/useTranslator';
import type { TimeRange } from '~/iptv/xmltv/programmes';

import { DayButton } from './DayButton';
import { getTimeX, RULER_HEIGHT } from './guideLayout';
import { GuideRows } from './GuideRows';
import { GuideStatus } from './GuideStatus';
import { TimeRuler } from './TimeRuler';
import { useGuideChannels } from './useGuideChannels';
import { useGuideScroll } from './useGuideScroll';
import { CategoryChips } from '../categories/CategoryChips';
import { CompactButton } from '../common/CompactButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { TitleBar } from '../common/TitleBar';
import { ChannelListContext } from '../navigation/usePlayChannel';

/** A vertical list inside a horizontal scroll view. Both scroll natively. */
export function GuideGrid({ timeline }: { timeline: TimeRange }) {
  const { t } = useTranslator();
  const { nowSec } = useClock();
  const channels = useGuideChannels();
  const { viewport, slotStartSec, scrollViewProps, scrollToNow } = useGuideScroll(timeline);
  const hasRows = channels.pages.items.length > 0;

  return (
    <ChannelListContext value={channels.channelList}>
      <TitleBar title={t('epg.guide')}>
        <CompactButton variant="soft" label={t('epg.now')} onPress={scrollToNow} />
      </TitleBar>
      <CategoryChips filter={channels.categoryFilter} favorites={channels.favoritesFilter} />
      <OfflineBanner />
      <View className="flex-1">
        <Animated.ScrollView
          {...scrollViewProps}
          horizontal
          bounces={false}
          overScrollMode="never"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={1}>
          <View style={{ width: getTimeX(timeline, timeline.endSec) }}>
            {/* A value that loses its last view drops its native node, and with it the scroll events. */}
            <Animated.View style={{ transform: [{ translateX: viewport.scrollX }] }} />
            <TimeRuler viewport={viewport} nowSec={nowSec} />
            {hasRows && (
              <GuideRows
                key={channels.listKey}
                pages={channels.pages}
                viewport={viewport}
                nowSec={nowSec}
              />
            )}
          </View>
        </Animated.ScrollView>
        <DayButton timeSec={slotStartSec} nowSec={nowSec} />
        {!hasRows && (
          <View className="absolute inset-x-0 bottom-0" style={{ top: RULER_HEIGHT }}>
            <GuideStatus channels={channels} />
          </View>
        )}
      </View>
    </ChannelListContext>
  );
}
