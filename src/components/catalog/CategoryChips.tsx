import type { Category } from '~/db/catalog/categories';
import { useTranslator } from '~/i18n/useTranslator';

import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

type Props = {
  categories: Category[];
  /** Null selects All. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
};

export function CategoryChips({ categories, selectedId, onSelect }: Props) {
  const { t } = useTranslator();
  return (
    <ChipRow
      options={[{ id: null, name: t('catalog.all') }, ...categories]}
      getKey={({ id }) => id ?? 'all'}
      renderChip={({ id, name }) => (
        <Chip
          label={name ?? t('common.uncategorized')}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
    />
  );
}
