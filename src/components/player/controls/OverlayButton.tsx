import type { ReactNode } from 'react';

import { AppPressable } from '../../common/AppPressable';
import { usePlayerLayout } from '../layout';

type Props = {
  label: string;
  onPress: () => void;
  size?: keyof typeof DIAMETERS;
  isDisabled?: boolean;
  children: ReactNode;
};

const DIAMETERS = {
  small: { portrait: 36, landscape: 44 },
  medium: { portrait: 48, landscape: 56 },
  large: { portrait: 60, landscape: 76 },
};
const MIN_TOUCH_TARGET = 48;

export function useOverlayButtonDiameter(size: keyof typeof DIAMETERS): number {
  return DIAMETERS[size][usePlayerLayout().isLandscape ? 'landscape' : 'portrait'];
}

/** A round button on the video. */
export function OverlayButton({ label, onPress, size = 'small', isDisabled, children }: Props) {
  const diameter = useOverlayButtonDiameter(size);
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, MIN_TOUCH_TARGET - diameter) / 2}
      onPress={() => onPress()}
      style={{ width: diameter, height: diameter }}
      className={`items-center justify-center rounded-full bg-scrim ${isDisabled ? 'opacity-40' : ''}`}>
      {children}
    </AppPressable>
  );
}
