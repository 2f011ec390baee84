import { usePickFile } from '~/data/query.files';
import { useStorage } from '~/data/useStorage';
import type { Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { describeFileError } from '~/i18n/describeFileError';
import { useTranslator } from '~/i18n/useTranslator';
import { discardStagedFile, getOpenedLocation } from '~/importer/openedFiles';
import { getFormValues } from '~/importer/savePlaylist';
import { FileError } from '~/utils/fileError';

import { showToast } from '../common/showToast';
import { useOpenImport } from '../navigation/useOpenImport';
import { useRequirePin } from '../parental/useRequirePin';

/** Returns a function that asks for the newer file, and imports it. As an edit, it needs the PIN. */
export function useFileRefresh(playlist: Playlist): () => Promise<void> {
  const translator = useTranslator();
  const { files, secrets } = useStorage();
  const requirePin = useRequirePin();
  const openImport = useOpenImport();
  const { mutateAsync: pickFile, isPending } = usePickFile();

  return async () => {
    if (isPending || !(await requirePin())) return;
    try {
      const opened = await pickFile();
      if (!opened) return;
      if (opened.type !== 'playlist') {
        await discardStagedFile(files, getOpenedLocation(opened));
        throw new FileError('not-playlist', 'File is JSON');
      }
      const storedForm = getFormValues(playlist, await readPlaylistSecrets(secrets, playlist));
      openImport(playlist.id, { editedForm: { ...storedForm, type: 'file', file: opened.file } });
    } catch (error) {
      showToast(describeFileError(translator, error).title);
    }
  };
}
