type Emitter = {
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  emit(): void;
};

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: () => [...listeners].forEach((listener) => listener()),
  };
}
