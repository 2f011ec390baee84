import { ExpoVideoEngine } from '~/device/player/ExpoVideoEngine';
import type { PlayerService } from '~/services/player';

export const previewPlayerService: PlayerService = { engines: { native: ExpoVideoEngine } };
