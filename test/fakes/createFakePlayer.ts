import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/**
 * `engine` and `props` describe the engine that has a stream open, and are null otherwise.
 * `connections` lists every stream that was opened.
 */
export function createFakePlayer() {
  const player = {
    engines: { native: createEngine('native'), alt: createEngine('alt') },
    openPictureInPictureSettings: jest.fn(async () => {}),
    openInAnotherApp: jest.fn(async () => true),
    isScreenReaderEnabled: jest.fn(async () => false),
    engine: null,
    props: null,
    connections: [],
    isPictureInPictureAllowed: true,
    emitEvent: (event) => act(async () => player.props.onEvent(event)),
    emitProgress: (positionSec, durationSec = null) =>
      player.emitEvent({ type: 'progress', positionSec, durationSec }),
    /** Reports that the open stream plays at its start position. Omit `durationSec` for a channel. */
    async startStream(durationSec = null) {
      await player.emitEvent({ type: 'started' });
      await player.emitProgress(player.props.startPositionSec, durationSec);
    },
  };

  function createEngine(engine) {
    return function FakeEngine({ ref, ...props }) {
      const { source, startPositionSec, onEvent } = props;

      useImperativeHandle(ref, () => ({
        startPictureInPicture() {
          if (!player.isPictureInPictureAllowed) return;
          onEvent({ type: 'picture-in-picture-changed', isActive: true });
        },
      }));

      useEffect(() => {
        if (source) Object.assign(player, { engine, props });
        return () => {
          Object.assign(player, { engine: null, props: null });
        };
      });

      const handleSourceChange = useEffectEvent(() => {
        if (source) player.connections.push({ engine, uri: source.uri, startPositionSec });
        else onEvent({ type: 'released' });
      });
      useEffect(() => handleSourceChange(), [source]);

      return null;
    };
  }

  return player;
}
