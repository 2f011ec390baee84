import { useWindowDimensions } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'text' },
  soft: { className: 'bg-primarySoft', color: 'primary' },
} as const;

/** On a narrower screen, an icon and a label together would truncate the title beside them. */
const MIN_LABELLED_SCREEN_WIDTH = 350;
const MAX_FONT_SCALE = 1.3;

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
};

/** A labelled pill with the height of an icon button. */
export function CompactButton({ label, onPress, icon, variant = 'surface' }: Props) {
  const { width, fontScale } = useWindowDimensions();
  if (icon && width / fontScale < MIN_LABELLED_SCREEN_WIDTH)
    return <IconButton icon={icon} label={label} background={variant} onPress={onPress} />;

  const { className, color } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className={`h-11 flex-row items-center gap-2 rounded-full px-4 ${className}`}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}
