import type { PlayerService } from '~/services/player';

import { ExpoVideoEngine } from './ExpoVideoEngine';

export const devicePlayerService: PlayerService = { engines: { native: ExpoVideoEngine } };
