/** Keeps jobs off one of the provider's connections, from the first stream until playback stops. */
export type ConnectionReservation = {
  /** Resolves when a stream may open. Never rejects. */
  ready: Promise<void>;
  /** Jobs slow down while a stream opens, because both need the JavaScript thread. */
  setIsOpening(isOpening: boolean): void;
  release(): void;
};

export type ReserveConnection = (playlistId: string) => ConnectionReservation;
