import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useProgrammeDetails, useProgrammes } from '~/data/query.epg';
import { useArchiveVersion } from '~/data/query.playback';
import { useClock } from '~/data/useClock';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { floorTime, includesTime, type Programme } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { HOUR_SEC } from '~/utils/clock';
import { joinCaption } from '~/utils/text';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { formatClockTime } from '../../epg/formatGuideTime';
import { getProgrammeHref } from '../../navigation/hrefs';
import { ReminderIconButton } from '../../reminders/ReminderButtons';

type RowProps = { channel: LiveChannel; programme: Programme };

const SCHEDULE_DURATION_SEC = 6 * HOUR_SEC;

/** The previous programme and those of the next hours, under `children`. */
export function ChannelSchedule({
  channel,
  children,
}: {
  channel: LiveChannel;
  children: ReactNode;
}) {
  const { nowSec } = useClock();
  const hourSec = floorTime(nowSec, HOUR_SEC);
  const range = { startSec: hourSec - HOUR_SEC, endSec: hourSec + SCHEDULE_DURATION_SEC };
  const programmes = useProgrammes(channel, range, nowSec) ?? [];
  const previousIndex = programmes.findLastIndex(({ endSec }) => endSec <= nowSec);
  return (
    <ScrollView className="bg-background" scrollsToTop={false}>
      {children}
      <View className="overflow-hidden rounded-card">
        {programmes.slice(Math.max(0, previousIndex)).map((programme) => (
          <ScheduleRow
            key={programme.startSec}
            channel={channel}
            programme={programme}
            nowSec={nowSec}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function ScheduleRow({ channel, programme, nowSec }: RowProps & { nowSec: number }) {
  const translator = useTranslator();
  const { t } = translator;
  const { title, startSec } = programme;
  const timeText = formatClockTime(translator, startSec);
  const archiveVersion = useArchiveVersion(channel);
  const isCurrent = includesTime(programme, nowSec);
  const canReplay = !isCurrent && isInArchive(archiveVersion, programme, nowSec);
  return (
    <View className={`flex-row items-center pr-2 ${isCurrent ? 'bg-primarySoft' : 'bg-surface'}`}>
      <AppPressable
        aria-label={joinCaption([
          title,
          timeText,
          isCurrent && t('epg.onNow'),
          canReplay && t('epg.inArchive'),
        ])}
        onPress={() => router.navigate(getProgrammeHref(channel.id, startSec))}
        className="min-h-12 flex-1 flex-row items-center gap-4 py-2 pl-4 pr-2.5">
        <AppText variant="secondary" color={isCurrent ? 'primary' : 'textMuted'}>
          {timeText}
        </AppText>
        <AppText color={isCurrent ? 'primary' : 'text'} numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        {canReplay && <Icon name="play-circle-outline" size={24} color="textMuted" />}
      </AppPressable>
      {startSec > nowSec && <ScheduleReminderButton channel={channel} programme={programme} />}
    </View>
  );
}

/** A reminder stores the description, which the schedule's query omits. */
function ScheduleReminderButton({ channel, programme: { startSec, title } }: RowProps) {
  const programme = useProgrammeDetails(channel, startSec).data;
  return programme && <ReminderIconButton broadcast={{ channel, programme }} description={title} />;
}
