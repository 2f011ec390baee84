import { View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Fills the area of a screen that `PlayerHost` covers with its pane during playback. */
export function VideoPlaceholder() {
  const { t } = useTranslator();
  const isIdle = usePlayback((state) => state.request === null);
  return (
    <View className="flex-1 items-center justify-center gap-2 rounded-card bg-surface p-4">
      <Icon name="tv-outline" size={40} color="textMuted" />
      {isIdle && (
        <AppText color="textMuted" className="text-center">
          {t('player.chooseChannel')}
        </AppText>
      )}
    </View>
  );
}
