import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';

type Props = { ratio: number; color: ColorToken; children?: ReactNode };

const SIZE = 24;
const CIRCLE_STYLE = { width: SIZE, height: SIZE, borderRadius: SIZE / 2, borderWidth: 2.5 };

/** Decorative: the parent's label states the progress. `ratio` is from 0 to 1. */
export function ProgressRing({ ratio, color, children }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute" style={[CIRCLE_STYLE, { borderColor: colors.border }]} />
      {[0, 180].map((startDegrees) => (
        <Arc
          key={startDegrees}
          startDegrees={startDegrees}
          sweepDegrees={clamp(ratio * 360 - startDegrees, 0, 180)}
          color={colors[color]}
        />
      ))}
      {children}
    </View>
  );
}

type ArcProps = { startDegrees: number; sweepDegrees: number; color: string };

/** Rotates the left half of a circle into a parent that shows only the right half. */
function Arc({ startDegrees, sweepDegrees, color }: ArcProps) {
  if (sweepDegrees === 0) return null;
  return (
    <View className="absolute inset-0" style={{ transform: [{ rotate: `${startDegrees}deg` }] }}>
      <View className="absolute inset-y-0 right-0 w-1/2 overflow-hidden">
        <View
          className="absolute inset-y-0 right-0"
          style={{ width: SIZE, transform: [{ rotate: `${sweepDegrees}deg` }] }}>
          <View className="h-full w-1/2 overflow-hidden">
            <View style={[CIRCLE_STYLE, { borderColor: color }]} />
          </View>
        </View>
      </View>
    </View>
  );
}
