import { Pressable } from 'react-native';

import type { ColorToken } from '~/theme/palettes';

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
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-70 ${BACKGROUND_CLASSES[background]}`}>
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
