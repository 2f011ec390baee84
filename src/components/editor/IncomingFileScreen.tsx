import { useIncomingFile, useStagedFileCleanup } from '~/data/query.files';
import { describeFileError } from '~/i18n/describeFileError';
import { useTranslator } from '~/i18n/useTranslator';
import { getOpenedLocation } from '~/importer/openedFiles';

import { PlaylistEditorScreen } from './PlaylistEditorScreen';
import { RestoreScreen } from '../backup/RestoreScreen';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

/** The editor and the restore screen each ask for the PIN. */
export function IncomingFileScreen() {
  const translator = useTranslator();
  const { data: opened, error } = useIncomingFile();
  useStagedFileCleanup(opened && getOpenedLocation(opened));

  if (opened?.type === 'playlist')
    return <PlaylistEditorScreen key={opened.file.location.name} openedPlaylist={opened} />;
  if (opened) return <RestoreScreen key={opened.fileId} initialFileId={opened.fileId} />;
  return (
    <Screen isModal>
      <TitleBar leading="close" title={translator.t('files.open')} />
      {error ? (
        <ScrollingStatus>
          <StatusMessage
            icon="alert-circle-outline"
            tone="danger"
            {...describeFileError(translator, error)}
          />
        </ScrollingStatus>
      ) : (
        <RowSkeleton />
      )}
    </Screen>
  );
}
