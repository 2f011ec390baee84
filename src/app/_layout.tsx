import { ArtworkPasswordProvider } from '~/components/common/ArtworkPasswordProvider';
import { BackgroundTasks } from '~/components/navigation/BackgroundTasks';
import { CrashScreen } from '~/components/navigation/CrashScreen';
import { LaunchGate } from '~/components/navigation/LaunchGate';
import { RootStack } from '~/components/navigation/RootStack';
import { NewPinGate } from '~/components/parental/NewPinGate';
import { useRelockInBackground } from '~/components/parental/useRelockInBackground';

export const unstable_settings = {
  // Puts the tabs under a screen that a deep link opens, so that Back has a destination.
  anchor: '(tabs)',
  screenErrorBoundary: CrashScreen,
};

export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  useRelockInBackground();
  return (
    <LaunchGate>
      <ArtworkPasswordProvider>
        <NewPinGate>
          <RootStack />
          <BackgroundTasks />
        </NewPinGate>
      </ArtworkPasswordProvider>
    </LaunchGate>
  );
}
