import { useController } from 'react-hook-form';

import { useTranslator } from '~/i18n/useTranslator';
import type { PlaylistFormErrorCode, PlaylistFormValues } from '~/iptv/playlistForm';

import { FormField, type FormFieldProps } from '../common/FormField';

type TextFieldName = Exclude<keyof PlaylistFormValues, 'type' | 'epgOffsetMinutes'>;

type Props = Omit<FormFieldProps, 'onChangeText' | 'onBlur'> & {
  name: TextFieldName;
  /** Called after a paste and when the field loses focus, but not while the viewer types. */
  onTextComplete?: (text: string) => void;
};

/** Connects a `FormField` to the enclosing form, and translates its error code. */
export function EditorField({ name, onTextComplete, ...fieldProps }: Props) {
  const { t } = useTranslator();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<PlaylistFormValues, TextFieldName>({ name });

  function handleChangeText(text: string): void {
    onChange(text);
    // TextInput has no paste event. A keystroke changes the length by one.
    if (Math.abs(text.length - value.length) !== 1) onTextComplete?.(text);
  }

  function handleBlur(): void {
    onBlur();
    onTextComplete?.(value);
  }

  return (
    <FormField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      errorMessage={error && t(`editor.${error.message as PlaylistFormErrorCode}`)}
    />
  );
}
