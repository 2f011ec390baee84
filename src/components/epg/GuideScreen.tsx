import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { useGuideRange, useHasGuide } from '~/data/query.epg';
import { useActivePlaylistId } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { getNowSec } from '~/utils/clock';

import { GuideGrid } from './GuideGrid';
import { EXPANDED_LAYOUT, getTimeline, MAX_FONT_SCALE, PHONE_LAYOUT } from './guideLayout';
import { MaxFontScaleContext } from '../common/AppText';
import { useBreakpoint } from '../common/breakpoints';
import { PillButton } from '../common/PillButton';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { getEditorHref } from '../navigation/hrefs';

export function GuideScreen() {
  const { t } = useTranslator();
  const playlistId = useActivePlaylistId();
  const hasGuide = useHasGuide();
  const { data: guideRange = null, status, refetch } = useGuideRange();
  const [openedAtSec] = useState(getNowSec);
  const layout = useBreakpoint() === 'expanded' ? EXPANDED_LAYOUT : PHONE_LAYOUT;
  const geometry = useMemo(
    () => ({ layout, timeline: getTimeline(guideRange, openedAtSec) }),
    [layout, guideRange, openedAtSec]
  );

  if (hasGuide) {
    return (
      <Screen isFullWidth>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <GuideGrid key={geometry.timeline.startSec} geometry={geometry} />
        </MaxFontScaleContext>
      </Screen>
    );
  }
  return (
    <Screen>
      <TitleBar title={t('epg.guide')} />
      {status === 'pending' && <RowSkeleton />}
      {status === 'error' && (
        <ScrollingStatus>
          <ReadError onRetry={refetch} />
        </ScrollingStatus>
      )}
      {status === 'success' && (
        <ScrollingStatus>
          <StatusMessage
            icon="calendar-outline"
            title={t('epg.noGuideTitle')}
            hint={t('epg.noGuideHint')}>
            <PillButton
              variant="soft"
              label={t('editor.editTitle')}
              onPress={() => router.navigate(getEditorHref(playlistId))}
            />
          </StatusMessage>
        </ScrollingStatus>
      )}
    </Screen>
  );
}
