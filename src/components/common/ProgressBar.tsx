import clamp from 'lodash/clamp';
import { View } from 'react-native';

/** Decorative: the parent's label states the progress. `ratio` is from 0 to 1. */
export function ProgressBar({ ratio, isMuted = false }: { ratio: number; isMuted?: boolean }) {
  return (
    <View aria-hidden className="h-[3px] overflow-hidden rounded-full bg-border">
      <View
        className={`h-full rounded-full ${isMuted ? 'bg-textMuted' : 'bg-primary'}`}
        style={{ width: `${clamp(ratio || 0, 0, 1) * 100}%` }}
      />
    </View>
  );
}
