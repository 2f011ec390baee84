import { memo } from 'react';
import { useWindowDimensions, View, type Animated } from 'react-native';

import { useProgrammes } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { GuideChannelCell } from './GuideChannelCell';
import { CELL_GAP, CHANNEL_COLUMN_WIDTH, getQueryRange, getTimeX, ROW_HEIGHT } from './guideLayout';
import { PinnedButton } from './PinnedButton';
import { ProgrammeCell } from './ProgrammeCell';
import type { GuideViewport } from './useGuideScroll';
import { AppText } from '../common/AppText';
import { usePlayChannel } from '../navigation/usePlayChannel';

type Props = { channel: LiveChannel; viewport: GuideViewport; nowSec: number };

export const GuideRow = memo(function GuideRow({ channel, viewport, nowSec }: Props) {
  const { timeline, renderedRange, scrollX } = viewport;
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
