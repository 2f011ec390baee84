import palettes from './palettes.json';

export type ThemeMode = 'dark' | 'light';
export type Palette = (typeof palettes)[number];
export type Colors = Palette[ThemeMode];
export type ColorToken = keyof Colors;

export const PALETTES: Palette[] = palettes;

/** An unknown `paletteIndex` selects the default palette. */
export function getPalette(paletteIndex: number): Palette {
  return PALETTES[paletteIndex] ?? PALETTES[0]!;
}
