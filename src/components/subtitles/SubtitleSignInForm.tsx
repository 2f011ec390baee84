import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Controller, useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSubtitleSignIn } from '~/data/actions.subtitles';
import { useTranslator } from '~/i18n/useTranslator';
import type { SubtitleLogin } from '~/services/subtitles';
import { subtitleLoginSchema, type LoginFormErrorCode } from '~/subtitles/loginForm';

import { describeSubtitleError } from './describeSubtitleError';
import { FormField, type FormFieldProps } from '../common/FormField';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';

export function SubtitleSignInForm() {
  const { t } = useTranslator();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { username: '', password: '' },
    resolver: zodResolver(subtitleLoginSchema),
  });
  const { mutate: signIn, isPending, error } = useSubtitleSignIn();
  useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit(
    (login) => {
      // The keyboard would cover the busy button and the message of a failed sign-in.
      Keyboard.dismiss();
      if (!isPending) signIn(login);
    },
    () => notificationAsync(NotificationFeedbackType.Error)
  );

  return (
    <>
      <LoginField
        control={control}
        name="username"
        label={t('subtitles.username')}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <LoginField
        control={control}
        name="password"
        label={t('subtitles.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {error && <InlineError message={describeSubtitleError(t, error)} />}
      <PillButton label={t('subtitles.signIn')} isBusy={isPending} onPress={submitForm} />
      <InlineNote icon="lock-closed" message={t('subtitles.loginNote')} />
    </>
  );
}

type LoginFieldProps = FormFieldProps & {
  control: Control<SubtitleLogin>;
  name: keyof SubtitleLogin;
};

function LoginField({ control, name, ...fieldProps }: LoginFieldProps) {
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
          errorMessage={error && t(`subtitles.${error.message as LoginFormErrorCode}`)}
        />
      )}
    />
  );
}
