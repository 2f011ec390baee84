import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { PIN_SECRET_KEY, savePin, verifyPin } from '~/db/user/pin';
import { isUnlocked$ } from '~/store/store-lock';
import { settingsStore$ } from '~/store/store-settings';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';

/** Resolves to true, and unlocks, when the PIN is correct. */
export function useUnlock(): UseMutationResult<boolean, Error, string> {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    async mutationFn(pin) {
      const isCorrect = await verifyPin(services, pin);
      if (isCorrect) isUnlocked$.set(true);
      return isCorrect;
    },
    onSettled: () => reloadQueries(queryClient, queryKeys.pin),
  });
}

/** Sets or replaces the PIN, and turns parental controls on. The guardian stays unlocked. */
export function useSavePin(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    async mutationFn(pin) {
      await savePin(services, pin);
      isUnlocked$.set(true);
      settingsStore$.parentalEnabled.set(true);
      await reloadQueries(queryClient, queryKeys.pin);
    },
  });
}

export function useDisableParentalControls(): () => void {
  const { secrets } = useServices();
  return () => {
    settingsStore$.parentalEnabled.set(false);
    // A record that remains has no effect, because turning the controls on sets a new PIN.
    secrets.deleteSecret(PIN_SECRET_KEY).catch(() => undefined);
  };
}
