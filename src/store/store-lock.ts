import { observable } from '@legendapp/state';

import { settingsStore$ } from './store-settings';

/** True after a correct PIN. It is never persisted. */
export const isUnlocked$ = observable(false);

export const isLockActive$ = observable(
  () => settingsStore$.parentalEnabled.get() && !isUnlocked$.get()
);

/** The request that the PIN modal is open for, or null. */
export const pinRequest$ = observable<{ subjectName: string | undefined } | null>(null);
