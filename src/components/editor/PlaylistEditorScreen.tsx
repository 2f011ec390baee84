import { usePlaylist, usePlaylistSecrets } from '~/data/query.playlists';
import { useJobState } from '~/data/useJobState';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { getFormValues } from '~/importer/savePlaylist';
import { EMPTY_FORM_VALUES } from '~/iptv/playlistForm';
import { getImportJobKey } from '~/jobs/catalogJobs';

import { PlaylistForm } from './PlaylistForm';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { TitleBar } from '../common/TitleBar';
import { PinGate } from '../parental/PinGate';

type Props = {
  /** Absent for a new playlist. */
  playlistId?: string;
  /** Starts from the unsaved edit whose import has failed, if there is one. */
  resumesEdit: boolean;
};

export function PlaylistEditorScreen({ playlistId, resumesEdit }: Props) {
  const playlist = usePlaylist(playlistId);
  return (
    <PinGate isModal>
      <Screen isModal>
        {playlist ? (
          <StoredPlaylistForm playlist={playlist} resumesEdit={resumesEdit} />
        ) : (
          <PlaylistForm defaultValues={EMPTY_FORM_VALUES} />
        )}
      </Screen>
    </PinGate>
  );
}

function StoredPlaylistForm({
  playlist,
  resumesEdit,
}: {
  playlist: Playlist;
  resumesEdit: boolean;
}) {
  const { t } = useTranslator();
  const { data: secrets, isError, refetch } = usePlaylistSecrets(playlist.id);
  const editedForm = useJobState(getImportJobKey(playlist))?.job.importChoices?.editedForm;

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
      defaultValues={{ ...getFormValues(playlist, secrets), ...(resumesEdit && editedForm) }}
      areSecretsMissing={secrets === null}
    />
  );
}
