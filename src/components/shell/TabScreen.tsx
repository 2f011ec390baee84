import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActivePlaylistId } from '~/data/query.playlists';
import { tabBarTop$ } from '~/store/store-layout';

import { IsInTabContext } from '../common/IsInTabContext';
import { Screen } from '../common/Screen';

type Props = { isFullWidth?: boolean; children: ReactNode };

/**
 * Mounts a tab's content on its first focus, because NativeTabs mounts every tab at launch. A
 * playlist switch remounts it, which drops the filters and scroll position of the previous library.
 */
export function TabScreen({ isFullWidth = true, children }: Props) {
  const playlistId = useActivePlaylistId();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  const [height, setHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    // Only on iOS does a tab extend under the tab bar, which its bottom inset then includes.
    if (isFocused && height > 0) tabBarTop$.set(height - (Platform.OS === 'ios' ? bottom : 0));
  }, [isFocused, height, bottom]);

  return (
    <IsInTabContext value>
      <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <Screen key={playlistId} isFullWidth={isFullWidth}>
          {hasBeenFocused && children}
        </Screen>
      </View>
    </IsInTabContext>
  );
}
