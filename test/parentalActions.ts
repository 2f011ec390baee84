import { screen, waitFor } from '@testing-library/react-native';

import { savePin } from '~/parental/pin';
import { settingsStore$ } from '~/store/store-settings';

import { pressButton } from './userActions';

const CORRECT_PIN = '2580';

export async function enableParentalControls(services) {
  await savePin(services, CORRECT_PIN);
  settingsStore$.parentalEnabled.set(true);
}

/** Presses the keys of `pin`, and waits until the app has checked it. */
export async function enterPin(pin = CORRECT_PIN) {
  for (const digit of pin) await pressButton(digit);
  await waitFor(() => expect(screen.queryAllByLabelText('4 of 4 digits entered').length).toBe(0));
}
