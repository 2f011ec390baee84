import { when } from '@legendapp/state';
import { useRouter } from 'expo-router';

import { lockPolicy } from '~/data/lockPolicy';
import { pinRequest$ } from '~/store/store-pinRequest';

/**
 * Returns a function that asks for the PIN while parental controls are on, and resolves to true
 * when the caller may proceed. With `categoryName`, it requests an unlock. Without, it authorizes
 * one action, for which an unlock does not suffice.
 */
export function useRequirePin(): (categoryName?: string) => Promise<boolean> {
  const router = useRouter();
  return async (categoryName) => {
    if (!lockPolicy.isEnabled()) return true;
    if (categoryName !== undefined && lockPolicy.isUnlocked()) return true;
    // The second press of a double tap.
    if (pinRequest$.isOpen.peek()) return false;

    pinRequest$.set({ categoryName, isOpen: true, isAccepted: false });
    router.push('/modals/pin');
    await when(() => !pinRequest$.isOpen.get());
    return pinRequest$.isAccepted.peek();
  };
}
