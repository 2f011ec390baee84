import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { useCategories } from '~/data/query.categories';
import { useActivePlaylistId, usePlaylistSecrets } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getEditorHref } from '../navigation/hrefs';

/** Asks for absent secrets above a browsable library. Without a library, `MissingCatalog` asks. */
export function MissingSecretsBanner() {
  const { t } = useTranslator();
  const playlistId = useActivePlaylistId();
  const secrets = usePlaylistSecrets(playlistId);
  const hasCatalog = useCategories().isSuccess;

  if (secrets.data !== null || !hasCatalog) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(getEditorHref(playlistId))}
      className="mx-4 my-1.5 flex-row items-center gap-3 rounded-poster bg-surface px-4 py-2.5 active:opacity-70">
      <Icon name="key-outline" size={22} color="warning" />
      <View className="flex-1">
        <AppText variant="label">{t('importError.credentials-missing')}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('playlists.missingSecretsHint')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Pressable>
  );
}
