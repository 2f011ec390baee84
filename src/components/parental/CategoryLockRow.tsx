import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Category } from '~/db/catalog/categories';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import type { LockChanges } from './useCategoryLocks';
import { AppSwitch } from '../common/AppSwitch';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onChange: (categoryId: string, changes: LockChanges) => void;
};

export const CategoryLockRow = memo(function CategoryLockRow({
  category,
  isFirst,
  isLast,
  onChange,
}: Props) {
  const { t } = useTranslator();
  const { id, kind, itemCount, isAdult, locked } = category;
  const name = category.name ?? t('common.uncategorized');
  const flagColor = isAdult ? 'primary' : 'textMuted';

  function toggleAdultFlag(): void {
    void selectionAsync();
    onChange(id, { isAdult: !isAdult, locked: !isAdult });
  }

  return (
    <View
      className={`bg-surface pl-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <View className="h-px bg-border" />}
      <View className="min-h-[60px] flex-row items-center gap-3 py-2 pr-4">
        <View accessible className="flex-1 gap-0.5">
          <AppText numberOfLines={3}>{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinCaption([
              t(`parental.count-${kind}`, { count: itemCount }),
              locked && t('categories.locked'),
            ])}
          </AppText>
        </View>
        <Pressable
          role="checkbox"
          aria-label={t('parental.adultLabel', { name })}
          aria-checked={isAdult}
          hitSlop={{ top: 8, bottom: 8 }}
          onPress={toggleAdultFlag}
          className={`min-h-8 flex-row items-center gap-1 rounded-full border px-2.5 active:opacity-70 ${isAdult ? 'border-primarySoft bg-primarySoft' : 'border-border bg-surface'}`}>
          <Icon name={isAdult ? 'checkmark' : 'add'} size={14} color={flagColor} />
          <AppText variant="badge" color={flagColor} maxFontSizeMultiplier={1.3}>
            {t('parental.adult')}
          </AppText>
        </Pressable>
        <AppSwitch
          // A recycled switch would animate to the next category's value.
          key={id}
          label={t('parental.lockLabel', { name })}
          value={locked}
          onChange={(value) => onChange(id, { locked: value })}
        />
      </View>
    </View>
  );
});
