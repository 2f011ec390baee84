import omit from 'lodash/omit';

import { usePlaylist, usePlaylists, usePlaylistSecrets } from '~/data/query.playlists';
import { useJobState } from '~/data/useJobState';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import type { OpenedPlaylist } from '~/importer/openedFiles';
import { getFormValues } from '~/importer/savePlaylist';
import { EMPTY_FORM_VALUES } from '~/iptv/playlistForm';
import { createUniqueName } from '~/iptv/playlistNames';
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
  resumesEdit?: boolean;
  /** A new playlist's file, from another app. */
  openedPlaylist?: OpenedPlaylist;
};

export function PlaylistEditorScreen({ playlistId, resumesEdit = false, openedPlaylist }: Props) {
  const playlist = usePlaylist(playlistId);
  return (
    <PinGate isModal>
      <Screen isModal>
        {playlist ? (
          <StoredPlaylistForm playlist={playlist} resumesEdit={resumesEdit} />
        ) : (
          <NewPlaylistForm opened={openedPlaylist} />
        )}
      </Screen>
    </PinGate>
  );
}

function NewPlaylistForm({ opened }: { opened: OpenedPlaylist | undefined }) {
  const takenNames = usePlaylists().map(({ name }) => name);
  if (!opened) return <PlaylistForm defaultValues={EMPTY_FORM_VALUES} />;
  const name = createUniqueName(opened.name, takenNames);
  return (
    <PlaylistForm defaultValues={{ ...EMPTY_FORM_VALUES, name, type: 'file', file: opened.file }} />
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
  // Loading has deleted the file that failed.
  const editedValues = omit(editedForm, 'file');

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
      defaultValues={{ ...getFormValues(playlist, secrets), ...(resumesEdit && editedValues) }}
      areSecretsMissing={secrets === null}
    />
  );
}
