import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useProgrammes } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { GuideCell } from './GuideCell';
import { GuideChannelCell } from './GuideChannelCell';
import { CHANNEL_COLUMN_WIDTH, convertToPoints, getQueryRange } from './guideLayout';
import { ProgrammeCell } from './ProgrammeCell';
import type { GuideViewport } from './useGuideScroll';
import { AppText } from '../common/AppText';
import { getPlayerHref } from '../navigation/hrefs';

type Props = { channel: LiveChannel; viewport: GuideViewport; nowSec: number };

export const GuideRow = memo(function GuideRow({ channel, viewport, nowSec }: Props) {
  const { t } = useTranslator();
  const { timeline, renderedRange, scrollX } = viewport;
  const programmes = useProgrammes(channel, getQueryRange(renderedRange))?.filter(
    ({ startSec, endSec }) => endSec > renderedRange.startSec && startSec < renderedRange.endSec
  );

  return (
    <View>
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
      {programmes?.length === 0 && (
        <GuideCell
          range={timeline}
          timeline={timeline}
          scrollX={scrollX}
          aria-label={joinCaption([t('epg.noProgramme'), channel.name])}
          onPress={() => router.navigate(getPlayerHref('live', channel.id))}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {t('epg.noProgramme')}
          </AppText>
        </GuideCell>
      )}
      <View
        className="pointer-events-none absolute -ml-px h-full w-0.5 bg-live opacity-60"
        style={{ left: CHANNEL_COLUMN_WIDTH + convertToPoints(nowSec - timeline.startSec) }}
      />
    </View>
  );
});
