import { router } from 'expo-router';

import { useStartImport } from '~/data/actions.imports';

import { getLoadingHref } from './hrefs';

/** Returns a function that starts the playlist's import and opens Loading. */
export function useOpenImport(): (playlistId: string) => void {
  const startImport = useStartImport();
  return (playlistId) => {
    startImport(playlistId);
    router.navigate(getLoadingHref(playlistId));
  };
}
