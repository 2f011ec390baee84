import type { ConnectionReservation, ReserveConnection } from './connectionReservation';
import {
  getCurrentAttempt,
  isConnecting,
  isCountingDown,
  isInterrupted,
  type PlaybackState,
} from './playbackState';
import type { PlaybackStore } from './playbackStore';

/** `isReserved` stays true between two items, so that no job starts during a channel change. */
function needsReservation(state: PlaybackState, isReserved: boolean): boolean {
  if (state.requestFailure || isInterrupted(state)) return false;
  if (state.status === 'idle') return isReserved;
  if (state.status === 'ended') return isReserved && isCountingDown(state);
  return !getCurrentAttempt(state)?.stream.isLocal;
}

/** Holds a reservation for as long as `store` uses one of the provider's connections. */
export function maintainReservation(
  store: PlaybackStore,
  reserveConnection: ReserveConnection
): void {
  let current: { playlistId: string; reservation: ConnectionReservation } | null = null;

  async function acquireReservation(playlistId: string): Promise<void> {
    const reservation = reserveConnection(playlistId);
    current = { playlistId, reservation };
    await reservation.ready;
    if (current?.reservation === reservation)
      store.dispatch({ type: 'reservation-changed', isConnectionReserved: true });
  }

  function releaseReservation(): void {
    current?.reservation.release();
    current = null;
    store.dispatch({ type: 'reservation-changed', isConnectionReserved: false });
  }

  store.subscribe(() => {
    const state = store.getState();
    const playlistId = state.request?.playlistId;
    const isNeeded =
      playlistId !== undefined && needsReservation(state, current?.playlistId === playlistId);
    if (current && !isNeeded) releaseReservation();
    else if (!current && isNeeded) void acquireReservation(playlistId);
    current?.reservation.setIsOpening(state.status === 'idle' || isConnecting(state));
  });
}
