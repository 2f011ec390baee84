import { router } from 'expo-router';

import { usePlaybackController } from '~/data/usePlayback';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import type { RequestFailure } from '~/playback/playbackState';
import { ImportError } from '~/utils/errors';

import { usePlayerHost } from './usePlayerHost';
import { CatalogError } from '../catalog/CatalogError';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { getEditorHref } from '../navigation/hrefs';
import { PinPrompt } from '../parental/PinPrompt';

/** Replaces the Player while its request has no item. */
export function RequestFailureScreen({ failure }: { failure: RequestFailure }) {
  const { t } = useTranslator();
  if (failure.reason === 'locked')
    return <PinPrompt categoryName={failure.categoryName ?? t('common.uncategorized')} />;
  return (
    <Screen>
      <TitleBar />
      <ScrollingStatus>
        {failure.reason === 'error' ? (
          <ErrorMessage error={failure.error} />
        ) : (
          <StatusMessage
            icon="help-circle-outline"
            title={t('common.unavailableTitle')}
            hint={t('common.unavailableHint')}
          />
        )}
      </ScrollingStatus>
    </Screen>
  );
}

function ErrorMessage({ error }: { error: unknown }) {
  const translator = useTranslator();
  const { t } = translator;
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const repeatRequest = () => playback.playRequest(request);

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
          onPress={() => router.replace(getEditorHref(request.playlistId))}
        />
      ) : (
        <PillButton icon="refresh" label={t('common.retry')} onPress={repeatRequest} />
      )}
    </StatusMessage>
  );
}
