import { createContext, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';
import { MAX_HEADING_SCALES, TEXT_STYLES, type TextVariant } from '~/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorToken };

/** The Player and the Guide lower the limit, because their layouts cannot grow. */
export const MaxFontScaleContext = createContext(2);

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_HEADING_SCALES[variant] ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
