import { createContext, use, type RefObject } from 'react';

import type { PlaybackRequest } from '~/playback/playbackRequest';
import type { PlayerEngineHandle } from '~/services/player';

import type { PanelName } from './layout';

type PlayerHostValue = {
  request: PlaybackRequest;
  engineRef: RefObject<PlayerEngineHandle | null>;
  panelName: PanelName | null;
  setPanelName: (panelName: PanelName | null) => void;
};

export const PlayerHostContext = createContext<PlayerHostValue | null>(null);

export function usePlayerHost(): PlayerHostValue {
  const value = use(PlayerHostContext);
  if (!value) throw new Error('usePlayerHost requires PlayerHostContext');
  return value;
}
