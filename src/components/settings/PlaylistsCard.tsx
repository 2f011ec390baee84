import { router } from 'expo-router';
import { View } from 'react-native';

import { useActivePlaylist, usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PlaylistAvatar } from '../playlists/PlaylistAvatar';

export function PlaylistsCard() {
  const { t } = useTranslator();
  const playlists = usePlaylists();
  const activePlaylist = useActivePlaylist();
  if (!activePlaylist) return null;

  const summary = joinCaption([
    t('settings.activePlaylist', { name: activePlaylist.name }),
    t('settings.playlistCount', { count: playlists.length }),
  ]);
  return (
    <AppPressable
      aria-label={t('common.playlists')}
      aria-valuetext={summary}
      onPress={() => router.navigate('/playlists')}
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3">
      <PlaylistAvatar name={activePlaylist.name} />
      <View className="flex-1">
        <AppText variant="rowTitle">{t('common.playlists')}</AppText>
        <AppText variant="secondary" color="textMuted">
          {summary}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </AppPressable>
  );
}
