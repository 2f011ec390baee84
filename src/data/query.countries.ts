import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';

import { countCategorySets } from '~/db/catalog/rowCounts';
import {
  findCountryChoice,
  listFavoriteCodes,
  type CountryChoice,
  type CountryCode,
} from '~/db/user/countryChoices';
import { isCategoryHidden, listCodes, openCatalog, type Category } from '~/parental/categories';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogQuery } from './useCatalogQuery';
import { useStorage } from './useStorage';

export type CountryOption = { code: CountryCode; channelCount: number; hasFavorite: boolean };

/** The result is null until the choice has been offered. */
export function useCountryChoice(): UseQueryResult<CountryChoice | null> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'categories', 'countryChoice'),
    queryFn: () => findCountryChoice(userDatabase, playlistId),
  });
}

/** Lists the countries, languages and regions of every tab, with the most channels first. */
export function useCountryOptions(): UseQueryResult<CountryOption[]> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'favorites',
    keyParts: ['countryOptions'],
    async read(scope) {
      const { categories } = await openCatalog(storage, playlistId);
      const codes = listCodes(categories);
      const idSets = codes.map((code) =>
        listVisibleIds(
          categories.filter((category) => category.code === code),
          null
        )
      );
      const channelCounts = await countCategorySets(scope, 'live', idSets);
      const favoriteCodes = await listFavoriteCodes(storage.userDatabase, playlistId);
      const options = codes.map((code, index) => ({
        code,
        channelCount: channelCounts[index] ?? 0,
        hasFavorite: favoriteCodes.includes(code),
      }));
      return orderBy(options, 'channelCount', 'desc');
    },
  });
}

/** Counts the rows that Live would list with `keptCodes`. */
export function useKeptChannelCount(keptCodes: CountryChoice['codes']): number | undefined {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { data: counts } = useCatalogQuery({
    area: 'items',
    keyParts: ['keptChannelCount', keptCodes],
    async read(scope) {
      const { categories } = await openCatalog(storage, playlistId);
      return countCategorySets(scope, 'live', [listVisibleIds(categories, keptCodes)]);
    },
  });
  return counts?.[0];
}

function listVisibleIds(categories: Category[], keptCodes: CountryChoice['codes']): string[] {
  return categories
    .filter((category) => !isCategoryHidden(category, keptCodes))
    .map(({ id }) => id);
}
