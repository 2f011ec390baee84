import range from 'lodash/range';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTranslator } from '~/i18n/useTranslator';
import { PIN_LENGTH } from '~/parental/pin';

type Props = {
  digitCount: number;
  /** Each increase shakes the dots. Reanimated omits the movement under Reduce Motion. */
  rejectionCount: number;
};

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 60;

export function PinDots({ digitCount, rejectionCount }: Props) {
  const { t } = useTranslator();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [offset, rejectionCount]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('parental.enteredDigits', { digitCount, pinLength: PIN_LENGTH })}
        className="flex-row gap-5 py-3">
        {range(PIN_LENGTH).map((index) => (
          <View
            key={index}
            className={`size-4 rounded-full border-2 ${index < digitCount ? 'border-primary bg-primary' : 'border-textMuted bg-background'}`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
