import { usePlaylist, usePlaylistSecrets } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { PlaylistForm } from './PlaylistForm';
import { Screen } from '../common/Screen';
import { RowSkeleton } from '../common/Skeleton';
import { TitleBar } from '../common/TitleBar';

/** Without `playlistId`, creates a playlist. */
export function PlaylistEditorScreen({ playlistId }: { playlistId?: string }) {
  const { t } = useTranslator();
  const playlist = usePlaylist(playlistId);
  const secrets = usePlaylistSecrets(playlistId);

  return (
    <Screen isModal>
      <TitleBar leading="close" title={t(playlist ? 'editor.editTitle' : 'editor.newTitle')} />
      {secrets.isPending ? (
        <RowSkeleton />
      ) : (
        <PlaylistForm
          editedPlaylistId={playlist?.id}
          defaultValues={{
            name: playlist?.name ?? '',
            type: 'm3u',
            m3uUrl: secrets.data?.m3uUrl ?? '',
          }}
        />
      )}
    </Screen>
  );
}
