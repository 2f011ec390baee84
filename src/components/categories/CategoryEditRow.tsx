import { View } from 'react-native';

import type { CategoryChanges } from '~/db/user/knownCategories';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import type { CategoryOption } from './useCategoryFilter';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

type Props = { category: CategoryOption; onChange: (changes: CategoryChanges) => void };

export function CategoryEditRow({ category, onChange }: Props) {
  const { t } = useTranslator();
  const { kind, label, itemCount, pinned, hidden } = category;
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 py-2 pl-4 pr-1">
      <View accessible className="flex-1">
        <AppText color={hidden ? 'textMuted' : 'text'} maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinCaption([
            t(`categories.count-${kind}`, { count: itemCount }),
            hidden && t('categories.hidden'),
          ])}
        </AppText>
      </View>
      <IconButton
        icon={pinned ? 'bookmark' : 'bookmark-outline'}
        label={t(pinned ? 'categories.unpin' : 'categories.pin', { name: label })}
        color={pinned ? 'primary' : 'textMuted'}
        background="none"
        onPress={() => onChange({ pinned: !pinned })}
      />
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye'}
        label={t(hidden ? 'categories.show' : 'categories.hide', { name: label })}
        color={hidden ? 'textMuted' : 'primary'}
        background="none"
        onPress={() => onChange({ hidden: !hidden })}
      />
    </View>
  );
}
