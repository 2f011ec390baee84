import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

/** Opens another screen. A press disables it until its own screen is focused again. */
export function OneShotPressable({ onPress, ...props }: PressableProps) {
  const [wasPressed, setWasPressed] = useState(false);
  useFocusEffect(useCallback(() => setWasPressed(false), []));

  function handlePress(event: GestureResponderEvent): void {
    setWasPressed(true);
    onPress?.(event);
  }

  return <Pressable {...props} disabled={wasPressed} onPress={handlePress} />;
}
