import { Animated, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

/**
 * Adapts `Animated.event` to a browser, which has no native driver, and which reports offset 0 when
 * a scroll ends after its screen was hidden.
 */
export function adaptScrollEvents(): void {
  const createEvent = Animated.event;
  const event: typeof createEvent = (mapping, config) => {
    const handleScroll = createEvent(mapping, { ...config, useNativeDriver: false });
    return (scrollEvent: NativeSyntheticEvent<NativeScrollEvent>) => {
      if (scrollEvent.nativeEvent.layoutMeasurement.width > 0) handleScroll(scrollEvent);
    };
  };
  Object.assign(Animated, { event });
}
