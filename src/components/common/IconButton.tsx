import type { ColorToken } from '~/theme/palettes';

import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

const BACKGROUND_CLASSES = {
  surface: 'bg-surface',
  soft: 'bg-primarySoft',
  scrim: 'bg-scrim',
  none: 'bg-transparent',
};

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  background?: keyof typeof BACKGROUND_CLASSES;
};

export function IconButton({ icon, label, onPress, color, background = 'surface' }: Props) {
  return (
    <AppPressable
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full ${BACKGROUND_CLASSES[background]}`}>
      <Icon name={icon} size={22} color={color} />
    </AppPressable>
  );
}
