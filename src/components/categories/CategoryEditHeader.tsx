import { View } from 'react-native';

import type { CategoryChanges } from '~/db/user/knownCategories';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

type Props = { matchCount: number; onChange: (changes: CategoryChanges) => void };

/** Hides or shows every category that matches the picker's filter. */
export function CategoryEditHeader({ matchCount, onChange }: Props) {
  const { t } = useTranslator();
  return (
    <View className="gap-1.5 pb-1.5">
      <AppText variant="secondary" color="textMuted" className="px-1">
        {t('categories.editHint')}
      </AppText>
      {matchCount > 1 && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-3 py-1.5">
          <Chip
            icon="eye-off-outline"
            label={t('categories.hideAll', { count: matchCount })}
            isSelected={false}
            onPress={() => onChange({ hidden: true })}
          />
          <Chip
            icon="eye-outline"
            label={t('categories.showAll', { count: matchCount })}
            isSelected={false}
            onPress={() => onChange({ hidden: false })}
          />
        </View>
      )}
    </View>
  );
}
