import { Animated, type ViewStyle } from 'react-native';

import { ROW_HEIGHT } from './guideLayout';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';

type Props = Omit<AppPressableProps, 'style'> & {
  scrollX: Animated.Value;
  style: Pick<ViewStyle, 'left' | 'width' | 'zIndex'>;
};

// Pressable measures itself without the native driver's latest transform, and would cancel a tap
// as outside its bounds. A horizontal drag still cancels it, by starting a scroll.
const PRESS_RETENTION_OFFSET = { left: Infinity, right: Infinity };

/** A button in a row of the grid. It is translated by `scrollX`, so its position is fixed. */
export function PinnedButton({ scrollX, style, ...pressableProps }: Props) {
  return (
    <Animated.View
      style={{
        ...style,
        position: 'absolute',
        height: ROW_HEIGHT,
        transform: [{ translateX: scrollX }],
      }}>
      <AppPressable pressRetentionOffset={PRESS_RETENTION_OFFSET} {...pressableProps} />
    </Animated.View>
  );
}
