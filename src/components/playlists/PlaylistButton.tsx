import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { useActivePlaylist } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { PlaylistAvatar } from './PlaylistAvatar';

/** Displays the active playlist's initial, and opens Playlists. */
export function PlaylistButton() {
  const { t } = useTranslator();
  const name = useActivePlaylist()?.name ?? '';
  return (
    <Pressable
      role="button"
      aria-label={t('common.playlists')}
      aria-valuetext={name}
      hitSlop={2}
      onPress={() => router.navigate('/playlists')}
      className="active:opacity-70">
      <PlaylistAvatar name={name} />
    </Pressable>
  );
}
