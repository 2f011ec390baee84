import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import { isInterrupted } from '~/playback/playbackState';

import { LiveBadge } from './LiveBadge';
import { BackButton, FullScreenButton } from './NavigationButtons';
import { OutputButtons } from './OutputButtons';
import { SeekBar } from './SeekBar';
import { TransportButtons } from './TransportButtons';
import { Fade } from '../Fade';
import { layerStyles } from '../layout';
import { PlaybackInterruption } from '../PlaybackInterruption';
import type { ControlsVisibility } from '../useControlsVisibility';

const SCRIM_COLORS = ['#00000000', '#000000b3'] as const;
const SCRIM_LOCATIONS = [0.6, 0.87] as const;

/** The controls on the video. The other actions are in the details under it. */
export function PortraitControls({ controls }: { controls: ControlsVisibility }) {
  const kind = usePlayback((state) => state.item?.kind);
  const hasInterruption = usePlayback(isInterrupted);

  if (hasInterruption)
    return (
      <View className="grow bg-black px-3 py-2">
        <BackButton />
        <PlaybackInterruption />
      </View>
    );
  if (!controls.isVisible) return null;
  return (
    <Fade style={StyleSheet.absoluteFill}>
      <View
        className="flex-1 justify-between px-3 pt-2"
        style={layerStyles.transparent}
        onStartShouldSetResponderCapture={controls.observeTouch}>
        {kind !== 'live' && (
          <LinearGradient
            colors={SCRIM_COLORS}
            locations={SCRIM_LOCATIONS}
            style={[StyleSheet.absoluteFill, layerStyles.inert]}
          />
        )}
        <View className="flex-row gap-3" style={layerStyles.transparent}>
          <BackButton />
          <View className="flex-1" style={layerStyles.inert} />
          <OutputButtons />
          <FullScreenButton />
        </View>
        {kind && <TransportButtons />}
        {kind === 'live' && (
          <View className="mb-3 self-start">
            <LiveBadge />
          </View>
        )}
        {kind && kind !== 'live' && <SeekBar onInteraction={controls.restartTimeout} />}
      </View>
    </Fade>
  );
}
