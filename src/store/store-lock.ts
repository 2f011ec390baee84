import { observable } from '@legendapp/state';

import { settingsStore$ } from './store-settings';

type PinRequest = { categoryName?: string; isOpen: boolean; isAccepted: boolean };

/** True after the PIN was entered for a locked category or item. It is never persisted. */
export const isUnlocked$ = observable(false);

export const isLockActive$ = observable(
  () => settingsStore$.parentalEnabled.get() && !isUnlocked$.get()
);

/** The latest request of `useRequirePin`, which the PIN modal answers. */
export const pinRequest$ = observable<PinRequest>({ isOpen: false, isAccepted: false });
