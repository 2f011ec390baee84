import { useMemo } from 'react';
import { View } from 'react-native';

import { useClearHistory } from '~/data/actions.history';
import { useHistoryPages } from '~/data/query.history';
import type { PagedItems } from '~/data/useCatalogQuery';
import type { HistoryItem } from '~/db/user/historyPages';
import { useTranslator } from '~/i18n/useTranslator';

import { addDayHeadings, type DatedHistoryItem } from './describeHistory';
import { HISTORY_ROW_HEIGHT, HistoryRow } from './HistoryRow';
import { ListStatus } from '../catalog/ListStatus';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { goBack } from '../navigation/goBack';

export function HistoryScreen() {
  const { t } = useTranslator();
  const pages = useHistoryPages();
  return (
    <Screen>
      <TitleBar title={t('common.history')}>
        {pages.items.length > 0 && <ClearHistoryButton />}
      </TitleBar>
      <OfflineBanner />
      <HistoryList pages={pages} />
    </Screen>
  );
}

function ClearHistoryButton() {
  const { t } = useTranslator();
  const confirmAndDelete = useConfirmedDeletion();
  const clearHistory = useClearHistory();
  const confirmation = {
    title: t('history.clearTitle'),
    message: t('history.clearMessage'),
    confirmLabel: t('history.clear'),
  };

  return (
    <AppPressable
      aria-label={t('history.clearLabel')}
      hitSlop={2}
      onPress={() => confirmAndDelete(confirmation, clearHistory)}
      className="min-h-11 justify-center rounded-full bg-surface px-4">
      <AppText variant="label" color="danger" maxFontSizeMultiplier={1.3}>
        {t('history.clear')}
      </AppText>
    </AppPressable>
  );
}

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

function HistoryList({ pages }: { pages: PagedItems<HistoryItem> }) {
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
