import { View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { getOtherEngine, hasEngineCapability } from '~/playback/playbackState';
import { useTheme } from '~/theme/ThemeProvider';

import { OverlayButton, useOverlayButtonDiameter } from './OverlayButton';
import { useShowPlayerToast } from '../PlayerToast';
import { usePlayerHost } from '../usePlayerHost';

const PICTURE_IN_PICTURE_TIMEOUT_MS = 1500;

/** AirPlay and picture-in-picture. */
export function OutputButtons() {
  const { colors } = useTheme();
  const { AirPlayButton } = useServices().player;
  const supportsAirPlay = usePlayback((state) => hasEngineCapability(state, 'airPlay'));
  const diameter = useOverlayButtonDiameter('small');
  // Picture-in-picture sends the app to the background, which locks a protected item again.
  const allowsPictureInPicture = usePlayback((state) => !state.isProtected && !state.isRadio);
  return (
    <>
      {AirPlayButton && supportsAirPlay && (
        <View
          className="overflow-hidden rounded-full bg-scrim"
          style={{ width: diameter, height: diameter }}>
          <AirPlayButton color={colors.text} activeColor={colors.primary} />
        </View>
      )}
      {allowsPictureInPicture && <PictureInPictureButton />}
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
    <OverlayButton
      label={t('player.pictureInPicture')}
      isDisabled={!hasStarted}
      onPress={isSupported ? startPictureInPicture : explainEngineLimit}>
      {/* Ionicons has no picture-in-picture glyph. */}
      <View
        className="h-4 w-5 items-end justify-end border-[1.5px] border-text p-0.5"
        style={{ borderRadius: 4 }}>
        <View className="h-1.5 w-2 bg-text" style={{ borderRadius: 1.5 }} />
      </View>
    </OverlayButton>
  );
}
