import type { ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '~/theme/ThemeProvider';
import { INPUT_TEXT_STYLE } from '~/theme/typography';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A themed input without a frame, which fills the row that it is in. */
export function AppTextInput(inputProps: AppTextInputProps) {
  const { mode, colors } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={2}
      keyboardAppearance={mode}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        INPUT_TEXT_STYLE,
        { flex: 1, minWidth: 0, paddingVertical: 10, paddingHorizontal: 0, color: colors.text },
      ]}
    />
  );
}
