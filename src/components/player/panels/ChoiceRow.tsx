import { selectionAsync } from 'expo-haptics';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

type Props = { label: string; isSelected: boolean; onPress: () => void };

export function ChoiceRow({ label, isSelected, onPress }: Props) {
  function selectChoice(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectChoice}
      className="min-h-12 flex-row items-center gap-2 px-4 py-2">
      <AppText
        variant={isSelected ? 'rowTitle' : 'body'}
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={2}
        className="flex-1">
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </AppPressable>
  );
}
