import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

/**
 * The share sheet does not report a cancel, so `lastSharedAt` is when it last closed. Legend State
 * loads a stored ISO string as a `Date`.
 */
export const backupStore$ = observable<{ lastSharedAt: string | Date | null }>({
  lastSharedAt: null,
});

syncObservable(backupStore$, { persist: { name: 'backup', plugin: ObservablePersistMMKV } });
