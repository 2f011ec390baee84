import { useTranslator } from '~/i18n/useTranslator';

import { EditorField } from './EditorField';
import { InlineNote } from '../common/InlineMessage';

export function LinkField({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslator();
  return (
    <>
      <EditorField
        name="m3uUrl"
        label={t('editor.m3uUrl')}
        placeholder="http://…"
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <InlineNote icon="lock-closed" message={t('editor.linkNote')} />
    </>
  );
}
