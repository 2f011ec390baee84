import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

/** The share sheet does not report a cancel, so `lastSharedAt` is when it last closed. */
export const backupStore$ = observable<{ lastSharedAt: string | null }>({ lastSharedAt: null });

syncObservable(backupStore$, { persist: { name: 'backup', plugin: ObservablePersistMMKV } });
