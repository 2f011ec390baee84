import { createElement } from 'react';
import { listEngines } from '~/playback/engineChoice';
import type {
  EngineName,
  PlayerEngineEvent,
  PlayerEngineProps,
  StreamSource,
} from '~/services/player';

import { waitUntil } from './assertions';
import { SkippedCheckError, type CheckContext } from './check';
import { createUniqueName, USER_AGENT } from './fixtures';

type EventType = PlayerEngineEvent['type'];
type EventOfType<Type extends EventType> = Extract<PlayerEngineEvent, { type: Type }>;

export type MountedEngine = {
  setProps(changes: Partial<PlayerEngineProps>): void;
  /** Discards the events before the match. Rejects when the stream fails first. */
  waitForEvent<Type extends EventType>(
    type: Type,
    isExpected?: (event: EventOfType<Type>) => boolean
  ): Promise<EventOfType<Type>>;
};

export function createSource(uri: string): StreamSource {
  return { uri, headers: { 'User-Agent': USER_AGENT } };
}

/** Opens `uri` on a new instance of the engine, which is unmounted after the check. */
export function mountEngine(
  context: CheckContext,
  engineName: EngineName,
  { uri, startPositionSec = 0 }: { uri: string; startPositionSec?: number }
): MountedEngine {
  const { services, platform, signal, renderEngine } = context;
  const source = createSource(uri);
  if (listEngines(source, engineName, platform)[0] !== engineName)
    throw new SkippedCheckError('On this platform, the other engine plays this format.');

  const key = createUniqueName();
  const events: PlayerEngineEvent[] = [];
  let props: PlayerEngineProps = {
    source,
    expectsSource: true,
    startPositionSec,
    audioDelayMs: 0,
    subtitleScalePercent: 100,
    pictureMode: 'fit',
    seekRequest: null,
    isPaused: false,
    rate: 1,
    audioTrackId: null,
    subtitleTrackId: null,
    subtitleUri: null,
    nowPlaying: null,
    isAudioOnly: false,
    onEvent: (event) => events.push(event),
  };

  function setProps(changes: Partial<PlayerEngineProps>): void {
    if (signal.aborted) return;
    props = { ...props, ...changes };
    renderEngine(createElement(services.player.engines[engineName], { ...props, key }));
  }

  context.addCleanup(() => renderEngine(null));
  setProps({});

  return {
    setProps,
    waitForEvent: (type, isExpected = () => true) =>
      waitUntil(`the engine emits the expected "${type}" event`, () => {
        for (let event = events.shift(); event; event = events.shift()) {
          if (hasType(event, type) && isExpected(event)) return event;
          if (event.type === 'failed' || event.type === 'unsupported')
            throw new Error(`The engine emitted "${event.type}", expected "${type}"`);
        }
      }),
  };
}

function hasType<Type extends EventType>(
  event: PlayerEngineEvent,
  type: Type
): event is EventOfType<Type> {
  return event.type === type;
}
