import { router } from 'expo-router';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOnTv, type OnTv } from '~/data/query.onTv';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { parseCategoryName } from '~/iptv/names/categories';
import { ON_TV_LIMITS } from '~/reminders/searchOnTv';
import { joinCaption } from '~/utils/text';

import { CatalogError } from '../catalog/CatalogError';
import { ChannelCodesProvider, useChannelBadges } from '../catalog/ChannelBadges';
import { NoResults } from '../common/NoResults';
import { PagedList } from '../common/PagedList';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { getPlayerHref } from '../navigation/hrefs';
import {
  BroadcastRow,
  ChannelEntryRow,
  listBroadcastEntries,
  PlayButton,
  type BroadcastEntry,
} from '../reminders/BroadcastRow';
import { FollowCard } from '../reminders/FollowCard';

type EventEntry = { id: string; channel: LiveChannel; isFirst: boolean };
type OnTvEntry = BroadcastEntry | EventEntry;

export function listOnTvEntries(
  { groups, eventChannels }: OnTv,
  maxCountPerGroup = Infinity
): OnTvEntry[] {
  const broadcastEntries = listBroadcastEntries(groups, maxCountPerGroup);
  const eventEntries = eventChannels
    .slice(0, maxCountPerGroup)
    .map((channel, index) => ({ id: channel.id, channel, isFirst: index === 0 }));
  return [...broadcastEntries, ...eventEntries];
}

export function OnTvRow({ entry, search }: { entry: OnTvEntry; search: string }) {
  if ('programme' in entry) return <BroadcastRow entry={entry} search={search} />;
  return <EventChannelRow entry={entry} search={search} />;
}

function EventChannelRow({ entry, search }: { entry: EventEntry; search: string }) {
  const { t } = useTranslator();
  const { channel, isFirst } = entry;
  const { code } = useChannelBadges(channel);
  return (
    <ChannelEntryRow
      heading={isFirst ? t('search.eventChannels') : undefined}
      channel={channel}
      title={channel.name}
      caption={joinCaption([parseCategoryName('live', channel.categoryName).displayName, code])}
      search={search}
      onPress={() => router.navigate(getPlayerHref('live', channel.id))}>
      <PlayButton channel={channel} description={channel.name} />
    </ChannelEntryRow>
  );
}

type Props = { search: string; includesHidden: boolean; hiddenRow?: ReactElement };

/** Every programme and event channel that matches. */
export function OnTvResults({ search, includesHidden, hiddenRow }: Props) {
  const onTv = useOnTv(search, { includesHidden, limitPerPeriod: ON_TV_LIMITS.list });
  if (onTv.isPending) return <RowSkeleton />;
  if (onTv.error) {
    return (
      <ScrollingStatus isAboveKeyboard>
        <CatalogError error={onTv.error} onRetry={onTv.refetch} />
      </ScrollingStatus>
    );
  }

  const entries = listOnTvEntries(onTv);
  const header = (
    <View>
      {onTv.hasGuide && <FollowCard search={search} />}
      {hiddenRow}
    </View>
  );
  if (entries.length === 0) {
    return (
      <>
        {header}
        <NoResults />
      </>
    );
  }
  return (
    <ChannelCodesProvider channels={entries.map(({ channel }) => channel)}>
      <PagedList
        pages={{ items: entries, loadNextPage: noop }}
        estimatedItemSize={60}
        renderItem={({ item }) => <OnTvRow entry={item} search={search} />}
        ListHeaderComponent={header}
      />
    </ChannelCodesProvider>
  );
}
