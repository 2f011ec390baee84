import { use, type ComponentPropsWithRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { useTheme } from '~/theme/ThemeProvider';
import { INPUT_TEXT_STYLE } from '~/theme/typography';

import { MaxFontScaleContext } from './AppText';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A themed input without a frame, which fills the row that it is in. */
export function AppTextInput(inputProps: AppTextInputProps) {
  const { mode, colors } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      keyboardAppearance={mode}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // On iOS this colors the cursor. On Android it would be an opaque highlight behind the text.
      selectionColor={Platform.select({ ios: colors.primary })}
      {...inputProps}
      style={[
        INPUT_TEXT_STYLE,
        { flex: 1, minWidth: 0, paddingVertical: 10, paddingHorizontal: 0, color: colors.text },
      ]}
    />
  );
}
