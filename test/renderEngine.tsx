import { render } from '@testing-library/react-native';
import { createRef } from 'react';

export function createSource(uri = 'http://tv.example/movie/1.mp4', headers = {}) {
  return { uri, headers: { 'User-Agent': 'Box/1', ...headers } };
}

/** Renders a player engine. `events` collects what it emits. */
export async function renderEngine(Engine, initialProps = {}) {
  const events = [];
  const props = {
    source: createSource(),
    startPositionSec: 0,
    seekRequest: null,
    isPaused: false,
    rate: 1,
    audioTrackId: null,
    subtitleTrackId: null,
    subtitleUri: null,
    nowPlaying: { title: 'Deep Hush', subtitle: '2023' },
    onEvent: (event) => events.push(event),
    ref: createRef(),
    ...initialProps,
  };
  const { rerender, unmount } = await render(<Engine {...props} />);

  return {
    events,
    unmount,
    handle: props.ref.current,
    getEventTypes: () => events.map(({ type }) => type),
    setProps: (changes) => rerender(<Engine {...Object.assign(props, changes)} />),
  };
}
