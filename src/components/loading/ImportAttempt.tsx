import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePlaylistImport } from '~/data/actions.imports';
import type { Playlist } from '~/db/user/playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';

import { ImportCounts } from './ImportCounts';
import { ImportStages } from './ImportStages';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { goBack } from '../navigation/goBack';
import { getEditorHref } from '../navigation/hrefs';

const DONE_DISPLAY_DURATION_MS = 600;

/** Runs one import of `playlist`. Leaving the screen cancels it. */
export function ImportAttempt({ playlist, onRetry }: { playlist: Playlist; onRetry: () => void }) {
  const translator = useTranslator();
  const { t } = translator;
  const [isFirstImport] = useState(playlist.catalogGeneration === null);
  const importState = usePlaylistImport(playlist.id);
  const { stage, counts, failure } = importState;

  useEffect(() => {
    if (stage !== 'done') return;
    void notificationAsync(NotificationFeedbackType.Success);
    if (isFirstImport) settingsStore$.activePlaylistId.set(playlist.id);
    const timer = setTimeout(() => router.dismissTo('/'), DONE_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stage, isFirstImport, playlist.id]);

  return (
    <Screen>
      <TitleBar
        leading={failure ? 'close' : 'none'}
        title={t(isFirstImport ? 'loading.addingTitle' : 'loading.refreshingTitle', {
          name: playlist.name,
        })}
      />
      {!isFirstImport && <OfflineBanner />}
      <ScrollBody>
        {failure ? (
          <StatusMessage
            icon="alert-circle-outline"
            tone="danger"
            {...describeImportFailure(translator, failure)}
          />
        ) : (
          <ImportCounts counts={counts} />
        )}
        <ImportStages {...importState} />
        {!failure && (
          <AppText variant="secondary" color="textMuted" className="text-center">
            {t('loading.durationNote')}
          </AppText>
        )}
      </ScrollBody>
      <ScreenFooter>
        {failure ? (
          <>
            <PillButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
            <PillButton
              variant="secondary"
              label={t('editor.editTitle')}
              onPress={() => router.replace(getEditorHref(playlist.id))}
            />
          </>
        ) : (
          <PillButton
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={stage === 'done'}
            onPress={goBack}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
