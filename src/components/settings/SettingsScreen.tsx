import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';

import { lockPolicy } from '~/data/lockPolicy';
import { useTranslator } from '~/i18n/useTranslator';

import { AppearanceSection } from './AppearanceSection';
import { PlaybackSection } from './PlaybackSection';
import { PlaylistsCard } from './PlaylistsCard';
import { APP_VERSION } from '../about/appVersion';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { PillButton } from '../common/PillButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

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
