import { selectionAsync } from 'expo-haptics';
import keyBy from 'lodash/keyBy';
import xorBy from 'lodash/xorBy';
import { memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useAddFavorites } from '~/data/actions.favorites';
import { useIsFavorite, useNamedLists } from '~/data/query.favorites';
import { useItemPages } from '~/data/query.items';
import type { LiveChannel } from '~/db/catalog/items';
import type { ListId } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { CatalogEmpty } from '../browse/CatalogEmpty';
import { ListStatus } from '../catalog/ListStatus';
import { CategoryChips } from '../categories/CategoryChips';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineMessage';
import { NoResults } from '../common/NoResults';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { RowSkeleton } from '../common/Skeleton';
import { TitleBar } from '../common/TitleBar';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useIsKeyboardVisible } from '../common/useIsKeyboardVisible';
import { goBack } from '../navigation/goBack';

const ROW_HEIGHT = 60;

/** Appends the checked channels to a list, in the order in which they were checked. */
export function AddChannelsScreen({ listId }: { listId: ListId }) {
  const { t } = useTranslator();
  const listName = useNamedLists().data?.find(({ id }) => id === listId)?.name;
  const [search, setSearch] = useState('');
  const filter = useCategoryFilter('live');
  const { categoryId, categories } = filter;
  const categoriesById = useMemo(() => keyBy(categories, 'id'), [categories]);
  const pages = useItemPages({ kind: 'live', categoryId, search });
  const [checkedChannels, setCheckedChannels] = useState<LiveChannel[]>([]);
  const count = checkedChannels.length;
  const { mutate: addFavorites, isPending, isError } = useAddFavorites(listId);
  const allowRemoval = useDiscardConfirmation(count > 0, t('lists.discardMessage'));
  const isKeyboardVisible = useIsKeyboardVisible();

  const toggleChannel = useCallback((channel: LiveChannel) => {
    void selectionAsync();
    setCheckedChannels((channels) => xorBy(channels, [channel], 'id'));
  }, []);

  function closeScreen(): void {
    allowRemoval();
    goBack();
  }

  const addChannels = () =>
    addFavorites(checkedChannels.map(describeItem), { onSuccess: closeScreen });
  const addLabel = count > 0 ? t('lists.addCount', { count }) : t('lists.addChannels');

  return (
    <Screen isModal>
      <TitleBar
        leading="close"
        title={listName ? t('lists.addTitle', { name: listName }) : t('favorites.add')}>
        {isKeyboardVisible && count > 0 && (
          <IconButton
            icon="checkmark"
            label={addLabel}
            color="primary"
            background="soft"
            onPress={addChannels}
          />
        )}
      </TitleBar>
      <View className="px-4 pb-1.5">
        <DebouncedSearchField label={t('search.field-live')} onSearch={setSearch} />
      </View>
      <CategoryChips filter={filter} />
      <View className="flex-1 overflow-hidden">
        <ListStatus
          pages={pages}
          skeleton={<RowSkeleton />}
          emptyState={search === '' ? <CatalogEmpty kind="live" /> : <NoResults />}>
          <PagedList
            // Each filter starts at the top of its list.
            key={[categoryId, search].join()}
            pages={pages}
            extraData={checkedChannels}
            estimatedItemSize={ROW_HEIGHT}
            renderItem={({ item }) => (
              <ChannelCheckRow
                channel={item}
                categoryLabel={categoriesById[item.categoryId]?.label}
                listId={listId}
                isChecked={checkedChannels.some(({ id }) => id === item.id)}
                onToggle={toggleChannel}
              />
            )}
          />
        </ListStatus>
      </View>
      <ScreenFooter>
        {isError && <InlineError message={t('lists.saveFailed')} />}
        <PillButton
          label={addLabel}
          isDisabled={count === 0}
          isBusy={isPending}
          onPress={addChannels}
        />
      </ScreenFooter>
    </Screen>
  );
}

type RowProps = {
  channel: LiveChannel;
  categoryLabel: string | undefined;
  listId: ListId;
  isChecked: boolean;
  onToggle: (channel: LiveChannel) => void;
};

const ChannelCheckRow = memo(function ChannelCheckRow({
  channel,
  categoryLabel,
  listId,
  isChecked,
  onToggle,
}: RowProps) {
  const { t } = useTranslator();
  const isInList = useIsFavorite(describeItem(channel), listId);
  // The category tells the namesakes of different countries apart.
  const caption = isInList ? t('lists.alreadyAdded') : categoryLabel;
  return (
    <AppPressable
      role="checkbox"
      aria-label={joinCaption([channel.name, caption])}
      aria-checked={isChecked || isInList}
      disabled={isInList}
      onPress={() => onToggle(channel)}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
      <ChannelLogo
        name={channel.name}
        logoUrl={channel.logoUrl}
        className="size-11 rounded-still"
      />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {channel.name}
        </AppText>
        {caption !== undefined && (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      <Icon
        name={isChecked || isInList ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'primary' : 'textMuted'}
      />
    </AppPressable>
  );
});
