import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { joinCaption } from '~/utils/text';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

type Props = { label: string; description?: string; isSelected: boolean; onPress: () => void };

export function ChoiceRow({ label, description, isSelected, onPress }: Props) {
  function selectChoice(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <AppPressable
      role="radio"
      aria-label={joinCaption([label, description])}
      aria-checked={isSelected}
      onPress={selectChoice}
      className="min-h-12 flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <AppText
          variant={isSelected ? 'rowTitle' : 'body'}
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={2}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </AppPressable>
  );
}
