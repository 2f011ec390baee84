import { memo } from 'react';
import { Animated, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useProgrammes } from '~/data/query.epg';
import { useArchiveVersion } from '~/data/query.playback';
import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { CELL_GAP, CHANNEL_COLUMN_WIDTH, getQueryRange, getTimeX, ROW_HEIGHT } from './guideLayout';
import { ProgrammeCell } from './ProgrammeCell';
import type { GuideViewport } from './useGuideScroll';
import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { usePlayChannel } from '../navigation/usePlayChannel';

type Props = { channel: LiveChannel; viewport: GuideViewport; nowSec: number };

export const GuideRow = memo(function GuideRow({ channel, viewport, nowSec }: Props) {
  const { timeline, renderedRange, scrollX } = viewport;
  const archiveVersion = useArchiveVersion(channel);
  const programmes = useProgrammes(channel, getQueryRange(renderedRange), nowSec)?.filter(
    ({ startSec, endSec }) => endSec > renderedRange.startSec && startSec < renderedRange.endSec
  );

  return (
    <View style={{ height: ROW_HEIGHT }}>
      <GuideChannelCell channel={channel} scrollX={scrollX} />
      {programmes?.map((programme) => (
        <ProgrammeCell
          key={programme.startSec}
          {...programme}
          channel={channel}
          archiveVersion={archiveVersion}
          timeline={timeline}
          scrollX={scrollX}
          nowSec={nowSec}
        />
      ))}
      {!programmes?.length && (
        <NoProgrammeCell channel={channel} scrollX={scrollX} isLoading={!programmes} />
      )}
      <View
        className="pointer-events-none absolute -ml-px h-full w-0.5 bg-live opacity-60"
        style={{ left: getTimeX(timeline, nowSec) }}
      />
    </View>
  );
});

type NoProgrammeCellProps = { channel: LiveChannel; scrollX: Animated.Value; isLoading: boolean };

function NoProgrammeCell({ channel, scrollX, isLoading }: NoProgrammeCellProps) {
  const { t } = useTranslator();
  const { width } = useWindowDimensions();
  const playChannel = usePlayChannel(channel.id);
  return (
    <PinnedButton
      scrollX={scrollX}
      style={{ left: CHANNEL_COLUMN_WIDTH, width: width - CHANNEL_COLUMN_WIDTH - CELL_GAP }}
      aria-label={joinCaption([t(isLoading ? 'common.loading' : 'epg.noProgramme'), channel.name])}
      onPress={playChannel}
      className="my-0.5 flex-1 justify-center rounded-still bg-surface px-2.5">
      {!isLoading && (
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {t('epg.noProgramme')}
        </AppText>
      )}
    </PinnedButton>
  );
}

type GuideChannelCellProps = { channel: LiveChannel; scrollX: Animated.Value };

const GuideChannelCell = memo(function GuideChannelCell({
  channel,
  scrollX,
}: GuideChannelCellProps) {
  const { actionLabel, toggleFavorite } = useFavoriteToggle(describeItem(channel), {
    showsConfirmation: true,
  });
  const playChannel = usePlayChannel(channel.id);
  return (
    <PinnedButton
      scrollX={scrollX}
      style={{ left: 0, width: CHANNEL_COLUMN_WIDTH, zIndex: 1 }}
      aria-label={channel.name}
      accessibilityActions={[{ name: 'longpress', label: actionLabel }]}
      onAccessibilityAction={toggleFavorite}
      onPress={playChannel}
      onLongPress={toggleFavorite}
      pressedClassName="active:bg-surface"
      className="flex-1 items-center justify-center gap-0.5 bg-background px-1">
      <ChannelLogo
        name={channel.name}
        logoUrl={channel.logoUrl}
        className="size-11 rounded-still"
      />
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {channel.name}
      </AppText>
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
        height: ROW_HEIGHT,
        transform: [{ translateX: scrollX }],
      }}>
      <AppPressable pressRetentionOffset={PRESS_RETENTION_OFFSET} {...pressableProps} />
    </Animated.View>
  );
}
