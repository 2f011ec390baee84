import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = {
  label: string;
  itemCount: number;
  pinned?: boolean;
  requiresPin?: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function CategoryRow({ label, itemCount, pinned, requiresPin, isSelected, onPress }: Props) {
  const { t, formatNumber } = useTranslator();
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption([
        label,
        pinned && t('categories.pinned'),
        requiresPin && t('categories.locked'),
        formatNumber(itemCount),
      ])}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center gap-3 px-4 py-2 ${isSelected ? 'bg-primarySoft' : 'bg-surface'}`}>
      <View className="flex-1 flex-row items-center gap-2">
        {pinned && <Icon name="bookmark" size={14} color="primary" />}
        <AppText
          variant={isSelected ? 'rowTitle' : 'body'}
          color={isSelected ? 'primary' : 'text'}
          className="shrink">
          {label}
        </AppText>
        {requiresPin && (
          <View className="flex-row items-center gap-1 rounded-full bg-surfaceRaised px-2 py-1">
            <Icon name="lock-closed" size={12} color="textMuted" />
            <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={1.3}>
              {t('categories.locked')}
            </AppText>
          </View>
        )}
      </View>
      {isSelected && <Icon name="checkmark" color="primary" />}
      <AppText variant="secondary" color="textMuted">
        {formatNumber(itemCount)}
      </AppText>
    </AppPressable>
  );
}
