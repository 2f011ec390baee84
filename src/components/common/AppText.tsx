import { createContext, use } from 'react';
import { Text, type TextProps } from 'react-native';

import { TranslatorContext } from '~/i18n/useTranslator';
import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';
import {
  hasDisplayFont,
  MAX_HEADING_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '~/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorToken };

/** The Player and the Guide lower the limit, because their layouts cannot grow. */
export const MaxFontScaleContext = createContext(2);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_HEADING_SCALES[variant] ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}>
      {typeof children === 'string' && hasDisplayFont(variant) ? (
        <DisplayString text={children} />
      ) : (
        children
      )}
    </Text>
  );
}

/**
 * The display font's "fi" ligature reads as "fı" in Turkish. React Native ignores
 * `no-common-ligatures`, so a zero-width non-joiner separates the letters.
 */
function DisplayString({ text }: { text: string }) {
  return use(TranslatorContext)?.language === 'tr' ? text.replaceAll('fi', 'f\u200Ci') : text;
}
