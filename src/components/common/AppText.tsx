import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '~/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorToken };

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
