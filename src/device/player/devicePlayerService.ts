import { AccessibilityInfo, Platform } from 'react-native';
import { VLCPlayer } from 'react-native-vlc-media-player';

import type { PlayerService } from '~/services/player';

import { AirPlayButton } from './AirPlayButton';
import { ExpoVideoEngine } from './expoVideo/ExpoVideoEngine';
import { openInAnotherApp } from './openInAnotherApp';
import { openPictureInPictureSettings } from './openPictureInPictureSettings';
import { createVlcEngine } from './vlc/createVlcEngine';

export const devicePlayerService: PlayerService = {
  engines: { native: ExpoVideoEngine, alt: createVlcEngine(VLCPlayer) },
  AirPlayButton: Platform.OS === 'ios' ? AirPlayButton : undefined,
  openPictureInPictureSettings,
  openInAnotherApp,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
