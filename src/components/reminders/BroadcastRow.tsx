import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClock } from '~/data/useClock';
import type { LiveChannel } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { ProgrammeDetails } from '~/iptv/xmltv/programmes';
import type { Period, PeriodGroup } from '~/reminders/periods';
import { getBroadcastKey, type Broadcast } from '~/reminders/reminder';
import { joinCaption } from '~/utils/text';

import { ReminderIconButton, type OfferUndo } from './ReminderButtons';
import { useChannelBadges } from '../catalog/ChannelBadges';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { HighlightedText } from '../common/HighlightedText';
import { IconButton } from '../common/IconButton';
import { useHasLargeText } from '../common/useTextScaleLayout';
import { getPlayerHref, getProgrammeHref, type PlayerStart } from '../navigation/hrefs';

/** The first entry of a period displays its heading. */
export type BroadcastEntry = Broadcast & { id: string; period: Period; isFirst: boolean };

export function listBroadcastEntries(
  groups: PeriodGroup[],
  maxCountPerPeriod = Infinity
): BroadcastEntry[] {
  return groups.flatMap(({ period, broadcasts }) =>
    broadcasts.slice(0, maxCountPerPeriod).map((broadcast, index) => ({
      ...broadcast,
      id: getBroadcastKey(broadcast),
      period,
      isFirst: index === 0,
    }))
  );
}

type Props = { entry: BroadcastEntry; search?: string; offerUndo?: OfferUndo };

/** Opens the programme's details. Its trailing button plays it, or toggles its reminder. */
export function BroadcastRow({ entry, search, offerUndo }: Props) {
  const translator = useTranslator();
  const { nowSec } = useClock();
  const { programme, channel, period, isFirst } = entry;
  const { title, startSec, endSec } = programme;
  const { code } = useChannelBadges(channel);
  const caption = joinCaption([
    formatTime(translator, period, programme, nowSec),
    channel.name,
    code,
  ]);
  const description = joinCaption([title, caption]);
  const catchup = { catchupStartSec: startSec, catchupDurationSec: endSec - startSec };

  return (
    <ChannelEntryRow
      heading={isFirst ? translator.t(`reminders.period-${period}`) : undefined}
      channel={channel}
      title={title}
      caption={caption}
      search={search}
      onPress={() => router.navigate(getProgrammeHref(channel.id, startSec))}>
      {period === 'now' || period === 'replay' ? (
        <PlayButton
          channel={channel}
          description={description}
          catchup={period === 'replay' ? catchup : undefined}
        />
      ) : (
        <ReminderIconButton broadcast={entry} description={description} offerUndo={offerUndo} />
      )}
    </ChannelEntryRow>
  );
}

function formatTime(
  { t, formatDate, formatDuration }: Translator,
  period: Period,
  { startSec, endSec }: ProgrammeDetails,
  nowSec: number
): string {
  if (period === 'now') return t('common.timeLeft', { duration: formatDuration(endSec - nowSec) });
  if (period === 'replay') return formatDate(startSec * 1000, t('reminders.replayFormat'));
  return formatDate(startSec * 1000, period === 'later' ? 'ddd HH:mm' : 'HH:mm');
}

type PlayButtonProps = { channel: LiveChannel; description: string; catchup?: PlayerStart };

export function PlayButton({ channel, description, catchup }: PlayButtonProps) {
  const { t } = useTranslator();
  return (
    <IconButton
      icon="play-circle-outline"
      label={joinCaption([t(catchup ? 'epg.replay' : 'epg.watchLive'), description])}
      color="textMuted"
      background="none"
      onPress={() => router.navigate(getPlayerHref('live', channel.id, catchup))}
    />
  );
}

type ChannelEntryRowProps = {
  heading: string | undefined;
  channel: LiveChannel;
  title: string;
  caption: string;
  search: string | undefined;
  onPress: () => void;
  /** The trailing button. */
  children: ReactNode;
};

export function ChannelEntryRow({
  heading,
  channel,
  title,
  caption,
  search,
  onPress,
  children,
}: ChannelEntryRowProps) {
  const captionLineCount = useHasLargeText() ? 2 : 1;
  return (
    <View className="px-4">
      {heading !== undefined && (
        <AppText role="heading" variant="label" color="textMuted" className="pt-2">
          {heading}
        </AppText>
      )}
      <View className="flex-row items-center gap-2">
        <AppPressable
          aria-label={joinCaption([title, caption])}
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-3 py-2">
          <ChannelLogo
            name={channel.name}
            logoUrl={channel.logoUrl}
            className="size-11 rounded-still"
          />
          <View className="flex-1">
            <HighlightedText variant="rowTitle" text={title} search={search} lineCount={2} />
            <AppText variant="secondary" color="textMuted" numberOfLines={captionLineCount}>
              {caption}
            </AppText>
          </View>
        </AppPressable>
        {children}
      </View>
    </View>
  );
}
