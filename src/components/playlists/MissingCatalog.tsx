import { router } from 'expo-router';

import { useActivePlaylist, usePlaylistSecrets } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { RefreshPlaylistButton } from './RefreshPlaylistButton';
import { PillButton } from '../common/PillButton';
import { Spinner } from '../common/Spinner';
import { StatusMessage } from '../common/StatusMessage';
import { getEditorHref } from '../navigation/hrefs';

/** The state of an active playlist that was never imported, was purged, or came from a backup. */
export function MissingCatalog() {
  const { t } = useTranslator();
  const playlist = useActivePlaylist();
  const secrets = usePlaylistSecrets(playlist?.id);

  if (secrets.data === null) {
    return (
      <StatusMessage
        icon="key-outline"
        title={t('importError.credentials-missing')}
        hint={t('importError.credentials-missing-hint')}>
        <PillButton
          label={t('playlists.enterDetails')}
          onPress={() => router.navigate(getEditorHref(playlist?.id))}
        />
      </StatusMessage>
    );
  }

  const isLoading = playlist?.status === 'loading';
  return (
    <StatusMessage
      icon="cloud-download-outline"
      title={t(isLoading ? 'playlists.reloadingTitle' : 'playlists.missingTitle')}
      hint={t(isLoading ? 'loading.durationNote' : 'playlists.missingHint')}>
      {isLoading ? <Spinner size="large" /> : <RefreshPlaylistButton />}
    </StatusMessage>
  );
}
