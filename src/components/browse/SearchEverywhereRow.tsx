import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { ListRow } from '../common/ListRow';
import { openSearch } from '../navigation/openSearch';

/** The header of a tab's search results. It opens Search with the same query. */
export function SearchEverywhereRow({ query }: { query: string }) {
  const { t } = useTranslator();
  return (
    <View className="mx-4 mb-3 mt-1.5 rounded-poster bg-surface">
      <ListRow
        icon="search"
        title={t('search.everywhere', { query })}
        onPress={() => openSearch(query)}
      />
    </View>
  );
}
