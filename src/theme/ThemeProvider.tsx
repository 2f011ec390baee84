import mapKeys from 'lodash/mapKeys';
import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getPalette, type Colors, type Palette, type ThemeMode } from './palettes';

type Theme = { mode: ThemeMode; palette: Palette; colors: Colors };
type ThemeProviderProps = {
  mode: ThemeMode;
  palette: Palette;
  className?: string;
  children: ReactNode;
};

const ThemeContext = createContext<Theme>({
  mode: 'dark',
  palette: getPalette(0),
  colors: getPalette(0).dark,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Provides the colors to `useTheme`, and to class names such as `bg-surface`. */
export function ThemeProvider({ mode, palette, className, children }: ThemeProviderProps) {
  const theme = useMemo(() => ({ mode, palette, colors: palette[mode] }), [mode, palette]);
  const variables = useMemo(() => vars(mapKeys(theme.colors, (_, token) => `--${token}`)), [theme]);
  return (
    <ThemeContext value={theme}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** The Player and overlays on artwork use the palette's dark variant in both themes. */
export function DarkScope({
  className,
  children,
}: Pick<ThemeProviderProps, 'className' | 'children'>) {
  const { palette } = useTheme();
  return (
    <ThemeProvider mode="dark" palette={palette} className={className}>
      {children}
    </ThemeProvider>
  );
}
