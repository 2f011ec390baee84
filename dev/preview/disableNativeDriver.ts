import { Animated } from 'react-native';

/** A browser has no native animation driver, so the preview requests the JavaScript one. */
export function disableNativeDriver(): void {
  const createEvent = Animated.event;
  const event: typeof createEvent = (mapping, config) =>
    createEvent(mapping, { ...config, useNativeDriver: false });
  Object.assign(Animated, { event });
}
