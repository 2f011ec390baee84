import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

export const ICON_FONT_ASSETS = Ionicons.font;

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
