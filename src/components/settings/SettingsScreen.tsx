import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { View } from 'react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { useActivePlaylist, usePlaylists } from '~/data/query.playlists';
import { useSubtitleQuota } from '~/data/query.subtitles';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';
import { joinCaption } from '~/utils/text';

import { AppearanceSection } from './AppearanceSection';
import { APP_VERSION } from '../about/appVersion';
import { BackupSection } from '../backup/BackupSection';
import { AppPressable } from '../common/AppPressable';
import { AppSwitch } from '../common/AppSwitch';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { PillButton } from '../common/PillButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { SegmentPicker } from '../common/SegmentPicker';
import { CountriesRow } from '../countries/CountriesRow';
import { PlaylistAvatar } from '../playlists/PlaylistAvatar';

export function SettingsScreen() {
  const { t } = useTranslator();
  const parentalEnabled = useValue(lockPolicy.isEnabled);
  const isUnlocked = useValue(lockPolicy.isUnlocked);

  return (
    <>
      <ScreenHeader title={t('common.settings')} />
      <ScrollBody>
        {isUnlocked && (
          <PillButton
            variant="soft"
            icon="lock-closed"
            label={t('settings.lockNow')}
            onPress={lockPolicy.endUnlock}
          />
        )}
        <PlaylistsCard />
        <LibrarySection />
        <BackupSection />
        <AppearanceSection />
        <PlaybackSection />
        <ListSection>
          <ListRow
            icon="lock-closed-outline"
            title={t('parental.title')}
            value={t(parentalEnabled ? 'settings.on' : 'settings.off')}
            onPress={() => router.navigate('/parental-controls')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('about.title')}
            value={APP_VERSION}
            onPress={() => router.navigate('/about')}
          />
        </ListSection>
      </ScrollBody>
    </>
  );
}

function PlaylistsCard() {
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

function LibrarySection() {
  const { t } = useTranslator();
  const mergesVersions = useValue(settingsStore$.mergesVersions);

  return (
    <View className="gap-2">
      <ListSection title={t('settings.library')}>
        <ListRow
          icon="download-outline"
          title={t('downloads.title')}
          onPress={() => router.navigate('/downloads')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('reminders.title')}
          onPress={() => router.navigate('/reminders')}
        />
        <CountriesRow />
        <ListRow icon="layers-outline" title={t('settings.mergeDuplicates')}>
          <AppSwitch
            label={t('settings.mergeDuplicates')}
            value={mergesVersions}
            onChange={(value) => settingsStore$.mergesVersions.set(value)}
          />
        </ListRow>
      </ListSection>
      <AppText variant="secondary" color="textMuted" className="px-4">
        {t('settings.mergeDuplicatesHint')}
      </AppText>
    </View>
  );
}

function PlaybackSection() {
  const { t } = useTranslator();
  const { subtitles } = useServices();
  const engine = useValue(settingsStore$.engine);

  return (
    <ListSection title={t('settings.playback')}>
      <ListRow icon="play-circle-outline" title={t('settings.engine')}>
        <SegmentPicker
          isCompact
          label={t('settings.engine')}
          options={[
            { value: 'native', label: t('settings.nativeEngine') },
            { value: 'alt', label: 'VLC' },
          ]}
          value={engine}
          onChange={(value) => settingsStore$.engine.set(value)}
        />
      </ListRow>
      {subtitles && <SubtitleAccountRow />}
      <ListRow
        icon="time-outline"
        title={t('common.history')}
        onPress={() => router.navigate('/history')}
      />
    </ListSection>
  );
}

function SubtitleAccountRow() {
  const { t } = useTranslator();
  const quota = useSubtitleQuota().data;
  return (
    <ListRow
      icon="chatbox-ellipses-outline"
      title={t('subtitles.serviceName')}
      value={quota && (quota.username ?? t('subtitles.signedOut'))}
      onPress={() => router.navigate('/subtitle-account')}
    />
  );
}
