import { useFormContext } from 'react-hook-form';

import { useTranslator } from '~/i18n/useTranslator';
import type { PlaylistFormValues } from '~/iptv/playlistForm';

import { EditorField } from './EditorField';
import { InlineNote } from '../common/InlineMessage';

export function LoginFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslator();
  const { setFocus } = useFormContext<PlaylistFormValues>();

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
