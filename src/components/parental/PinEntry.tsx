import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import range from 'lodash/range';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTranslator } from '~/i18n/useTranslator';
import { PIN_LENGTH } from '~/parental/pin';
import { createErrorLogger } from '~/utils/diagnostics';

import { PinKeypad } from './PinKeypad';
import { AppText } from '../common/AppText';
import { useBreakpoint } from '../common/breakpoints';
import { IconBadge } from '../common/IconBadge';
import { useAnnouncement } from '../common/useAnnouncement';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';
import { useIsCompactHeight } from '../common/useTextScaleLayout';

type Props = {
  title: string;
  hint: string;
  errorMessage: string | undefined;
  isLockedOut?: boolean;
  /** Receives each complete PIN, and resolves to false to reject it. */
  onSubmit: (pin: string) => Promise<boolean>;
  /** A secondary action. */
  children?: ReactNode;
};

type PinDotsProps = {
  digitCount: number;
  /** Each increase shakes the dots. Reanimated omits the movement under Reduce Motion. */
  rejectionCount: number;
};

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 60;
const MIN_REGULAR_WINDOW_HEIGHT = 760;
const REGULAR_KEY_SIZE = 72;
const COMPACT_KEY_SIZE = 56;
// Keeps the dots and the whole keypad in view together.
const MAX_FONT_SCALE = 1.3;

export function PinEntry({
  title,
  hint,
  errorMessage,
  isLockedOut = false,
  onSubmit,
  children,
}: Props) {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useScrollBottomPadding();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const isSubmitting = digits.length === PIN_LENGTH;
  const hasCompactKeys = height < MIN_REGULAR_WINDOW_HEIGHT;
  const hasBadge = !useIsCompactHeight(MIN_REGULAR_WINDOW_HEIGHT);
  const isSideBySide = useBreakpoint() !== 'expanded' && width > height;

  // The message of a lockout changes every second.
  useAnnouncement(isLockedOut ? title : (errorMessage ?? title));
  useEffect(() => Keyboard.dismiss(), []);

  async function appendDigit(digit: string): Promise<void> {
    if (isSubmitting) return;
    const newDigits = digits + digit;
    setDigits(newDigits);
    if (newDigits.length < PIN_LENGTH) return;

    // The parent displays the cause of a failure through `errorMessage`.
    const isAccepted = await onSubmit(newDigits).catch(createErrorLogger('submitPin'));
    setDigits('');
    if (isAccepted) return;
    setRejectionCount(rejectionCount + 1);
    void notificationAsync(NotificationFeedbackType.Error);
  }

  function deleteDigit(): void {
    if (!isSubmitting) setDigits(digits.slice(0, -1));
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}>
      <View
        className={`items-center ${isSideBySide ? 'flex-row px-8' : ''} ${hasCompactKeys ? 'gap-2' : 'gap-5'}`}>
        <View className={`items-center gap-1 ${isSideBySide ? 'flex-1' : ''}`}>
          {hasBadge && (
            <IconBadge
              icon={isLockedOut ? 'hourglass-outline' : 'lock-closed'}
              tone={isLockedOut ? 'danger' : 'primary'}
              size={72}
            />
          )}
          <AppText role="heading" variant="title" className="text-center">
            {title}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
            {hint}
          </AppText>
          <PinDots digitCount={digits.length} rejectionCount={rejectionCount} />
          <AppText
            variant="label"
            color="danger"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="min-h-5 text-center">
            {errorMessage}
          </AppText>
          {isSideBySide && children}
        </View>
        <PinKeypad
          keySize={hasCompactKeys ? COMPACT_KEY_SIZE : REGULAR_KEY_SIZE}
          isDisabled={isLockedOut}
          onDigit={appendDigit}
          onDelete={deleteDigit}
        />
        {!isSideBySide && children}
      </View>
    </ScrollView>
  );
}

function PinDots({ digitCount, rejectionCount }: PinDotsProps) {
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
