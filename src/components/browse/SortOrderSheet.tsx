import { useValue } from '@legendapp/state/react';
import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { sortOrders$, type SortOrder } from '~/store/store-browsing';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ListSection } from '../common/ListSection';
import { PickerSheet } from '../common/PickerSheet';
import { ScrollBody } from '../common/ScrollBody';
import { goBack } from '../navigation/goBack';

const OPTIONS: { sortOrder: SortOrder; icon: IconName }[] = [
  { sortOrder: 'provider', icon: 'list' },
  { sortOrder: 'title', icon: 'text' },
  { sortOrder: 'year', icon: 'calendar-outline' },
];

export function SortOrderSheet({ kind }: { kind: 'movie' | 'series' }) {
  const { t } = useTranslator();
  const selectedOrder = useValue(sortOrders$[kind]);

  function selectOrder(sortOrder: SortOrder): void {
    void selectionAsync();
    sortOrders$[kind].set(sortOrder);
    goBack();
  }

  return (
    <PickerSheet title={t('catalog.sortBy')}>
      <ScrollBody>
        <ListSection>
          {OPTIONS.map(({ sortOrder, icon }) => (
            <AppPressable
              key={sortOrder}
              role="radio"
              aria-label={t(`catalog.sort-${sortOrder}`)}
              aria-checked={sortOrder === selectedOrder}
              accessibilityHint={t(`catalog.sortHint-${sortOrder}`)}
              onPress={() => selectOrder(sortOrder)}
              className="min-h-16 flex-row items-center gap-3 px-4 py-2">
              <Icon name={icon} size={24} color="primary" />
              <View className="flex-1">
                <AppText>{t(`catalog.sort-${sortOrder}`)}</AppText>
                <AppText variant="secondary" color="textMuted">
                  {t(`catalog.sortHint-${sortOrder}`)}
                </AppText>
              </View>
              {sortOrder === selectedOrder && <Icon name="checkmark" size={22} color="primary" />}
            </AppPressable>
          ))}
        </ListSection>
      </ScrollBody>
    </PickerSheet>
  );
}
