import { router } from 'expo-router';

import { usePlaylistSecrets } from '~/data/query.playlists';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { getFormValues } from '~/importer/savePlaylist';
import { SmallerLibraryError } from '~/importer/smallerLibrary';
import { findApiForm, type PlaylistForm } from '~/iptv/playlistForm';
import { TEXT_ENCODINGS } from '~/iptv/textEncodings';
import type { ImportChoices } from '~/jobs/job';
import type { ImportError, ImportErrorCode } from '~/utils/errors';

import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { PillButton } from '../common/PillButton';
import { getResumedEditorHref } from '../navigation/hrefs';
import { useRequirePin } from '../parental/useRequirePin';

export type FailedImport = {
  playlist: Playlist;
  error: ImportError;
  choices: ImportChoices;
  onRetry: (choices: ImportChoices) => void;
};

// The API often works where the link is refused, is too slow to generate, or is too large.
const API_OFFER_CODES: ImportErrorCode[] = [
  'refused',
  'invalid-format',
  'empty-playlist',
  'timeout',
  'provider-unavailable',
  'size-limit-exceeded',
];

export function ImportErrorActions(failedImport: FailedImport) {
  const { playlist, error, choices, onRetry } = failedImport;
  const { t } = useTranslator();
  const { form, retryWithForm } = useFailedForm(failedImport);
  const apiForm = form && API_OFFER_CODES.includes(error.code) ? findApiForm(form) : null;
  const openEditor = () => router.replace(getResumedEditorHref(playlist.id));

  if (error.code === 'file-missing')
    return <PillButton icon="document-outline" label={t('files.open')} onPress={openEditor} />;
  if (error.code === 'credentials-missing') {
    return (
      <PillButton icon="key-outline" label={t('playlists.enterDetails')} onPress={openEditor} />
    );
  }
  return (
    <>
      {error.code !== 'text-encoding' && (
        <PillButton icon="refresh" label={t('common.retry')} onPress={() => onRetry(choices)} />
      )}
      {apiForm && (
        <PillButton
          variant="soft"
          label={t('loading.tryProviderApi')}
          onPress={() => void retryWithForm(apiForm)}
        />
      )}
      {playlist.type === 'm3u' && form?.type === 'api' && (
        <PillButton variant="soft" label={t('loading.retryLink')} onPress={() => onRetry({})} />
      )}
      {error instanceof SmallerLibraryError ? (
        <PillButton
          variant="secondary"
          label={t('loading.acceptSmallerLibrary')}
          onPress={() => onRetry({ ...choices, acceptedCounts: error.counts })}
        />
      ) : (
        <PillButton variant="secondary" label={t('editor.editTitle')} onPress={openEditor} />
      )}
    </>
  );
}

/** Repeats the import in the text encoding that the viewer chooses. */
export function TextEncodingChoices(failedImport: FailedImport) {
  const { t } = useTranslator();
  const { form, retryWithForm } = useFailedForm(failedImport);

  if (!form) return null;
  return (
    <ListSection>
      {TEXT_ENCODINGS.filter((label) => label !== form.textEncoding).map((textEncoding) => (
        <ListRow
          key={textEncoding}
          icon="language-outline"
          title={t(`editor.encoding-${textEncoding}`)}
          onPress={() => void retryWithForm({ ...form, textEncoding })}
        />
      ))}
    </ListSection>
  );
}

/** `form` describes what the import requested. Changing it is an edit, and so needs the PIN. */
function useFailedForm({ playlist, choices, onRetry }: FailedImport): {
  form: PlaylistForm | null;
  retryWithForm: (editedForm: PlaylistForm) => Promise<void>;
} {
  const secrets = usePlaylistSecrets(playlist.id).data;
  const requirePin = useRequirePin();
  return {
    form: choices.editedForm ?? (secrets ? getFormValues(playlist, secrets) : null),
    async retryWithForm(editedForm) {
      if (await requirePin()) onRetry({ editedForm });
    },
  };
}
