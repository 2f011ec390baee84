import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Rosario_700Bold } from '@expo-google-fonts/rosario/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Roboto_400Regular, Roboto_500Medium, Rosario_700Bold };

// Rosario's default digits are old-style.
const DISPLAY: TextStyle = {
  fontFamily: 'Rosario_700Bold',
  fontVariant: ['lining-nums'],
};
const REGULAR = { fontFamily: 'Roboto_400Regular' };
const MEDIUM = { fontFamily: 'Roboto_500Medium' };

export const TEXT_STYLES = {
  largeTitle: { ...DISPLAY, fontSize: 34, lineHeight: 42 },
  title: { ...DISPLAY, fontSize: 26, lineHeight: 32 },
  section: { ...DISPLAY, fontSize: 22, lineHeight: 28 },
  tile: { ...DISPLAY, fontSize: 16, lineHeight: 20 },
  counter: { ...MEDIUM, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  headline: { ...MEDIUM, fontSize: 17, lineHeight: 22 },
  body: { ...REGULAR, fontSize: 16, lineHeight: 22 },
  rowTitle: { ...MEDIUM, fontSize: 16, lineHeight: 22 },
  secondary: { ...REGULAR, fontSize: 14, lineHeight: 20 },
  label: { ...MEDIUM, fontSize: 14, lineHeight: 20 },
  caption: { ...REGULAR, fontSize: 12, lineHeight: 16 },
  badge: { ...MEDIUM, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Has no `lineHeight`, which shifts the text of a single-line input on iOS. */
export const INPUT_TEXT_STYLE: TextStyle = { ...REGULAR, fontSize: 16 };

export type TextVariant = keyof typeof TEXT_STYLES;

export function hasDisplayFont(variant: TextVariant): boolean {
  return TEXT_STYLES[variant].fontFamily === DISPLAY.fontFamily;
}

/** Headings grow less than body text, so that a long word still fits on a small phone. */
export const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.4,
  section: 1.6,
  counter: 1.1,
};
