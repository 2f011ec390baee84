import { router } from 'expo-router';

import { useStartImport } from '~/data/actions.imports';
import type { ImportChoices } from '~/jobs/job';

import { getLoadingHref } from './hrefs';

/** Returns a function that starts the playlist's import and opens Loading. */
export function useOpenImport(): (playlistId: string, choices?: ImportChoices) => void {
  const startImport = useStartImport();
  return (playlistId, choices) => {
    startImport(playlistId, choices);
    router.navigate(getLoadingHref(playlistId));
  };
}
