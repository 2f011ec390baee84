import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PictureMode } from '~/services/player';

type Props = {
  /** Undefined gives `children` the size of the parent. */
  aspectRatio: number | undefined;
  /** Enlarges `children` until they cover the parent, and crops them. */
  coversParent?: boolean;
  /** Crops the top instead of both edges. */
  keepsBottomEdge?: boolean;
  children: ReactNode;
};

export const FORCED_ASPECT_RATIOS: Partial<Record<PictureMode, number>> = {
  '16:9': 16 / 9,
  '4:3': 4 / 3,
};

/** Centers an engine's view at `aspectRatio`. No prop changes that view's native parent. */
export function PictureFrame({ aspectRatio, coversParent, keepsBottomEdge, children }: Props) {
  const [parentRatio, setParentRatio] = useState<number>();
  const relativeRatio = aspectRatio && parentRatio ? aspectRatio / parentRatio : 1;
  const limitScale = coversParent ? Math.max : Math.min;

  return (
    <View
      testID="picture-parent"
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setParentRatio(layout.width / layout.height);
      }}
      style={{
        width: '100%',
        height: '100%',
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: keepsBottomEdge ? 'flex-end' : 'center',
      }}>
      <View
        testID="picture"
        collapsable={false}
        style={{
          width: `${100 * limitScale(1, relativeRatio)}%`,
          height: `${100 * limitScale(1, 1 / relativeRatio)}%`,
        }}>
        {children}
      </View>
    </View>
  );
}
