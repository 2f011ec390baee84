import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useHasGuideChannels, useProgrammeDetails } from '~/data/query.epg';
import { useItem } from '~/data/query.items';
import { useArchiveVersion } from '~/data/query.playback';
import { useClock } from '~/data/useClock';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime, type ProgrammeDetails, type TimeRange } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { DAY_SEC } from '~/utils/clock';
import { joinCaption } from '~/utils/text';

import { formatProgrammeDay, formatTimeRange } from './formatGuideTime';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { InlineNote } from '../common/InlineMessage';
import { PickerSheet } from '../common/PickerSheet';
import { PillButton } from '../common/PillButton';
import { ReadError } from '../common/ReadError';
import { ScrollBody } from '../common/ScrollBody';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { Synopsis } from '../details/Synopsis';
import { getGuideChannelHref, getPlayerHref, type PlayerStart } from '../navigation/hrefs';
import { ReminderPillButton } from '../reminders/ReminderButtons';

/** The sheet's header holds this many characters at 320 points, with large text. It does not scroll. */
const MAX_HEADER_TITLE_LENGTH = 36;
/** Keeps the first button within the sheet's lower detent. */
const COLLAPSED_DESCRIPTION_LENGTH = 120;

export function ProgrammeSheet({ channelId, startSec }: { channelId: string; startSec: number }) {
  const channelQuery = useItem('live', channelId);
  if (!channelQuery.data) return <ProgrammeFallback query={channelQuery} />;
  return <ProgrammeContent channel={channelQuery.data} startSec={startSec} />;
}

function ProgrammeContent({ channel, startSec }: { channel: LiveChannel; startSec: number }) {
  const translator = useTranslator();
  const { nowSec } = useClock();
  const query = useProgrammeDetails(channel, startSec);
  const programme = query.data;
  if (!programme) return <ProgrammeFallback query={query} />;

  const subtitle = joinCaption([
    formatProgrammeDay(translator, programme, nowSec),
    formatTimeRange(translator, programme),
  ]);
  const startsWithinDay = startSec > nowSec && startSec < nowSec + DAY_SEC;
  const hasLongTitle = programme.title.length > MAX_HEADER_TITLE_LENGTH;
  return (
    <PickerSheet
      title={hasLongTitle ? translator.t('epg.details') : programme.title}
      subtitle={subtitle}>
      <ScrollBody>
        {hasLongTitle && (
          <AppText role="heading" variant="headline">
            {programme.title}
          </AppText>
        )}
        <View className="flex-row items-center gap-3">
          <ChannelLogo
            name={channel.name}
            logoUrl={channel.logoUrl}
            className="size-11 rounded-still"
          />
          <View className="flex-1">
            <AppText variant="rowTitle" numberOfLines={2}>
              {channel.name}
            </AppText>
            {startsWithinDay && (
              <AppText variant="secondary" color="textMuted">
                {translator.t('reminders.startsIn', {
                  duration: translator.formatDuration(startSec - nowSec),
                })}
              </AppText>
            )}
          </View>
        </View>
        {programme.description ? (
          <View className="-mx-4 -mb-2">
            <Synopsis text={programme.description} collapsedLength={COLLAPSED_DESCRIPTION_LENGTH} />
          </View>
        ) : (
          <AppText color="textMuted">{translator.t('epg.noDescription')}</AppText>
        )}
        <ProgrammeActions channel={channel} programme={programme} nowSec={nowSec} />
        <GuideChannelLink channelId={channel.id} />
      </ScrollBody>
    </PickerSheet>
  );
}

/** Corrects a channel that displays another channel's programmes. */
function GuideChannelLink({ channelId }: { channelId: string }) {
  const { t } = useTranslator();
  if (!useHasGuideChannels()) return null;
  return (
    <AppPressable
      aria-label={t('epg.chooseChannel')}
      onPress={() => router.replace(getGuideChannelHref(channelId))}
      className="min-h-12 items-center justify-center">
      <AppText variant="label" color="primary">
        {t('epg.chooseChannel')}
      </AppText>
    </AppPressable>
  );
}

function ProgrammeFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslator();
  return (
    <PickerSheet title={t('epg.details')}>
      {query.isPending && <RowSkeleton />}
      {query.isError && (
        <ScrollingStatus>
          <ReadError onRetry={query.refetch} />
        </ScrollingStatus>
      )}
      {query.isSuccess && (
        <ScrollingStatus>
          <StatusMessage
            icon="calendar-outline"
            title={t('epg.programmeMissingTitle')}
            hint={t('epg.programmeMissingHint')}
          />
        </ScrollingStatus>
      )}
    </PickerSheet>
  );
}

/** A running programme starts over, and a finished one resumes. */
export function getCatchupStart(programme: TimeRange, nowSec: number): PlayerStart {
  return {
    catchupStartSec: programme.startSec,
    catchupDurationSec: programme.endSec - programme.startSec,
    ...(includesTime(programme, nowSec) && { startSec: 0 }),
  };
}

type ProgrammeActionsProps = { channel: LiveChannel; programme: ProgrammeDetails; nowSec: number };

function ProgrammeActions({ channel, programme, nowSec }: ProgrammeActionsProps) {
  const { t } = useTranslator();
  const { startSec, endSec } = programme;
  const isCurrent = includesTime(programme, nowSec);
  const canReplay = isInArchive(useArchiveVersion(channel), programme, nowSec);
  // iOS presents a screen that is pushed over a sheet as another modal.
  const openPlayer = (start?: PlayerStart) =>
    router.replace(getPlayerHref('live', channel.id, start));

  return (
    <View className="gap-3">
      {endSec <= nowSec && !canReplay && (
        <InlineNote icon="time-outline" message={t('epg.notInArchive')} />
      )}
      {startSec > nowSec && (
        <ReminderPillButton broadcast={{ channel, programme }} nowSec={nowSec} />
      )}
      {canReplay && (
        <PillButton
          variant={isCurrent ? 'soft' : 'primary'}
          icon={isCurrent ? 'play-skip-back' : 'play'}
          label={t(isCurrent ? 'epg.startOver' : 'epg.replay')}
          onPress={() => openPlayer(getCatchupStart(programme, nowSec))}
        />
      )}
      <PillButton
        variant={isCurrent ? 'primary' : 'soft'}
        icon="tv-outline"
        label={t('epg.watchLive')}
        onPress={openPlayer}
      />
    </View>
  );
}
