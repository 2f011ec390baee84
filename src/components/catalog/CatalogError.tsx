import { router } from 'expo-router';

import { useActivePlaylist, usePlaylistSecrets } from '~/data/query.playlists';
import { CatalogMissingError } from '~/db/storage';
import { getMissingSourceCode } from '~/db/user/playlistSecrets';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';

import { RefreshPlaylistButton } from './RefreshPlaylistButton';
import { PillButton } from '../common/PillButton';
import { ReadError } from '../common/ReadError';
import { Spinner } from '../common/Spinner';
import { StatusMessage } from '../common/StatusMessage';
import { getEditorHref } from '../navigation/hrefs';

/** The error state of a catalog query. A refresh replaces a missing or damaged catalog. */
export function CatalogError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (error instanceof CatalogMissingError) return <MissingCatalog />;
  return (
    <ReadError onRetry={onRetry}>
      <RefreshPlaylistButton />
    </ReadError>
  );
}

/** The state of an active playlist that was never imported, was purged, or came from a backup. */
function MissingCatalog() {
  const translator = useTranslator();
  const { t } = translator;
  const playlist = useActivePlaylist();
  const secrets = usePlaylistSecrets(playlist?.id);

  if (playlist && secrets.data === null) {
    const code = getMissingSourceCode(playlist);
    return (
      <StatusMessage icon="key-outline" {...describeImportFailure(translator, { code })}>
        <PillButton
          label={t(code === 'file-missing' ? 'files.open' : 'playlists.enterDetails')}
          onPress={() => router.navigate(getEditorHref(playlist?.id))}
        />
      </StatusMessage>
    );
  }

  if (playlist?.status === 'loading') {
    return (
      <StatusMessage
        icon="cloud-download-outline"
        title={t('playlists.reloadingTitle')}
        hint={t('loading.durationNote')}>
        <Spinner size="large" />
      </StatusMessage>
    );
  }

  if (playlist?.lastError) {
    const { title, hint } = describeImportFailure(translator, playlist.lastError);
    return (
      <StatusMessage icon="alert-circle-outline" tone="danger" title={title} hint={hint}>
        <RefreshPlaylistButton />
      </StatusMessage>
    );
  }

  return (
    <StatusMessage
      icon="albums-outline"
      title={t('playlists.missingTitle')}
      hint={t('playlists.missingHint')}>
      <RefreshPlaylistButton />
    </StatusMessage>
  );
}
