import { useActivePlaylistId } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { PillButton } from '../common/PillButton';
import { useOpenImport } from '../navigation/useOpenImport';

export function RefreshPlaylistButton() {
  const { t } = useTranslator();
  const playlistId = useActivePlaylistId();
  const openImport = useOpenImport();
  return (
    <PillButton
      variant="soft"
      icon="cloud-download-outline"
      label={t('playlists.refreshPlaylist')}
      onPress={() => openImport(playlistId)}
    />
  );
}
