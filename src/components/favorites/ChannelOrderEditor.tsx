import { useObservable } from '@legendapp/state/react';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useDeleteNamedList } from '~/data/actions.favorites';
import { useAllOwnChannels } from '~/data/query.favorites';
import type { LiveChannel } from '~/db/catalog/items';
import type { NamedList } from '~/db/user/namedLists';
import { useTranslator } from '~/i18n/useTranslator';

import { ChannelOrderRow, MAX_DRAGGABLE_COUNT } from './ChannelOrderRow';
import { useChannelOrder } from './useChannelOrder';
import { CatalogError } from '../catalog/CatalogError';
import { AppText } from '../common/AppText';
import { CompactButton } from '../common/CompactButton';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { usePinnedBottomOffset } from '../common/useScrollBottomPadding';
import { getAddChannelsHref, getListEditorHref } from '../navigation/hrefs';

type Props = {
  /** Null for Favorites itself. */
  namedList: NamedList | null;
  onFooterLayout: (height: number) => void;
};

const ROW_GAP = 8;

const getChannelKey = ({ id }: LiveChannel) => id;

export function ChannelOrderEditor({ namedList, onFooterLayout }: Props) {
  const { t } = useTranslator();
  const query = useAllOwnChannels({ listType: 'favorites', listId: namedList?.id });
  const marginBottom = usePinnedBottomOffset();
  return (
    <>
      <View className="max-w-[592px] flex-1 overflow-hidden">
        {query.isPending && <RowSkeleton />}
        {query.isError && (
          <ScrollingStatus>
            <CatalogError error={query.error} onRetry={query.refetch} />
          </ScrollingStatus>
        )}
        {query.isSuccess && <SortableChannels namedList={namedList} storedChannels={query.data} />}
      </View>
      <View
        className="max-w-[592px] px-4 pt-2"
        style={{ marginBottom }}
        onLayout={({ nativeEvent }) => onFooterLayout(nativeEvent.layout.height)}>
        <PillButton
          variant="soft"
          icon="add"
          label={t('lists.addChannels')}
          onPress={() => router.navigate(getAddChannelsHref(namedList?.id))}
        />
      </View>
    </>
  );
}

type SortableProps = Pick<Props, 'namedList'> & { storedChannels: LiveChannel[] };

/** The grid mounts all its rows, so it holds the first ones, and a virtualized list the others. */
function SortableChannels({ namedList, storedChannels }: SortableProps) {
  const { t } = useTranslator();
  const listRef = useAnimatedRef<Animated.FlatList<LiveChannel>>();
  const { channels, moveChannel } = useChannelOrder(namedList?.id ?? null, storedChannels);

  const dragIndexes$ = useObservable<Record<string, number>>({});

  const renderRow = (channel: LiveChannel, index: number) => (
    <ChannelOrderRow
      channel={channel}
      namedList={namedList}
      index={index}
      rowCount={channels.length}
      dragIndexes$={dragIndexes$}
      onMove={moveChannel}
    />
  );

  const header = (
    <View className="gap-2">
      {namedList && <ListActions namedList={namedList} />}
      {channels.length === 0 && (
        <AppText color="textMuted" className="py-8 text-center">
          {t('lists.emptyHint')}
        </AppText>
      )}
      <Sortable.Grid
        data={channels.slice(0, MAX_DRAGGABLE_COUNT)}
        keyExtractor={getChannelKey}
        renderItem={({ item, index }) => renderRow(item, index)}
        rowGap={ROW_GAP}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={listRef}
        autoScrollActivationOffset={64}
        onOrderChange={({ keyToIndex }) => {
          void selectionAsync();
          dragIndexes$.set({ ...keyToIndex });
        }}
        onDragEnd={({ fromIndex, toIndex }) => {
          moveChannel(fromIndex, toIndex);
          dragIndexes$.set({});
        }}
      />
    </View>
  );

  return (
    <Animated.FlatList
      ref={listRef}
      data={channels.slice(MAX_DRAGGABLE_COUNT)}
      keyExtractor={getChannelKey}
      renderItem={({ item, index }) => (
        <View style={{ paddingTop: ROW_GAP }}>{renderRow(item, MAX_DRAGGABLE_COUNT + index)}</View>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: ROW_GAP }}
    />
  );
}

function ListActions({ namedList: { id, name } }: { namedList: NamedList }) {
  const { t } = useTranslator();
  const confirmAndDelete = useConfirmedDeletion();
  const deleteList = useDeleteNamedList().mutateAsync;
  const confirmation = {
    title: t('lists.deleteTitle', { name }),
    message: t('lists.deleteMessage'),
    confirmLabel: t('lists.delete'),
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      <CompactButton
        icon="pencil"
        label={t('lists.rename')}
        onPress={() => router.navigate(getListEditorHref(id))}
      />
      <CompactButton
        icon="trash-outline"
        label={t('lists.delete')}
        onPress={() => confirmAndDelete(confirmation, () => deleteList(id))}
      />
    </View>
  );
}
