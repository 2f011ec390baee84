import { useFormContext } from 'react-hook-form';

import { useTranslator } from '~/i18n/useTranslator';
import { findPastedLogin, type PlaylistFormValues } from '~/iptv/playlistForm';

import { EditorField } from './EditorField';
import { InlineNote } from '../common/InlineMessage';

const LOGIN_FIELD_NAMES = ['serverUrl', 'username', 'password'] as const;

export function LoginFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslator();
  const { setFocus, setValue } = useFormContext<PlaylistFormValues>();

  function fillFromLink(text: string): void {
    const login = findPastedLogin(text);
    if (!login) return;
    for (const name of LOGIN_FIELD_NAMES)
      setValue(name, login[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <EditorField
        name="serverUrl"
        label={t('editor.serverUrl')}
        placeholder="http://…"
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
        onTextComplete={fillFromLink}
      />
      <EditorField
        name="username"
        label={t('editor.username')}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <EditorField
        name="password"
        label={t('editor.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <InlineNote icon="lock-closed" message={t('editor.passwordNote')} />
    </>
  );
}
