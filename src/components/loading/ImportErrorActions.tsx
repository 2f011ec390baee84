import { router } from 'expo-router';

import type { CatalogCounts } from '~/db/catalog/counts';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { SmallerLibraryError } from '~/importer/smallerLibrary';
import type { ImportError, ImportErrorCode } from '~/utils/errors';

import { ProviderApiOffer } from './ProviderApiOffer';
import { PillButton } from '../common/PillButton';
import { getEditorHref } from '../navigation/hrefs';

type Props = {
  playlist: Playlist;
  error: ImportError;
  onRetry: (acceptedCounts?: CatalogCounts) => void;
};

// Providers also refuse a link with status 200, and a web page or an empty list.
const REFUSAL_CODES: ImportErrorCode[] = ['refused', 'invalid-format', 'empty-playlist'];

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
      {REFUSAL_CODES.includes(error.code) && (
        <ProviderApiOffer playlist={playlist} onSwitched={onRetry} />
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
