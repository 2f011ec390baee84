import { ExpoVideoEngine } from '~/device/player/expoVideo/ExpoVideoEngine';
import { createVlcEngine } from '~/device/player/vlc/createVlcEngine';
import type { PlayerService } from '~/services/player';

import { adaptVideoElement } from './adaptVideoElement';
import { HtmlVlcView } from './HtmlVlcView';

adaptVideoElement();

export const previewPlayerService: PlayerService = {
  engines: { native: ExpoVideoEngine, alt: createVlcEngine(HtmlVlcView) },
  openPictureInPictureSettings: async () =>
    window.alert('On a phone, this opens the system settings.'),
  openInAnotherApp: async (uri) => window.open(uri) !== null,
  // react-native-web always reports a screen reader, which would keep the controls visible.
  isScreenReaderEnabled: async () => false,
};
