import { memo } from 'react';
import { View } from 'react-native';

import { useProgrammes } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';

import { GuideChannelCell } from './GuideChannelCell';
import { getQueryRange, getTimeX, ROW_HEIGHT } from './guideLayout';
import { NoProgrammeCell } from './NoProgrammeCell';
import { ProgrammeCell } from './ProgrammeCell';
import type { GuideViewport } from './useGuideScroll';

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
