import { router } from 'expo-router';

import { useCategories } from '~/data/query.categories';
import { useActivePlaylistId, usePlaylistSecrets } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
import { Banner } from '../common/Banner';
import { getEditorHref } from '../navigation/hrefs';

/** Asks for absent secrets above a browsable library. Without a library, `MissingCatalog` asks. */
export function MissingSecretsBanner() {
  const { t } = useTranslator();
  const playlistId = useActivePlaylistId();
  const secrets = usePlaylistSecrets(playlistId);
  const hasCatalog = useCategories().isSuccess;

  if (secrets.data !== null || !hasCatalog) return null;
  return (
    <AppPressable onPress={() => router.navigate(getEditorHref(playlistId))}>
      <Banner
        icon="key-outline"
        title={t('importError.credentials-missing')}
        hint={t('playlists.missingSecretsHint')}
        hasChevron
      />
    </AppPressable>
  );
}
