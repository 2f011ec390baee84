import { router } from 'expo-router';

import type { CatalogCounts } from '~/db/catalog/counts';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { SmallerLibraryError } from '~/importer/smallerLibrary';
import type { ImportError } from '~/utils/errors';

import { ProviderApiOffer } from './ProviderApiOffer';
import { PillButton } from '../common/PillButton';
import { getEditorHref } from '../navigation/hrefs';

type Props = {
  playlist: Playlist;
  error: ImportError;
  onRetry: (acceptedCounts?: CatalogCounts) => void;
};

export function ImportErrorActions({ playlist, error, onRetry }: Props) {
  const { t } = useTranslator();
  const openEditor = () => router.replace(getEditorHref(playlist.id));

  if (error.code === 'credentials-missing') {
    return (
      <PillButton icon="key-outline" label={t('playlists.enterDetails')} onPress={openEditor} />
    );
  }
  return (
    <>
      <PillButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {error.code === 'refused' && (
        <ProviderApiOffer playlistId={playlist.id} onSwitched={onRetry} />
      )}
      {error instanceof SmallerLibraryError ? (
        <PillButton
          variant="secondary"
          label={t('loading.acceptSmallerLibrary')}
          onPress={() => onRetry(error.counts)}
        />
      ) : (
        <PillButton variant="secondary" label={t('editor.editTitle')} onPress={openEditor} />
      )}
    </>
  );
}
