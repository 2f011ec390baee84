import { router } from 'expo-router';
import { memo } from 'react';
import { Animated, View, type ViewStyle } from 'react-native';

import { useHasGuideChannels, useProgrammes } from '~/data/query.epg';
import { useArchiveVersion } from '~/data/query.playback';
import { useChannelReminders } from '~/data/query.reminders';
import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime, type TimeRange } from '~/iptv/xmltv/programmes';
import { joinCaption } from '~/utils/text';

import { GuideCell } from './GuideCell';
import { getCoveredWidth, getQueryRange, listGaps, type GuideGeometry } from './guideLayout';
import { ProgrammeCell } from './ProgrammeCell';
import { useGridWidth, type GuideViewport } from './useGuideScroll';
import { Badge, useChannelBadges } from '../catalog/ChannelBadges';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { getGuideChannelHref } from '../navigation/hrefs';
import { usePlayChannel } from '../navigation/usePlayChannel';

type Props = { channel: LiveChannel; viewport: GuideViewport; nowSec: number };

type CellProps = { channel: LiveChannel; geometry: GuideGeometry; scrollX: Animated.Value };

export const GuideRow = memo(function GuideRow({ channel, viewport, nowSec }: Props) {
  const { geometry, renderedRange, scrollX, idleOffset } = viewport;
  const cellProps = { channel, geometry, scrollX };
  const archiveVersion = useArchiveVersion(channel);
  const reminderStartTimes = useChannelReminders(channel.groupKey)
    .map(({ programme }) => programme.startSec)
    .filter((startSec) => startSec > nowSec);
  const programmes = useProgrammes(channel, getQueryRange(renderedRange), nowSec);
  const renderedProgrammes = (programmes ?? []).filter(
    ({ startSec, endSec }) => endSec > renderedRange.startSec && startSec < renderedRange.endSec
  );

  return (
    <View style={{ height: geometry.layout.rowHeight }}>
      <GuideChannelCell {...cellProps} />
      {renderedProgrammes.map((programme) => (
        <ProgrammeCell
          key={programme.startSec}
          {...programme}
          {...cellProps}
          coveredWidth={getCoveredWidth(geometry, programme, idleOffset)}
          archiveVersion={archiveVersion}
          hasReminder={reminderStartTimes.includes(programme.startSec)}
          nowSec={nowSec}
        />
      ))}
      {renderedProgrammes.length > 0 ? (
        listGaps(renderedProgrammes, renderedRange).map((gap) => (
          <GapCell
            key={gap.startSec}
            {...cellProps}
            range={gap}
            coveredWidth={getCoveredWidth(geometry, gap, idleOffset)}
          />
        ))
      ) : (
        <EmptyRowCell
          {...cellProps}
          isLoading={!programmes}
          isUnmatched={programmes?.length === 0 && includesTime(renderedRange, nowSec)}
        />
      )}
    </View>
  );
});

function GapCell({
  channel,
  ...cellProps
}: CellProps & { range: TimeRange; coveredWidth: number }) {
  const { t } = useTranslator();
  const playChannel = usePlayChannel(channel.id);
  return (
    <GuideCell
      {...cellProps}
      aria-label={joinCaption([t('epg.noProgramme'), channel.name])}
      onPress={playChannel}
      className="bg-surface"
      renderContent={(size) =>
        size === 'regular' && (
          <AppText variant="secondary" color="textMuted" numberOfLines={2} className="max-w-32">
            {t('epg.noProgramme')}
          </AppText>
        )
      }
    />
  );
}

type EmptyRowCellProps = CellProps & { isLoading: boolean; isUnmatched: boolean };

function EmptyRowCell({ channel, geometry, scrollX, isLoading, isUnmatched }: EmptyRowCellProps) {
  const { t } = useTranslator();
  const width = useGridWidth();
  const { channelColumnWidth, cellGap } = geometry.layout;
  const canChoose = useHasGuideChannels() && isUnmatched;
  const playChannel = usePlayChannel(channel.id);
  return (
    <PinnedButton
      scrollX={scrollX}
      style={{ left: channelColumnWidth, width: width - channelColumnWidth - cellGap }}
      aria-label={joinCaption([
        t(isLoading ? 'common.loading' : 'epg.noProgramme'),
        channel.name,
        canChoose && t('epg.chooseChannel'),
      ])}
      onPress={canChoose ? () => router.navigate(getGuideChannelHref(channel.id)) : playChannel}
      className="my-0.5 flex-1 justify-center gap-0.5 rounded-still bg-surface px-2.5">
      {!isLoading && (
        <AppText variant="secondary" color="textMuted" numberOfLines={canChoose ? 1 : 2}>
          {t('epg.noProgramme')}
        </AppText>
      )}
      {canChoose && (
        <AppText variant="label" color="primary" numberOfLines={1}>
          {t('epg.chooseChannel')}
        </AppText>
      )}
    </PinnedButton>
  );
}

const GuideChannelCell = memo(function GuideChannelCell({ channel, geometry, scrollX }: CellProps) {
  const { actionLabel, toggleFavorite } = useFavoriteToggle(describeItem(channel), {
    showsConfirmation: true,
  });
  const { channelColumnWidth, hasNameBesideLogo } = geometry.layout;
  const { code } = useChannelBadges(channel);
  const playChannel = usePlayChannel(channel.id);
  return (
    <PinnedButton
      scrollX={scrollX}
      style={{ left: 0, width: channelColumnWidth, zIndex: 1 }}
      aria-label={joinCaption([channel.name, code])}
      accessibilityActions={[{ name: 'longpress', label: actionLabel }]}
      onAccessibilityAction={toggleFavorite}
      onPress={playChannel}
      onLongPress={toggleFavorite}
      pressedClassName="active:bg-surface"
      className={`flex-1 items-center bg-background ${hasNameBesideLogo ? 'flex-row gap-2.5 pl-4 pr-2' : 'justify-center gap-0.5 px-1'}`}>
      <View className="flex-row items-center gap-1">
        <ChannelLogo
          name={channel.name}
          logoUrl={channel.logoUrl}
          className={hasNameBesideLogo ? 'size-11 rounded-still' : 'size-8 rounded-thumbnail'}
        />
        {code !== null && <Badge label={code} />}
      </View>
      {hasNameBesideLogo ? (
        <AppText variant="label" numberOfLines={2} className="flex-1">
          {channel.name}
        </AppText>
      ) : (
        <AppText variant="caption" color="textMuted" numberOfLines={2} className="text-center">
          {channel.name}
        </AppText>
      )}
    </PinnedButton>
  );
});

type PinnedButtonProps = Omit<AppPressableProps, 'style'> & {
  scrollX: Animated.Value;
  style: Pick<ViewStyle, 'left' | 'width' | 'zIndex'>;
};

// Pressable measures itself without the native driver's latest transform, and would cancel a tap
// as outside its bounds. A horizontal drag still cancels it, by starting a scroll.
const PRESS_RETENTION_OFFSET = { left: Infinity, right: Infinity };

/** A button in a row of the grid. It is translated by `scrollX`, so its position is fixed. */
function PinnedButton({ scrollX, style, ...pressableProps }: PinnedButtonProps) {
  return (
    <Animated.View
      style={{
        ...style,
        position: 'absolute',
        height: '100%',
        transform: [{ translateX: scrollX }],
      }}>
      <AppPressable pressRetentionOffset={PRESS_RETENTION_OFFSET} {...pressableProps} />
    </Animated.View>
  );
}
