import type { QueryClient } from '@tanstack/react-query';

import type { Storage } from '~/db/storage';
import type { Services } from '~/services/services';

/** The objects that outlive every screen. They are created once, when the storage is open. */
export type Runtime = {
  storage: Storage;
  /** Starts observing the app state and the network. Returns a function that stops all work. */
  start(): () => void;
};

type RuntimeDependencies = { services: Services; storage: Storage; queryClient: QueryClient };

export function createRuntime({ storage }: RuntimeDependencies): Runtime {
  return {
    storage,
    start() {
      const stopFunctions: (() => void)[] = [];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
