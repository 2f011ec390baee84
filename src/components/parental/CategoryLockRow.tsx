import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { Category } from '~/parental/categories';
import { hasLockOrReview, isAwaitingReview } from '~/parental/lockPolicy';
import { joinCaption } from '~/utils/text';

import { AppPressable } from '../common/AppPressable';
import { AppSwitch } from '../common/AppSwitch';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onLockChange: (categories: Category[], locked: boolean) => void;
  onAdultChange: (category: Category, isAdult: boolean) => void;
};

type AdultFlagProps = { name: string; isAdult: boolean; onChange: (isAdult: boolean) => void };

// With less width than this for the name, the controls move to a second line.
const MIN_NAME_WIDTH = 108;

export const CategoryLockRow = memo(function CategoryLockRow({
  category,
  isFirst,
  isLast,
  onLockChange,
  onAdultChange,
}: Props) {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const { id, kind, itemCount, isAdult } = category;
  const locked = hasLockOrReview(category);
  const name = category.name ?? t('common.uncategorized');

  return (
    <View
      className={`bg-surface pl-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <View className="h-px bg-border" />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 py-2.5 pr-4">
        <View
          accessible
          className="shrink grow gap-0.5"
          style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
          <AppText>{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinCaption([
              t(`categories.count-${kind}`, { count: itemCount }),
              locked && t(isAwaitingReview(category) ? 'parental.unreviewed' : 'categories.locked'),
            ])}
          </AppText>
        </View>
        <View className="min-h-11 flex-row items-center gap-3">
          <AdultFlag
            name={name}
            isAdult={isAdult}
            onChange={(value) => onAdultChange(category, value)}
          />
          <AppSwitch
            // A recycled switch would animate to the next category's value.
            key={id}
            label={t('parental.lockLabel', { name })}
            value={locked}
            onChange={(value) => onLockChange([category], value)}
          />
        </View>
      </View>
    </View>
  );
});

function AdultFlag({ name, isAdult, onChange }: AdultFlagProps) {
  const { t } = useTranslator();
  const color = isAdult ? 'primary' : 'textMuted';

  function handlePress(): void {
    void selectionAsync();
    onChange(!isAdult);
  }

  return (
    <AppPressable
      role="checkbox"
      aria-label={t('parental.adultLabel', { name })}
      aria-checked={isAdult}
      hitSlop={{ top: 8, bottom: 8 }}
      onPress={handlePress}
      className={`min-h-8 flex-row items-center gap-1 rounded-full border px-2.5 ${isAdult ? 'border-primarySoft bg-primarySoft' : 'border-border bg-surface'}`}>
      <Icon name={isAdult ? 'checkmark' : 'add'} size={14} color={color} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {t('parental.adult')}
      </AppText>
    </AppPressable>
  );
}
