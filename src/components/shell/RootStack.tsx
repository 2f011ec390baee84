import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
  type Theme,
} from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useHasPlaylist } from '~/data/query.playlists';
import { usePlayback } from '~/data/usePlayback';
import type { Colors, ThemeMode } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';
import { splitOnce } from '~/utils/text';

import { useIsTablet } from '../common/breakpoints';
import { MiniPlayerInsetContext } from '../common/MiniPlayerInsetContext';
import { isOverlayRoute, useVisibleScreen } from '../navigation/useVisibleScreen';
import { MINI_PLAYER_INSET } from '../player/frames';

function createNavigationTheme(
  mode: ThemeMode,
  { primary, background, surface, text, border, live }: Colors
): Theme {
  const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { primary, background, card: surface, text, border, notification: live },
  };
}

const OPTIONS_BY_DIRECTORY: Record<string, NativeStackNavigationOptions> = {
  modals: { presentation: 'modal' },
  sheets: {
    presentation: 'formSheet',
    sheetAllowedDetents: [0.6, 0.95],
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
  },
};

/** A route's directory selects its presentation. */
function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  const [directory] = splitOnce(routeName, '/');
  return { headerShown: false, ...OPTIONS_BY_DIRECTORY[directory] };
}

// On Android, `all` would ignore the rotation lock. On iOS, `default` omits upside down.
const TABLET_ORIENTATION = Platform.OS === 'ios' ? 'all' : 'default';

/** A phone rotates in the Guide, and in the sheets and modals above it. The Player sets its own. */
function getPhoneOrientation(
  routeName: string,
  visibleScreenName: string | undefined
): 'default' | 'portrait_up' {
  const screenName = isOverlayRoute(routeName) ? visibleScreenName : routeName;
  return screenName === 'guide' ? 'default' : 'portrait_up';
}

function MiniPlayerInsetProvider({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}) {
  const isPlaybackActive = usePlayback((state) => state.request !== null);
  const inset = isPlaybackActive && !isOverlayRoute(routeName) ? MINI_PLAYER_INSET : 0;
  return <MiniPlayerInsetContext value={inset}>{children}</MiniPlayerInsetContext>;
}

export function RootStack() {
  const { mode, colors } = useTheme();
  const hasPlaylist = useHasPlaylist();
  const { screenName } = useVisibleScreen();
  const isTablet = useIsTablet();
  const navigationTheme = useMemo(() => createNavigationTheme(mode, colors), [mode, colors]);

  useEffect(() => {
    // The root view is visible during a rotation.
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={({ route }) => ({
          ...getScreenOptions(route.name),
          orientation: isTablet ? TABLET_ORIENTATION : getPhoneOrientation(route.name, screenName),
          // iOS ignores `<StatusBar>` under react-native-screens.
          statusBarStyle: mode === 'dark' ? 'light' : 'dark',
          statusBarHidden: false,
        })}
        screenLayout={({ route, children }) => (
          <MiniPlayerInsetProvider routeName={route.name}>{children}</MiniPlayerInsetProvider>
        )}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="loading" options={{ gestureEnabled: false, animation: 'fade' }} />
        <Stack.Protected guard={hasPlaylist}>
          <Stack.Screen name="playlists" />
          <Stack.Screen name="history" />
          <Stack.Screen name="downloads" />
          <Stack.Screen name="modals/add-channels" />
          <Stack.Screen name="modals/list-editor" />
          <Stack.Screen name="parental-controls" />
          <Stack.Screen name="guide" />
          <Stack.Screen name="sheets/guide-day" />
          <Stack.Screen name="sheets/guide-channel" options={{ sheetAllowedDetents: [0.95] }} />
          <Stack.Screen name="sheets/programme" />
          <Stack.Screen name="search" />
          <Stack.Screen name="reminders" />
          <Stack.Screen name="modals/follow-name" />
          <Stack.Screen name="sheets/categories" />
          {/* Android would keep its buttons below the screen at a lower detent. */}
          <Stack.Screen name="sheets/countries" options={{ sheetAllowedDetents: [0.95] }} />
          <Stack.Screen name="sheets/sort-order" />
          <Stack.Screen name="movie-detail" />
          <Stack.Screen name="series-detail" />
          <Stack.Screen name="person-detail" />
          <Stack.Screen name="ranking" />
          <Stack.Screen
            name="player"
            options={{
              orientation: isTablet ? TABLET_ORIENTATION : 'default',
              animation: 'fade',
              gestureEnabled: false,
              autoHideHomeIndicator: true,
              navigationBarHidden: true,
            }}
          />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
