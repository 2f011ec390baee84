import uuid from 'react-native-uuid';

import { incomingFile$ } from '~/store/store-incomingFile';

/** Expo Router calls it with each URL that the system delivers, including the one of a cold start. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(?:file|content):/i.test(path)) return path;
  incomingFile$.set({ uri: path, requestId: uuid.v4() });
  return '/modals/open-file';
}
