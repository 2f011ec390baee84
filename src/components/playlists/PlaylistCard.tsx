import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { activatePlaylist } from '~/data/actions.playlists';
import type { Playlist } from '~/db/user/playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { describePlaylist, listStatusLines, type StatusLine } from './describePlaylist';
import { GuideFailureBanner } from './GuideFailureBanner';
import { PlaylistActions } from './PlaylistActions';
import { PlaylistAvatar } from './PlaylistAvatar';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useHasLargeText } from '../common/useTextScaleLayout';

type Props = { playlist: Playlist; isActive: boolean };

export function PlaylistCard({ playlist, isActive }: Props) {
  const translator = useTranslator();
  const hasLargeText = useHasLargeText();
  const summary = describePlaylist(translator, playlist);
  const statusLines = listStatusLines(translator, playlist, new Date());

  function selectPlaylist(): void {
    void selectionAsync();
    activatePlaylist(playlist.id);
  }

  return (
    <View
      className={`rounded-card border-2 bg-surface ${isActive ? 'border-primary' : 'border-surface'}`}>
      <AppPressable
        role="radio"
        aria-checked={isActive}
        aria-label={[playlist.name, summary, ...statusLines.map(({ text }) => text)].join(', ')}
        onPress={selectPlaylist}
        className="flex-row gap-3 p-3.5">
        {!hasLargeText && <PlaylistAvatar name={playlist.name} isActive={isActive} />}
        <View className="flex-1 gap-1">
          <View className="mb-1">
            <View className="min-h-7 flex-row items-center gap-2">
              <AppText variant="headline" className="flex-1">
                {playlist.name}
              </AppText>
              <SelectionMark isActive={isActive} hasLabel={!hasLargeText} />
            </View>
            <AppText variant="secondary" color="textMuted">
              {summary}
            </AppText>
          </View>
          {statusLines.map((line) => (
            <StatusLineRow key={line.icon} {...line} />
          ))}
        </View>
      </AppPressable>
      <GuideFailureBanner playlist={playlist} className="-mt-2" />
      <PlaylistActions playlist={playlist} />
    </View>
  );
}

function SelectionMark({ isActive, hasLabel }: { isActive: boolean; hasLabel: boolean }) {
  const { t } = useTranslator();
  if (!isActive) return <Icon name="ellipse-outline" size={24} color="textMuted" />;
  if (!hasLabel) return <Icon name="checkmark-circle" size={24} color="primary" />;
  return (
    <View className="min-h-7 flex-row items-center gap-1 rounded-full bg-primarySoft px-2">
      <Icon name="checkmark-circle" size={16} color="primary" />
      <AppText variant="badge" color="primary">
        {t('playlists.active')}
      </AppText>
    </View>
  );
}

function StatusLineRow({ icon, text, color }: StatusLine) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
