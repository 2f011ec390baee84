import { when } from '@legendapp/state';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { isLockActive$, isUnlocked$, pinRequest$ } from '~/store/store-lock';

/**
 * Returns a function that opens the PIN modal while the lock is active. It resolves after the modal
 * has closed: to true when the caller may proceed. `subjectName` names what is locked.
 */
export function useRequirePin(): (subjectName?: string) => Promise<boolean> {
  const router = useRouter();
  return useCallback(
    async (subjectName) => {
      if (!isLockActive$.peek()) return true;
      // The second press of a double tap.
      if (pinRequest$.peek()) return false;

      pinRequest$.set({ subjectName });
      router.push('/modals/pin');
      await when(() => pinRequest$.get() === null);
      return isUnlocked$.peek();
    },
    [router]
  );
}
