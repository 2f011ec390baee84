import { useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { SearchResults } from './SearchResults';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { goBack } from '../navigation/goBack';

export function SearchScreen({ initialQuery }: { initialQuery: string }) {
  const { t } = useTranslator();
  const [search, setSearch] = useState(initialQuery.trim());

  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-4 pb-1.5 pt-2">
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <View className="flex-1">
          <DebouncedSearchField
            label={t('search.field-all')}
            initialText={initialQuery}
            autoFocus={initialQuery === ''}
            onSearch={setSearch}
          />
        </View>
      </View>
      {search === '' ? (
        <ScrollingStatus isAboveKeyboard>
          <StatusMessage
            icon="search"
            title={t('search.promptTitle')}
            hint={t('search.promptHint')}
          />
        </ScrollingStatus>
      ) : (
        <SearchResults search={search} />
      )}
    </Screen>
  );
}
