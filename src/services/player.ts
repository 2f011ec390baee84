import type { ComponentType } from 'react';

export type EngineName = 'native' | 'alt';

export type StreamSource = { uri: string; headers: Record<string, string> };

export type PlayerEngineEvent = { type: 'started' } | { type: 'failed' };

export type PlayerEngineProps = {
  source: StreamSource;
  isPaused: boolean;
  onEvent: (event: PlayerEngineEvent) => void;
};

export type PlayerService = {
  engines: { native: ComponentType<PlayerEngineProps> };
};
