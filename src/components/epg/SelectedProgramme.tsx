import { router } from 'expo-router';
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNowNext, useProgrammeDetails } from '~/data/query.epg';
import { useArchiveVersion } from '~/data/query.playback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import type { Broadcast } from '~/reminders/reminder';
import { joinCaption } from '~/utils/text';

import { formatProgrammeDay, formatTimeRange } from './formatGuideTime';
import { getCatchupStart } from './ProgrammeSheet';
import { AppText } from '../common/AppText';
import { GUIDE_VIDEO_SIZE } from '../common/breakpoints';
import { ChannelLogo } from '../common/ChannelLogo';
import { CompactButton } from '../common/CompactButton';
import { IconButton } from '../common/IconButton';
import { VideoPlaceholder } from '../common/VideoPlaceholder';
import { getPlayerHref, getProgrammeHref } from '../navigation/hrefs';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { useReminderToggle } from '../reminders/ReminderButtons';

export type ProgrammeSelection = { channelId: string; startSec: number };

type SelectionState = {
  selection: ProgrammeSelection | null;
  setSelection: (selection: ProgrammeSelection) => void;
};

/** Null in a window without room for `SelectedProgramme`. */
export const SelectionContext = createContext<SelectionState | null>(null);

type Props = { channels: LiveChannel[]; selection: ProgrammeSelection | null };

/** Without a selection among `channels`, it displays the first channel's current programme. */
export function SelectedProgramme({ channels, selection }: Props) {
  const selectedChannel = channels.find(({ id }) => id === selection?.channelId);
  const channel = selectedChannel ?? channels[0];
  return (
    <View className="flex-row gap-4 px-4" style={{ height: GUIDE_VIDEO_SIZE.height }}>
      <View className="flex-1 overflow-hidden rounded-card bg-surface p-4">
        {channel && (
          <ProgrammeCard channel={channel} startSec={selectedChannel && selection?.startSec} />
        )}
      </View>
      <View style={GUIDE_VIDEO_SIZE}>
        <VideoPlaceholder />
      </View>
    </View>
  );
}

function ProgrammeCard({ channel, startSec }: { channel: LiveChannel; startSec?: number }) {
  const { t } = useTranslator();
  const { current, nowSec, hasNoGuide } = useNowNext(channel);
  const programme = useProgrammeDetails(channel, startSec ?? current?.startSec ?? 0).data;
  if (programme) return <ProgrammeSummary broadcast={{ channel, programme }} nowSec={nowSec} />;
  return (
    <CardHeading
      channel={channel}
      title={channel.name}
      caption={hasNoGuide ? t('epg.noProgramme') : ''}
    />
  );
}

function ProgrammeSummary({ broadcast, nowSec }: { broadcast: Broadcast; nowSec: number }) {
  const translator = useTranslator();
  const { t } = translator;
  const { channel, programme } = broadcast;
  const { reminder, toggleReminder, label, icon } = useReminderToggle(broadcast);
  const canReplay = isInArchive(useArchiveVersion(channel), programme, nowSec);
  const isCurrent = includesTime(programme, nowSec);
  const caption = joinCaption([
    channel.name,
    formatProgrammeDay(translator, programme, nowSec),
    formatTimeRange(translator, programme),
  ]);
  return (
    <View className="gap-2">
      <CardHeading channel={channel} title={programme.title} caption={caption}>
        {programme.startSec > nowSec && (
          <CompactButton variant="soft" icon={icon} label={label} onPress={toggleReminder} />
        )}
        {canReplay && (
          <CompactButton
            variant="soft"
            icon={isCurrent ? 'play-skip-back' : 'play'}
            label={t(isCurrent ? 'epg.startOver' : 'epg.replay')}
            onPress={() =>
              router.navigate(getPlayerHref('live', channel.id, getCatchupStart(programme, nowSec)))
            }
          />
        )}
        <IconButton
          icon="information-circle-outline"
          label={t('epg.details')}
          onPress={() => router.navigate(getProgrammeHref(channel.id, programme.startSec))}
        />
      </CardHeading>
      {reminder && <PermissionBanner className="" />}
      <AppText
        color={programme.description ? 'text' : 'textMuted'}
        numberOfLines={2}
        className="pl-16">
        {programme.description ?? t('epg.noDescription')}
      </AppText>
    </View>
  );
}

type HeadingProps = { channel: LiveChannel; title: string; caption: string; children?: ReactNode };

function CardHeading({ channel, title, caption, children }: HeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <ChannelLogo name={channel.name} logoUrl={channel.logoUrl} />
      <View className="flex-1">
        <AppText role="heading" variant="section" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}
