import { router } from 'expo-router';
import { View } from 'react-native';

import { useActivePlaylistId, usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { PlaylistCard } from './PlaylistCard';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { TitleBar } from '../common/TitleBar';
import { getEditorHref } from '../navigation/hrefs';

/** Has no empty state: without a playlist, the root stack removes it and displays Welcome. */
export function PlaylistsScreen() {
  const { t } = useTranslator();
  const playlists = usePlaylists();
  const activePlaylistId = useActivePlaylistId();

  return (
    <Screen>
      <TitleBar title={t('common.playlists')}>
        <IconButton
          icon="add"
          label={t('playlists.add')}
          color="primary"
          background="soft"
          onPress={() => router.navigate(getEditorHref())}
        />
      </TitleBar>
      <OfflineBanner />
      <ScrollBody>
        <View className="gap-3">
          {playlists.map((playlist) => (
            <PlaylistCard
              key={playlist.id}
              playlist={playlist}
              isActive={playlist.id === activePlaylistId}
            />
          ))}
        </View>
        <AppText variant="secondary" color="textMuted" className="px-4 text-center">
          {t('playlists.switchHint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
