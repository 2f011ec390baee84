import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

export const reminderStore$ = observable({ hasExplainedInexactAlarms: false });

syncObservable(reminderStore$, { persist: { name: 'reminders', plugin: ObservablePersistMMKV } });
