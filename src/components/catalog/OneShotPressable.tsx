import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { AppPressable, type AppPressableProps } from '../common/AppPressable';

/** Opens another screen. A press disables it until its own screen is focused again. */
export function OneShotPressable({ onPress, ...props }: AppPressableProps) {
  const [wasPressed, setWasPressed] = useState(false);
  useFocusEffect(useCallback(() => setWasPressed(false), []));

  function handlePress(event: GestureResponderEvent): void {
    setWasPressed(true);
    onPress?.(event);
  }

  return <AppPressable {...props} disabled={wasPressed} onPress={handlePress} />;
}
