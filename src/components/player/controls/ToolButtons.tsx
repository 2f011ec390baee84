import { router } from 'expo-router';

import { usePlayback } from '~/data/usePlayback';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { getLiveChannel } from '~/playback/playbackState';

import { FavoriteButton } from '../../catalog/FavoriteButton';
import { IconButton } from '../../common/IconButton';
import { usePlayerLayout } from '../layout';

export function ToolButtons({ onOptionsPress }: { onOptionsPress: () => void }) {
  const { t } = useTranslator();
  const { isLandscape } = usePlayerLayout();
  const channel = usePlayback(getLiveChannel);
  const hasSleepTimer = usePlayback((state) => state.sleepTimer !== null);

  // The screen follows the device until this is pressed, which also overrides a rotation lock.
  const rotateScreen = () =>
    router.setParams({ orientation: isLandscape ? 'portrait_up' : 'landscape' });

  return (
    <>
      {channel && <FavoriteButton target={describeItem(channel)} />}
      {hasSleepTimer && (
        <IconButton
          icon="moon"
          color="primary"
          label={t('player.sleepTimer')}
          onPress={onOptionsPress}
        />
      )}
      <IconButton
        icon="options-outline"
        label={t('player.playbackOptions')}
        onPress={onOptionsPress}
      />
      <IconButton
        icon={isLandscape ? 'contract-outline' : 'expand-outline'}
        label={t('player.rotate')}
        onPress={rotateScreen}
      />
    </>
  );
}
