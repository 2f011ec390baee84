import { router } from 'expo-router';

import { useActivePlaylistId } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { PillButton } from '../common/PillButton';
import { getLoadingHref } from '../navigation/hrefs';

export function RefreshPlaylistButton() {
  const { t } = useTranslator();
  const playlistId = useActivePlaylistId();
  return (
    <PillButton
      variant="soft"
      icon="cloud-download-outline"
      label={t('playlists.refreshPlaylist')}
      onPress={() => router.navigate(getLoadingHref(playlistId))}
    />
  );
}
