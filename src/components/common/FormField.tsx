import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';
import { InlineError } from './InlineMessage';

export type FormFieldProps = AppTextInputProps & {
  label: string;
  errorMessage?: string;
  /** Hides the text, and adds a button that shows it. */
  isPassword?: boolean;
  accessory?: ReactNode;
};

export function FormField({
  label,
  errorMessage,
  isPassword = false,
  accessory,
  onBlur,
  ...inputProps
}: FormFieldProps) {
  const { t } = useTranslator();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="label" color="textMuted" className="px-1">
        {label}
      </AppText>
      <View
        className={`min-h-[52px] flex-row items-center gap-2 rounded-poster border-[1.5px] bg-surface pl-4 ${isPassword ? 'pr-1' : 'pr-4'} ${errorMessage ? 'border-danger' : focusClass}`}>
        <AppTextInput
          {...inputProps}
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textMuted"
            background="none"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
    </View>
  );
}
