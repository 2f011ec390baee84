import { useAllOwnChannels } from '~/data/query.favorites';
import { useTranslator } from '~/i18n/useTranslator';
import { ALL_CHANNELS, isOwnList } from '~/playback/channelLists';
import { joinCaption } from '~/utils/text';

import { usePlayingRowId } from './ChannelBrowser';
import { useCategoryFilter } from '../../categories/useCategoryFilter';
import { getOwnListId, useOwnListOptions } from '../../categories/useOwnListFilter';
import { usePlayerHost } from '../usePlayerHost';

/** Names the list that Next and Previous follow, as in `Favorites · 3 of 7`. */
export function useChannelListName(): string {
  const { t } = useTranslator();
  const { channelList = ALL_CHANNELS } = usePlayerHost().request;
  const { visibleCategories } = useCategoryFilter('live');
  const ownListOptions = useOwnListOptions();
  const { data: channels = [] } = useAllOwnChannels(isOwnList(channelList) ? channelList : null);
  const playingRowId = usePlayingRowId(channels);

  if (isOwnList(channelList)) {
    const number = channels.findIndex(({ id }) => id === playingRowId) + 1;
    return joinCaption([
      ownListOptions.find(({ id }) => id === getOwnListId(channelList))?.label,
      number > 0 && t('lists.position', { number, total: channels.length }),
    ]);
  }
  if (channelList.listType === 'search') return t('player.searchResults');
  const category = visibleCategories.find(({ id }) => id === channelList.categoryId);
  return category?.label ?? t('categories.all-live');
}
