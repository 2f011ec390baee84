import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useActivePlaylistId } from '~/data/query.playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import { ImportError } from '~/utils/errors';

import { usePlayer } from './usePlayback';
import { CatalogError } from '../catalog/CatalogError';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { getEditorHref } from '../navigation/hrefs';

type Props = {
  /** Null for an item that the playlist does not have. */
  error: Error | null;
};

/** The screen of an item that could not be read. */
export function ItemError({ error }: Props) {
  return (
    <Screen>
      <StatusBar style="light" />
      <TitleBar />
      <ScrollingStatus>
        <ErrorMessage error={error} />
      </ScrollingStatus>
    </Screen>
  );
}

function ErrorMessage({ error }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const playlistId = useActivePlaylistId();
  const { request, playRequest } = usePlayer();
  const repeatRequest = () => playRequest({ ...request });

  if (error === null)
    return (
      <StatusMessage
        icon="help-circle-outline"
        title={t('common.unavailableTitle')}
        hint={t('common.unavailableHint')}
      />
    );
  if (!(error instanceof ImportError))
    return <CatalogError error={error} onRetry={repeatRequest} />;
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      {...describeImportFailure(translator, error.failure)}>
      {error.code === 'credentials-missing' ? (
        <PillButton
          label={t('editor.editTitle')}
          onPress={() => router.replace(getEditorHref(playlistId))}
        />
      ) : (
        <PillButton icon="refresh" label={t('common.retry')} onPress={repeatRequest} />
      )}
    </StatusMessage>
  );
}
