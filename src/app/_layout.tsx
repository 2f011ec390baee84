import { ArtworkPasswordProvider } from '~/components/common/ArtworkPasswordProvider';
import { LaunchGate } from '~/components/navigation/LaunchGate';
import { RootStack } from '~/components/navigation/RootStack';
import { NewPinGate } from '~/components/parental/NewPinGate';
import { useRelockInBackground } from '~/components/parental/useRelockInBackground';

// Puts the tabs under a screen that a deep link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useRelockInBackground();
  return (
    <LaunchGate>
      <ArtworkPasswordProvider>
        <NewPinGate>
          <RootStack />
        </NewPinGate>
      </ArtworkPasswordProvider>
    </LaunchGate>
  );
}
