import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { PlaybackController } from '~/playback/createPlaybackController';

import { CrashScreen } from './CrashScreen';

type BoundaryProps = { playback: PlaybackController; children: ReactNode };
type BoundaryState = { error: Error | null };

/** `PlayerHost` is outside the routes, whose error boundaries therefore do not cover it. */
export function PlayerErrorBoundary({ children }: { children: ReactNode }) {
  const playback = usePlaybackController();
  const isActive = usePlayback((state) => state.request !== null);
  return (
    // The key clears the error when playback stops.
    <Boundary key={String(isActive)} playback={playback}>
      {children}
    </Boundary>
  );
}

class Boundary extends Component<BoundaryProps, BoundaryState> {
  state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): BoundaryState {
    return { error };
  }

  componentDidCatch(error: Error): void {
    const { playback } = this.props;
    if (playback.getState().isDocked) void playback.stopPlayback();
    else playback.dispatch({ type: 'request-failed', failure: { reason: 'error', error } });
  }

  retryRequest = async (): Promise<void> => {
    const { playback } = this.props;
    const { request } = playback.getState();
    this.setState({ error: null });
    if (request) await playback.playRequest(request);
  };

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <View className="absolute inset-0">
        <CrashScreen error={error} retry={this.retryRequest} />
      </View>
    );
  }
}
