export function createFakeConnectivity() {
  const listeners = new Set();
  let state = { isConnected: true, isMetered: false };
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
