import { useWindowDimensions, View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import { useIsChannelPlaying } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { Programme } from '~/iptv/xmltv/programmes';
import { joinCaption } from '~/utils/text';

import { ChannelBadges, useChannelBadges } from '../catalog/ChannelBadges';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { HighlightedText } from '../common/HighlightedText';
import { Icon } from '../common/Icon';
import { ProgrammeProgress } from '../epg/ProgrammeProgress';
import { usePlayChannel } from '../navigation/usePlayChannel';

type Props = Pick<
  AppPressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> & {
  channel: LiveChannel;
  /** The query whose matches are highlighted in the name. */
  search?: string;
  hasFavoriteMark?: boolean;
};

/** Displays a channel with its current programme, and plays it. */
export function ChannelButton({ channel, search, hasFavoriteMark, ...pressableProps }: Props) {
  const { t } = useTranslator();
  const { current, nowSec } = useNowNext(channel);
  const isPlaying = useIsChannelPlaying(channel);
  const badges = useChannelBadges(channel);
  const playChannel = usePlayChannel(channel.id);
  return (
    <AppPressable
      {...pressableProps}
      role="button"
      aria-label={joinCaption([
        channel.name,
        hasFavoriteMark && t('favorites.favorite'),
        current?.title,
      ])}
      aria-valuetext={badges.description}
      onPress={playChannel}
      aria-selected={isPlaying}
      className={`mx-2 min-h-[76px] flex-row items-center gap-3 rounded-card p-2 ${isPlaying ? 'bg-primarySoft' : 'bg-transparent'}`}>
      <ChannelLogo name={channel.name} logoUrl={channel.logoUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <HighlightedText
            variant="rowTitle"
            text={channel.name}
            search={search}
            className="shrink"
          />
          {hasFavoriteMark && <Icon name="heart" size={15} color="primary" />}
          {isPlaying && <Icon name="volume-high" size={16} color="primary" />}
          <ChannelBadges {...badges} />
        </View>
        {current && <ProgrammeSummary programme={current} nowSec={nowSec} />}
      </View>
    </AppPressable>
  );
}

type ProgrammeSummaryProps = { programme: Programme; nowSec: number };

// In points at 100% text size. Below it, the title needs the whole row.
const MIN_WINDOW_WIDTH_FOR_TIME = 330;

/** The current programme of a channel row. */
function ProgrammeSummary({ programme, nowSec }: ProgrammeSummaryProps) {
  const { title, endSec } = programme;
  const { t, formatDuration } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <AppText variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        {width / fontScale >= MIN_WINDOW_WIDTH_FOR_TIME && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="max-w-[50%]">
            {t('common.timeLeft', { duration: formatDuration(endSec - nowSec) })}
          </AppText>
        )}
      </View>
      <ProgrammeProgress programme={programme} nowSec={nowSec} />
    </View>
  );
}
