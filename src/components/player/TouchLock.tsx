import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { isInterrupted } from '~/playback/playbackState';

import { Fade } from './Fade';
import { layerStyles, usePlayerLayout } from './layout';
import { PlaybackInterruption } from './PlaybackInterruption';
import { WaitingIndicator } from './WaitingIndicator';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useHardwareBack } from '../common/useHardwareBack';

const UNLOCK_PRESS_MS = 1000;
const HIDE_DELAY_MS = 3000;

/** Replaces the controls. A tap displays the padlock, and only a long press on it unlocks. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslator();
  const { insets } = usePlayerLayout();
  const hasInterruption = usePlayback(isInterrupted);
  // The padlock is hidden at 0. Each touch increments it, which restarts the timeout.
  const [touchCount, setTouchCount] = useState(1);
  const showPadlock = () => setTouchCount((count) => count + 1);

  useHardwareBack(showPadlock);
  useEffect(() => {
    const timeout = setTimeout(() => setTouchCount(0), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [touchCount]);

  return (
    <View className="flex-1">
      {hasInterruption && (
        <View aria-hidden className="flex-1 bg-black px-4" style={layerStyles.inert}>
          <PlaybackInterruption />
        </View>
      )}
      <WaitingIndicator hasSpinner />
      <AppPressable
        aria-label={t('player.touchLocked')}
        accessibilityActions={[{ name: 'unlock', label: t('player.unlockTouch') }]}
        onAccessibilityAction={onUnlock}
        onPress={showPadlock}
        style={StyleSheet.absoluteFill}
      />
      {touchCount > 0 && (
        <Fade
          style={{ position: 'absolute', top: insets.top + 16, right: Math.max(insets.right, 16) }}>
          <AppPressable
            delayLongPress={UNLOCK_PRESS_MS}
            onPressIn={showPadlock}
            onLongPress={onUnlock}
            aria-label={t('player.holdToUnlock')}
            className="h-11 flex-row items-center gap-2 rounded-full bg-scrim px-4">
            <Icon name="lock-closed" color="primary" />
            <AppText variant="label" selectable={false}>
              {t('player.holdToUnlock')}
            </AppText>
          </AppPressable>
        </Fade>
      )}
    </View>
  );
}
