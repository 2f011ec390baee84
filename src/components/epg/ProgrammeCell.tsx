import { router } from 'expo-router';
import { memo } from 'react';
import { View, type Animated } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime, type Programme, type TimeRange } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { joinCaption } from '~/utils/text';

import { formatTimeRange } from './formatGuideTime';
import { GuideCell } from './GuideCell';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getProgrammeHref } from '../navigation/hrefs';
import { usePlayChannel } from '../navigation/usePlayChannel';

// Each query returns new objects, so `memo` needs the programme's fields as separate props.
type Props = Programme & {
  channel: LiveChannel;
  timeline: TimeRange;
  scrollX: Animated.Value;
  nowSec: number;
};

/** The current programme plays its channel, and opens its details on a long press. */
export const ProgrammeCell = memo(function ProgrammeCell({
  channel,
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
  const canReplay = !isCurrent && isInArchive(channel, programme, nowSec);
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
