import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = {
  keySize: number;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

type KeyProps = Pick<Props, 'keySize' | 'isDisabled'> & {
  label: string;
  className: string;
  onPress: () => void;
  children: ReactNode;
};

const DIGIT_ROWS = ['123', '456', '789'];
const DIGIT_STYLE = { fontSize: 30, lineHeight: 36 };

export function PinKeypad({ keySize, isDisabled, onDigit, onDelete }: Props) {
  const { t } = useTranslator();

  const renderDigitKey = (digit: string) => (
    <Key
      key={digit}
      label={digit}
      keySize={keySize}
      isDisabled={isDisabled}
      className="bg-surface"
      onPress={() => onDigit(digit)}>
      <AppText allowFontScaling={false} style={DIGIT_STYLE}>
        {digit}
      </AppText>
    </Key>
  );

  return (
    <View className="items-end" style={{ gap: keySize / 5, opacity: isDisabled ? 0.4 : 1 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-6">
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-6">
        {renderDigitKey('0')}
        <Key
          label={t('parental.deleteDigit')}
          keySize={keySize}
          isDisabled={isDisabled}
          className="bg-transparent"
          onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </Key>
      </View>
    </View>
  );
}

function Key({ label, keySize, isDisabled, className, onPress, children }: KeyProps) {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      pressedClassName="active:bg-surfaceRaised"
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: keySize, height: keySize }}>
      {children}
    </AppPressable>
  );
}
