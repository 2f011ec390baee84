import noop from 'lodash/noop';
import { useState } from 'react';
import { View } from 'react-native';

import { useFollowedNames, useReminders } from '~/data/query.reminders';
import { useClock } from '~/data/useClock';
import { useTranslator } from '~/i18n/useTranslator';
import type { Reminder } from '~/reminders/listReminders';
import { groupByPeriod } from '~/reminders/periods';

import { BroadcastRow, listBroadcastEntries } from './BroadcastRow';
import { FollowingSection } from './FollowingSection';
import { PermissionBanner } from './PermissionBanner';
import { CatalogError } from '../catalog/CatalogError';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { UndoBar, useUndoState } from '../common/UndoBar';
import { openSearch } from '../navigation/openSearch';

/** Keeps the followed names within reach below a long list. */
const COLLAPSED_ROW_COUNT = 8;

export function RemindersScreen() {
  const { t } = useTranslator();
  return (
    <Screen>
      <TitleBar title={t('reminders.title')} />
      <RemindersContent />
    </Screen>
  );
}

function RemindersContent() {
  const reminders = useReminders();
  const names = useFollowedNames();
  const failedQuery = [reminders, names].find((query) => query.isError);
  if (failedQuery) {
    return (
      <ScrollingStatus>
        <CatalogError error={failedQuery.error} onRetry={failedQuery.refetch} />
      </ScrollingStatus>
    );
  }
  if (!reminders.data || !names.data) return <RowSkeleton />;
  return <ReminderList reminders={reminders.data} names={names.data} />;
}

function ReminderList({ reminders, names }: { reminders: Reminder[]; names: string[] }) {
  const { t } = useTranslator();
  const { nowSec } = useClock();
  const undoState = useUndoState();
  const [isExpanded, setIsExpanded] = useState(false);
  const upcomingReminders = reminders.filter(({ programme }) => programme.endSec > nowSec);
  const entries = listBroadcastEntries(groupByPeriod(upcomingReminders, nowSec));
  const items = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);

  const header = (
    <View>
      {entries.length + names.length > 0 && <PermissionBanner />}
      {entries.length > 0 ? (
        <View className="px-4">
          <SectionHeading title={t('reminders.upcoming')} detail={t('reminders.leadTime')} />
        </View>
      ) : (
        <StatusMessage
          icon="notifications-outline"
          title={t('reminders.emptyTitle')}
          hint={t('reminders.emptyHint')}>
          <PillButton
            variant="soft"
            icon="search"
            label={t('reminders.findProgramme')}
            onPress={openSearch}
          />
        </StatusMessage>
      )}
    </View>
  );
  const footer = (
    <View>
      {items.length < entries.length && (
        <View className="px-4 pt-2">
          <PillButton
            variant="secondary"
            label={t('reminders.showAll', { count: entries.length })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
      <FollowingSection
        names={names}
        upcomingReminders={upcomingReminders}
        offerUndo={undoState.setOffer}
      />
    </View>
  );
  return (
    <>
      <PagedList
        pages={{ items, loadNextPage: noop }}
        estimatedItemSize={60}
        renderItem={({ item }) => <BroadcastRow entry={item} offerUndo={undoState.setOffer} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      <UndoBar {...undoState} />
    </>
  );
}
