import type { EngineName } from '~/services/player';

export type EngineCapability =
  | 'pictureInPicture'
  | 'airPlay'
  /** Plays with the screen off, under lock-screen controls. */
  | 'backgroundAudio'
  /** Sends request headers other than `User-Agent` and `Referer`. */
  | 'customHeaders'
  /** Delays the audio and scales the subtitles. */
  | 'adjustments'
  /** Displays a downloaded subtitle file. */
  | 'subtitleFiles'
  /** Plays protocols and containers that the platform does not support. */
  | 'extendedFormats';

type EngineDeclaration = {
  capabilities: EngineCapability[];
  /** How long the engine's socket can stay open after its `released` event. */
  disconnectDelayMs: number;
};

export const ENGINE_NAMES: EngineName[] = ['native', 'alt'];

export const ENGINES: Record<EngineName, EngineDeclaration> = {
  native: {
    capabilities: ['pictureInPicture', 'airPlay', 'backgroundAudio', 'customHeaders'],
    disconnectDelayMs: 300,
  },
  // On iOS, an unmounted VLC view also needs 300 ms to stop its player, and reports nothing.
  alt: {
    capabilities: ['adjustments', 'subtitleFiles', 'extendedFormats'],
    disconnectDelayMs: 600,
  },
};

export function hasCapability(engine: EngineName, capability: EngineCapability): boolean {
  return ENGINES[engine].capabilities.includes(capability);
}

export function getEngineWith(capability: EngineCapability): EngineName {
  const engine = ENGINE_NAMES.find((name) => hasCapability(name, capability));
  if (!engine) throw new Error(`No engine declares capability=${capability}`);
  return engine;
}
