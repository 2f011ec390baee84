import { ArtworkPasswordProvider } from '~/components/common/ArtworkPasswordProvider';
import { NewPinGate } from '~/components/parental/NewPinGate';
import { useRelockInBackground } from '~/components/parental/useRelockInBackground';
import { PlayerHost } from '~/components/player/PlayerHost';
import { NotificationTapHandler } from '~/components/reminders/NotificationTapHandler';
import { CrashScreen } from '~/components/shell/CrashScreen';
import { LaunchGate } from '~/components/shell/LaunchGate';
import { PlayerErrorBoundary } from '~/components/shell/PlayerErrorBoundary';
import { RootStack } from '~/components/shell/RootStack';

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
          <NotificationTapHandler />
          <PlayerErrorBoundary>
            <PlayerHost />
          </PlayerErrorBoundary>
        </NewPinGate>
      </ArtworkPasswordProvider>
    </LaunchGate>
  );
}
