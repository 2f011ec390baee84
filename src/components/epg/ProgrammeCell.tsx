import { router } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime, type Programme, type TimeRange } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { joinCaption } from '~/utils/text';

import { formatTimeRange } from './formatGuideTime';
import { CELL_GAP, CHANNEL_COLUMN_WIDTH, getTimeX } from './guideLayout';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getProgrammeHref } from '../navigation/hrefs';
import { usePlayChannel } from '../navigation/usePlayChannel';

// Each query returns new objects, so `memo` needs the programme's fields as separate props.
type Props = Programme & {
  channel: LiveChannel;
  archiveVersion: LiveChannel;
  timeline: TimeRange;
  scrollX: Animated.Value;
  nowSec: number;
};

/** The current programme plays its channel, and opens its details on a long press. */
export const ProgrammeCell = memo(function ProgrammeCell({
  channel,
  archiveVersion,
  timeline,
  scrollX,
  nowSec,
  ...programme
}: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { title, startSec } = programme;
  const timeText = formatTimeRange(translator, programme);
  const isCurrent = includesTime(programme, nowSec);
  const canReplay = !isCurrent && isInArchive(archiveVersion, programme, nowSec);
  const playChannel = usePlayChannel(channel.id);
  const openDetails = () => router.navigate(getProgrammeHref(channel.id, startSec));

  return (
    <GuideCell
      range={programme}
      timeline={timeline}
      scrollX={scrollX}
      isHighlighted={isCurrent}
      aria-label={joinCaption([
        title,
        channel.name,
        timeText,
        isCurrent && t('epg.onNow'),
        canReplay && t('epg.inArchive'),
      ])}
      accessibilityActions={[{ name: 'longpress', label: t('epg.details') }]}
      onAccessibilityAction={openDetails}
      onPress={isCurrent ? playChannel : openDetails}
      onLongPress={openDetails}>
      <AppText variant="label" numberOfLines={1}>
        {title}
      </AppText>
      <View className="flex-row items-center gap-1">
        {canReplay && <Icon name="play-circle" size={14} color="primary" />}
        <AppText
          variant="caption"
          color={isCurrent ? 'primary' : 'textMuted'}
          className="shrink"
          numberOfLines={1}>
          {timeText}
        </AppText>
      </View>
    </GuideCell>
  );
});

type GuideCellProps = Omit<AppPressableProps, 'children'> & {
  range: TimeRange;
  timeline: TimeRange;
  scrollX: Animated.Value;
  isHighlighted: boolean;
  children: ReactNode;
};

// `maxWidth` bounds the bitmap that iOS allocates for the text of a day-long programme.
const CONTENT_STYLE = { gap: 2, paddingHorizontal: 10, maxWidth: 400 };
const MIN_CONTENT_WIDTH = 48;
const FADE_DISTANCE = 16;

/** A button that spans `range`. */
function GuideCell({
  range,
  timeline,
  scrollX,
  isHighlighted,
  children,
  ...pressableProps
}: GuideCellProps) {
  const left = getTimeX(timeline, Math.max(range.startSec, timeline.startSec));
  const right = getTimeX(timeline, Math.min(range.endSec, timeline.endSec));
  const width = Math.max(1, right - left - CELL_GAP);
  const stickyStyle = useMemo(
    () => createStickyStyle(scrollX, left, width),
    [scrollX, left, width]
  );

  return (
    <AppPressable
      {...pressableProps}
      style={{ left, width }}
      className={`absolute bottom-0.5 top-0.5 justify-center overflow-hidden rounded-still ${isHighlighted ? 'bg-primarySoft' : 'bg-surface'}`}>
      <Animated.View style={{ ...CONTENT_STYLE, ...stickyStyle }}>{children}</Animated.View>
    </AppPressable>
  );
}

/** Keeps the content beside the channel column while the cell scrolls under it, then fades it out. */
function createStickyStyle(scrollX: Animated.Value, left: number, width: number) {
  const startOffset = left - CHANNEL_COLUMN_WIDTH;
  const fadeOffset = startOffset + Math.max(0, width - MIN_CONTENT_WIDTH);
  const translateX = scrollX.interpolate({
    inputRange: [startOffset, startOffset + width],
    outputRange: [0, width],
    extrapolate: 'clamp',
  });
  const opacity = scrollX.interpolate({
    inputRange: [fadeOffset, fadeOffset + FADE_DISTANCE],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return { opacity, transform: [{ translateX }] };
}
