import { selectionAsync } from 'expo-haptics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** For a chip that runs a command instead of selecting something. */
  isAction?: boolean;
  /** For a choice that must not compete with a primary button or chip next to it. */
  isSoft?: boolean;
  /** Defaults to `label`. Pass it when `icon` carries meaning. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  isAction,
  isSoft,
  accessibilityLabel = label,
}: ChipProps) {
  const idleColor = isAction ? 'primary' : 'text';
  const selectedColor = isSoft ? 'primary' : 'onPrimary';
  const selectedClassName = isSoft ? 'bg-primarySoft' : 'bg-primary';
  const color = isSelected ? selectedColor : idleColor;

  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={handlePress}
      className={`min-h-9 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3.5 ${isSelected ? selectedClassName : 'bg-surface'}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
