import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isPrimary?: boolean;
  isIconOnly?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function ControlPill({
  label,
  onPress,
  icon,
  isPrimary = false,
  isIconOnly = false,
  accessibilityLabel = label,
}: Props) {
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      hitSlop={2}
      onPress={() => onPress()}
      className={`h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isPrimary ? 'bg-primary' : 'bg-surfaceRaised'}`}>
      {icon && <Icon name={icon} size={18} color={color} />}
      {!isIconOnly && (
        <AppText variant="label" color={color} numberOfLines={1} className="px-0.5">
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}
