import type { VideoPlayer } from 'expo-video';

type PauseWatcher = { discardPendingChange(): void; remove(): void };

// iOS reports "not playing" for a moment while it evaluates its buffer.
const SETTLE_DELAY_MS = 250;

/** Calls `onChange` when the player pauses or resumes. `playingChange` also reports buffering. */
export function watchPauseState(
  player: VideoPlayer,
  onChange: (isPaused: boolean) => void
): PauseWatcher {
  let isReady = false;
  let pendingChange: { isPaused: boolean; settlesAtMs: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function discardPendingChange(): void {
    clearTimeout(timer);
    pendingChange = null;
  }

  function reportPendingChange(): void {
    if (pendingChange) onChange(pendingChange.isPaused);
    discardPendingChange();
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      isReady = status === 'readyToPlay';
      discardPendingChange();
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      discardPendingChange();
      if (!isReady) return;
      pendingChange = { isPaused: !isPlaying, settlesAtMs: Date.now() + SETTLE_DELAY_MS };
      timer = setTimeout(reportPendingChange, SETTLE_DELAY_MS);
    }),
    // Android suspends timers in the background, and iOS emits no `timeUpdate` while paused.
    player.addListener('timeUpdate', () => {
      if (pendingChange && Date.now() >= pendingChange.settlesAtMs) reportPendingChange();
    }),
  ];

  return {
    discardPendingChange,
    remove() {
      discardPendingChange();
      subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
