import { useController } from 'react-hook-form';

import { useFileSize } from '~/data/query.files';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlaylistFormValues } from '~/iptv/playlistForm';

import { InlineError, InlineNote } from '../common/InlineMessage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

export function FileField() {
  const { t, formatByteCount } = useTranslator();
  const { field, fieldState } = useController<PlaylistFormValues, 'file'>({ name: 'file' });
  const byteCount = useFileSize(field.value?.location);

  if (fieldState.error) return <InlineError message={t('editor.fileRequired')} />;
  if (!field.value || byteCount === 0)
    return <InlineNote icon="document" message={t('importError.file-missing-hint')} />;
  return (
    <>
      <ListSection>
        <ListRow
          icon="document-text-outline"
          title={t('editor.file')}
          value={byteCount === undefined ? undefined : formatByteCount(byteCount)}
        />
      </ListSection>
      <InlineNote icon="lock-closed" message={t('editor.fileNote')} />
    </>
  );
}
