import { useValue } from '@legendapp/state/react';
import { selectionAsync } from 'expo-haptics';

import { useTranslator } from '~/i18n/useTranslator';
import { hidesWatched$, SORT_ORDERS, sortOrders$, type SortOrder } from '~/store/store-browsing';

import { useTitleCounts } from './useTitleCounts';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { AppPressable } from '../common/AppPressable';
import { AppSwitch } from '../common/AppSwitch';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { PickerSheet } from '../common/PickerSheet';
import { ScrollBody } from '../common/ScrollBody';
import { goBack } from '../navigation/goBack';

const ICONS: Record<SortOrder, IconName> = {
  provider: 'list',
  added: 'sparkles-outline',
  rating: 'star-outline',
  title: 'text',
  year: 'calendar-outline',
};

export function SortOrderSheet({ kind }: { kind: 'movie' | 'series' }) {
  const { t, formatNumber } = useTranslator();
  const selectedOrder = useValue(sortOrders$[kind]);
  const hidesWatched = useValue(hidesWatched$[kind]);
  const counts = useTitleCounts(kind, useCategoryFilter(kind));

  function describeCounts(): string | undefined {
    if (!counts) return undefined;
    return t(hidesWatched ? `catalog.listedCount-${kind}` : `catalog.count-${kind}`, {
      count: counts.totalCount,
      listedCount: formatNumber(counts.listedCount),
    });
  }

  function selectOrder(sortOrder: SortOrder): void {
    void selectionAsync();
    sortOrders$[kind].set(sortOrder);
    goBack();
  }

  return (
    <PickerSheet title={t('catalog.sortAndFilter')} subtitle={describeCounts()}>
      <ScrollBody>
        <ListSection>
          {SORT_ORDERS.map((sortOrder) => (
            <AppPressable
              key={sortOrder}
              role="radio"
              aria-label={t(`catalog.sort-${sortOrder}`)}
              aria-checked={sortOrder === selectedOrder}
              onPress={() => selectOrder(sortOrder)}
              className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
              <Icon name={ICONS[sortOrder]} size={24} color="primary" />
              <AppText color={sortOrder === selectedOrder ? 'primary' : 'text'} className="flex-1">
                {t(`catalog.sort-${sortOrder}`)}
              </AppText>
              {sortOrder === selectedOrder && <Icon name="checkmark" size={22} color="primary" />}
            </AppPressable>
          ))}
        </ListSection>
        <ListSection>
          <ListRow icon="eye-outline" title={t('catalog.unwatchedOnly')}>
            <AppSwitch
              label={t('catalog.unwatchedOnly')}
              value={hidesWatched}
              onChange={(value) => hidesWatched$[kind].set(value)}
            />
          </ListRow>
        </ListSection>
      </ScrollBody>
    </PickerSheet>
  );
}
