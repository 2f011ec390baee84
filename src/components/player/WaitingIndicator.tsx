import { View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import {
  getSubstituteVersion,
  isConnecting,
  isWaitingForVideo,
  type PlaybackState,
} from '~/playback/playbackState';

import { layerStyles, usePlayerLayout } from './layout';
import { usePlayerHost } from './usePlayerHost';
import { AppText } from '../common/AppText';
import { Spinner } from '../common/Spinner';
import { useAnnouncement } from '../common/useAnnouncement';

function describeAttempt({ t }: Translator, state: PlaybackState): string | undefined {
  if (!isConnecting(state)) return undefined;
  const name = getSubstituteVersion(state)?.providerName;
  if (name) return t('player.tryingVersion', { name });
  if (state.isReconnect) return t('player.reconnecting');
  return state.attemptIndex > 0 ? t('player.tryingOtherEngine') : undefined;
}

/** While the controls are visible, the spinner is in their play button. */
export function WaitingIndicator({ hasSpinner }: { hasSpinner: boolean }) {
  const translator = useTranslator();
  const isWaiting = usePlayback(isWaitingForVideo);
  const description = usePlayback((state) => describeAttempt(translator, state));
  const { isLandscape } = usePlayerLayout();
  const isBesidePanel = usePlayerHost().panelName !== null && isLandscape;
  useAnnouncement(description);
  if (!isWaiting) return null;

  return (
    <View className="absolute inset-0 items-center px-4" style={layerStyles.inert}>
      <View className="max-w-full flex-1 justify-end">
        {description !== undefined && !isBesidePanel && (
          <View className="mb-2 rounded-full bg-scrim px-3 py-1">
            <AppText variant="label" numberOfLines={1}>
              {description}
            </AppText>
          </View>
        )}
      </View>
      <View className="size-[76px] items-center justify-center">
        {hasSpinner && <Spinner size="large" color="text" />}
      </View>
      <View className="flex-1" />
    </View>
  );
}
