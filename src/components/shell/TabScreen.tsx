import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useActivePlaylistId } from '~/data/query.playlists';

import { IsInTabContext } from '../common/IsInTabContext';
import { Screen } from '../common/Screen';

/**
 * Mounts a tab's content on its first focus, because NativeTabs mounts every tab at launch. A
 * playlist switch remounts it, which drops the filters and scroll position of the previous library.
 */
export function TabScreen({ children }: { children: ReactNode }) {
  const playlistId = useActivePlaylistId();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  return (
    <IsInTabContext value>
      <Screen key={playlistId}>{hasBeenFocused && children}</Screen>
    </IsInTabContext>
  );
}
