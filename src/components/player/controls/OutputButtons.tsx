import { View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { getOtherEngine, hasEngineCapability } from '~/playback/playbackState';
import { useTheme } from '~/theme/ThemeProvider';

import { AppPressable } from '../../common/AppPressable';
import { useShowPlayerToast } from '../PlayerToast';
import { usePlayerHost } from '../usePlayerHost';

const PICTURE_IN_PICTURE_TIMEOUT_MS = 1500;

/** AirPlay and picture-in-picture. */
export function OutputButtons() {
  const { colors } = useTheme();
  const { AirPlayButton } = useServices().player;
  const supportsAirPlay = usePlayback((state) => hasEngineCapability(state, 'airPlay'));
  // Picture-in-picture sends the app to the background, which locks a protected item again.
  const isProtected = usePlayback((state) => state.isProtected);
  return (
    <>
      {AirPlayButton && supportsAirPlay && (
        <View className="size-11 overflow-hidden rounded-full bg-surface">
          <AirPlayButton color={colors.text} activeColor={colors.primary} />
        </View>
      )}
      {!isProtected && <PictureInPictureButton />}
    </>
  );
}

function PictureInPictureButton() {
  const { t } = useTranslator();
  const { player } = useServices();
  const playback = usePlaybackController();
  const { engineRef } = usePlayerHost();
  const showToast = useShowPlayerToast();
  const isSupported = usePlayback((state) => hasEngineCapability(state, 'pictureInPicture'));
  const hasStarted = usePlayback((state) => state.status === 'started');

  function showDenial(): void {
    showToast({
      messageKey: 'player.pictureInPictureDenied',
      action: { labelKey: 'player.openSettings', onPress: player.openPictureInPictureSettings },
    });
  }

  function startPictureInPicture(): void {
    let hasOpened = playback.getState().isPictureInPicture;
    const unsubscribe = playback.subscribe((state) => {
      hasOpened ||= state.isPictureInPicture;
    });
    setTimeout(() => {
      unsubscribe();
      if (!hasOpened) showDenial();
    }, PICTURE_IN_PICTURE_TIMEOUT_MS);
    engineRef.current?.startPictureInPicture();
  }

  function explainEngineLimit(): void {
    const engine = getOtherEngine(playback.getState());
    const action = engine && {
      labelKey: 'player.switchEngine' as const,
      onPress: () => playback.dispatch({ type: 'switch-engine', engine }),
    };
    showToast({
      messageKey: 'player.pictureInPictureUnsupported',
      action,
    });
  }

  return (
    <AppPressable
      aria-label={t('player.pictureInPicture')}
      hitSlop={2}
      disabled={!hasStarted}
      onPress={isSupported ? startPictureInPicture : explainEngineLimit}
      className={`size-11 items-center justify-center rounded-full bg-surface ${hasStarted ? '' : 'opacity-40'}`}>
      {/* Ionicons has no picture-in-picture glyph. */}
      <View
        className="h-[17px] w-[22px] items-end justify-end border-[1.5px] border-text p-0.5"
        style={{ borderRadius: 4 }}>
        <View className="h-1.5 w-2 bg-text" style={{ borderRadius: 1.5 }} />
      </View>
    </AppPressable>
  );
}
