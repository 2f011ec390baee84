import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { listPlaylists } from '~/db/user/playlists';
import { deleteAllSecrets } from '~/db/user/secretIndex';
import { skipPendingReviews } from '~/parental/categories';
import { PIN_SECRET_KEY, savePin, verifyPin } from '~/parental/pin';
import { settingsStore$ } from '~/store/store-settings';
import { createErrorLogger } from '~/utils/diagnostics';

import { reloadCategories, resetScopedQueries } from './actions.categories';
import { useDeletePlaylist } from './actions.playlists';
import { lockPolicy } from './lockPolicy';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import { useStorage } from './useStorage';

/** Resolves to true when the PIN is correct. */
export function useVerifyPin(): UseMutationResult<boolean, Error, string> {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    mutationFn: (pin) => verifyPin(services, pin),
    onSettled: () => reloadQueries(queryClient, queryKeys.pin),
  });
}

/** Sets or replaces the PIN, and turns parental controls on. */
export function useSavePin(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const services = useServices();
  const storage = useStorage();

  async function enableParentalControls(): Promise<void> {
    await skipPendingReviews(storage);
    for (const { id } of await listPlaylists(storage.userDatabase))
      await reloadCategories(queryClient, id);
    settingsStore$.parentalEnabled.set(true);
    resetScopedQueries(queryClient);
  }

  return useMutation({
    async mutationFn(pin) {
      await savePin(services, pin);
      if (!lockPolicy.isEnabled()) await enableParentalControls();
      await reloadQueries(queryClient, queryKeys.pin);
    },
  });
}

export function useDisableParentalControls(): () => void {
  const { secrets } = useServices();
  return () => {
    settingsStore$.parentalEnabled.set(false);
    // A record that remains has no effect, because turning the controls on sets a new PIN.
    secrets.deleteSecret(PIN_SECRET_KEY).catch(createErrorLogger('deletePin'));
  };
}

/** Erases every playlist and secret. The lock stays on until nothing that it protects is left. */
export function useResetPin(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const { userDatabase, secrets } = useStorage();
  const { mutateAsync: deletePlaylist } = useDeletePlaylist();
  return useMutation({
    async mutationFn() {
      for (const { id } of await listPlaylists(userDatabase)) await deletePlaylist(id);
      await deleteAllSecrets(secrets);
      settingsStore$.parentalEnabled.set(false);
      lockPolicy.endUnlock();
      queryClient.removeQueries({ queryKey: queryKeys.getSubtitleServiceKey() });
    },
  });
}
