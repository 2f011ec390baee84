import { LaunchGate } from '~/components/navigation/LaunchGate';
import { RootStack } from '~/components/navigation/RootStack';

// Puts the tabs under a screen that a deep link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <LaunchGate>
      <RootStack />
    </LaunchGate>
  );
}
