import { View } from 'react-native';

import { useIsCategoryProtected } from '~/data/query.parental';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { canSwitchEngine } from '~/playback/playbackState';
import { useTheme } from '~/theme/ThemeProvider';

import { AppPressable } from '../../common/AppPressable';
import { useShowPlayerToast } from '../PlayerToast';
import { usePlayback, usePlayer } from '../usePlayback';

const PICTURE_IN_PICTURE_TIMEOUT_MS = 1500;

/** AirPlay and picture-in-picture. */
export function OutputButtons() {
  const { colors } = useTheme();
  const { AirPlayButton } = useServices().player;
  const isNativeEngine = usePlayback((state) => state.engine === 'native');
  // Picture-in-picture sends the app to the background, which locks a protected item again.
  const isProtected = useIsCategoryProtected(usePlayback((state) => state.item?.categoryId));
  return (
    <>
      {AirPlayButton && isNativeEngine && (
        <View className="size-11 overflow-hidden rounded-full bg-surface">
          <AirPlayButton color={colors.text} activeColor={colors.primary} />
        </View>
      )}
      {!isProtected && <PictureInPictureButton isSupported={isNativeEngine} />}
    </>
  );
}

function PictureInPictureButton({ isSupported }: { isSupported: boolean }) {
  const { t } = useTranslator();
  const { player } = useServices();
  const { store, engineRef } = usePlayer();
  const showToast = useShowPlayerToast();
  const hasStarted = usePlayback((state) => state.status === 'started');

  function showDenial(): void {
    showToast({
      messageKey: 'player.pictureInPictureDenied',
      action: { labelKey: 'player.openSettings', onPress: player.openPictureInPictureSettings },
    });
  }

  function startPictureInPicture(): void {
    let hasOpened = store.getState().isPictureInPicture;
    const unsubscribe = store.subscribe((state) => {
      hasOpened ||= state.isPictureInPicture;
    });
    setTimeout(() => {
      unsubscribe();
      if (!hasOpened) showDenial();
    }, PICTURE_IN_PICTURE_TIMEOUT_MS);
    engineRef.current?.startPictureInPicture();
  }

  function explainEngineLimit(): void {
    const switchAction = {
      labelKey: 'player.switchEngine' as const,
      onPress: () => store.dispatch({ type: 'switch-engine', engine: 'native' }),
    };
    showToast({
      messageKey: 'player.pictureInPictureUnsupported',
      action: canSwitchEngine(store.getState()) ? switchAction : undefined,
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
