import { when } from '@legendapp/state';
import { useRouter } from 'expo-router';

import { isUnlocked$, pinRequest$ } from '~/store/store-lock';
import { settingsStore$ } from '~/store/store-settings';

/**
 * Returns a function that asks for the PIN while parental controls are on, and resolves to true
 * when the caller may proceed. With `categoryName`, it requests an unlock. Without, it authorizes
 * one action, for which an unlock does not suffice.
 */
export function useRequirePin(): (categoryName?: string) => Promise<boolean> {
  const router = useRouter();
  return async (categoryName) => {
    if (!settingsStore$.parentalEnabled.peek()) return true;
    if (categoryName !== undefined && isUnlocked$.peek()) return true;
    // The second press of a double tap.
    if (pinRequest$.isOpen.peek()) return false;

    pinRequest$.set({ categoryName, isOpen: true, isAccepted: false });
    router.push('/modals/pin');
    await when(() => !pinRequest$.isOpen.get());
    return pinRequest$.isAccepted.peek();
  };
}
