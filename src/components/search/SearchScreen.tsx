import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { createChannelList } from '~/playback/channelLists';

import { SearchResults } from './SearchResults';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { goBack } from '../navigation/goBack';
import { ChannelListContext } from '../navigation/usePlayChannel';

export function SearchScreen({ initialQuery }: { initialQuery: string }) {
  const { t } = useTranslator();
  const [search, setSearch] = useState(initialQuery.trim());
  const channelList = useMemo(() => createChannelList(null, search), [search]);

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
        <ChannelListContext value={channelList}>
          <SearchResults search={search} />
        </ChannelListContext>
      )}
    </Screen>
  );
}
