import type { Storage } from '~/db/storage';

import { useRuntime } from './useRuntime';

export function useStorage(): Storage {
  return useRuntime().storage;
}
