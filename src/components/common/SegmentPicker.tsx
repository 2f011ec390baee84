import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

type Props<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The smaller form for a row of a `ListSection`. */
  isCompact?: boolean;
};

export function SegmentPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: Props<Value>) {
  const trackClass = isCompact ? 'bg-background' : 'bg-surface';
  const sizeClasses = isCompact ? 'min-h-[30px] min-w-[72px] px-3' : 'min-h-[38px] flex-1 px-1';

  function selectValue(newValue: Value): void {
    void selectionAsync();
    onChange(newValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full p-[3px] ${trackClass}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 9, bottom: 9 }}
            onPress={() => selectValue(option.value)}
            className={`items-center justify-center rounded-full ${sizeClasses} ${isSelected ? 'bg-primary' : trackClass}`}>
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.5}
              className="text-center">
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
