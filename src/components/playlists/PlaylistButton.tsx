import { router } from 'expo-router';

import { useActivePlaylist } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { PlaylistAvatar } from './PlaylistAvatar';
import { AppPressable } from '../common/AppPressable';

/** Displays the active playlist's initial, and opens Playlists. */
export function PlaylistButton() {
  const { t } = useTranslator();
  const name = useActivePlaylist()?.name ?? '';
  return (
    <AppPressable
      aria-label={t('common.playlists')}
      aria-valuetext={name}
      hitSlop={2}
      onPress={() => router.navigate('/playlists')}>
      <PlaylistAvatar name={name} />
    </AppPressable>
  );
}
