import { router } from 'expo-router';
import { View } from 'react-native';

import { useDeletePlaylist } from '~/data/actions.playlists';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';
import type { ColorToken } from '~/theme/palettes';

import { useFileRefresh } from './useFileRefresh';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { getEditorHref } from '../navigation/hrefs';
import { useOpenImport } from '../navigation/useOpenImport';
import { useRequirePin } from '../parental/useRequirePin';

export function PlaylistActions({ playlist }: { playlist: Playlist }) {
  const { id, name, type } = playlist;
  const { t } = useTranslator();
  const requirePin = useRequirePin();
  const openImport = useOpenImport();
  const refreshFromFile = useFileRefresh(playlist);
  const confirmAndDelete = useConfirmedDeletion();
  const { mutateAsync: deletePlaylist } = useDeletePlaylist();

  async function requestDeletion(): Promise<void> {
    if (!(await requirePin())) return;
    const confirmation = {
      title: t('playlists.deleteTitle', { name }),
      message: t('playlists.deleteMessage'),
      confirmLabel: t('playlists.delete'),
    };
    await confirmAndDelete(confirmation, () => deletePlaylist(id));
  }

  return (
    <View className="flex-row flex-wrap border-t border-border">
      <ActionButton
        icon="refresh"
        label={t('playlists.refresh')}
        playlistName={name}
        onPress={() => (type === 'file' ? void refreshFromFile() : openImport(id))}
      />
      <ActionButton
        icon="create-outline"
        label={t('playlists.edit')}
        playlistName={name}
        // The editor asks for the PIN itself.
        onPress={() => router.navigate(getEditorHref(id))}
      />
      <ActionButton
        icon="trash-outline"
        label={t('playlists.delete')}
        playlistName={name}
        color="danger"
        onPress={() => void requestDeletion()}
      />
    </View>
  );
}

type ActionButtonProps = {
  icon: IconName;
  label: string;
  playlistName: string;
  color?: ColorToken;
  onPress: () => void;
};

function ActionButton({
  icon,
  label,
  playlistName,
  color = 'primary',
  onPress,
}: ActionButtonProps) {
  return (
    <AppPressable
      aria-label={`${label}: ${playlistName}`}
      onPress={() => onPress()}
      className="min-h-12 grow flex-row items-center justify-center gap-1.5 px-2">
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}
