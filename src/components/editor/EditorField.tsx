import { use } from 'react';
import { useController } from 'react-hook-form';

import { useTranslator } from '~/i18n/useTranslator';
import { findPastedMessage } from '~/iptv/messages/formChanges';
import type { PlaylistFormErrorCode, PlaylistFormValues } from '~/iptv/playlistForm';

import { FillFromMessageContext } from './useFormFilling';
import { FormField, type FormFieldProps } from '../common/FormField';

type TextFieldName = Exclude<
  keyof PlaylistFormValues,
  'type' | 'epgOffsetMinutes' | 'catchupOffsetMinutes' | 'file'
>;

type Props = Omit<FormFieldProps, 'onChangeText' | 'onBlur'> & { name: TextFieldName };

/** Connects a `FormField` to the enclosing form, and translates its error code. */
export function EditorField({ name, ...fieldProps }: Props) {
  const { t } = useTranslator();
  const fillFromMessage = use(FillFromMessageContext);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<PlaylistFormValues, TextFieldName>({ name });

  function handleChangeText(text: string): void {
    const message = findPastedMessage(name, value, text);
    if (message) fillFromMessage(message);
    else onChange(text);
  }

  function handleBlur(): void {
    onBlur();
    // A link can also be typed.
    const message = name === 'serverUrl' ? findPastedMessage(name, '', value) : null;
    if (message?.password) fillFromMessage(message);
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
