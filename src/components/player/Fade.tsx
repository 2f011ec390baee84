import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

const FADE_IN = FadeIn.duration(150);
const FADE_OUT = FadeOut.duration(200);

/** A layer that fades in when it mounts and out when it unmounts. */
export function Fade({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} pointerEvents="box-none" style={style}>
      {children}
    </Animated.View>
  );
}
