import { createContext, use } from 'react';

import type { Storage } from '~/db/storage';

export const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  const storage = use(StorageContext);
  if (!storage) throw new Error('useStorage requires StorageContext');
  return storage;
}
