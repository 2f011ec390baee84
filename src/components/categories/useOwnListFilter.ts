import { useValue } from '@legendapp/state/react';
import { useMemo } from 'react';

import { useNamedLists } from '~/data/query.favorites';
import { useActivePlaylistId } from '~/data/query.playlists';
import type { OwnList } from '~/db/user/ownChannels';
import { useTranslator } from '~/i18n/useTranslator';
import { selectedOwnListIds$ } from '~/store/store-browsing';

import type { IconName } from '../common/Icon';

type OwnListOption = { id: string; label: string; icon?: IconName; list: OwnList };

export type OwnListFilter = {
  /** Favorites, the named lists and Recent. */
  options: OwnListOption[];
  /** It takes precedence over the selected category. */
  selectedOption: OwnListOption | null;
  selectOption: (optionId: string | null) => void;
};

export function getOwnListId(list: OwnList): string {
  return list.listType === 'favorites' ? `favorites:${list.listId ?? ''}` : 'recent';
}

/** Live and the Guide share one selection. */
export function useOwnListFilter(): OwnListFilter {
  const playlistId = useActivePlaylistId();
  const selectedId = useValue(() => selectedOwnListIds$.get()[playlistId]);
  const options = useOwnListOptions();
  return {
    options,
    selectedOption: options.find(({ id }) => id === selectedId) ?? null,
    selectOption: (optionId) => selectedOwnListIds$.assign({ [playlistId]: optionId }),
  };
}

export function useOwnListOptions(): OwnListOption[] {
  const { t } = useTranslator();
  const namedLists = useNamedLists().data;
  return useMemo(
    () => [
      createOption(t('common.favorites'), { listType: 'favorites' }, 'heart'),
      ...(namedLists ?? []).map(({ id, name }) =>
        createOption(name, { listType: 'favorites', listId: id })
      ),
      createOption(t('lists.recent'), { listType: 'recent' }),
    ],
    [namedLists, t]
  );
}

function createOption(label: string, list: OwnList, icon?: IconName): OwnListOption {
  return { id: getOwnListId(list), label, icon, list };
}
