import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Redirect, router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useStartImport } from '~/data/actions.imports';
import { useActivePlaylistId, usePlaylist } from '~/data/query.playlists';
import { useJobState } from '~/data/useJobState';
import { useRuntime } from '~/data/useRuntime';
import { EMPTY_COUNTS } from '~/db/catalog/counts';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { discardStagedFile } from '~/importer/openedFiles';
import { getImportJobKey } from '~/jobs/catalogJobs';
import { toImportError } from '~/utils/errors';

import { ImportCounts } from './ImportCounts';
import { ImportErrorActions, TextEncodingChoices, type FailedImport } from './ImportErrorActions';
import { ImportErrorMessage } from './ImportErrorMessage';
import { ImportStages } from './ImportStages';
import { AppText } from '../common/AppText';
import { InlineNote } from '../common/InlineMessage';
import { OfflineBanner } from '../common/OfflineBanner';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { TitleBar } from '../common/TitleBar';
import { goBack } from '../navigation/goBack';

const DONE_DISPLAY_DURATION_MS = 600;
/** Cancel appears where Save or Retry was, so the second tap of a double tap must not reach it. */
const CANCEL_DELAY_MS = 500;

const openHome = () => router.dismissTo('/');

/** Displays the import that `useStartImport` has started. */
export function LoadingScreen({ playlistId }: { playlistId: string }) {
  const playlist = usePlaylist(playlistId);
  return playlist ? <PlaylistImport playlist={playlist} /> : <Redirect href="/" />;
}

function PlaylistImport({ playlist }: { playlist: Playlist }) {
  const { t } = useTranslator();
  const { jobs, storage } = useRuntime();
  const startImport = useStartImport();
  const [playlistBeforeImport] = useState(playlist);
  const isFirstImport = playlistBeforeImport.catalogGeneration === null;
  const jobKey = getImportJobKey(playlistBeforeImport);
  const state = useJobState(jobKey);
  const isDone = state?.status === 'succeeded';
  // After the refresh of an inactive playlist, Home would display another library.
  const opensHome = useActivePlaylistId() === playlist.id || isFirstImport;
  const doneDurationMs = playlist.hasChannelsOnly ? 0 : DONE_DISPLAY_DURATION_MS;
  const editedForm = state?.job.importChoices?.editedForm;
  // A first import switches the library when it ends, and only Loading reports a failed edit.
  const canRunInBackground = !isFirstImport && !editedForm;

  useEffect(() => {
    if (!isDone) return;
    void notificationAsync(NotificationFeedbackType.Success);
    const timer = setTimeout(opensHome ? openHome : goBack, doneDurationMs);
    return () => clearTimeout(timer);
  }, [isDone, opensHome, doneDurationMs]);

  // Android's Back leaves the screen without Cancel.
  const handleUnmount = useEffectEvent(async () => {
    if (canRunInBackground) return;
    await jobs.cancelJob(jobKey);
    // The file of an unsaved edit can hold a password, and was kept only for Retry.
    if (editedForm?.type === 'file' && editedForm.file)
      await discardStagedFile(storage.files, editedForm.file.location);
  });
  useEffect(() => () => void handleUnmount(), []);

  function cancelImport(): void {
    void jobs.cancelJob(jobKey);
    goBack();
  }

  function getNote(): string {
    if (state?.waitReason === 'playback') return t('loading.playbackNote');
    const loadsChannelsFirst = isFirstImport && playlist.type === 'api';
    return t(loadsChannelsFirst ? 'loading.channelsFirstNote' : 'loading.durationNote');
  }

  if (!state) return <Redirect href="/" />;
  const error = state.status === 'failed' ? toImportError(state.error, 'unexpected') : null;
  const failedImport: FailedImport | null = error && {
    playlist,
    error,
    choices: state.job.importChoices ?? {},
    onRetry: (choices) => startImport(playlist.id, choices),
  };
  return (
    <Screen>
      <TitleBar
        leading={error ? 'close' : 'none'}
        title={t(isFirstImport ? 'loading.addingTitle' : 'loading.refreshingTitle', {
          name: playlist.name,
        })}
      />
      {!isFirstImport && <OfflineBanner />}
      <ScrollBody>
        {error ? (
          <ImportErrorMessage playlist={playlist} error={error} />
        ) : (
          <ImportCounts counts={state.progress.counts ?? EMPTY_COUNTS} />
        )}
        {failedImport?.choices.editedForm && (
          <InlineNote icon="information-circle" message={t('loading.unsavedEditNote')} />
        )}
        {failedImport?.error.code === 'text-encoding' ? (
          <TextEncodingChoices {...failedImport} />
        ) : (
          <ImportStages state={state} isFile={(editedForm ?? playlist).type === 'file'} />
        )}
        {!error && (
          <AppText variant="secondary" color="textMuted" className="text-center">
            {getNote()}
          </AppText>
        )}
      </ScrollBody>
      <ScreenFooter>
        {failedImport ? (
          <ImportErrorActions {...failedImport} />
        ) : (
          <>
            {canRunInBackground && (
              <PillButton
                variant="soft"
                label={t('loading.continueInBackground')}
                isDisabled={isDone}
                onPress={goBack}
              />
            )}
            <CancelButton isDisabled={isDone} onPress={cancelImport} />
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}

function CancelButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslator();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), CANCEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <PillButton
      variant="secondary"
      label={t('common.cancel')}
      isDisabled={isDisabled || !hasDelayElapsed}
      onPress={onPress}
    />
  );
}
