import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePlaylistImport } from '~/data/actions.imports';
import { activatePlaylist } from '~/data/actions.playlists';
import { useActivePlaylistId } from '~/data/query.playlists';
import type { CatalogCounts } from '~/db/catalog/counts';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { ImportCounts } from './ImportCounts';
import { ImportErrorActions } from './ImportErrorActions';
import { ImportErrorMessage } from './ImportErrorMessage';
import { ImportStages } from './ImportStages';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollBody } from '../common/ScrollBody';
import { TitleBar } from '../common/TitleBar';
import { goBack } from '../navigation/goBack';

type Props = {
  playlist: Playlist;
  acceptedCounts: CatalogCounts | undefined;
  onRetry: (acceptedCounts?: CatalogCounts) => void;
};

const DONE_DISPLAY_DURATION_MS = 600;

const openHome = () => router.dismissTo('/');

/** Runs one import of `playlist`. Leaving the screen cancels it. */
export function ImportAttempt({ playlist, acceptedCounts, onRetry }: Props) {
  const { t } = useTranslator();
  const [isFirstImport] = useState(playlist.catalogGeneration === null);
  // After the refresh of an inactive playlist, Home would display another library.
  const opensHome = useActivePlaylistId() === playlist.id || isFirstImport;
  const importState = usePlaylistImport(playlist.id, acceptedCounts);
  const { stage, counts, error } = importState;

  useEffect(() => {
    if (stage !== 'done') return;
    void notificationAsync(NotificationFeedbackType.Success);
    if (isFirstImport) activatePlaylist(playlist.id);
    const timer = setTimeout(opensHome ? openHome : goBack, DONE_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stage, isFirstImport, opensHome, playlist.id]);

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
          <ImportCounts counts={counts} />
        )}
        <ImportStages {...importState} />
        {!error && (
          <AppText variant="secondary" color="textMuted" className="text-center">
            {t('loading.durationNote')}
          </AppText>
        )}
      </ScrollBody>
      <ScreenFooter>
        {error ? (
          <ImportErrorActions playlist={playlist} error={error} onRetry={onRetry} />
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
