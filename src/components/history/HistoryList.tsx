import { useMemo } from 'react';
import { View } from 'react-native';

import type { PagedItems } from '~/data/useCatalogQuery';
import type { HistoryItem } from '~/db/user/historyPages';
import { useTranslator } from '~/i18n/useTranslator';

import { addDayHeadings, type DatedHistoryItem } from './describeHistory';
import { HISTORY_ROW_HEIGHT, HistoryRow } from './HistoryRow';
import { ListStatus } from '../catalog/ListStatus';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { goBack } from '../navigation/goBack';

function renderHistoryItem({ item: { entry, item, dayHeading } }: { item: DatedHistoryItem }) {
  return (
    <View>
      {dayHeading === null ? (
        <View className="ml-[84px] h-px bg-border" />
      ) : (
        <View className="-mb-2 px-4 pt-1">
          <SectionHeading title={dayHeading} />
        </View>
      )}
      <HistoryRow entry={entry} item={item} />
    </View>
  );
}

export function HistoryList({ pages }: { pages: PagedItems<HistoryItem> }) {
  const translator = useTranslator();
  const { t } = translator;
  const items = useMemo(
    () => addDayHeadings(translator, pages.items, new Date()),
    [translator, pages.items]
  );

  const emptyState = (
    <ScrollingStatus>
      <StatusMessage
        icon="time-outline"
        title={t('history.emptyTitle')}
        hint={t('history.emptyHint')}>
        <PillButton label={t('history.browse')} onPress={goBack} />
      </StatusMessage>
    </ScrollingStatus>
  );

  return (
    <ListStatus pages={pages} skeleton={<RowSkeleton />} emptyState={emptyState}>
      <PagedList
        pages={{ items, loadNextPage: pages.loadNextPage }}
        estimatedItemSize={HISTORY_ROW_HEIGHT}
        renderItem={renderHistoryItem}
      />
    </ListStatus>
  );
}
