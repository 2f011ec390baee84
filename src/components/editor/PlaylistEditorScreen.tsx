import { usePlaylist, usePlaylistSecrets } from '~/data/query.playlists';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { getFormValues } from '~/importer/savePlaylist';
import { EMPTY_FORM_VALUES } from '~/iptv/playlistForm';

import { PlaylistForm } from './PlaylistForm';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { TitleBar } from '../common/TitleBar';
import { PinGate } from '../parental/PinGate';

/** Without `playlistId`, creates a playlist. */
export function PlaylistEditorScreen({ playlistId }: { playlistId?: string }) {
  const playlist = usePlaylist(playlistId);
  return (
    <PinGate isModal>
      <Screen isModal>
        {playlist ? (
          <StoredPlaylistForm playlist={playlist} />
        ) : (
          <PlaylistForm defaultValues={EMPTY_FORM_VALUES} />
        )}
      </Screen>
    </PinGate>
  );
}

function StoredPlaylistForm({ playlist }: { playlist: Playlist }) {
  const { t } = useTranslator();
  const { data: secrets, isError, refetch } = usePlaylistSecrets(playlist.id);

  if (secrets === undefined) {
    return (
      <>
        <TitleBar leading="close" title={t('editor.editTitle')} />
        {isError ? (
          <ScrollingStatus>
            <ReadError onRetry={refetch} />
          </ScrollingStatus>
        ) : (
          <RowSkeleton />
        )}
      </>
    );
  }
  return (
    <PlaylistForm
      editedPlaylistId={playlist.id}
      defaultValues={getFormValues(playlist, secrets)}
      areSecretsMissing={secrets === null}
    />
  );
}
