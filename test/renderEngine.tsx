import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

export function createSource(uri = 'http://tv.example/movie/1.mp4', headers = {}) {
  return { uri, headers: { 'User-Agent': 'Box/1', ...headers } };
}

/** Renders a player engine. `events` collects what it emits. */
export async function renderEngine(Engine, initialProps = {}) {
  const events = [];
  const props = {
    source: createSource(),
    expectsSource: true,
    startPositionSec: 0,
    audioDelayMs: 0,
    subtitleScalePercent: 100,
    pictureMode: 'fit',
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

/** Returns the size of the rendered engine's view in a parent of 800 by 300 points. */
export async function measurePicture() {
  await fireEvent(screen.getByTestId('picture-parent'), 'layout', {
    nativeEvent: { layout: { width: 800, height: 300 } },
  });
  const { width, height } = screen.getByTestId('picture').props.style;
  return [Math.round(parseFloat(width) * 8), Math.round(parseFloat(height) * 3)];
}
