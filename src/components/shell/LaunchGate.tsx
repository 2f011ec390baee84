import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useLaunch } from '~/data/query.launch';
import { RuntimeContext } from '~/data/useRuntime';
import { useTheme } from '~/theme/ThemeProvider';
import { FONT_ASSETS } from '~/theme/typography';

import { LaunchFailureScreen } from './LaunchFailureScreen';
import { ICON_FONT_ASSETS } from '../common/Icon';
import { Screen } from '../common/Screen';

/** Keeps the splash screen up until the fonts are loaded and the storage is open. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const { mode } = useTheme();
  const launch = useLaunch();
  const runtime = launch.data;
  const isSettled = (areFontsLoaded || fontError !== null) && !launch.isPending;

  useEffect(() => runtime?.start(), [runtime]);
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return <Screen />;
  if (runtime) return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  return (
    <>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <LaunchFailureScreen error={launch.error} onRetry={launch.refetch} />
    </>
  );
}
