import { router } from 'expo-router';
import { memo, use } from 'react';
import { View, type Animated } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime, type Programme } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { joinCaption } from '~/utils/text';

import { formatClockTime, formatTimeRange } from './formatGuideTime';
import { GuideCell, type CellSize } from './GuideCell';
import type { GuideGeometry } from './guideLayout';
import { SelectionContext } from './SelectedProgramme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getProgrammeHref } from '../navigation/hrefs';
import { usePlayChannel } from '../navigation/usePlayChannel';

// Each query returns new objects, so `memo` needs the programme's fields as separate props.
type Props = Programme & {
  channel: LiveChannel;
  archiveVersion: LiveChannel;
  hasReminder: boolean;
  geometry: GuideGeometry;
  scrollX: Animated.Value;
  coveredWidth: number;
  nowSec: number;
};

/** The current programme plays its channel, and opens its details on a long press. */
export const ProgrammeCell = memo(function ProgrammeCell({
  channel,
  archiveVersion,
  hasReminder,
  geometry,
  scrollX,
  coveredWidth,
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
  const selectionState = use(SelectionContext);
  const selection = selectionState?.selection;
  const isSelected = selection?.channelId === channel.id && selection.startSec === startSec;

  function handlePress(): void {
    selectionState?.setSelection({ channelId: channel.id, startSec });
    if (isCurrent) playChannel();
    else if (!selectionState) openDetails();
  }

  function renderContent(size: CellSize) {
    const color = isCurrent ? 'primary' : 'textMuted';
    if (size === 'icon') return <Icon name="information-circle-outline" size={18} color={color} />;
    const isCompact = size === 'compact';
    const lineCount = isCompact && coveredWidth === 0 ? 2 : 1;
    return (
      <>
        <AppText variant={isCompact ? 'badge' : 'label'} numberOfLines={lineCount}>
          {title}
        </AppText>
        <View className="flex-row items-center gap-1">
          {hasReminder && <Icon name="notifications" size={14} color="primary" />}
          {canReplay && <Icon name="play-circle" size={14} color="primary" />}
          <AppText variant="caption" color={color} className="shrink" numberOfLines={1}>
            {isCompact ? formatClockTime(translator, startSec) : timeText}
          </AppText>
        </View>
      </>
    );
  }

  return (
    <GuideCell
      range={programme}
      geometry={geometry}
      scrollX={scrollX}
      coveredWidth={coveredWidth}
      elapsedEndSec={isCurrent ? nowSec : undefined}
      renderContent={renderContent}
      className={`border-primary ${isCurrent ? 'bg-primarySoft' : 'bg-surface'} ${isSelected ? 'border-2' : 'border-0'}`}
      aria-selected={isSelected}
      aria-label={joinCaption([
        title,
        channel.name,
        timeText,
        isCurrent && t('epg.onNow'),
        hasReminder && t('reminders.isSet'),
        canReplay && t('epg.inArchive'),
      ])}
      accessibilityActions={[{ name: 'longpress', label: t('epg.details') }]}
      onAccessibilityAction={openDetails}
      onPress={handlePress}
      onLongPress={openDetails}
    />
  );
});
