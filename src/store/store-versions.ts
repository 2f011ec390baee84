import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

/** The version of a movie or series that the viewer chose last. */
export type VersionPreference = {
  itemId: string;
  code: string | null;
  translation: string | null;
  quality: string | null;
};

export const versionStore$ = observable<{ preference: VersionPreference | null }>({
  preference: null,
});

syncObservable(versionStore$, { persist: { name: 'versions', plugin: ObservablePersistMMKV } });

/** The id of an M3U item holds its title, which must not outlive the playlist. */
export function clearPreferredItemId(): void {
  versionStore$.preference.set((preference) => preference && { ...preference, itemId: '' });
}
