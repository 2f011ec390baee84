export type NetworkState = { isConnected: boolean; isMetered: boolean };

export type ConnectivityService = {
  /** Returns the same object until the state changes. */
  getState(): NetworkState;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
};
