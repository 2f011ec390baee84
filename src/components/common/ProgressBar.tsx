import clamp from 'lodash/clamp';
import { View } from 'react-native';

/** Decorative: the parent's label states the progress. `ratio` is from 0 to 1. */
export function ProgressBar({ ratio }: { ratio: number }) {
  return (
    <View aria-hidden className="h-[3px] overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full bg-primary"
        style={{ width: `${clamp(ratio || 0, 0, 1) * 100}%` }}
      />
    </View>
  );
}
