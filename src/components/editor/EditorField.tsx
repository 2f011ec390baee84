import { Controller, type Control } from 'react-hook-form';

import { useTranslator } from '~/i18n/useTranslator';
import type { PlaylistForm, PlaylistFormErrorCode } from '~/iptv/playlistForm';

import { FormField, type FormFieldProps } from '../common/FormField';

type Props = FormFieldProps & { control: Control<PlaylistForm>; name: keyof PlaylistForm };

/** Connects a `FormField` to the form, and translates its error code. */
export function EditorField({ control, name, ...fieldProps }: Props) {
  const { t } = useTranslator();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <FormField
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          errorMessage={error && t(`editor.${error.message as PlaylistFormErrorCode}`)}
        />
      )}
    />
  );
}
