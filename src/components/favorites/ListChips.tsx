import { router } from 'expo-router';
import { View } from 'react-native';

import { useNamedLists } from '~/data/query.favorites';
import { useTranslator } from '~/i18n/useTranslator';

import { useSelectedNamedList } from './useSelectedNamedList';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Chip, type ChipProps } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { getListEditorHref } from '../navigation/hrefs';

type ListChip = ChipProps & { id: string };

/** Without `onEdit`, the row has no Edit button. */
export function ListChips({ onEdit }: { onEdit?: () => void }) {
  const { t } = useTranslator();
  const { data: namedLists = [] } = useNamedLists();
  const { namedList, selectList } = useSelectedNamedList();

  const chips: ListChip[] = [
    ...[{ id: null, name: t('lists.allFavorites') }, ...namedLists].map(({ id, name }) => ({
      id: String(id),
      label: name,
      isSelected: id === (namedList?.id ?? null),
      onPress: () => selectList(id),
    })),
    {
      id: 'new',
      icon: 'add',
      label: t('lists.new'),
      isSelected: false,
      isAction: true,
      onPress: () => router.navigate(getListEditorHref()),
    },
  ];

  return (
    <View className="flex-row items-center">
      <View className={`flex-1 border-border ${onEdit ? 'border-r' : 'border-r-0'}`}>
        <ChipRow
          options={chips}
          selectedIndex={chips.findIndex(({ isSelected }) => isSelected)}
          getKey={({ id }) => id}
          renderChip={(chip) => <Chip {...chip} />}
        />
      </View>
      {onEdit && (
        <AppPressable
          aria-label={t('lists.edit')}
          onPress={() => onEdit()}
          className="min-h-11 justify-center pl-3 pr-4">
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
            {t('lists.edit')}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}
