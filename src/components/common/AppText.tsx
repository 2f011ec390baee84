import { createContext, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '~/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorToken };

/** The Player and the Guide lower the limit, because their layouts cannot grow. */
export const MaxFontScaleContext = createContext(2);

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
