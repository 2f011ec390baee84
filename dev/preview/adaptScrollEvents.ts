import { Animated } from 'react-native';

/** Adapts `Animated.event` to a browser, which has no native driver. */
export function adaptScrollEvents(): void {
  const createEvent = Animated.event;
  const event: typeof createEvent = (mapping, config) =>
    createEvent(mapping, { ...config, useNativeDriver: false });
  Object.assign(Animated, { event });
}
